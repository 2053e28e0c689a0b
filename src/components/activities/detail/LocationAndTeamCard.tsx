import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../hooks/useAppContext';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Activity } from '../../../repositories/activityRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const MAX_AVATAR_COUNT = 3;
const COORDINATE_DECIMALS = 4;

function MemberAvatars({ members }: Pick<Activity, 'members'>) {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={members.map(member => member.displayName).join(', ')}
      style={styles.avatars}
    >
      {members.slice(0, MAX_AVATAR_COUNT).map(({ id, displayName }) => (
        <View key={id} style={styles.avatar}>
          <Avatar name={displayName} />
        </View>
      ))}
      {members.length > MAX_AVATAR_COUNT && (
        <Text size="sm" weight="medium" color="textMuted">
          {`+${formatNumber(members.length - MAX_AVATAR_COUNT)}`}
        </Text>
      )}
    </View>
  );
}

interface LocationAndTeamCardProps {
  activity: Activity;
}

export function LocationAndTeamCard({ activity }: LocationAndTeamCardProps) {
  const { t } = useTranslation();
  const { PinMap } = useServices().views;
  const styles = useStyles();
  const { lat, lng, locationName, teamName, leaderName, isLeader } = activity;
  const position = lat !== null && lng !== null ? { lat, lng } : undefined;
  const formatAngle = (
    degrees: number,
    hemisphere: 'north' | 'south' | 'east' | 'west',
  ) =>
    t(`activities.detail.${hemisphere}`, {
      degrees: Math.abs(degrees).toFixed(COORDINATE_DECIMALS),
    });
  const coordinates =
    position &&
    `${formatAngle(position.lat, position.lat < 0 ? 'south' : 'north')}, ${formatAngle(position.lng, position.lng < 0 ? 'west' : 'east')}`;
  return (
    <ListCard>
      {position && (
        <View style={styles.map}>
          <PinMap {...position} />
        </View>
      )}
      {(locationName !== '' || position) && (
        <ListRow
          icon="map-marker-outline"
          title={locationName || t('activities.detail.location')}
          subtitle={coordinates ?? t('activities.detail.noCoordinates')}
        />
      )}
      <ListRow
        icon="account-group-outline"
        title={teamName ?? ''}
        subtitle={
          isLeader
            ? t('activities.detail.ledByYou')
            : t('activities.detail.ledBy', { name: leaderName })
        }
        trailing={<MemberAvatars members={activity.members} />}
      />
    </ListCard>
  );
}

const useStyles = createStyleHook(
  ({ colors, spacing, radii, borderWidths }) => ({
    map: { height: 3 * spacing.xxxl },
    avatars: { flexDirection: 'row', alignItems: 'center' },
    avatar: {
      marginStart: -spacing.xs - borderWidths.focus,
      borderRadius: radii.full,
      borderWidth: borderWidths.focus,
      borderColor: colors.surface,
    },
  }),
);
