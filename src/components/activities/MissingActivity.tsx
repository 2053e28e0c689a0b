import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { QueryView } from '../ui/QueryView';
import { ScrollContent } from '../ui/Screen';

interface MissingActivityProps {
  query: UseQueryResult;
}

/** The body of a screen whose activity is loading, unreadable or not on this phone. */
export function MissingActivity({ query }: MissingActivityProps) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            title={t('activities.unknownActivity')}
            message={t('activities.notice.hidden')}
          />
        )}
      </QueryView>
    </ScrollContent>
  );
}
