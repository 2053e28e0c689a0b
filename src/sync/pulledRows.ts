import { normalizeSearchText } from '@waypost/domain';
import type { PullPage } from '../api/types';
import type { Tables } from '../database/tables';
import type { PulledTable } from '../repositories/pulledRowRepository';

type RowMappers = {
  [Table in PulledTable]: (entity: PullPage[Table][number]) => Tables[Table];
};

function getRecordColumns({
  id,
  activityId,
  userId,
  createdAt,
}: Pick<Tables['updates'], 'id' | 'activityId' | 'userId' | 'createdAt'>) {
  return { id, activityId, userId, createdAt };
}

function getVoidableColumns(
  record: PullPage['timeEntries' | 'updates' | 'results'][number],
) {
  return {
    ...getRecordColumns(record),
    voidedAt: record.voidedAt,
    voidReason: record.voidReason,
  };
}

/** Each column is named, so a field that a newer server adds is ignored. */
export const ROW_MAPPERS: RowMappers = {
  projects: ({ id, name, description }) => ({
    id,
    name,
    description,
    searchText: normalizeSearchText(name),
  }),
  users: ({ id, displayName, role }) => ({ id, displayName, role }),
  teams: ({ id, name, leaderId, memberIds }) => ({
    id,
    name,
    leaderId,
    memberIdsJson: JSON.stringify(memberIds),
  }),
  templates: template => ({
    id: template.id,
    version: template.version,
    name: template.name,
    declarationText: template.declarationText,
    declarationTranslationsJson: JSON.stringify(
      template.declarationTranslations,
    ),
    fieldsJson: JSON.stringify(template.fields),
  }),
  activities: activity => ({
    id: activity.id,
    projectId: activity.projectId,
    teamId: activity.teamId,
    templateId: activity.templateId,
    title: activity.title,
    description: activity.description,
    locationName: activity.locationName,
    lat: activity.lat,
    lng: activity.lng,
    startDate: activity.startDate,
    plannedHours: activity.plannedHours,
    status: activity.status,
    sendBackReason: activity.sendBackReason,
    completedAt: activity.completedAt,
    searchText: normalizeSearchText(activity.title),
    // A new activity appears with the last page, when everything that it refers to has arrived.
    isVisible: 0,
  }),
  activityTotals: ({ activityId, otherUserMinutes, otherUserResultCount }) => ({
    activityId,
    otherUserMinutes,
    otherUserResultCount,
  }),
  timeEntries: entry => ({
    ...getVoidableColumns(entry),
    date: entry.date,
    minutes: entry.minutes,
    note: entry.note,
    enteredById: entry.enteredById,
    entryReason: entry.entryReason,
  }),
  updates: update => ({
    ...getVoidableColumns(update),
    body: update.body,
    attachmentIdsJson: JSON.stringify(update.attachmentIds),
    declarationAccepted: update.declarationAccepted ? 1 : 0,
    declarationText: update.declarationText,
    lat: update.lat,
    lng: update.lng,
  }),
  results: result => ({
    ...getVoidableColumns(result),
    templateId: result.templateId,
    templateVersion: result.templateVersion,
    valuesJson: JSON.stringify(result.values),
  }),
  statusRequests: request => ({
    ...getRecordColumns(request),
    type: request.type,
    note: request.note,
  }),
  attachments: attachment => ({
    ...getRecordColumns(attachment),
    recordId: attachment.updateId ?? attachment.resultId ?? '',
    fileName: attachment.fileName,
    mime: attachment.mime,
    bytes: attachment.bytes,
    sha256: attachment.sha256,
    localPath: null,
    remoteKey: attachment.remoteKey,
  }),
};

export const PULLED_TABLES = Object.keys(ROW_MAPPERS) as PulledTable[];
