import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCaption } from '../../components/forms/IconCaption';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TopBar } from '../../components/ui/TopBar';
import { useFormatters } from '../../hooks/useFormatters';
import { useToast } from '../../hooks/useToast';
import { useUserAction } from '../../hooks/useUserAction';
import { useUserQuery } from '../../hooks/useUserQuery';
import { cleanUpStorage, getStorageUsage } from '../../usecases/cleanUpStorage';
import type { StackScreenProps } from '../routeTypes';

export function StorageScreen({ route }: StackScreenProps<'Storage'>) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const showToast = useToast();
  const [isConfirmationShown, setIsConfirmationShown] = useState(false);
  // Downloads invalidate no query, so each visit measures again.
  const query = useUserQuery(['storageUsage', route.key], getStorageUsage);
  const cleanup = useUserAction(cleanUpStorage, bytes =>
    showToast('sync.storage.freed', { size: formatBytes(bytes) }),
  );
  const removableBytes = query.data?.removableBytes ?? 0;
  const cleanupLabel = t('sync.storage.freeUp', {
    size: formatBytes(removableBytes),
  });

  return (
    <Screen
      header={<TopBar title={t('sync.storage.title')} />}
      footer={
        removableBytes > 0 && (
          <Button
            icon="broom"
            label={cleanupLabel}
            isLoading={cleanup.isPending}
            onPress={() => setIsConfirmationShown(true)}
          />
        )
      }
    >
      <ScrollContent>
        <QueryView query={query}>
          {({ usedBytes, freeBytes }) => (
            <>
              <Card>
                <Text color="textMuted">{t('sync.storage.used')}</Text>
                <Text size="display" weight="bold">
                  {formatBytes(usedBytes)}
                </Text>
              </Card>
              <ListCard>
                <ListRow
                  icon="cloud-check-outline"
                  title={t('sync.storage.removable')}
                  subtitle={t('sync.storage.removableHint')}
                  value={formatBytes(removableBytes)}
                />
                <ListRow
                  icon="cloud-upload-outline"
                  title={t('sync.storage.unsent')}
                  subtitle={t('sync.storage.unsentHint')}
                  value={formatBytes(usedBytes - removableBytes)}
                />
              </ListCard>
              <IconCaption
                icon="cellphone"
                text={t('sync.storage.free', { size: formatBytes(freeBytes) })}
              />
              {removableBytes === 0 && (
                <IconCaption
                  icon="check-circle-outline"
                  color="success"
                  text={t('sync.storage.nothingToRemove')}
                />
              )}
            </>
          )}
        </QueryView>
      </ScrollContent>
      {isConfirmationShown && (
        <ConfirmSheet
          title={cleanupLabel}
          message={t('sync.storage.confirmation')}
          confirmLabel={t('sync.storage.confirm')}
          onConfirm={() => {
            setIsConfirmationShown(false);
            cleanup.runAction();
          }}
          onDismiss={() => setIsConfirmationShown(false)}
        />
      )}
    </Screen>
  );
}
