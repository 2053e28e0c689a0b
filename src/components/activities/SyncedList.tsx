import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { RefreshControl } from 'react-native';
import { useManualSync } from '../../hooks/useManualSync';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/theme';

/** By default FlashList pins the first visible row, which would hide rows inserted above it. */
const UNPINNED_POSITION = { disabled: true };

/** A padded, virtualised list that syncs when it is pulled down. */
export function SyncedList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isRefreshing, refreshData } = useManualSync();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={UNPINNED_POSITION}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshData}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.surface}
        />
      }
      {...listProps}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
}));
