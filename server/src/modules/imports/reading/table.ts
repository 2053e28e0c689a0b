import { MAX_IMPORT_ROW_COUNT } from '@waypost/domain';
import { createFieldError } from '../../../errors';
import { FileError } from '../problems';
import { readCsv } from './csv';
import {
  createRowLimitError,
  formatCell,
  MAX_COLUMN_COUNT,
  type GridRow,
} from './grid';
import { findHeaderRow, type FindField } from './headers';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
/** XLS files and password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

export interface Table {
  sheetNames: string[];
  sheetName: string;
  isSheetAmbiguous: boolean;
  header: GridRow;
  rows: GridRow[];
}

async function readGrids(content: Buffer, findField: FindField) {
  const signature = content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new FileError('unreadable_file');
  }
  return signature === ZIP_SIGNATURE
    ? readXlsx(content)
    : [readCsv(content, findField)];
}

function isRepeatedHeader(row: GridRow, header: GridRow): boolean {
  return header.cells.every((cell, index) => cell === (row.cells[index] ?? ''));
}

/** Tells the format by content. Without `sheetName`, it reads the sheet with the best header row. */
export async function readTable(
  content: Buffer,
  findField: FindField,
  sheetName: string | undefined,
): Promise<Table> {
  const sheets = (await readGrids(content, findField)).flatMap(
    ({ name, rows }) => {
      const match = findHeaderRow(rows, findField);
      const dataRows = rows.filter(
        row =>
          match &&
          row.rowNumber > match.row.rowNumber &&
          !isRepeatedHeader(row, match.row),
      );
      return match && dataRows.length > 0 ? [{ ...match, name, dataRows }] : [];
    },
  );
  if (sheets.length === 0) {
    throw new FileError('no_rows');
  }
  const candidates = sheets
    .filter(({ name }) => !sheetName || name === sheetName)
    .sort((first, second) => second.score - first.score);
  const [sheet, nextSheet] = candidates;
  if (!sheet) {
    throw createFieldError(
      'sheetName',
      'must name a visible sheet with data rows',
    );
  }
  if (sheet.dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw createRowLimitError();
  }
  if (sheet.row.cells.slice(MAX_COLUMN_COUNT).some(formatCell)) {
    throw new FileError('too_many_columns', { limit: MAX_COLUMN_COUNT });
  }
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetName: sheet.name,
    isSheetAmbiguous: nextSheet?.isRecognised ?? false,
    header: sheet.row,
    rows: sheet.dataRows,
  };
}
