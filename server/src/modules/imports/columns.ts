import {
  IMPORT_FIELDS,
  isRequiredImportField,
  type ImportField,
  type ImportKind,
} from '@waypost/domain';
import { createFieldError } from '../../errors';
import { formatCell, MAX_COLUMN_COUNT } from './reading/grid';
import type { FindField } from './reading/headers';
import type { Table } from './reading/table';
import { createImportError, formatExcerpt } from './report';
import type { ImportColumn, ImportError, ImportOptions } from './schemas';

/** Lists the columns that have a header or a value, each with the field that it fills. */
export function matchColumns(
  kind: ImportKind,
  { header, rows }: Table,
  findField: FindField,
  columnIndexes: ImportOptions['columnIndexes'],
): ImportColumn[] {
  const fields: readonly ImportField[] = IMPORT_FIELDS[kind];
  const columns = header.cells
    .slice(0, MAX_COLUMN_COUNT)
    .map((cell, index) => ({
      index,
      header: formatExcerpt(cell),
      example: formatExcerpt(
        rows.find(({ cells }) => (cells[index] ?? '') !== '')?.cells[index] ??
          '',
      ),
      field: columnIndexes
        ? fields.find(field => columnIndexes[field] === index)
        : findField(formatCell(cell)),
    }))
    .filter(column => column.header || column.example);
  if (
    columnIndexes &&
    Object.keys(columnIndexes).length !==
      columns.filter(({ field }) => field).length
  ) {
    throw createFieldError(
      'columnIndexes',
      `must map fields of ${kind} to distinct, non-empty columns`,
    );
  }
  return columns;
}

export function listLayoutErrors(
  kind: ImportKind,
  table: Table,
  columns: ImportColumn[],
): ImportError[] {
  if (table.isSheetAmbiguous) {
    return [createImportError('ambiguous_sheet', {})];
  }
  const row = table.header.rowNumber;
  return IMPORT_FIELDS[kind].flatMap(field => {
    const [first, second] = columns.filter(column => column.field === field);
    if (second) {
      return [
        createImportError('duplicate_column', {
          row,
          field,
          column: second.header,
        }),
      ];
    }
    return !first && isRequiredImportField(field)
      ? [createImportError('missing_column', { row, field })]
      : [];
  });
}
