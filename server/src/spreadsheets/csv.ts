import { stringify } from 'csv-stringify/sync';
import type { Column, Row } from './types';

export const CSV_MIME = 'text/csv; charset=utf-8';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatRows(rows: Row[]): string {
  return stringify(rows, {
    escape_formulas: true,
    record_delimiter: 'windows',
    quote_record_delimiter: true,
    // Where Excel splits at semicolons or tabs, the text after one would start a cell of its own.
    quoted_match: /[;\t]/,
  });
}

/** Yields one chunk per batch. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export async function* generateCsv(
  columns: Column[],
  rowBatches: AsyncIterable<Row[]> | Iterable<Row[]>,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatRows([columns.map(({ header }) => header)]);
  for await (const rows of rowBatches) {
    yield formatRows(rows);
  }
}
