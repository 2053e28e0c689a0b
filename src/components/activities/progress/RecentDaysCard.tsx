import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyleHook } from '../../../theme/createStyleHook';
import { useTheme } from '../../../theme/theme';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const PAST_DAY_OPACITY = 0.4;
/** Seven labels must fit side by side. */
const LABEL_PROPS = {
  size: 'xs',
  color: 'textMuted',
  isCentered: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
} as const;

interface RecentDaysCardProps {
  /** The last day is today. */
  days: { date: CalendarDate; minutes: number }[];
}

export function RecentDaysCard({ days }: RecentDaysCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatters();
  const { colors, spacing, borderWidths } = useTheme();
  const navigation = useNavigation();
  const styles = useStyles();
  const maxMinutes = Math.max(1, ...days.map(({ minutes }) => minutes));
  const maxBarHeight = spacing.xxxl + spacing.lg;
  return (
    <ListCard>
      <View style={styles.chart}>
        <View accessible style={styles.titleRow}>
          <Text weight="semibold">{t('progress.recentDays')}</Text>
          <Text size="xl" weight="bold">
            {formatDuration(
              days.reduce((sum, { minutes }) => sum + minutes, 0),
            )}
          </Text>
        </View>
        <View style={styles.days}>
          {days.map(({ date, minutes }, index) => {
            const height = Math.max(
              borderWidths.focus,
              (maxBarHeight * minutes) / maxMinutes,
            );
            return (
              <View
                key={date}
                accessible
                role="img"
                aria-label={`${formatDate(date, 'weekday')}: ${formatDuration(minutes)}`}
                style={styles.day}
              >
                {minutes > 0 && (
                  <Text {...LABEL_PROPS}>{formatNumber(minutes / 60)}</Text>
                )}
                <Svg width="100%" height={height}>
                  <Rect
                    x="10%"
                    width="80%"
                    height={height}
                    rx={spacing.xs}
                    fill={minutes > 0 ? colors.primary : colors.border}
                    fillOpacity={
                      minutes > 0 && index < days.length - 1
                        ? PAST_DAY_OPACITY
                        : 1
                    }
                  />
                </Svg>
                <Text {...LABEL_PROPS}>{formatDate(date, 'weekdayOnly')}</Text>
              </View>
            );
          })}
        </View>
      </View>
      <ListRow
        icon="calendar-clock-outline"
        title={t('progress.entries.title')}
        onPress={() => navigation.navigate('TimeEntries')}
      />
    </ListCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  chart: { gap: spacing.md, padding: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  days: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, gap: spacing.xs },
}));
