import { posix } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { FileError } from '../problems';
import { createRowLimitError } from './grid';

/** The reader allocates every cell up to the last row and column, empty ones included. */
const MAX_CELL_COUNT = 5_000_000;
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([^"'<>]*)["'](?=([^<>]{0,100}\/>)?)/g;
const MERGED_RANGE = /mergeCell ref="([A-Z]{1,3}\d{1,7}):([A-Z]{1,3}\d{1,7})"/g;
const UNCALCULATED_FORMULA =
  /<c (?![^<>]*t="str")[^<>]*><f[^<>]*>[^<]*<\/f>(<v ?\/>|<v><\/v>)?<\/c>/;

export interface Worksheet {
  path: string;
  xml: string;
  isHidden: boolean;
}

type Attributes = Record<string, string | undefined>;

function parseAddress(address: string) {
  const [, letters, digits] = /^([A-Z]{0,3})(\d{1,7})$/.exec(address) ?? [];
  if (letters === undefined) {
    throw new FileError('unreadable_file');
  }
  const columnNumber = [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { rowNumber: Number(digits), columnNumber };
}

/** Returns the worksheets by name, with what `read-excel-file` does not report about them. */
export function listWorksheets(
  parts: Map<string, string>,
): Map<string, Worksheet> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    trimValues: false,
    isArray: name => name === 'sheet' || name === 'Relationship',
  });
  const parsePart = (path: string) => parser.parse(parts.get(path) ?? '');
  const sheets: Attributes[] =
    parsePart('xl/workbook.xml').workbook.sheets.sheet;
  const relationships: Attributes[] = parsePart('xl/_rels/workbook.xml.rels')
    .Relationships.Relationship;
  const targets = new Map(relationships.map(({ Id, Target }) => [Id, Target]));
  return new Map(
    sheets.map(({ name = '', id, state = 'visible' }) => {
      const path = posix.resolve('/xl', targets.get(id) ?? '').slice(1);
      return [
        name,
        { path, xml: parts.get(path) ?? '', isHidden: state !== 'visible' },
      ];
    }),
  );
}

export function assertReadable(worksheets: Iterable<Worksheet>): void {
  let cellCount = 0;
  for (const { xml } of worksheets) {
    if (UNCALCULATED_FORMULA.test(xml)) {
      throw new FileError('uncalculated_formula');
    }
    let lastRowNumber = 0;
    let filledRowCount = 0;
    let filledColumnCount = 0;
    for (const [, address = '', selfClosingEnd] of xml.matchAll(
      ADDRESS_ATTRIBUTE,
    )) {
      const { rowNumber, columnNumber } = parseAddress(address);
      lastRowNumber = Math.max(lastRowNumber, rowNumber);
      if (columnNumber > 0 && !selfClosingEnd) {
        filledRowCount = Math.max(filledRowCount, rowNumber);
        filledColumnCount = Math.max(filledColumnCount, columnNumber);
      }
    }
    cellCount += lastRowNumber + filledRowCount * filledColumnCount;
    if (cellCount > MAX_CELL_COUNT) {
      throw createRowLimitError();
    }
  }
}

/** Copies the value of each vertically merged cell to all its rows, as the sheet displays it. */
export function fillMergedCells(data: unknown[][], { xml }: Worksheet): void {
  let cellCount = 0;
  for (const [, first = '', last = ''] of xml.matchAll(MERGED_RANGE)) {
    const { rowNumber, columnNumber } = parseAddress(first);
    const value = data[rowNumber - 1]?.[columnNumber - 1];
    const rows = value
      ? data.slice(rowNumber, parseAddress(last).rowNumber)
      : [];
    cellCount += rows.length;
    if (cellCount > MAX_CELL_COUNT) {
      throw createRowLimitError();
    }
    for (const row of rows) {
      row[columnNumber - 1] = value;
    }
  }
}
