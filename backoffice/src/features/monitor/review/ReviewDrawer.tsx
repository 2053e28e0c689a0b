import { ActionIcon, Drawer, Group, Text } from '@mantine/core';
import { useFocusReturn, useWindowEvent } from '@mantine/hooks';
import { mdiChevronDown, mdiChevronUp, mdiClose } from '@mdi/js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { Icon } from '../../../components/Icon';
import { QueryContent } from '../../../components/QueryContent';
import type { MonitorListPage } from '../MonitorTable';
import { type MonitorFilters } from '../useMonitorFilters';
import classes from './review.module.css';
import { ReviewContent } from './ReviewContent';
import { useReviewNavigation } from './useReviewNavigation';

const DRAWER_WIDTH_PX = 540;

interface ReviewDrawerProps {
  activityId: string;
  monitor: MonitorFilters;
  page: MonitorListPage | undefined;
}

export function ReviewDrawer({ activityId, monitor, page }: ReviewDrawerProps) {
  const { t } = useTranslation();
  const navigation = useReviewNavigation(activityId, monitor, page);
  const returnFocus = useFocusReturn({
    opened: true,
    shouldReturnFocus: false,
  });
  const query = api.useQuery('get', '/admin/activities/{id}/review', {
    params: { path: { id: activityId } },
  });

  function closeDrawer() {
    returnFocus();
    monitor.setOpenActivityId(null);
  }

  // Mantine's own handler would also close the drawer when Escape is meant for a dialog above it.
  const contentRef = useRef<HTMLDivElement>(null);
  useWindowEvent('keydown', ({ key, target }) => {
    const isOwnTarget =
      target === document.body || contentRef.current?.contains(target as Node);
    if (key === 'Escape' && isOwnTarget) {
      closeDrawer();
    }
  });

  return (
    <Drawer.Root
      opened
      position="right"
      size={DRAWER_WIDTH_PX}
      closeOnEscape={false}
      onClose={closeDrawer}
    >
      <Drawer.Overlay />
      <Drawer.Content
        aria-label={t('monitor.review.open')}
        classNames={{ content: classes.drawer }}
        ref={contentRef}
      >
        <Group gap="xs" ps="xl" pe="lg" pt="md" wrap="nowrap">
          <Text c="dimmed" fw={500} flex={1} truncate>
            {query.data && (
              <>
                <bdi>{query.data.projectName}</bdi> ·{' '}
                <bdi>{query.data.teamName}</bdi>
              </>
            )}
          </Text>
          <ActionIcon
            aria-label={t('monitor.review.previous')}
            bg="transparent"
            disabled={!navigation.hasPrevious}
            onClick={navigation.openPrevious}
          >
            <Icon path={mdiChevronUp} />
          </ActionIcon>
          <ActionIcon
            aria-label={t('monitor.review.next')}
            bg="transparent"
            disabled={!navigation.hasNext}
            onClick={navigation.openNext}
          >
            <Icon path={mdiChevronDown} />
          </ActionIcon>
          <ActionIcon
            aria-label={t('common.close')}
            data-autofocus
            onClick={closeDrawer}
          >
            <Icon path={mdiClose} />
          </ActionIcon>
        </Group>
        <QueryContent query={query}>
          {activity => <ReviewContent key={activity.id} activity={activity} />}
        </QueryContent>
      </Drawer.Content>
    </Drawer.Root>
  );
}
