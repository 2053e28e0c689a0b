import { Paper, Text } from '@mantine/core';
import {
  getLocalizedText,
  listVisibleFields,
  resolveLocale,
  type Locale,
  type LocalizedText,
  type TemplateField,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { useFormatters } from '../../../hooks/useFormatters';
import { AttachmentGrid } from './AttachmentGrid';
import classes from './review.module.css';

interface ResultAnswersProps {
  result: Extract<Schemas['TimelineItem'], { type: 'result' }>;
  organisationLocale: Locale;
}

export function ResultAnswers({
  result,
  organisationLocale,
}: ResultAnswersProps) {
  const { t, i18n } = useTranslation();
  const { formatFullDate, languageTag } = useFormatters();
  const locale = resolveLocale([i18n.language]);
  const valuesByKey = new Map(Object.entries(result.values));
  const localizeText = (text: LocalizedText = {}) =>
    getLocalizedText(text, locale, organisationLocale);

  function renderAnswer(field: TemplateField) {
    const value = valuesByKey.get(field.key);
    if (value === undefined) {
      return (
        <Text span c="dimmed">
          {t('monitor.timeline.notAnswered')}
        </Text>
      );
    }
    if (typeof value === 'number') {
      return value.toLocaleString(languageTag, {
        maximumSignificantDigits: 15,
      });
    }
    switch (field.type) {
      case 'choice':
        return localizeText(field.optionLabels?.[value]) || value;
      case 'date':
        return formatFullDate(value);
      case 'photo': {
        const photos = result.attachments.filter(({ id }) => id === value);
        return photos.length > 0 ? (
          <AttachmentGrid attachments={photos} />
        ) : (
          t('monitor.media.notUploaded')
        );
      }
      default:
        return value;
    }
  }

  return (
    <Paper withBorder px="md" py="sm">
      <dl className={classes.answers}>
        {listVisibleFields(result.fields, result.values).map(field => (
          <div key={field.key} className={classes.userText}>
            <dt dir="auto">{localizeText(field.label)}</dt>
            <dd dir="auto">{renderAnswer(field)}</dd>
          </div>
        ))}
      </dl>
    </Paper>
  );
}
