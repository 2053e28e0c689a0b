import { Button, Stack, Text } from '@mantine/core';
import {
  IMPORT_FIELDS,
  isRequiredImportField,
  type ImportField,
} from '@waypost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogFooter } from '../../components/Dialog';
import { OptionSelect } from '../../components/OptionSelect';
import { useFormatters } from '../../hooks/useFormatters';
import { DateOrderQuestion } from './DateOrderQuestion';
import { formatColumn } from './formatColumn';
import classes from './imports.module.css';
import type { ImportFlow } from './useImportFlow';

export function ColumnsStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {
    columns = [],
    sheetNames = [],
    headerRow,
  } = flow.report?.layout ?? {};
  const { columnIndexes = {}, sheetName } = flow.options;
  const fields: readonly ImportField[] = IMPORT_FIELDS[flow.kind];
  const unusedColumns = columns.filter(
    ({ index }) => !Object.values(columnIndexes).includes(index),
  );
  const isMissing = (field: ImportField) =>
    isRequiredImportField(field) && columnIndexes[field] === undefined;

  /** A column fills one field, so choosing it here takes it from any other. */
  function assignColumn(field: ImportField, value: string | null) {
    const otherEntries = Object.entries(columnIndexes).filter(
      ([otherField, index]) => otherField !== field && String(index) !== value,
    );
    flow.changeOptions({
      columnIndexes: {
        ...Object.fromEntries(otherEntries),
        ...(value && { [field]: Number(value) }),
      },
    });
  }

  function submitColumns() {
    setIsSubmitted(true);
    if (!fields.some(isMissing)) {
      flow.previewRows();
    }
  }

  return (
    <>
      <Stack gap="lg">
        <Text c="dimmed">{t('imports.columns.hint', { row: headerRow })}</Text>
        {sheetNames.length > 1 && (
          <OptionSelect
            label={t('imports.columns.sheet')}
            data={sheetNames}
            value={sheetName}
            disabled={flow.isPending}
            onChange={name => flow.readColumns(name ?? undefined)}
          />
        )}
        <DateOrderQuestion flow={flow} isSubmitted={isSubmitted} />
        <div className={classes.fieldGrid}>
          {fields.map(field => {
            const column = columns.find(
              ({ index }) => index === columnIndexes[field],
            );
            return (
              <OptionSelect
                key={field}
                label={t(`imports.fields.${field}`)}
                withAsterisk={isRequiredImportField(field)}
                clearable={!isRequiredImportField(field)}
                placeholder={t(
                  isRequiredImportField(field)
                    ? 'imports.columns.choose'
                    : 'imports.columns.none',
                )}
                data={columns.map(option => ({
                  value: String(option.index),
                  label: formatColumn(option),
                }))}
                value={column ? String(column.index) : null}
                description={
                  column?.example &&
                  t('imports.columns.example', { value: column.example })
                }
                inputWrapperOrder={['label', 'input', 'description', 'error']}
                classNames={{ description: classes.example }}
                error={
                  isSubmitted &&
                  isMissing(field) &&
                  t('imports.problems.missing_column')
                }
                disabled={flow.isPending}
                onChange={value => assignColumn(field, value)}
              />
            );
          })}
        </div>
        {unusedColumns.length > 0 && (
          <Text c="dimmed">
            {t('imports.columns.unused', {
              columns: formatList(unusedColumns.map(formatColumn)),
            })}
          </Text>
        )}
      </Stack>
      <DialogFooter error={flow.error}>
        <Button
          variant="default"
          disabled={flow.isPending}
          onClick={flow.goBack}
        >
          {t('imports.back')}
        </Button>
        <Button loading={flow.isPending} onClick={submitColumns}>
          {t('imports.continue')}
        </Button>
      </DialogFooter>
    </>
  );
}
