import readExcelFile from 'read-excel-file/node';
import { FileError } from '../problems';
import { unzipXmlParts, zipXmlParts } from './archive';
import { cleanText, countFilledCells, type Cell, type Grid } from './grid';
import { assertReadable, fillMergedCells, listWorksheets } from './worksheets';

function toCell(value: unknown): Cell {
  if (
    typeof value === 'number' ||
    (value instanceof Date && !Number.isNaN(value.getTime()))
  ) {
    return value;
  }
  return cleanText(String(value ?? ''));
}

async function readGrids(content: Buffer): Promise<Grid[]> {
  const parts = unzipXmlParts(content);
  const worksheets = listWorksheets(parts);
  assertReadable(worksheets.values());
  // The reader returns an error cell such as #REF! as empty, and a formula's text result as it is.
  for (const { path, xml } of worksheets.values()) {
    parts.set(path, xml.replace(/(<[^<>]{1,100} t=)"e"/g, '$1"str"'));
  }
  const sheets = await readExcelFile(zipXmlParts(parts));
  return sheets.flatMap(({ sheet: name, data }) => {
    const worksheet = worksheets.get(name);
    if (worksheet?.isHidden) {
      return [];
    }
    if (worksheet) {
      fillMergedCells(data, worksheet);
    }
    const rows = data
      .map((values, index) => ({
        rowNumber: index + 1,
        cells: values.map(toCell),
      }))
      .filter(row => countFilledCells(row) > 0);
    return [{ name, rows }];
  });
}

/** Returns the visible sheets. */
export function readXlsx(content: Buffer): Promise<Grid[]> {
  return readGrids(content).catch(error => {
    throw error instanceof FileError ? error : new FileError('unreadable_file');
  });
}
