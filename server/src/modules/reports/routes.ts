import { z } from 'zod';
import { describeDownload, sendDownload } from '../../documents/sendDownload';
import { defineRoute, type Route } from '../../http/defineRoute';
import { XLSX_MIME } from '../../spreadsheets/xlsx';
import {
  createProjectReportFile,
  listReportUpdates,
  PDF_MIME,
} from './projectReportService';
import { listResultTotals } from './resultService';
import {
  projectReportSchema,
  reportUpdatesQuerySchema,
  reportUpdatesSchema,
  resultTotalsQuerySchema,
  templateTotalsSchema,
  timesheetFileQuerySchema,
  timesheetQuerySchema,
  timesheetSchema,
} from './schemas';
import { createTimesheetFile } from './timesheetFileService';
import { getTimesheetPage } from './timesheetService';

export const reportRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/admin/reports/timesheet',
      summary: "List each person's time per day of a month",
      access: 'coordinator',
      query: timesheetQuerySchema,
      response: timesheetSchema,
    },
    ({ context, actor, query }) => getTimesheetPage(context, actor, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/reports/timesheet/file',
      summary: "Download a month's timesheet as XLSX",
      access: 'coordinator',
      query: timesheetFileQuerySchema,
      openApi: describeDownload(XLSX_MIME),
    },
    ({ context, actor, query, response }) =>
      sendDownload(context, response, signal =>
        createTimesheetFile(context, actor, query, signal),
      ),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/reports/results',
      summary: 'Total the results of each template',
      access: 'coordinator',
      query: resultTotalsQuerySchema,
      response: z.object({ templates: z.array(templateTotalsSchema) }),
    },
    async ({ context, actor, query }) => ({
      templates: await listResultTotals(context, actor, query),
    }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/admin/reports/updates',
      summary: 'List the updates and photos that a project report can include',
      access: 'coordinator',
      query: reportUpdatesQuerySchema,
      response: reportUpdatesSchema,
    },
    ({ context, actor, query }) => listReportUpdates(context, actor, query),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/admin/reports/project',
      summary: "Render a project's report for a period as PDF",
      access: 'coordinator',
      body: projectReportSchema,
      openApi: describeDownload(PDF_MIME),
    },
    ({ context, actor, body, response }) =>
      sendDownload(context, response, signal =>
        createProjectReportFile(context, actor, body, signal),
      ),
  ),
];
