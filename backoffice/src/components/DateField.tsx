import { TextInput, type TextInputProps } from '@mantine/core';

/** The browser's date input, whose value is a `CalendarDate` or empty and never has a time zone. */
export function DateField(props: TextInputProps) {
  return <TextInput type="date" max="2999-12-31" {...props} />;
}
