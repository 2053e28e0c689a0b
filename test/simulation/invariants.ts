import assert from 'node:assert/strict';
import { findActivity } from '../../src/repositories/activityRepository';
import { BLOCKED_TEXT } from './faultyLink';
import { listPhoneRecords, listPhoneRows } from './phoneQueries';
import { listServerActivities, listServerRecords } from './serverQueries';

/** The refusals that the simulated users can earn. Any other one is a defect. */
const EXPECTED_REJECTION_CODES = [
  'activity_closed',
  'daily_limit_exceeded',
  'date_in_future',
  'not_team_leader',
];

function isBlocked({ marker }) {
  return marker.includes(BLOCKED_TEXT);
}

/** Invariant 5. It holds at all times, so it is also checked between faults. */
export async function checkSyncedRecords(scenario, phone, { database, user }) {
  const phoneRecords = await listPhoneRecords(database);
  const serverRecords = await listServerRecords(scenario);
  for (const { id, marker } of phoneRecords.filter(
    ({ syncState }) => syncState === 'synced',
  )) {
    const stored = serverRecords.find(record => record.id === id);
    assert.ok(
      stored,
      `Invariant 5: record ${marker} shows as synced, but the server lacks it`,
    );
    const save = scenario.savesByMarker.get(marker);
    if (save?.phone === phone && save.userId === user.id) {
      assert.deepEqual(
        stored.storedHashes,
        save.hashes,
        `Invariant 5: record ${marker} shows as synced without its files`,
      );
    }
  }
}

/** Invariant 2. */
export function checkStoredOnce({ savesByMarker }, serverRecords) {
  for (const {
    marker,
    replacedMarker,
    userId,
    activityId,
    minutes,
  } of savesByMarker.values()) {
    const copies = serverRecords.filter(
      record => record.marker === marker || record.marker === replacedMarker,
    );
    const stored = copies.find(record => record.marker === marker);
    if (stored) {
      assert.equal(
        copies.length,
        1,
        `Invariant 2: the server has record ${marker} ${copies.length} times`,
      );
      assert.deepEqual(
        [stored.userId, stored.activityId, stored.minutes],
        [userId, activityId, minutes],
        `Invariant 2: record ${marker} was altered`,
      );
    }
  }
}

/** Invariant 1. */
function checkNothingLost(
  { savesByMarker },
  { phone, user, phoneRecords, serverRecords },
) {
  for (const save of savesByMarker.values()) {
    if (save.phone !== phone || save.userId !== user.id) {
      continue;
    }
    const stored = serverRecords.find(({ marker }) => marker === save.marker);
    const isKept = phoneRecords.some(
      ({ marker, recordType }) => marker === save.marker && recordType,
    );
    assert.ok(
      !save.isSaved || save.isRemovalRequested || stored || isKept,
      `Invariant 1: record ${save.marker} is lost`,
    );
    if (stored && !save.hasLostFile) {
      assert.deepEqual(
        stored.storedHashes,
        save.hashes,
        `Invariant 1: a file of record ${save.marker} is lost`,
      );
    }
  }
}

/** Invariant 4: whatever is still queued failed for a reason of its own. */
async function checkNothingHeldBack({
  database,
  phoneRecords,
  serverActivities,
}) {
  for (const record of phoneRecords.filter(
    candidate => candidate.recordType && !isBlocked(candidate),
  )) {
    const isReopened =
      record.errorCode === 'activity_closed' &&
      serverActivities.some(
        ({ id, status }) => id === record.activityId && status !== 'completed',
      );
    assert.ok(
      EXPECTED_REJECTION_CODES.includes(record.errorCode) && !isReopened,
      `Invariant 4: still queued: ${JSON.stringify(record)}`,
    );
  }
  for (const upload of await listPhoneRows(database, 'uploads')) {
    const isRecordQueued = phoneRecords.some(
      ({ id, recordType }) => id === upload.recordId && recordType,
    );
    assert.ok(
      isRecordQueued || upload.errorCode === 'file_missing',
      `Invariant 4: still queued: ${JSON.stringify(upload)}`,
    );
  }
}

/** Invariant 3. */
async function checkPhoneMatchesServer({
  database,
  user,
  phoneRecords,
  serverRecords,
  serverActivities,
  monitorRows,
}) {
  const shownActivities = [];
  for (const row of (await listPhoneRows(database, 'activities')).filter(
    ({ isVisible }) => isVisible,
  )) {
    const { id, title, status, isLeader, loggedMinutes } = await findActivity(
      database,
      user.id,
      row.id,
    );
    // A blocked record is still pending, and so advances the status shown.
    const hasBlockedRecord = phoneRecords.some(
      record => isBlocked(record) && record.activityId === id,
    );
    shownActivities.push({
      id,
      title,
      status: hasBlockedRecord ? row.status : status,
      isLeader,
      loggedMinutes,
    });
  }
  assert.deepEqual(
    shownActivities.sort((left, right) => (left.id < right.id ? -1 : 1)),
    serverActivities.map(activity => ({
      ...activity,
      loggedMinutes: monitorRows.find(({ id }) => id === activity.id)
        .loggedMinutes,
    })),
  );

  const isVisible = record =>
    record.userId === user.id ||
    serverActivities.some(
      ({ id, isLeader }) => id === record.activityId && isLeader,
    );
  const formatRecord = ({ marker, id, isVoided, voidedAt }) =>
    `${marker} ${id} ${isVoided || voidedAt ? 'voided' : 'counted'}`;
  assert.deepEqual(
    phoneRecords
      .filter(({ recordType }) => !recordType)
      .map(formatRecord)
      .sort(),
    serverRecords.filter(isVisible).map(formatRecord).sort(),
  );
}

/** Checks invariants 1, 3 and 4 for one user's data on one phone, after the faults have stopped. */
export async function checkPhone(
  scenario,
  phone,
  { database, user },
  serverState,
) {
  const state = {
    ...serverState,
    phone,
    database,
    user,
    phoneRecords: await listPhoneRecords(database),
    serverActivities: await listServerActivities(scenario, user.id),
  };
  checkNothingLost(scenario, state);
  await checkNothingHeldBack(state);
  await checkPhoneMatchesServer(state).catch(error => {
    throw new Error(
      `Invariant 3: ${phone.name} differs from the server. ${error.message}`,
    );
  });
}

export function checkMonitorTotals({ serverRecords, monitorRows }) {
  for (const { id, loggedMinutes } of monitorRows) {
    const entries = serverRecords.filter(
      ({ activityId, isVoided }) => activityId === id && !isVoided,
    );
    assert.equal(
      loggedMinutes,
      entries.reduce((sum, { minutes }) => sum + (minutes ?? 0), 0),
      "Invariant 3: Monitor's total is not the sum of its entries",
    );
  }
}
