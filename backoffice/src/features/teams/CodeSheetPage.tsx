import { Button, Paper } from '@mantine/core';
import {
  mdiAccountOffOutline,
  mdiArrowLeft,
  mdiPrinterOutline,
  mdiQrcode,
} from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { api, type Schemas } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useNotify } from '../../hooks/useNotify';
import { CodeSheet } from './CodeSheet';
import classes from './CodeSheet.module.css';

export function CodeSheetPage() {
  const { t } = useTranslation();
  const { notifyError } = useNotify();
  const request = { params: { path: { id: useParams().teamId ?? '' } } };
  const [sheet, setSheet] = useState<{
    accessCodes: Schemas['AccessCode'][];
    requestedAt: number;
  }>();
  const query = api.useQuery('get', '/admin/teams/{id}', request);
  const { mutate, isPending } = api.useMutation(
    'post',
    '/admin/teams/{id}/access-codes',
    { onError: notifyError },
  );

  function issueCodes() {
    const requestedAt = Date.now();
    mutate(request, {
      onSuccess: ({ items }) => setSheet({ accessCodes: items, requestedAt }),
    });
  }

  return (
    <>
      <div className={classes.screenOnly}>
        <PageHeader
          title={t('teams.sheet.action')}
          description={
            query.data && (
              <>
                <bdi>{query.data.name}</bdi> ·{' '}
                <bdi>{query.data.projectName}</bdi>
              </>
            )
          }
        >
          <Button
            component={Link}
            to="/teams"
            variant="default"
            leftSection={<Icon path={mdiArrowLeft} isDirectional />}
          >
            {t('common.allTeams')}
          </Button>
          {sheet && (
            <>
              <Button
                variant="default"
                loading={isPending}
                onClick={issueCodes}
              >
                {t('teams.sheet.renew')}
              </Button>
              <Button
                leftSection={<Icon path={mdiPrinterOutline} />}
                onClick={() => window.print()}
              >
                {t('teams.sheet.print')}
              </Button>
            </>
          )}
        </PageHeader>
      </div>
      {sheet ? (
        <CodeSheet {...sheet} />
      ) : (
        <Paper withBorder>
          <QueryContent query={query}>
            {({ members }) =>
              members.some(({ active }) => active) ? (
                <EmptyState
                  icon={mdiQrcode}
                  title={t('teams.sheet.title')}
                  description={t('teams.sheet.description')}
                >
                  <Button loading={isPending} onClick={issueCodes}>
                    {t('teams.sheet.issue')}
                  </Button>
                </EmptyState>
              ) : (
                <EmptyState
                  icon={mdiAccountOffOutline}
                  tone="neutral"
                  title={t('teams.sheet.noActiveMembers')}
                />
              )
            }
          </QueryContent>
        </Paper>
      )}
    </>
  );
}
