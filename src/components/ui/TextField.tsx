import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps = Omit<FieldProps, 'children'> & InputProps;

export function TextField({
  label,
  detail,
  error,
  hasOwnDirection,
  ...inputProps
}: TextFieldProps) {
  return (
    <Field
      label={label}
      detail={detail}
      error={error}
      hasOwnDirection={hasOwnDirection}
    >
      <Input aria-label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}
