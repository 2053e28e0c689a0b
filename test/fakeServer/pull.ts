import { createHash } from 'node:crypto';
import { createJsonResponse } from './responses';
import { sumMinutes } from './store';

const RECORD_STREAMS = [
  'timeEntries',
  'updates',
  'results',
  'attachments',
  'statusRequests',
];
const STREAMS = ['activities', ...RECORD_STREAMS, 'activityTotals'];

function listVisibleActivities(store, userId) {
  return store.activities.filter(
    ({ status, teamId }) =>
      status !== 'draft' &&
      store.find('teams', teamId).memberIds.includes(userId),
  );
}

export function isRecordVisible(store, userId, record) {
  const { teamId } = store.find('activities', record.activityId);
  return (
    record.userId === userId || store.find('teams', teamId).leaderId === userId
  );
}

function listChangedTotals(store, userId, activity, isChanged) {
  const [timeEntries, results] = [store.timeEntries, store.results].map(
    records => records.filter(({ activityId }) => activityId === activity.id),
  );
  const isCounted = record => record.userId !== userId && !record.voidedAt;
  const totals = {
    activityId: activity.id,
    otherUserMinutes: sumMinutes(timeEntries.filter(isCounted)),
    otherUserResultCount: results.filter(isCounted).length,
  };
  return [...timeEntries, ...results].some(isChanged) ? [totals] : [];
}

/** Every changed row with a key that orders it across pages. */
function listChanges(store, userId, since) {
  const activities = listVisibleActivities(store, userId);
  const changedActivities = activities.filter(activity =>
    [activity, store.find('teams', activity.teamId)].some(
      ({ updatedAt }) => updatedAt >= since,
    ),
  );
  const changedIds = new Set(changedActivities.map(({ id }) => id));
  const isChanged = record =>
    record.updatedAt >= since || changedIds.has(record.activityId);
  const rowsByStream = {
    activities: changedActivities,
    activityTotals: activities.flatMap(activity =>
      listChangedTotals(store, userId, activity, isChanged),
    ),
  };
  for (const stream of RECORD_STREAMS) {
    rowsByStream[stream] = store[stream].filter(record =>
      record.userId === userId
        ? record.updatedAt >= since
        : isRecordVisible(store, userId, record) && isChanged(record),
    );
  }
  return STREAMS.flatMap((stream, index) =>
    rowsByStream[stream].map(row => ({
      stream,
      row,
      key: `${index}/${row.id ?? row.activityId}`,
    })),
  ).sort((left, right) => (left.key < right.key ? -1 : 1));
}

function listReferences(store, userId, since, hasChanges) {
  const teams = store.teams.filter(({ memberIds }) =>
    memberIds.includes(userId),
  );
  const filterRows = rows =>
    rows.filter(({ updatedAt }) => hasChanges || updatedAt >= since);
  return {
    teams: filterRows(teams),
    projects: filterRows(
      store.projects.filter(({ id }) =>
        teams.some(({ projectId }) => projectId === id),
      ),
    ),
    templates: filterRows(store.templates),
    users: filterRows(store.users),
  };
}

function getScope(store, userId, knownHash) {
  const activityIds = listVisibleActivities(store, userId).map(({ id }) => id);
  const scopeHash = createHash('sha256')
    .update(activityIds.join())
    .digest('hex');
  const { name, defaultLocale } = store.organisation;
  return {
    scopeHash,
    visibleActivityIds: scopeHash === knownHash ? undefined : activityIds,
    databaseEpoch: store.databaseEpoch,
    serverTime: store.getNow(),
    organisation: { name, defaultLocale },
  };
}

export function pullChanges(store, session, query, defaultPageSize) {
  const { userId } = session;
  const pageSize = Number(query.pageSize ?? defaultPageSize);
  const {
    since = '',
    cursor = store.getCursor(),
    afterKey = '',
  } = query.pageToken ? JSON.parse(atob(query.pageToken)) : query;
  if (query.unsentCount) {
    session.unsentCount = Number(query.unsentCount);
  }
  const remainingChanges = listChanges(store, userId, since).filter(
    ({ key }) => key > afterKey,
  );
  const changes = remainingChanges.slice(0, pageSize);
  const page = listReferences(store, userId, since, changes.length > 0);
  for (const stream of STREAMS) {
    page[stream] = changes
      .filter(change => change.stream === stream)
      .map(({ row }) => row);
  }
  return createJsonResponse(
    remainingChanges.length > pageSize
      ? {
          ...page,
          nextPageToken: btoa(
            JSON.stringify({ since, cursor, afterKey: changes.at(-1).key }),
          ),
        }
      : {
          ...page,
          ...getScope(store, userId, query.scopeHash),
          nextPageToken: null,
          cursor,
        },
  );
}
