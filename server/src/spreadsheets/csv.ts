import { escapeFormulas } from './formulaEscape';
import type { CellValue, Column, Row } from './types';

export const CSV_MIME = 'text/csv; charset=utf-8';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** RFC 4180's characters, and the separators at which Excel splits in other regions. */
const QUOTED_CHARACTER = /[",\r\n;\t]/;

/** csv-stringify takes four times as long for the same output, which is most of an export's time. */
function formatCell(value: CellValue) {
  if (typeof value !== 'string') {
    return value ?? '';
  }
  const text = escapeFormulas(value);
  return QUOTED_CHARACTER.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function formatRows(rows: Row[]): string {
  return rows.map(row => `${row.map(formatCell).join(',')}\r\n`).join('');
}

/** Yields one chunk per batch. */
export async function* generateCsv(
  columns: Column[],
  rowBatches: AsyncIterable<Row[]> | Iterable<Row[]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([columns.map(({ header }) => header)]);
  for await (const rows of rowBatches) {
    yield formatRows(rows);
  }
}
