import { describeDownload, sendDownload } from '../../documents/sendDownload';
import { defineRoute, type Route } from '../../http/defineRoute';
import { CSV_MIME } from '../../spreadsheets/csv';
import { XLSX_MIME } from '../../spreadsheets/xlsx';
import { GEOJSON_MIME } from './geoJson';
import { exportParamsSchema, exportQuerySchema } from './schemas';
import { createExport } from './service';

export const exportRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/exports/{dataset}',
      summary: 'Download time entries, activities, updates or results',
      access: 'coordinator',
      params: exportParamsSchema,
      query: exportQuerySchema,
      openApi: describeDownload(CSV_MIME, XLSX_MIME, GEOJSON_MIME),
    },
    ({ context, actor, params, query, response }) =>
      sendDownload(context, response, signal =>
        createExport(context, actor, params.dataset, query, signal),
      ),
  ),
];
