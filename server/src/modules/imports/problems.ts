/** Every cause of a refused import, with the API's English message. Clients translate by code. */
export const PROBLEM_MESSAGES = {
  not_utf8: 'is not UTF-8 text; save it as "CSV UTF-8" or XLSX',
  unreadable_file:
    'is not a readable CSV or XLSX file; save it as XLSX without a password',
  unclosed_quote: 'has an opening quotation mark without a closing one',
  file_too_large: 'exceeds the size limit after decompression',
  too_many_rows: 'exceeds the row limit',
  too_many_columns: 'exceeds the column limit',
  uncalculated_formula:
    'has a formula without a stored result; open it in a spreadsheet program and save it',
  no_rows: 'has no data row below the header row',
  ambiguous_sheet: 'has several sheets with recognised headers; set sheetName',
  missing_column:
    'has no column for a required field; rename the header or set columnIndexes',
  duplicate_column:
    'has several columns for one field; remove one or set columnIndexes',
  extra_cells:
    'has more cells than the header row; quote values that contain the delimiter',
  required: 'is required',
  too_long: 'exceeds the maximum length',
  invalid_text: 'contains characters that cannot be stored',
  formula_error: 'is a formula error',
  invalid_number: 'must be a number without a unit or thousands separator',
  ambiguous_number:
    'has a separator that may mark either decimals or thousands',
  too_small: 'is below the minimum',
  too_large: 'is above the maximum',
  incomplete_position:
    'is required, because latitude and longitude must be given together',
  invalid_date: 'must be an existing date, such as 2026-04-23',
  ambiguous_year:
    'The year may be the first or the last number; write it with four digits',
  ambiguous_date:
    'may have the day or the month first; set dateOrder to dayFirst or monthFirst',
  mixed_date_order:
    'has day and month in another order than the other rows or dateOrder',
  mixed_date_cells:
    'is text among date cells whose day and month may have been swapped; check the column and write YYYY-MM-DD',
  unknown_team: 'is not a team of the project',
  unknown_template: 'is not an active template',
  ambiguous_name: 'matches several entities; rename one of them',
  not_a_name: 'is a total or a separator rather than a name; remove the row',
  invalid_email: 'must be an e-mail address',
  email_in_use: 'is already in use',
  duplicate_email: 'is also on an earlier row with another name',
  unknown_role: 'must be worker, leader or coordinator',
  unknown_language: 'must be en, fr, es, pt or ar',
} as const;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;

/** Why a cell was refused. It is returned, since an exception per cell is slow in a large file. */
export class Problem {
  constructor(
    readonly code: ProblemCode,
    readonly limit?: number,
  ) {}
}

/** Ends the reading of a file. */
export class FileError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: { row?: number; limit?: number } = {},
  ) {
    super(`file ${PROBLEM_MESSAGES[code]}`);
  }
}
