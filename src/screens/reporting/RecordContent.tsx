import { useTranslation } from 'react-i18next';
import { LabelledText } from '../../components/forms/LabelledText';
import { ResultAnswers } from '../../components/forms/ResultAnswers';
import { ListCard } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import type { RecordDetail } from '../../usecases/getRecordDetail';

/** About one metre. */
const COORDINATE_DECIMALS = 5;

export function RecordContent({
  record: { content, attachments },
}: {
  record: RecordDetail;
}) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  switch (content.type) {
    case 'time_entry':
      return (
        <>
          {content.enteredById && (
            <Notice
              tone="info"
              icon="account-edit-outline"
              title={t('reporting.record.enteredByCoordinator')}
              message={[content.enteredByName, content.entryReason]
                .filter(Boolean)
                .join(' · ')}
            />
          )}
          <ListCard>
            <LabelledText
              label={t('reporting.record.duration')}
              text={formatDuration(content.minutes)}
            />
            <LabelledText
              label={t('reporting.record.date')}
              text={formatDate(content.date, 'weekday')}
            />
            {content.note !== '' && (
              <LabelledText
                label={t('reporting.record.note')}
                text={content.note}
              />
            )}
          </ListCard>
        </>
      );
    case 'update':
      return (
        <ListCard>
          <LabelledText
            label={t('reporting.update.body')}
            text={content.body || t('reporting.record.noText')}
            isMuted={!content.body}
          />
          {content.declarationText !== null && (
            <LabelledText
              label={t(
                content.declarationAccepted
                  ? 'reporting.record.declarationAccepted'
                  : 'reporting.record.declarationNotAccepted',
              )}
              text={content.declarationText}
              isMuted={!content.declarationAccepted}
            />
          )}
          {content.lat !== null && content.lng !== null && (
            <LabelledText
              label={t('reporting.record.location')}
              text={`${content.lat.toFixed(COORDINATE_DECIMALS)}, ${content.lng.toFixed(COORDINATE_DECIMALS)}`}
            />
          )}
        </ListCard>
      );
    case 'result':
      return content.template ? (
        <ResultAnswers
          fields={content.template.fields}
          values={content.values}
          photos={attachments}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="clipboard-off-outline"
          message={t('reporting.record.templateMissing')}
        />
      );
    default:
      return (
        content.note !== '' && (
          <ListCard>
            <LabelledText
              label={t('reporting.record.note')}
              text={content.note}
            />
          </ListCard>
        )
      );
  }
}
