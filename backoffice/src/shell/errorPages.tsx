import { Button, Paper } from '@mantine/core';
import { mdiAlertCircleOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('shell.notFound.pageTitle')} />
      <Paper withBorder>
        <EmptyState
          icon={mdiMapMarkerQuestionOutline}
          tone="neutral"
          title={t('shell.notFound.title')}
          description={t('shell.notFound.description')}
        >
          <Button component={Link} to="/monitor">
            {t('shell.notFound.action')}
          </Button>
        </EmptyState>
      </Paper>
    </>
  );
}

/** Also shown when a page's code cannot be fetched, as after an upgrade of the server. */
export function RouteErrorPage() {
  const { t } = useTranslation();
  return (
    <Paper withBorder role="alert">
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="error"
        title={t('shell.crash.title')}
        description={t('shell.crash.description')}
      >
        <Button onClick={() => window.location.reload()}>
          {t('shell.crash.action')}
        </Button>
      </EmptyState>
    </Paper>
  );
}
