import { PROBLEM_MESSAGES, type ProblemCode } from './problems';
import { formatCell, type Cell } from './reading/grid';
import type { ImportError, ImportReport, PreviewRow } from './schemas';

const MAX_LISTED_ERROR_COUNT = 200;
const MAX_PREVIEW_ROW_COUNT = 50;
const MAX_EXCERPT_LENGTH = 80;

export function formatExcerpt(cell: Cell): string {
  const text = formatCell(cell);
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

export function createImportError(
  code: ProblemCode,
  details: Omit<ImportError, 'code' | 'message'>,
): ImportError {
  const { row, field, value, limit } = details;
  const words = [
    row ? `row ${row}` : 'file',
    field && `(${field})`,
    value && `"${value}"`,
    PROBLEM_MESSAGES[code],
    limit !== undefined && `(${limit})`,
  ];
  return { code, ...details, message: words.filter(Boolean).join(' ') };
}

export function createRefusalReport(errors: ImportError[]): ImportReport {
  return {
    createdCount: 0,
    skippedCount: 0,
    errorCount: errors.length,
    errors: errors
      .sort((first, second) => (first.row ?? 0) - (second.row ?? 0))
      .slice(0, MAX_LISTED_ERROR_COUNT),
    previewRows: [],
  };
}

export function createSuccessReport(rows: PreviewRow[]): ImportReport {
  const newRows = rows.filter(({ isSkipped }) => !isSkipped);
  const skippedRows = rows.filter(({ isSkipped }) => isSkipped);
  return {
    createdCount: newRows.length,
    skippedCount: skippedRows.length,
    errorCount: 0,
    errors: [],
    previewRows: [newRows, skippedRows].flatMap(group =>
      group.slice(0, MAX_PREVIEW_ROW_COUNT),
    ),
  };
}
