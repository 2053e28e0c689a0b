import { isRequiredImportField, type ImportField } from '@waypost/domain';
import {
  countFilledCells,
  formatCell,
  MAX_COLUMN_COUNT,
  type GridRow,
} from './grid';

export const MAX_HEADER_SEARCH_ROW_COUNT = 30;
const TIE_BREAK_SCORE = 0.5;

export type FindField = (header: string) => ImportField | undefined;

/** Recognised headers outrank width. One recognised word among other cells may be data, and only breaks a tie. */
function rateHeaderRow(row: GridRow, findField: FindField) {
  const fields = row.cells
    .slice(0, MAX_COLUMN_COUNT)
    .map(cell => findField(formatCell(cell)));
  const fieldCount = new Set(fields.filter(Boolean)).size;
  const filledCount = Math.min(countFilledCells(row), MAX_COLUMN_COUNT);
  const hasRequiredField = fields.some(
    field => field && isRequiredImportField(field),
  );
  const isRecognised = fieldCount > 1;
  const score = isRecognised
    ? fieldCount * MAX_COLUMN_COUNT
    : filledCount + (hasRequiredField ? TIE_BREAK_SCORE : 0);
  return { row, isRecognised, score };
}

/** Returns the first of the best rated rows at the top of a sheet. The rows above it are titles. */
export function findHeaderRow(rows: GridRow[], findField: FindField) {
  return rows
    .slice(0, MAX_HEADER_SEARCH_ROW_COUNT)
    .map(row => rateHeaderRow(row, findField))
    .sort((first, second) => second.score - first.score)[0];
}
