import type { SelectProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/client';
import { OptionSelect } from './OptionSelect';
import { SEARCH_DEBOUNCE_MS } from './SearchInput';

const OPTION_PAGE_SIZE = 30;

export interface RemoteOption {
  value: string;
  label: string;
  /** Tells options with the same label apart. */
  description?: string;
}

export type EntitySelectProps = Omit<SelectProps, 'data'>;

interface RemoteSelectProps extends EntitySelectProps {
  /** Identifies the list in the query cache, including every filter of `fetchOptions`. */
  sourceKey: readonly unknown[];
  fetchOptions: (query: {
    search: string;
    pageSize: number;
  }) => Promise<RemoteOption[]>;
  fetchOption: (id: string) => Promise<RemoteOption>;
}

/** Searches on the server as the user types, and loads one page of options at most. */
export function RemoteSelect({
  sourceKey,
  fetchOptions,
  fetchOption,
  ...props
}: RemoteSelectProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [typedText, setTypedText] = useState('');
  const [search] = useDebouncedValue(typedText, SEARCH_DEBOUNCE_MS);
  const [chosenOption, setChosenOption] = useState<RemoteOption>();
  const { value } = props;

  const list = useQuery({
    queryKey: ['options', ...sourceKey, search],
    queryFn: () => fetchOptions({ search, pageSize: OPTION_PAGE_SIZE }),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });
  const isChosen = chosenOption?.value === value;
  const stored = useQuery({
    queryKey: ['option', ...sourceKey, value],
    queryFn: value && !isChosen ? () => fetchOption(value) : skipToken,
  });

  // The selected option is always in `data`, for its label, but is listed only when it matches.
  const selectedOption = isChosen ? chosenOption : stored.data;
  const matches = new Map(list.data?.map(option => [option.value, option]));
  const options = [...matches.values()];
  const data =
    selectedOption && !matches.has(selectedOption.value)
      ? [selectedOption, ...options]
      : options;

  function getEmptyMessage() {
    if (list.isError) {
      return t(`errors.${getErrorCode(list.error)}`);
    }
    return t(list.isFetching ? 'common.loading' : 'common.noMatches');
  }

  return (
    <OptionSelect
      {...props}
      searchable
      maxLength={MAX_NAME_LENGTH}
      data={data}
      filter={() => options}
      nothingFoundMessage={getEmptyMessage()}
      renderOption={({ option }) => (
        <div>
          <bdi>{option.label}</bdi>
          <div className="option-description">
            {matches.get(option.value)?.description}
          </div>
        </div>
      )}
      onFocus={event => {
        event.currentTarget.select();
        props.onFocus?.(event);
      }}
      onInput={({ currentTarget }) => setTypedText(currentTarget.value)}
      onDropdownOpen={() => setIsOpen(true)}
      onDropdownClose={() => {
        setIsOpen(false);
        setTypedText('');
      }}
      onChange={(id, option) => {
        setChosenOption(option ?? undefined);
        props.onChange?.(id, option);
      }}
    />
  );
}
