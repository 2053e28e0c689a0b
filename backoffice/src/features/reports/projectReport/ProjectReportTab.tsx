import { Button, Grid, Paper, Stack, Textarea } from '@mantine/core';
import { mdiDownload, mdiFileDocumentOutline } from '@mdi/js';
import { MAX_DESCRIPTION_LENGTH, resolveLocale } from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchClient } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { ProjectSelect } from '../../../components/EntitySelects';
import { Icon } from '../../../components/Icon';
import { OptionSelect } from '../../../components/OptionSelect';
import { useNotify } from '../../../hooks/useNotify';
import { LOCALE_OPTIONS } from '../../settings/localeOptions';
import { DownloadStatus } from '../download/DownloadStatus';
import { useDownload } from '../download/useDownload';
import { PeriodFields } from '../PeriodFields';
import { useReportScope } from '../useReportScope';
import { UpdatePicker } from './UpdatePicker';
import { useReportDraft } from './useReportDraft';

export function ProjectReportTab() {
  const { t, i18n } = useTranslation();
  const { notifySuccess } = useNotify();
  const { filters, setFilters, paging, period, isValid } = useReportScope();
  const { projectId } = filters;
  const scope = projectId && isValid ? { projectId, ...period } : undefined;
  const [chosenLocale, setChosenLocale] = useState<string | null>(null);
  const locale = resolveLocale([chosenLocale, i18n.language]);
  const draft = useReportDraft(projectId, period);
  const download = useDownload();

  function handleDownload() {
    const { summary, updateIds, photoIds } = draft;
    if (scope) {
      download.startDownload(
        options =>
          fetchClient.POST('/admin/reports/project', {
            ...options,
            body: { ...scope, locale, summary, updateIds, photoIds },
          }),
        () => notifySuccess(t('reports.project.saved')),
      );
    }
  }

  return (
    <Grid gap="lg">
      <Grid.Col span={{ base: 12, md: 5 }}>
        <Paper withBorder p="lg">
          <Stack gap="md">
            <ProjectSelect
              label={t('common.project')}
              placeholder={t('reports.project.chooseProject')}
              value={projectId ?? null}
              onChange={value => setFilters({ projectId: value })}
            />
            <PeriodFields value={period} onChange={setFilters} />
            <OptionSelect
              label={t('reports.project.language')}
              data={LOCALE_OPTIONS}
              value={locale}
              onChange={setChosenLocale}
            />
            <Textarea
              label={t('reports.project.summary')}
              description={t('reports.project.summaryHint')}
              inputWrapperOrder={['label', 'input', 'description']}
              styles={{
                input: { unicodeBidi: 'plaintext', textAlign: 'start' },
              }}
              autosize
              minRows={7}
              maxRows={14}
              maxLength={MAX_DESCRIPTION_LENGTH}
              disabled={!projectId}
              value={draft.summary}
              onChange={event => draft.setSummary(event.currentTarget.value)}
            />
            <DownloadStatus
              download={download}
              messages={{
                invalid_input: t('reports.project.selectionOutdated'),
                invalid_file: t('reports.project.photoUnreadable'),
              }}
            />
            <Button
              leftSection={<Icon path={mdiDownload} />}
              loading={download.isPending}
              disabled={!scope}
              onClick={handleDownload}
            >
              {t('reports.project.download')}
            </Button>
          </Stack>
        </Paper>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 7 }}>
        <Paper withBorder>
          {scope ? (
            <UpdatePicker
              key={JSON.stringify(scope)}
              scope={scope}
              paging={paging}
              draft={draft}
            />
          ) : (
            <EmptyState
              icon={mdiFileDocumentOutline}
              title={t('reports.project.empty')}
              description={t('reports.project.emptyHint')}
            />
          )}
        </Paper>
      </Grid.Col>
    </Grid>
  );
}
