import {
  isCalendarDate,
  listVisibleFields,
  type ResultValues,
  type TemplateField,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import type { DisplayedFile } from '../../hooks/useAttachmentUri';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { useTemplateText } from '../../hooks/useTemplateText';
import { AttachmentGrid } from '../media/AttachmentGrid';
import { ListCard } from '../ui/Card';
import { LabelledText } from './LabelledText';

const MAX_FRACTION_DIGITS = 10;

interface ResultAnswersProps {
  fields: TemplateField[];
  values: ResultValues;
  /** The value of a photo field is the `id` of one of these, or in a draft its `localPath`. */
  photos: DisplayedFile[];
}

export function ResultAnswers({ fields, values, photos }: ResultAnswersProps) {
  const { t } = useTranslation();
  const { languageTag } = useLocale();
  const { formatDate } = useFormatters();
  const { getFieldLabel, getOptionLabel } = useTemplateText();
  const valuesByKey = new Map(Object.entries(values));

  function formatAnswer(field: TemplateField, value: string | number): string {
    if (typeof value === 'number') {
      return value.toLocaleString(languageTag, {
        maximumFractionDigits: MAX_FRACTION_DIGITS,
      });
    }
    if (field.type === 'date' && isCalendarDate(value)) {
      return formatDate(value, 'long');
    }
    return field.type === 'choice' ? getOptionLabel(field, value) : value;
  }

  function renderAnswer(field: TemplateField) {
    const value = valuesByKey.get(field.key);
    const label = getFieldLabel(field);
    if (value === undefined) {
      return (
        <LabelledText
          key={field.key}
          label={label}
          text={t('reporting.result.noAnswer')}
          isMuted
        />
      );
    }
    return field.type === 'photo' ? (
      <LabelledText key={field.key} label={label}>
        <AttachmentGrid
          files={photos.filter(
            ({ id, localPath }) => (id ?? localPath) === value,
          )}
        />
      </LabelledText>
    ) : (
      <LabelledText
        key={field.key}
        label={label}
        text={formatAnswer(field, value)}
      />
    );
  }

  return (
    <ListCard>{listVisibleFields(fields, values).map(renderAnswer)}</ListCard>
  );
}
