import { isRequiredImportField, type ImportField } from '@waypost/domain';
import { Problem } from './problems';
import type { Cell } from './reading/grid';
import type { Table } from './reading/table';
import { createImportError, formatExcerpt } from './report';
import type { ImportColumn, ImportError } from './schemas';

const FORMULA_ERROR =
  /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|VALEUR|¡?VALOR|¡REF)!|(NAME|NOM|NOME|¿NOMBRE)\?|N\/D)$/;

export type ParseCell<Value> = (cell: Cell) => Value | Problem;

export interface RowReader {
  rowNumber: number;
  getCell: (field: ImportField) => Cell;
  reportProblem: (field: ImportField, problem: Problem) => void;
  /** Returns undefined for an empty cell, and for an invalid one after reporting it. */
  readField: <Value>(
    field: ImportField,
    parseCell: ParseCell<Value>,
  ) => Value | undefined;
}

/** The readers append to `errors`. A row whose cells are displaced is reported once, and gets no reader. */
export function createRowReaders(
  { header, rows }: Table,
  columns: ImportColumn[],
  errors: ImportError[],
): RowReader[] {
  const columnsByField = new Map(columns.map(column => [column.field, column]));

  return rows.flatMap(({ rowNumber, cells }) => {
    const extraCell = cells
      .slice(header.cells.length)
      .find(cell => cell !== '');
    if (extraCell !== undefined) {
      errors.push(
        createImportError('extra_cells', {
          row: rowNumber,
          value: formatExcerpt(extraCell),
        }),
      );
      return [];
    }

    function getCell(field: ImportField) {
      const column = columnsByField.get(field);
      return (column && cells[column.index]) ?? '';
    }

    function reportProblem(field: ImportField, { code, limit }: Problem) {
      const column = columnsByField.get(field)?.header;
      errors.push(
        createImportError(code, {
          row: rowNumber,
          column,
          field,
          value: formatExcerpt(getCell(field)),
          limit,
        }),
      );
    }

    function readField<Value>(field: ImportField, parseCell: ParseCell<Value>) {
      const cell = getCell(field);
      if (cell === '') {
        if (isRequiredImportField(field)) {
          reportProblem(field, new Problem('required'));
        }
        return undefined;
      }
      const value =
        typeof cell === 'string' && FORMULA_ERROR.test(cell)
          ? new Problem('formula_error')
          : parseCell(cell);
      if (value instanceof Problem) {
        reportProblem(field, value);
        return undefined;
      }
      return value;
    }

    return [{ rowNumber, getCell, reportProblem, readField }];
  });
}
