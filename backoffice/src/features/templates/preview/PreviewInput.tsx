import { Button, Input, Paper, Radio, Stack, Textarea } from '@mantine/core';
import { mdiCameraOutline, mdiCheck } from '@mdi/js';
import {
  MAX_TEXT_ANSWER_LENGTH,
  type AnswerError,
  type LocalizedText,
  type TemplateField,
} from '@waypost/domain';
import type { ChangeEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { Icon } from '../../../components/Icon';
import { NumberField } from '../../../components/NumberField';

/** On the phone, a photo's answer is its attachment id. */
const SAMPLE_PHOTO_ANSWER = 'photo';

interface PreviewInputProps {
  field: TemplateField;
  value: string;
  error: AnswerError | undefined;
  localizeText: (text: LocalizedText) => string;
  onChange: (value: string) => void;
}

export function PreviewInput({
  field,
  value,
  error,
  localizeText,
  onChange,
}: PreviewInputProps) {
  const { t } = useTranslation();
  const { minimum, maximum = MAX_TEXT_ANSWER_LENGTH } = field;
  const wrapperProps = {
    label: (
      <bdi>{localizeText(field.label) || t('templates.untitledField')}</bdi>
    ),
    withAsterisk: field.required,
    error: error && (
      <bdi>{t(`templates.preview.errors.${error}`, { minimum, maximum })}</bdi>
    ),
  };
  const inputProps = {
    ...wrapperProps,
    value,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      onChange(event.currentTarget.value),
  };

  switch (field.type) {
    case 'text':
      return <Textarea {...inputProps} autosize minRows={2} />;
    case 'number':
      return <NumberField {...inputProps} />;
    case 'date':
      return <DateField {...inputProps} />;
    case 'choice':
      return (
        <Radio.Group {...wrapperProps} value={value} onChange={onChange}>
          <Paper withBorder p="md" mb={error && 'xs'}>
            <Stack gap="md">
              {field.options.map((option, index) => (
                <Radio
                  key={index}
                  value={option}
                  label={
                    <bdi>
                      {localizeText(field.optionLabels?.[option] ?? {}) ||
                        option}
                    </bdi>
                  }
                />
              ))}
            </Stack>
          </Paper>
        </Radio.Group>
      );
    case 'photo':
      return (
        <Input.Wrapper {...wrapperProps} labelElement="div">
          <Button
            fullWidth
            size="md"
            fz="sm"
            mb={error && 'xs'}
            variant="light"
            color={value ? 'success' : undefined}
            leftSection={<Icon path={value ? mdiCheck : mdiCameraOutline} />}
            onClick={() => onChange(value ? '' : SAMPLE_PHOTO_ANSWER)}
          >
            {t(
              value
                ? 'templates.preview.photoAdded'
                : 'templates.preview.takePhoto',
            )}
          </Button>
        </Input.Wrapper>
      );
  }
}
