import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import type { Tables } from '../../database/tables';

const EXPLAINED_CODES = [
  'activity_closed',
  'not_assigned',
  'not_team_leader',
  'not_found',
  'invalid_status',
  'daily_limit_exceeded',
  'date_before_start',
  'date_in_future',
  'invalid_minutes',
  'invalid_result',
  'file_missing',
  'file_too_large',
  'file_empty',
  'checksum_mismatch',
] as const;

interface FailureNoticeProps {
  /** Null when the item ran out of retries. */
  errorCode: Tables['uploads']['errorCode'];
  action?: ComponentProps<typeof Notice>['action'];
}

export function FailureNotice({ errorCode, action }: FailureNoticeProps) {
  const { t } = useTranslation();
  const reason =
    errorCode === null
      ? 'retry_exhausted'
      : (EXPLAINED_CODES.find(code => code === errorCode) ?? 'other');
  return (
    <Notice
      tone={errorCode === null ? 'warning' : 'error'}
      icon="alert-circle-outline"
      title={t(`sync.reasons.${reason}.title`)}
      message={t(`sync.reasons.${reason}.message`)}
      action={action}
    />
  );
}
