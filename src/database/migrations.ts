const RECORD_COLUMNS =
  'id text primary key, activityId text not null, userId text not null, createdAt text not null';
const VOID_COLUMNS = 'voidedAt text, voidReason text';
const QUEUE_COLUMNS = `sequence integer primary key autoincrement, activityId text not null,
  attemptCount integer not null default 0, failureCause text, errorCode text`;

/**
 * Entry N takes the schema from version N to N + 1. Never edit a released entry: add one.
 * Pulled tables have no foreign keys, because a pull's pages arrive in any order.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `create table activities (id text primary key, projectId text not null, teamId text not null,
      templateId text, title text not null, description text not null, locationName text not null,
      lat real, lng real, startDate text not null, plannedHours real, status text not null,
      sendBackReason text, completedAt text, searchText text not null, isVisible integer not null)`,
    'create index activitiesByDate on activities (isVisible, startDate)',
    `create table activityTotals (activityId text primary key, otherUserMinutes integer not null,
      otherUserResultCount integer not null)`,
    'create table projects (id text primary key, name text not null, description text not null, searchText text not null)',
    'create table teams (id text primary key, name text not null, leaderId text not null, memberIdsJson text not null)',
    'create table users (id text primary key, displayName text not null, role text not null)',
    `create table templates (id text not null, version integer not null, name text not null,
      declarationText text, declarationTranslationsJson text not null, fieldsJson text not null,
      primary key (id, version))`,
    `create table timeEntries (${RECORD_COLUMNS}, ${VOID_COLUMNS}, date text not null,
      minutes integer not null, note text not null, enteredById text, entryReason text)`,
    'create index timeEntriesByActivity on timeEntries (activityId, userId, voidedAt, minutes, id)',
    'create index timeEntriesByDate on timeEntries (userId, date)',
    `create table updates (${RECORD_COLUMNS}, ${VOID_COLUMNS}, body text not null,
      attachmentIdsJson text not null, declarationAccepted integer not null, declarationText text,
      lat real, lng real)`,
    'create index updatesByActivity on updates (activityId)',
    `create table results (${RECORD_COLUMNS}, ${VOID_COLUMNS}, templateId text not null,
      templateVersion integer not null, valuesJson text not null)`,
    'create index resultsByActivity on results (activityId)',
    `create table statusRequests (${RECORD_COLUMNS}, type text not null, note text not null)`,
    'create index statusRequestsByActivity on statusRequests (activityId)',
    `create table attachments (${RECORD_COLUMNS}, recordId text not null, fileName text not null,
      mime text not null, bytes integer not null, sha256 text not null, localPath text, remoteKey text)`,
    'create index attachmentsByRecord on attachments (recordId)',
    `create table outbox (${QUEUE_COLUMNS}, recordId text not null unique, recordType text not null)`,
    'create index outboxByActivity on outbox (activityId)',
    `create table uploads (${QUEUE_COLUMNS}, attachmentId text not null unique, recordId text not null,
      isCellularAllowed integer not null default 0)`,
    `create table drafts (id text primary key, activityId text not null, type text not null,
      contentJson text not null, updatedAt text not null)`,
    'create table timers (activityId text primary key, startedAt text not null, stoppedAt text)',
    'create table syncState (key text primary key, value text not null)',
  ],
  [
    'alter table outbox add column rejectionCount integer not null default 0',
    `update outbox set rejectionCount = 1 where failureCause = 'rejected'`,
    'create index activitiesByProject on activities (isVisible, projectId, status, id, plannedHours)',
  ],
];
