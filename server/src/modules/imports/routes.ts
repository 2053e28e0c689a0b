import { ERROR_STATUSES, type ImportKind } from '@waypost/domain';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { describeDownload, sendDownload } from '../../documents/sendDownload';
import { defineRoute, type Route } from '../../http/defineRoute';
import { parseInput } from '../../http/parseInput';
import { errorSchema } from '../../http/schemas';
import { CSV_MIME } from '../../spreadsheets/csv';
import { XLSX_MIME } from '../../spreadsheets/xlsx';
import type { Actor } from '../auth/sessionService';
import { binarySchema } from '../media/schemas';
import {
  activityImportOptionsSchema,
  importOptionsSchema,
  importReportSchema,
  templateParamsSchema,
  templateQuerySchema,
  type ImportReport,
} from './schemas';
import { importActivities, importUsers } from './service';
import { createTemplateFile } from './templateService';
import { receiveFile } from './upload';

const REPORT_RESPONSES = {
  200: {
    description: 'Every row was created or skipped, or would be in a dry run',
    content: { 'application/json': { schema: importReportSchema } },
  },
  422: {
    description: 'Nothing was imported. `invalid_file` comes with the report.',
    content: {
      'application/json': {
        schema: z.union([
          errorSchema.extend(importReportSchema.shape),
          errorSchema,
        ]),
      },
    },
  },
};

function defineImportRoute<Schema extends z.ZodObject>(
  kind: ImportKind,
  optionsSchema: Schema,
  importFile: (
    context: AppContext,
    actor: Actor,
    content: Buffer,
    options: z.output<Schema>,
  ) => Promise<ImportReport>,
) {
  return defineRoute(
    {
      method: 'post',
      path: `/admin/imports/${kind}`,
      summary: `Import ${kind} from a CSV or XLSX file, all or nothing`,
      access: 'coordinator',
      openApi: {
        requestBody: {
          required: true,
          content: {
            'multipart/form-data': {
              schema: optionsSchema.extend({ file: binarySchema }),
            },
          },
        },
        responses: REPORT_RESPONSES,
      },
    },
    async ({ context, actor, request, response }) => {
      const content = await receiveFile(request, response);
      const options = parseInput(optionsSchema, request.body);
      response.locals.isReadOnly = options.dryRun;
      const report = await importFile(context, actor, content, options);
      const [firstError] = report.errors;
      if (firstError) {
        response.status(ERROR_STATUSES.invalid_file).json({
          code: 'invalid_file',
          message: firstError.message,
          ...report,
        });
      } else {
        response.json(report);
      }
    },
  );
}

export const importRoutes: Route[] = [
  defineImportRoute(
    'activities',
    activityImportOptionsSchema,
    importActivities,
  ),
  defineImportRoute('users', importOptionsSchema, importUsers),
  defineRoute(
    {
      method: 'get',
      path: '/admin/imports/{kind}/template',
      summary: 'Download an empty file with the headers of an import',
      access: 'coordinator',
      params: templateParamsSchema,
      query: templateQuerySchema,
      openApi: describeDownload(CSV_MIME, XLSX_MIME),
    },
    ({ context, actor, params, query, response }) =>
      sendDownload(context, response, () =>
        createTemplateFile(context, actor, params.kind, query),
      ),
  ),
];
