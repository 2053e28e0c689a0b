import { TextInput, type TextInputProps } from '@mantine/core';

/** Holds the typed text, so that `parseNumber` can read any digits and refuse what is not a number. */
export function NumberField(props: TextInputProps) {
  return <TextInput inputMode="decimal" autoComplete="off" {...props} />;
}
