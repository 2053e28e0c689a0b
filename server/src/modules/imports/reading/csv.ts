import { MAX_IMPORT_ROW_COUNT } from '@waypost/domain';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { unescapeFormulas } from '../../../spreadsheets/formulaEscape';
import { FileError } from '../problems';
import {
  cleanText,
  countFilledCells,
  createRowLimitError,
  MAX_COLUMN_COUNT,
  type Grid,
  type GridRow,
} from './grid';
import {
  findHeaderRow,
  MAX_HEADER_SEARCH_ROW_COUNT,
  type FindField,
} from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
/** Includes the records of empty cells that spreadsheet programs write for formatted rows. */
const MAX_RECORD_COUNT = 5 * MAX_IMPORT_ROW_COUNT;

function decodeUtf8(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new FileError('not_utf8');
  }
}

function parseRows(
  text: string,
  maxRowCount: number,
  options: Options,
): GridRow[] {
  const rows: GridRow[] = [];
  let recordCount = 0;
  parse(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: true,
    // Bounds a record's cell count: the rest of a longer line stays in its last cell.
    ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
    on_record(record, { empty_lines: emptyLineCount }) {
      recordCount++;
      const row = {
        rowNumber: recordCount + emptyLineCount,
        cells: record.map(cell => cleanText(unescapeFormulas(cell))),
      };
      if (countFilledCells(row) > 0) {
        rows.push(row);
      }
      if (rows.length > maxRowCount || recordCount > MAX_RECORD_COUNT) {
        throw createRowLimitError();
      }
      return record;
    },
  });
  return rows;
}

/** Prefers the delimiter that yields the best header row. */
function chooseDelimiter(
  text: string,
  findField: FindField,
): string | undefined {
  const candidates = DELIMITERS.map(delimiter => {
    const rows = parseRows(text.slice(0, SAMPLE_LENGTH), Infinity, {
      delimiter,
      to: 2 * MAX_HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    return { delimiter, score: findHeaderRow(rows, findField)?.score ?? 0 };
  });
  return candidates.sort((first, second) => second.score - first.score)[0]
    ?.delimiter;
}

export function readCsv(content: Buffer, findField: FindField): Grid {
  const fullText = decodeUtf8(content);
  // UTF-16 without a byte order mark is valid UTF-8 with NUL characters.
  if (fullText.includes('\0')) {
    throw new FileError('not_utf8');
  }
  const [separatorLine = '', declaredDelimiter] =
    /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i.exec(fullText) ?? [];
  const text = fullText.slice(separatorLine.length);
  try {
    const delimiter = declaredDelimiter ?? chooseDelimiter(text, findField);
    return {
      name: '',
      rows: parseRows(
        text,
        MAX_IMPORT_ROW_COUNT + MAX_HEADER_SEARCH_ROW_COUNT,
        { delimiter },
      ),
    };
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? new FileError('unclosed_quote', {
          row: Number(error.records) + Number(error.empty_lines) + 1,
        })
      : new FileError('unreadable_file');
  }
}
