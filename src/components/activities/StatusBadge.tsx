import { statusTones } from '@waypost/design-tokens';
import type { ActivityStatus } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

const STATUS_ICONS: Record<ActivityStatus, IconName> = {
  draft: 'pencil-outline',
  released: 'flag-outline',
  in_progress: 'progress-clock',
  completion_requested: 'clipboard-check-outline',
  completed: 'check-circle-outline',
};

interface StatusBadgeProps {
  status: ActivityStatus;
}

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={statusTones[status]}
      icon={STATUS_ICONS[status]}
      label={t(`activities.status.${status}`)}
    />
  );
}
