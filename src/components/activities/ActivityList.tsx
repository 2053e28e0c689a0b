import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  ActivityListItem,
  ActivityListState,
} from '../../hooks/useActivityList';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ActivityCard } from './ActivityCard';
import { SyncedList } from './SyncedList';

interface ActivityListProps {
  list: ActivityListState;
}

export function ActivityList({ list }: ActivityListProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const listRef = useRef<FlashListRef<ActivityListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [list.filters]);
  const openActivity = useCallback(
    (activityId: string) =>
      navigation.navigate('ActivityDetail', { activityId }),
    [navigation],
  );

  function renderItem({ item }: { item: ActivityListItem }) {
    if (item.type === 'activity') {
      return <ActivityCard activity={item.activity} onOpen={openActivity} />;
    }
    const countText = t('activities.list.activityCount', {
      count: item.activityCount,
    });
    if (item.type === 'date') {
      return (
        <View style={styles.heading}>
          <SectionTitle
            title={formatRelativeDate(item.key, 'weekday')}
            detail={
              item.key < today
                ? t('activities.list.unfinished', { count: item.activityCount })
                : countText
            }
          />
        </View>
      );
    }
    return (
      <Touchable
        aria-expanded={list.isCompletedExpanded}
        onPress={list.toggleCompleted}
        style={styles.toggle}
      >
        <Text
          weight="semibold"
          color="textSecondary"
          style={styles.toggleTitle}
        >
          {t('activities.list.completed')}
        </Text>
        <Text color="textMuted">{countText}</Text>
        <Icon name={list.isCompletedExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
    );
  }

  return (
    <SyncedList
      ref={listRef}
      data={list.items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
    />
  );
}

const useStyles = createStyleHook(({ spacing, controlHeights }) => ({
  heading: { paddingBottom: spacing.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: controlHeights.touchTarget,
  },
  toggleTitle: { flex: 1 },
}));
