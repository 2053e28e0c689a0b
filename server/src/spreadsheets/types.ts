/** A `date` cell is `YYYY-MM-DD`, and a `dateTime` cell is a local time as `YYYY-MM-DD HH:MM:SS`. */
export type CellValue = string | number | null;

export type Row = CellValue[];

export interface Column {
  header: string;
  /** Sets the format in XLSX. Without it, a string is text and a number is a number. */
  format?: 'date' | 'dateTime' | 'decimal';
  /** In characters. */
  width?: number;
}

export interface Sheet {
  /** At most 31 characters, and none of `[]:*?/\`. */
  name: string;
  /** Lines above the header row. The first is the title. */
  headings?: string[];
  columns: Column[];
  rows: Row[];
  totalRow?: Row;
  frozenColumnCount?: number;
  isRightToLeft?: boolean;
}
