import { Box, Button, Stack, Text } from '@mantine/core';
import {
  getLocalizedText,
  isRightToLeft,
  listVisibleFields,
  validateResultInput,
  type Locale,
  type TemplateField,
} from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './PhonePreview.module.css';
import { PreviewInput } from './PreviewInput';

interface PhonePreviewProps {
  name: string;
  fields: TemplateField[];
  locale: Locale;
  organisationLocale: Locale;
  height?: string;
}

/** A form to try out. It shows and validates fields with the same domain rules as the phone. */
export function PhonePreview({
  name,
  fields,
  locale,
  organisationLocale,
  height = '78vh',
}: PhonePreviewProps) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState(new Map<string, string>());
  const [isChecked, setIsChecked] = useState(false);
  const input = Object.fromEntries(answers);
  const errors = new Map(
    Object.entries(validateResultInput(fields, input, locale).errors),
  );

  return (
    <Box
      component="section"
      aria-label={t('templates.preview.title')}
      className={classes.phone}
      h={height}
    >
      <Stack
        gap="lg"
        p="lg"
        className={classes.fields}
        dir={isRightToLeft(locale) ? 'rtl' : 'ltr'}
      >
        <Text size="md" fw={600}>
          <bdi>{name || t('templates.new')}</bdi>
        </Text>
        {fields.length === 0 && (
          <Text c="dimmed" dir="auto">
            {t('templates.preview.empty')}
          </Text>
        )}
        {listVisibleFields(fields, input).map(field => (
          <PreviewInput
            key={fields.indexOf(field)}
            field={field}
            value={answers.get(field.key) ?? ''}
            error={isChecked ? errors.get(field.key) : undefined}
            localizeText={text =>
              getLocalizedText(text, locale, organisationLocale)
            }
            onChange={value =>
              setAnswers(new Map(answers).set(field.key, value))
            }
          />
        ))}
      </Stack>
      {fields.length > 0 && (
        <Stack gap="xs" p="lg" pt="xs">
          <Text c="success" ta="center" role="status">
            {isChecked && errors.size === 0 && t('templates.preview.valid')}
          </Text>
          <Button variant="light" onClick={() => setIsChecked(true)}>
            {t('templates.preview.check')}
          </Button>
        </Stack>
      )}
    </Box>
  );
}
