import { colors } from '@waypost/design-tokens';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { CellValue, Column, Sheet } from './types';

export const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const DEFAULT_COLUMN_WIDTH = 16;
const NUMBER_FORMATS = {
  date: 'yyyy-mm-dd',
  dateTime: 'yyyy-mm-dd hh:mm',
  decimal: '0.00',
};
const EMPHASIS = {
  fontWeight: 'bold',
  backgroundColor: colors.light.surfaceVariant,
} as const;

/** Excel's dates have no time zone, and the library reads a `Date` in UTC. */
function parseLocalTime(text: string): Date {
  const [date, time = '00:00:00'] = text.split(' ');
  return new Date(`${date}T${time}Z`);
}

/** A string becomes a string cell, which Excel never evaluates. */
function createCell(value: CellValue, { format }: Column) {
  if (value === null || value === '') {
    return null;
  }
  if (typeof value === 'number') {
    return { value, format: format && NUMBER_FORMATS[format] };
  }
  return format === 'date' || format === 'dateTime'
    ? { value: parseLocalTime(value), format: NUMBER_FORMATS[format] }
    : { value };
}

function createSheetData({ headings = [], columns, rows, totalRow }: Sheet) {
  const data: Cell[][] = [
    ...headings.map((value, index) => [
      { value, fontWeight: index === 0 ? EMPHASIS.fontWeight : undefined },
    ]),
    columns.map(({ header }) => ({ value: header, wrap: true, ...EMPHASIS })),
    ...rows.map(row =>
      columns.map((column, index) => createCell(row[index] ?? null, column)),
    ),
  ];
  if (totalRow) {
    data.push(
      columns.map((column, index) => ({
        ...createCell(totalRow[index] ?? null, column),
        ...EMPHASIS,
      })),
    );
  }
  return data;
}

/** Builds the workbook in memory on the calling thread. For thousands of rows, use `renderDocument`. */
export function writeXlsx(sheets: Sheet[]): Promise<Buffer> {
  return writeExcelFile(
    sheets.map(sheet => ({
      sheet: sheet.name,
      data: createSheetData(sheet),
      columns: sheet.columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({
        width,
      })),
      stickyRowsCount: (sheet.headings?.length ?? 0) + 1,
      stickyColumnsCount: sheet.frozenColumnCount,
      rightToLeft: sheet.isRightToLeft,
    })),
  ).toBuffer();
}
