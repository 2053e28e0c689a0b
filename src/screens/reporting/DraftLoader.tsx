import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useInitialData } from '../../hooks/useInitialData';
import type { UserContext } from '../../usecases/userContext';

interface DraftLoaderProps<Opened> {
  title: string;
  /** Resolves to null when the form's template is not on this phone. */
  openDraft: (context: UserContext) => Promise<Opened | null>;
  children: (opened: Opened) => ReactNode;
}

export function DraftLoader<Opened>({
  title,
  openDraft,
  children,
}: DraftLoaderProps<Opened>) {
  const { t } = useTranslation();
  const query = useInitialData(openDraft);
  return query.data ? (
    children(query.data)
  ) : (
    <Screen header={<TopBar variant="form" title={title} />}>
      <ScrollContent>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="clipboard-off-outline"
              title={t('reporting.result.noTemplateTitle')}
              message={t('reporting.result.noTemplateMessage')}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
