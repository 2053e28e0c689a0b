import { isRightToLeft } from '@waypost/domain';
import type { AppContext } from '../../context';
import {
  getDocumentSettings,
  type DocumentSettings,
} from '../../documents/documentSettings';
import { renderDocument } from '../../documents/renderDocument';
import type { Download } from '../../documents/sendDownload';
import { createFieldError } from '../../errors';
import { CSV_MIME, generateCsv } from '../../spreadsheets/csv';
import type { Row } from '../../spreadsheets/types';
import { XLSX_MIME } from '../../spreadsheets/xlsx';
import type { Actor } from '../auth/sessionService';
import { findTemplateFields } from '../reports/resultRepository';
import { listAnswerColumns, type Answers } from './answerColumns';
import { listColumns, type ExportColumn } from './columns';
import { generateGeoJson, GEOJSON_MIME } from './geoJson';
import {
  ANSWER_EXPRESSIONS,
  countRows,
  createRowSource,
  findResultTemplateIds,
  readRowBatches,
  type RowSource,
} from './repository';
import type { DatasetName, ExportQuery } from './schemas';

/** A workbook is built in memory. */
const MAX_XLSX_ROW_COUNT = 50_000;
const MAX_XLSX_CELL_COUNT = 1_000_000;

interface Table {
  columns: ExportColumn[];
  /** The query starts with the first iteration. */
  rowBatches: AsyncIterable<Row[]>;
}

async function openTable(
  { database, config }: AppContext,
  dataset: DatasetName,
  source: RowSource,
  settings: DocumentSettings,
): Promise<Table> {
  const queryColumns = listColumns(dataset, settings, config.publicUrl);
  const expressions = queryColumns.map(({ expression }) => expression);
  if (dataset !== 'results') {
    const rowBatches = readRowBatches<Row>(database, source, expressions);
    return { columns: queryColumns, rowBatches };
  }

  const answerColumns = listAnswerColumns(
    await findTemplateFields(
      database,
      await findResultTemplateIds(database, source),
    ),
    settings,
    config.publicUrl,
  );
  async function* readResultBatches() {
    for await (const rows of readRowBatches<[...Answers, ...Row]>(
      database,
      source,
      [...ANSWER_EXPRESSIONS, ...expressions],
    )) {
      yield rows.map(([templateId, version, values, ...cells]) => [
        ...cells,
        ...answerColumns.map(column =>
          column.getCell([templateId, version, values]),
        ),
      ]);
    }
  }
  return {
    columns: [...queryColumns, ...answerColumns],
    rowBatches: readResultBatches(),
  };
}

async function readSheet(
  { database }: AppContext,
  source: RowSource,
  { columns, rowBatches }: Table,
) {
  const maxRowCount = Math.min(
    MAX_XLSX_ROW_COUNT,
    Math.floor(MAX_XLSX_CELL_COUNT / columns.length),
  );
  if ((await countRows(database, source, maxRowCount + 1)) > maxRowCount) {
    throw createFieldError(
      'format',
      `xlsx holds at most ${maxRowCount} rows of ${columns.length} columns; use csv or a narrower filter`,
      'file_too_large',
    );
  }
  const rows: Row[] = [];
  for await (const batch of rowBatches) {
    rows.push(...batch);
  }
  return {
    columns: columns.map(({ header, format, width }) => ({
      header,
      format,
      width,
    })),
    rows,
  };
}

export async function createExport(
  context: AppContext,
  { orgId }: Actor,
  dataset: DatasetName,
  query: ExportQuery,
  signal: AbortSignal,
): Promise<Download> {
  const { database } = context;
  const { format } = query;
  if (format === 'geojson' && dataset === 'time-entries') {
    throw createFieldError(
      'format',
      'must be csv or xlsx, because time entries have no position',
    );
  }
  const settings = await getDocumentSettings(database, orgId, query.locale);
  const source = createRowSource(database, dataset, settings, query);
  const table = await openTable(context, dataset, source, settings);
  const { columns, rowBatches } = table;
  const fileName = `${dataset}-${settings.clock.formatDate(context.getNow())}.${format}`;

  switch (format) {
    case 'csv':
      return {
        fileName,
        mime: CSV_MIME,
        content: generateCsv(columns, rowBatches),
      };
    case 'geojson':
      return {
        fileName,
        mime: GEOJSON_MIME,
        content: generateGeoJson(columns, rowBatches, settings.timeZone),
      };
    case 'xlsx': {
      const sheet = {
        ...(await readSheet(context, source, table)),
        name: settings.t(`datasets.${dataset}`),
        isRightToLeft: isRightToLeft(settings.locale),
      };
      return {
        fileName,
        mime: XLSX_MIME,
        content: await renderDocument(
          { type: 'xlsx', sheets: [sheet] },
          signal,
        ),
      };
    }
  }
}
