import { useTranslation } from 'react-i18next';
import { useMemberMinutes } from '../../../hooks/useActivityTimeline';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Activity } from '../../../repositories/activityRepository';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

interface MemberHoursProps {
  activity: Activity;
}

/** Lists everyone who logged time, former members included, then the members who have not. */
export function MemberHours({ activity }: MemberHoursProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const totals = useMemberMinutes(activity.id);
  if (totals.length === 0) {
    return null;
  }
  const membersWithoutTime = activity.members
    .filter(({ id }) => !totals.some(({ userId }) => userId === id))
    .map(({ id, displayName }) => ({
      userId: id,
      displayName,
      totalMinutes: 0,
    }));
  return (
    <>
      <SectionTitle title={t('activities.detail.memberHours')} />
      <ListCard>
        {[...totals, ...membersWithoutTime].map(
          ({ userId, displayName, totalMinutes }) => {
            const name = displayName ?? t('activities.unknownUser');
            return (
              <ListRow
                key={userId}
                leading={<Avatar name={name} />}
                title={name}
                value={formatDuration(totalMinutes)}
              />
            );
          },
        )}
      </ListCard>
    </>
  );
}
