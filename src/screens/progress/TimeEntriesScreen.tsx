import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordCard } from '../../components/activities/RecordCard';
import { SyncedList } from '../../components/activities/SyncedList';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useFormatters } from '../../hooks/useFormatters';
import { useMonthEntries, type MonthItem } from '../../hooks/useMonthEntries';
import { createStyleHook } from '../../theme/createStyleHook';

function MonthRow({ item }: { item: MonthItem }) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const styles = useStyles();
  if (item.type === 'date') {
    return (
      <View style={styles.heading}>
        <SectionTitle
          title={formatRelativeDate(item.key, 'weekday')}
          detail={formatDuration(item.minutes)}
        />
      </View>
    );
  }
  const { entry } = item;
  return (
    <RecordCard
      record={{ ...entry, recordType: 'time_entry' }}
      title={formatDuration(entry.minutes)}
      text={entry.note}
      caption={entry.activityTitle ?? t('activities.unknownActivity')}
      hasSyncBadge
    />
  );
}

export function TimeEntriesScreen() {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const styles = useStyles();
  const { query, monthStart, hasNextMonth, showPreviousMonth, showNextMonth } =
    useMonthEntries();
  const monthSelector = (
    <Card style={styles.selector}>
      <IconButton
        icon="chevron-left"
        label={t('progress.entries.previousMonth')}
        onPress={showPreviousMonth}
      />
      <View accessible aria-live="polite" style={styles.month}>
        <Text weight="medium" color="textMuted" isCentered>
          {formatDate(monthStart, 'month')}
        </Text>
        <Text size="xl" weight="bold" isCentered>
          {formatDuration(query.data?.totalMinutes ?? 0)}
        </Text>
      </View>
      <View style={styles.nextButton}>
        {hasNextMonth && (
          <IconButton
            icon="chevron-right"
            label={t('progress.entries.nextMonth')}
            onPress={showNextMonth}
          />
        )}
      </View>
    </Card>
  );
  return (
    <Screen header={<TopBar title={t('progress.entries.title')} />}>
      <SyncedList
        ListHeaderComponent={monthSelector}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="calendar-clock-outline"
                title={t('progress.entries.emptyTitle')}
                message={t('progress.entries.emptyMessage')}
              />
            )}
          </QueryView>
        }
        data={query.data?.items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={({ item }) => <MonthRow item={item} />}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing, controlHeights }) => ({
  heading: { paddingTop: spacing.md },
  selector: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  month: { flex: 1 },
  nextButton: { width: controlHeights.touchTarget },
}));
