import { randomUUID } from 'node:crypto';

export const RECORD_COLLECTIONS = {
  time_entry: 'timeEntries',
  update: 'updates',
  result: 'results',
  attachment: 'attachments',
  activity_start: 'statusRequests',
  completion_request: 'statusRequests',
};

export function createStore(getNow) {
  let changeCount = 0;
  const store = {
    getNow,
    databaseEpoch: randomUUID(),
    organisation: {
      id: randomUUID(),
      name: 'Test Trust',
      defaultLocale: 'en',
      timeZone: 'UTC',
    },
    users: [],
    projects: [],
    teams: [],
    /** One entry per version, oldest first. */
    templates: [],
    activities: [],
    timeEntries: [],
    updates: [],
    results: [],
    attachments: [],
    statusRequests: [],
    accessCodes: [],
    sessions: [],
    pushedItemsById: new Map(),
    refusalsById: new Map(),
    filesByAttachmentId: new Map(),
    partialUploadsById: new Map(),
    /** A counter in the form of a timestamp, so that a frozen test clock still orders changes. */
    getCursor: () => new Date(changeCount + 1).toISOString(),
    change(row, fields = {}) {
      return Object.assign(row, fields, {
        updatedAt: new Date(++changeCount).toISOString(),
      });
    },
    insert(collection, fields) {
      const row = store.change({ id: randomUUID(), ...fields });
      store[collection].push(row);
      return row;
    },
    find: (collection, id) => store[collection].findLast(row => row.id === id),
  };
  return store;
}

export function sumMinutes(timeEntries) {
  return timeEntries.reduce(
    (sum, entry) => sum + (entry.voidedAt ? 0 : entry.minutes),
    0,
  );
}
