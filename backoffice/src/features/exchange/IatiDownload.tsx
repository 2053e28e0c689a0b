import { Alert, Anchor, Button, Group, Stack, Text } from '@mantine/core';
import { mdiAlertOutline, mdiDownload } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api, fetchClient } from '../../api/client';
import { Icon } from '../../components/Icon';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { RowsSkeleton } from '../../components/Skeletons';
import { DownloadStatus } from '../reports/download/DownloadStatus';
import { useDownload } from '../reports/download/useDownload';

interface MissingDataAlertProps {
  message: string;
  linkLabel: string;
  path: string;
}

function MissingDataAlert({ message, linkLabel, path }: MissingDataAlertProps) {
  return (
    <Alert color="warning" p="md" icon={<Icon path={mdiAlertOutline} />}>
      {message}{' '}
      <Anchor
        component={Link}
        to={path}
        inherit
        c="inherit"
        fw={600}
        underline="always"
      >
        {linkLabel}
      </Anchor>
    </Alert>
  );
}

export function IatiDownload() {
  const { t } = useTranslation();
  const query = api.useQuery('get', '/admin/exchange/iati/summary');
  const download = useDownload();
  const projectsLink = {
    path: '/projects',
    linkLabel: t('exchange.download.openProjects'),
  };
  return (
    <SectionCard title={t('exchange.download.title')}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {({
          isOrganisationIdentified,
          projectCount,
          activityCount,
          projectWithoutCountryCount,
        }) => (
          <Stack gap="md">
            <Text c="dimmed">{t('exchange.download.description')}</Text>
            {!isOrganisationIdentified && (
              <MissingDataAlert
                message={t('exchange.download.missingIdentifier')}
                path="/settings"
                linkLabel={t('exchange.download.openSettings')}
              />
            )}
            {projectCount === 0 && (
              <MissingDataAlert
                message={t('exchange.download.missingProjects')}
                {...projectsLink}
              />
            )}
            {projectWithoutCountryCount > 0 && (
              <MissingDataAlert
                message={t('exchange.download.missingCountry', {
                  projectCount: projectWithoutCountryCount,
                })}
                {...projectsLink}
              />
            )}
            <Group justify="space-between" gap="sm">
              <Text fw={600}>
                {t('exchange.recordCounts', { projectCount, activityCount })}
              </Text>
              <Button
                leftSection={<Icon path={mdiDownload} size="sm" />}
                disabled={!isOrganisationIdentified || projectCount === 0}
                loading={download.isPending}
                onClick={() =>
                  download.startDownload(options =>
                    fetchClient.GET('/admin/exchange/iati', options),
                  )
                }
              >
                {t('exchange.download.action')}
              </Button>
            </Group>
            <DownloadStatus download={download} />
          </Stack>
        )}
      </QueryContent>
    </SectionCard>
  );
}
