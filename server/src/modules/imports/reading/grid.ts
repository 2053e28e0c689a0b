import { MAX_IMPORT_ROW_COUNT } from '@waypost/domain';
import { FileError } from '../problems';

export const MAX_COLUMN_COUNT = 250;

/** An empty cell is the empty string. A `Date` holds the cell's calendar date in UTC. */
export type Cell = string | number | Date;

export interface GridRow {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  cells: Cell[];
}

/** The non-empty rows of one sheet. */
export interface Grid {
  name: string;
  rows: GridRow[];
}

export function cleanText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u200b\ufeff]/g, '')
    .trim()
    .replace(/^[\u200e\u200f\u061c]|[\u200e\u200f\u061c]$/g, '')
    .normalize();
}

export function formatCell(cell: Cell): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
}

export function countFilledCells({ cells }: GridRow): number {
  return cells.filter(cell => cell !== '').length;
}

export function createRowLimitError(): FileError {
  return new FileError('too_many_rows', { limit: MAX_IMPORT_ROW_COUNT });
}
