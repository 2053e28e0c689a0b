import type { AppContext } from '../../context';
import { getOnlyRow } from '../../database/queries';
import {
  getDocumentSettings,
  type DocumentSettings,
} from '../../documents/documentSettings';
import { renderDocument } from '../../documents/renderDocument';
import type { Download } from '../../documents/sendDownload';
import { createFieldError, requireFound } from '../../errors';
import type { Actor } from '../auth/sessionService';
import { getVisibleAttachment } from '../media/service';
import { getThumbnail } from '../media/thumbnailService';
import { getOrganisation } from '../organisation/repository';
import { findProjectProgress } from '../projects/overviewRepository';
import { findProject } from '../projects/repository';
import {
  countCompletedActivities,
  findProjectTime,
  findUpdatePage,
  findUpdates,
  type ReportScope,
} from './projectReportRepository';
import { listResultTotals } from './resultService';
import {
  MAX_REPORT_PHOTO_COUNT,
  MAX_REPORT_UPDATE_COUNT,
  type ProjectReportRequest,
  type ReportUpdatesQuery,
  type TemplateTotals,
} from './schemas';

export const PDF_MIME = 'application/pdf';

/** Plain data, because it is sent to the process that renders it. */
export type ProjectReport = Awaited<ReturnType<typeof getProjectReport>>;

export async function listReportUpdates(
  { database }: AppContext,
  { orgId }: Actor,
  query: ReportUpdatesQuery,
) {
  requireFound(await findProject(database, orgId, query.projectId), 'Project');
  const { timeZone } = await getOrganisation(database, orgId);
  return {
    ...(await findUpdatePage(database, { ...query, orgId, timeZone }, query)),
    maxUpdateCount: MAX_REPORT_UPDATE_COUNT,
    maxPhotoCount: MAX_REPORT_PHOTO_COUNT,
  };
}

function assertAllFound(
  field: string,
  ids: string[],
  foundIds: string[],
  expectation: string,
) {
  const index = ids.findIndex(id => !foundIds.includes(id));
  if (index >= 0) {
    throw createFieldError(`${field}.${index}`, `must be ${expectation}`);
  }
}

async function getSelectedUpdates(
  context: AppContext,
  actor: Actor,
  scope: ReportScope,
  { updateIds, photoIds }: ProjectReportRequest,
) {
  const updates = await findUpdates(context.database, scope, updateIds);
  assertAllFound(
    'updateIds',
    updateIds,
    updates.map(({ id }) => id),
    'an update of the project and period that is not voided',
  );
  assertAllFound(
    'photoIds',
    photoIds,
    updates.flatMap(update => update.photoIds),
    'an uploaded photo of an update in updateIds',
  );
  // One photo at a time, so that only one original is in memory.
  const photos = new Map<string, Buffer>();
  for (const id of photoIds) {
    const attachment = await getVisibleAttachment(context, actor, id);
    photos.set(id, await getThumbnail(context, attachment));
  }
  return updates.map(update => ({
    ...update,
    photos: update.photoIds.flatMap(id => photos.get(id) ?? []),
  }));
}

function localizeTotals(
  totals: TemplateTotals,
  { localizeText }: DocumentSettings,
) {
  return {
    ...totals,
    numberFields: totals.numberFields.map(field => ({
      ...field,
      label: localizeText(field.label),
    })),
    choiceFields: totals.choiceFields.map(field => ({
      ...field,
      label: localizeText(field.label),
      options: field.options.map(({ option, label, count }) => ({
        label: localizeText(label) || option,
        count,
      })),
    })),
  };
}

async function getProjectReport(
  context: AppContext,
  actor: Actor,
  request: ProjectReportRequest,
) {
  const { database } = context;
  const { orgId } = actor;
  const { projectId, from, to } = request;
  const project = requireFound(
    await findProject(database, orgId, projectId),
    'Project',
  );
  const settings = await getDocumentSettings(database, orgId, request.locale);
  const scope = { orgId, projectId, from, to, timeZone: settings.timeZone };
  const updates = await getSelectedUpdates(context, actor, scope, request);
  const [progress, time, completedCount, results] = await Promise.all([
    findProjectProgress(database, [projectId]),
    findProjectTime(database, scope),
    countCompletedActivities(database, scope),
    listResultTotals(context, actor, { projectId, from, to }),
  ]);
  const today = settings.clock.formatDate(context.getNow());
  const dates = [
    from ?? project.startDate,
    to ?? today,
    ...time.days.map(({ date }) => date),
  ].toSorted();
  return {
    locale: settings.locale,
    organisationName: settings.organisationName,
    project,
    from: from ?? getOnlyRow(dates),
    to: to ?? getOnlyRow(dates.toReversed()),
    today,
    summary: request.summary,
    progress: getOnlyRow(progress),
    completedCount,
    time,
    results: results.map(totals => localizeTotals(totals, settings)),
    updates,
  };
}

export async function createProjectReportFile(
  context: AppContext,
  actor: Actor,
  request: ProjectReportRequest,
  signal: AbortSignal,
): Promise<Download> {
  const report = await getProjectReport(context, actor, request);
  return {
    fileName: `report-${report.from}-${report.to}-${report.locale}.pdf`,
    mime: PDF_MIME,
    content: await renderDocument({ type: 'pdf', report }, signal),
  };
}
