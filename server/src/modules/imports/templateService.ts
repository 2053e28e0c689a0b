import { IMPORT_FIELDS, isRightToLeft, type ImportKind } from '@waypost/domain';
import type { AppContext } from '../../context';
import { getDocumentSettings } from '../../documents/documentSettings';
import type { Download } from '../../documents/sendDownload';
import { CSV_MIME, generateCsv } from '../../spreadsheets/csv';
import { writeXlsx, XLSX_MIME } from '../../spreadsheets/xlsx';
import type { Actor } from '../auth/sessionService';
import type { TemplateQuery } from './schemas';

const COLUMN_WIDTH = 24;

/** The file has only the header row, so no example row can be imported by mistake. */
export async function createTemplateFile(
  context: AppContext,
  actor: Actor,
  kind: ImportKind,
  query: TemplateQuery,
): Promise<Download> {
  const { t, locale } = await getDocumentSettings(
    context.database,
    actor.orgId,
    query.locale,
  );
  const columns = IMPORT_FIELDS[kind].map(field => ({
    header: t(`columns.${field}`),
    width: COLUMN_WIDTH,
  }));
  const fileName = `waypost-${kind}.${query.format}`;
  if (query.format === 'csv') {
    return { fileName, mime: CSV_MIME, content: generateCsv(columns, []) };
  }
  const content = await writeXlsx([
    {
      name: 'Waypost',
      columns,
      rows: [],
      isRightToLeft: isRightToLeft(locale),
    },
  ]);
  return { fileName, mime: XLSX_MIME, content };
}
