import { Group, Stack, Text } from '@mantine/core';
import { mdiContentDuplicate, mdiPlus } from '@mdi/js';
import {
  IMPORT_FIELDS,
  LOCALE_NAMES,
  resolveLocale,
  USER_ROLES,
  type ImportField,
  type ImportKind,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';
import { CellText, ReportTable } from './ReportTable';

/** The fields that identify a row come first, so they show without scrolling. */
const PREVIEW_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  activities: [
    'title',
    'startDate',
    'location',
    'team',
    'plannedHours',
    'template',
    'latitude',
    'longitude',
    'description',
  ],
  users: IMPORT_FIELDS.users,
};

interface RowPreviewProps {
  kind: ImportKind;
  report: Schemas['ImportReport'];
}

export function RowPreview({ kind, report }: RowPreviewProps) {
  const { t } = useTranslation();
  const { formatFullDate, formatNumber } = useFormatters();
  const { createdCount, skippedCount, previewRows } = report;
  const totalCount = createdCount + skippedCount;
  const fields = PREVIEW_FIELDS[kind].filter(field =>
    previewRows.some(({ values }) => (values[field] ?? '') !== ''),
  );

  function formatValue(field: ImportField, value: string | number = '') {
    const text = String(value);
    const role = field === 'role' && USER_ROLES.find(name => name === text);
    if (role) {
      return t(`teams.roles.${role}`);
    }
    if (field === 'startDate') {
      return formatFullDate(text);
    }
    if (field === 'plannedHours' && typeof value === 'number') {
      return formatNumber(value);
    }
    return field === 'language' && text
      ? LOCALE_NAMES[resolveLocale([text])]
      : text;
  }

  return (
    <Stack gap="md">
      <Group gap="sm">
        <ToneChip tone="success" icon={mdiPlus}>
          {t('imports.preview.newCount', { total: createdCount })}
        </ToneChip>
        {skippedCount > 0 && (
          <ToneChip tone="neutral" icon={mdiContentDuplicate}>
            {t('imports.preview.skippedCount', { total: skippedCount })}
          </ToneChip>
        )}
      </Group>
      <Text c="dimmed">
        {createdCount > 0
          ? t(`imports.${kind}.previewHint`)
          : t('imports.preview.nothingNew')}{' '}
        {skippedCount > 0 && t(`imports.${kind}.skippedHint`)}
      </Text>
      <ReportTable
        label={t('imports.steps.preview')}
        headers={[
          t('imports.table.row'),
          t('imports.table.outcome'),
          ...fields.map(field => t(`imports.fields.${field}`)),
        ]}
        rows={previewRows.map(({ row, isSkipped, values }) => [
          row,
          <ToneChip
            tone={isSkipped ? 'neutral' : 'success'}
            icon={isSkipped ? mdiContentDuplicate : mdiPlus}
          >
            {t(isSkipped ? 'imports.preview.skipped' : 'imports.preview.new')}
          </ToneChip>,
          ...fields.map(field => (
            <CellText>{formatValue(field, values[field])}</CellText>
          )),
        ])}
      />
      {previewRows.length < totalCount && (
        <Text c="dimmed">
          {t('imports.table.truncated', {
            shown: previewRows.length,
            total: totalCount,
          })}
        </Text>
      )}
    </Stack>
  );
}
