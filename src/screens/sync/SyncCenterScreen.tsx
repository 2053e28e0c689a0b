import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TopBar } from '../../components/ui/TopBar';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncCenter, type QueueItem } from '../../hooks/useSyncCenter';
import { createStyleHook } from '../../theme/createStyleHook';
import { BlockedDraftCard } from './BlockedDraftCard';
import { QueuedFileCard } from './QueuedFileCard';
import { QueuedRecordCard } from './QueuedRecordCard';
import { SyncSummary } from './SyncSummary';

function ItemCard({
  item,
  onDiscard,
}: {
  item: QueueItem;
  onDiscard: () => void;
}) {
  switch (item.kind) {
    case 'record':
      return <QueuedRecordCard record={item} onDiscard={onDiscard} />;
    case 'file':
      return <QueuedFileCard file={item} onDiscard={onDiscard} />;
    case 'draft':
      return <BlockedDraftCard draft={item} onDiscard={onDiscard} />;
  }
}

export function SyncCenterScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { query, manualSync, discard } = useSyncCenter();
  const [discardedItem, setDiscardedItem] = useState<QueueItem | null>(null);
  const sections = query.data ?? [];

  return (
    <Screen header={<TopBar variant="tab" title={t('sync.title')} />}>
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
        // The summary card shows the progress of a refresh.
        refreshing={false}
        onRefresh={() => manualSync.runAction()}
        ListHeaderComponent={
          query.data && (
            <View style={styles.summary}>
              <SyncSummary
                hasFailedItems={sections.some(({ key }) => key === 'failed')}
                hasWaitingItems={sections.some(({ key }) => key === 'waiting')}
                isSyncRequested={manualSync.isPending}
                onSync={manualSync.runAction}
              />
            </View>
          )
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="cloud-check-outline"
                title={t('sync.emptyTitle')}
                message={t('sync.emptyMessage')}
              />
            )}
          </QueryView>
        }
        renderSectionHeader={({ section: { key, data } }) => (
          <View style={styles.row}>
            <SectionTitle
              title={t(`sync.sections.${key}`)}
              detail={formatNumber(data.length)}
            />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ItemCard item={item} onDiscard={() => setDiscardedItem(item)} />
          </View>
        )}
      />
      {discardedItem && (
        <ConfirmSheet
          isDestructive
          title={t('sync.discardTitle')}
          message={t(`sync.discardMessages.${discardedItem.kind}`)}
          confirmLabel={t('sync.discardConfirm')}
          onConfirm={() => {
            setDiscardedItem(null);
            discard(discardedItem);
          }}
          onDismiss={() => setDiscardedItem(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  summary: { gap: spacing.md, marginBottom: spacing.xs },
  row: { paddingTop: spacing.sm },
}));
