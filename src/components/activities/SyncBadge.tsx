import { useTranslation } from 'react-i18next';
import type { RecordSyncState } from '../../repositories/timelineRepository';
import { Badge } from '../ui/Badge';

const APPEARANCES = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  incomplete: { tone: 'neutral', icon: 'cloud-alert-outline' },
  synced: { tone: 'success', icon: 'cloud-check-outline' },
} as const;

interface SyncBadgeProps {
  state: RecordSyncState;
}

export function SyncBadge({ state }: SyncBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge {...APPEARANCES[state]} label={t(`activities.syncState.${state}`)} />
  );
}
