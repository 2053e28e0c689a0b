import { Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { mdiAccountPlusOutline } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, getErrorCode } from '../../api/client';
import { Icon } from '../../components/Icon';
import { OptionSelect } from '../../components/OptionSelect';
import { SEARCH_DEBOUNCE_MS } from '../../components/SearchInput';
import { useNotify } from '../../hooks/useNotify';
import { PersonLabel, type Person } from './PersonLabel';

const NEW_PERSON_VALUE = 'new';

interface MemberPickerProps {
  memberIds: string[];
  error: ReactNode;
  onAdd: (person: Person) => void;
}

/** Offers the active users who are not members yet, and a new user with the typed name. */
export function MemberPicker({ memberIds, error, onAdd }: MemberPickerProps) {
  const { t } = useTranslation();
  const { notifyError } = useNotify();
  const [typedText, setTypedText] = useState('');
  const name = typedText.trim();
  const [search] = useDebouncedValue(name, SEARCH_DEBOUNCE_MS);
  const createUser = api.useMutation('post', '/admin/users', {
    onSuccess: onAdd,
    onError: notifyError,
  });
  const query = api.useQuery(
    'get',
    '/admin/users',
    { params: { query: { search, active: 'true' } } },
    { placeholderData: keepPreviousData },
  );

  const candidates = new Map(
    query.data?.items
      .filter(({ id }) => !memberIds.includes(id))
      .map(user => [user.id, user]),
  );
  const options = [...candidates.values()].map(user => ({
    value: user.id,
    label: user.displayName,
  }));
  // Waiting for the matches keeps a fast typist from creating a user who exists.
  if (name && search === name && query.isSuccess && !query.isPlaceholderData) {
    options.push({
      value: NEW_PERSON_VALUE,
      label: t('teams.members.create', { name }),
    });
  }

  function addMember(value: string) {
    const candidate = candidates.get(value);
    setTypedText('');
    if (candidate) {
      onAdd(candidate);
    } else {
      createUser.mutate({ body: { displayName: name, role: 'worker' } });
    }
  }

  return (
    <OptionSelect
      label={t('teams.members.label')}
      placeholder={t('teams.members.placeholder')}
      withAsterisk
      searchable
      maxLength={MAX_NAME_LENGTH}
      data-path="leaderId"
      leftSection={<Icon path={mdiAccountPlusOutline} />}
      error={error}
      value={null}
      data={options}
      filter={() => options}
      nothingFoundMessage={
        query.isError && t(`errors.${getErrorCode(query.error)}`)
      }
      renderOption={({ option }) => {
        const candidate = candidates.get(option.value);
        return candidate ? (
          <PersonLabel person={candidate} />
        ) : (
          <Text c="primary" fw={600}>
            {option.label}
          </Text>
        );
      }}
      searchValue={typedText}
      onSearchChange={setTypedText}
      onChange={value => value && addMember(value)}
    />
  );
}
