import { Alert, Stack, Text } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { Icon } from '../../components/Icon';
import { formatColumn } from './formatColumn';
import { CellText, ReportTable } from './ReportTable';

export function ErrorReport({ report }: { report: Schemas['ImportReport'] }) {
  const { t } = useTranslation();
  const { errors, errorCount, layout } = report;
  const title = t('imports.errors.title', { count: errorCount });

  function getColumnName({ field }: Schemas['ImportError']) {
    if (!field) {
      return '';
    }
    const column = layout?.columns.find(candidate => candidate.field === field);
    return column ? formatColumn(column) : t(`imports.fields.${field}`);
  }

  return (
    <Stack gap="md">
      <Alert
        color="error"
        p="md"
        title={title}
        icon={<Icon path={mdiAlertCircleOutline} />}
      >
        {t('imports.errors.hint')}
      </Alert>
      <ReportTable
        label={title}
        headers={(['row', 'column', 'value', 'cause'] as const).map(name =>
          t(`imports.table.${name}`),
        )}
        rows={errors.map(error => [
          error.row,
          <CellText>{getColumnName(error)}</CellText>,
          <CellText>{error.value ?? ''}</CellText>,
          t(`imports.problems.${error.code}`, {
            limit: error.limit,
            row: error.row,
          }),
        ])}
      />
      {errors.length < errorCount && (
        <Text c="dimmed">
          {t('imports.table.truncated', {
            shown: errors.length,
            total: errorCount,
          })}
        </Text>
      )}
    </Stack>
  );
}
