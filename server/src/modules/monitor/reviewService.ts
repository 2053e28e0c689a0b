import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import type { Actor } from '../auth/sessionService';
import { calculateDistanceMeters } from './distance';
import { findMonitoredActivity } from './repository';
import {
  findAttachmentPage,
  findOrganisationLocale,
  findRecordAttachments,
  findTimePerPerson,
} from './reviewRepository';
import type { PageQuery, TimelineItem, TimelineQuery } from './reviewSchemas';
import {
  findAuditedStatusChanges,
  findStatusRequests,
  findResults,
  findTimeEntries,
  findTimelineKeyPage,
  findUpdates,
  type TimelineSource,
} from './timelineRepository';

export async function getMonitoredActivity(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  return requireFound(
    await findMonitoredActivity(context.database, actor.orgId, id),
    'Activity',
  );
}

export async function getActivityReview(
  context: AppContext,
  actor: Actor,
  id: string,
) {
  const activity = await getMonitoredActivity(context, actor, id);
  const [people, organisationLocale] = await Promise.all([
    findTimePerPerson(context.database, activity),
    findOrganisationLocale(context.database, actor.orgId),
  ]);
  return { ...activity, people, organisationLocale };
}

export async function listActivityAttachments(
  context: AppContext,
  actor: Actor,
  id: string,
  query: PageQuery,
) {
  await getMonitoredActivity(context, actor, id);
  return findAttachmentPage(context.database, id, query);
}

export async function listTimeline(
  context: AppContext,
  actor: Actor,
  id: string,
  query: TimelineQuery,
) {
  const { database } = context;
  const activity = await getMonitoredActivity(context, actor, id);
  const keyPage = await findTimelineKeyPage(database, id, query);
  const listIds = (...sources: TimelineSource[]) =>
    keyPage.items
      .filter(key => sources.includes(key.source))
      .map(key => key.id);

  const [attachmentRows, updates, results, ...otherItems] = await Promise.all([
    findRecordAttachments(database, listIds('update', 'result')),
    findUpdates(database, listIds('update')),
    findResults(database, listIds('result')),
    findTimeEntries(database, listIds('time_entry')),
    findStatusRequests(database, listIds('status_request')),
    findAuditedStatusChanges(database, listIds('audit_log')),
  ]);
  const listAttachments = (recordId: string) =>
    attachmentRows
      .filter(row => row.recordId === recordId)
      .map(row => row.attachment);

  const items: TimelineItem[] = [
    ...updates.map(({ lat, lng, ...update }) => ({
      ...update,
      distanceMeters: calculateDistanceMeters(activity, { lat, lng }),
      attachments: listAttachments(update.id),
    })),
    ...results.map(result => ({
      ...result,
      attachments: listAttachments(result.id),
    })),
    ...otherItems.flat(),
  ];
  const orderedIds = keyPage.items.map(key => key.id);
  items.sort((a, b) => orderedIds.indexOf(a.id) - orderedIds.indexOf(b.id));
  return { items, totalCount: keyPage.totalCount };
}
