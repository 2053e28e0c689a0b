import type { TemplateField } from '@waypost/domain';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';
import type { AttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useTemplateText } from '../../hooks/useTemplateText';
import type { ImportedFile } from '../../repositories/attachmentRepository';
import { AttachmentGrid } from '../media/AttachmentGrid';
import { SourceButtons } from '../media/SourceButtons';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { RadioList } from '../ui/RadioList';
import { DateInput } from './DateInput';

interface ResultFieldProps {
  field: TemplateField;
  answer: string;
  photo: ImportedFile | undefined;
  error: string | undefined;
  picker: AttachmentPicker;
  onChange: (answer: string) => void;
  onRemovePhoto: () => void;
}

/** The decimal keypad has no minus sign. */
function getKeyboardType({
  minimum = -Infinity,
}: TemplateField): KeyboardTypeOptions {
  if (minimum >= 0) {
    return 'decimal-pad';
  }
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

function AnswerInput({
  field,
  label,
  answer,
  photo,
  error,
  picker,
  onChange,
  onRemovePhoto,
}: ResultFieldProps & { label: string }) {
  const { getOptionLabel } = useTemplateText();
  const inputProps = {
    'aria-label': label,
    value: answer,
    hasError: Boolean(error),
    onChangeText: onChange,
  };
  switch (field.type) {
    case 'text':
      return <Input {...inputProps} multiline />;
    case 'number':
      return (
        <Input
          {...inputProps}
          keyboardType={getKeyboardType(field)}
          autoCorrect={false}
          returnKeyType="done"
        />
      );
    case 'date':
      return (
        <DateInput
          label={label}
          value={answer}
          hasError={Boolean(error)}
          onChange={onChange}
        />
      );
    case 'choice':
      return (
        <View role="radiogroup" aria-label={label}>
          <RadioList
            options={field.options.map(value => ({
              value,
              label: getOptionLabel(field, value),
            }))}
            selectedValue={answer}
            onSelect={value =>
              onChange(value === answer && !field.required ? '' : value)
            }
          />
        </View>
      );
    case 'photo':
      return photo ? (
        <AttachmentGrid files={[photo]} onRemove={onRemovePhoto} />
      ) : (
        <SourceButtons
          picker={picker}
          fieldKey={field.key}
          maxCount={1}
          isPhotoOnly
        />
      );
  }
}

export function ResultField(props: ResultFieldProps) {
  const label = useTemplateText().getFieldLabel(props.field);
  return (
    <Field
      label={props.field.required ? `${label}\u00a0*` : label}
      error={props.error}
      hasOwnDirection
    >
      <AnswerInput {...props} label={label} />
    </Field>
  );
}
