import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import type { Activity } from '../../../repositories/activityRepository';
import { Notice } from '../../ui/Notice';

interface ActivityNoticeProps {
  activity: Activity;
}

/** Explains why actions are missing, or why the work came back. */
export function ActivityNotice({ activity }: ActivityNoticeProps) {
  const { t } = useTranslation();
  const today = useToday();
  if (!activity.isVisible) {
    return (
      <Notice
        tone="neutral"
        icon="eye-off-outline"
        message={t('activities.notice.hidden')}
      />
    );
  }
  if (activity.status === 'completed') {
    return (
      <Notice
        tone="success"
        icon="lock-outline"
        message={t('activities.notice.completed')}
      />
    );
  }
  if (activity.status === 'completion_requested') {
    return (
      <Notice
        tone="review"
        icon="clipboard-check-outline"
        message={t('activities.notice.requested')}
      />
    );
  }
  if (activity.sendBackReason !== null) {
    return (
      <Notice
        tone="error"
        icon="undo-variant"
        title={t('activities.notice.sentBack')}
        message={activity.sendBackReason}
      />
    );
  }
  if (activity.startDate > today) {
    return (
      <Notice
        tone="info"
        icon="calendar-clock-outline"
        message={t('activities.notice.notStarted')}
      />
    );
  }
  return null;
}
