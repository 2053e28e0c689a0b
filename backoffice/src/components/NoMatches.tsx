import { Button } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches({ onClearFilters }: { onClearFilters: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiMagnify}
      tone="neutral"
      title={t('common.noMatches')}
      description={t('common.noMatchesHint')}
    >
      <Button variant="default" onClick={onClearFilters}>
        {t('common.clearFilters')}
      </Button>
    </EmptyState>
  );
}
