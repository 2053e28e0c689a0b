import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useState } from 'react';
import { Icon } from './Icon';

export const SEARCH_DEBOUNCE_MS = 250;

interface SearchInputProps {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string | undefined;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value = '', onChange }: SearchInputProps) {
  // While the input has focus it shows the typed text, which `value` follows after a delay.
  const [typedText, setTypedText] = useState<string>();
  const reportChange = useDebouncedCallback(onChange, SEARCH_DEBOUNCE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Icon path={mdiMagnify} />}
      maxLength={MAX_NAME_LENGTH}
      flex="1 1 24ch"
      maw="34ch"
      value={typedText ?? value}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        reportChange(currentTarget.value);
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(undefined);
      }}
    />
  );
}
