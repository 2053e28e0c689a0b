import {
  ERROR_STATUSES,
  getLatestDateOnEarth,
  getNextStatus,
  MAX_PUSH_ITEM_COUNT,
  validateAttachmentSize,
  validateResult,
  validateTimeEntry,
} from '@waypost/domain';
import {
  createErrorBody,
  createErrorResponse,
  createJsonResponse,
} from './responses';
import { RECORD_COLLECTIONS, sumMinutes } from './store';

const NOT_VOIDED = { voidedAt: null, voidReason: null };
const DEFAULT_FIELDS = {
  time_entry: { ...NOT_VOIDED, note: '', enteredById: null, entryReason: null },
  update: { ...NOT_VOIDED, declarationText: null, lat: null, lng: null },
  result: NOT_VOIDED,
  attachment: { updateId: null, resultId: null, remoteKey: null },
  activity_start: { note: '' },
  completion_request: { note: '' },
};

function validateContent(store, userId, item, activity) {
  if (item.type === 'time_entry') {
    return validateTimeEntry(item, {
      today: getLatestDateOnEarth(store.getNow()),
      activityStartDate: activity.startDate,
      loggedMinutesOnDate: sumMinutes(
        store.timeEntries.filter(
          entry => entry.userId === userId && entry.date === item.date,
        ),
      ),
    });
  }
  if (item.type === 'result') {
    const template = store.templates.find(
      ({ id, version }) =>
        id === item.templateId && version === item.templateVersion,
    );
    const isValid =
      template &&
      Object.keys(validateResult(template.fields, item.values).errors)
        .length === 0;
    return isValid ? null : 'invalid_result';
  }
  return null;
}

function validateRecord(store, userId, item) {
  const activity = store.find('activities', item.activityId);
  if (!activity || activity.status === 'draft') {
    return 'not_found';
  }
  const team = store.find('teams', activity.teamId);
  if (![...team.memberIds, ...team.formerMemberIds].includes(userId)) {
    return 'not_assigned';
  }
  if (activity.status === 'completed') {
    return 'activity_closed';
  }
  if (item.type === 'completion_request' && team.leaderId !== userId) {
    return 'not_team_leader';
  }
  return validateContent(store, userId, item, activity);
}

export function storeItem(store, userId, item) {
  const { type, ...fields } = item;
  const { activityId } =
    store.pushedItemsById.get(item.updateId ?? item.resultId) ?? item;
  const collection = RECORD_COLLECTIONS[type];
  const row = store.insert(collection, {
    ...DEFAULT_FIELDS[type],
    ...fields,
    ...(collection === 'statusRequests' && { type }),
    activityId,
    userId,
  });
  store.pushedItemsById.set(row.id, {
    userId,
    activityId,
    json: JSON.stringify(item),
  });

  const activity = store.find('activities', activityId);
  let status = getNextStatus(activity.status, 'start');
  if (type === 'completion_request') {
    status = getNextStatus(status, 'request_completion');
  }
  if (status !== activity.status) {
    store.change(activity, { status });
  }
  return row;
}

/** A refused record is accepted only with a higher count than it was refused with. */
function decideRecord(store, userId, item, rejectionCounts) {
  const rejectionCount = rejectionCounts?.[item.id] ?? 0;
  const refusal = store.refusalsById.get(item.id);
  if (rejectionCounts && rejectionCount <= refusal?.rejectionCount) {
    return refusal.code;
  }
  const code = validateRecord(store, userId, item);
  if (code) {
    store.refusalsById.set(item.id, { code, rejectionCount });
  }
  return code;
}

function decideItem(store, userId, item, { earlierStatuses, rejectionCounts }) {
  const createFailure = code => ({
    status: ERROR_STATUSES[code],
    ...createErrorBody(code),
  });
  if (!item.id || !item.createdAt || !RECORD_COLLECTIONS[item.type]) {
    return createFailure('invalid_item');
  }
  const stored = store.pushedItemsById.get(item.id);
  if (stored) {
    return stored.userId === userId && stored.json === JSON.stringify(item)
      ? { status: 200 }
      : createFailure('id_conflict');
  }
  const recordId = item.updateId ?? item.resultId;
  if (
    item.type === 'attachment' &&
    store.pushedItemsById.get(recordId)?.userId !== userId
  ) {
    return createFailure(
      earlierStatuses.find(({ id }) => id === recordId)?.code ?? 'not_found',
    );
  }
  const code =
    item.type === 'attachment'
      ? validateAttachmentSize(item)
      : decideRecord(store, userId, item, rejectionCounts);
  if (code) {
    return createFailure(code);
  }
  storeItem(store, userId, item);
  return { status: 201 };
}

export function pushItems(store, { userId }, { items, rejectionCounts }) {
  if (items.length > MAX_PUSH_ITEM_COUNT) {
    return createErrorResponse('invalid_input');
  }
  const itemStatuses = [];
  for (const item of items) {
    itemStatuses.push({
      id: item.id ?? null,
      ...decideItem(store, userId, item, {
        earlierStatuses: itemStatuses,
        rejectionCounts,
      }),
    });
  }
  return createJsonResponse({ itemStatuses });
}
