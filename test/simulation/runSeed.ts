import assert from 'node:assert/strict';
import { isStorageFullError } from '../../src/database/storageError';
import { findOldestPendingRecord } from '../../src/repositories/outboxRepository';
import { MAX_ATTEMPT_COUNT } from '../../src/sync/retrySchedule';
import { COORDINATOR_STEPS } from './coordinatorSteps';
import { FAULT_STEPS } from './faultSteps';
import {
  checkMonitorTotals,
  checkPhone,
  checkStoredOnce,
  checkSyncedRecords,
} from './invariants';
import { listServerRecords } from './serverQueries';
import { USER_STEPS } from './userSteps';
import { createWorld } from './world';

export const DEFAULT_STEP_COUNT = 200;

const STEPS = [
  ...USER_STEPS,
  ...COORDINATOR_STEPS,
  ...FAULT_STEPS,
  [
    5,
    {
      name: 'check synced records',
      run: (world, phone) =>
        phone.runAsUser(context => checkSyncedRecords(world, phone, context)),
    },
  ],
];

async function runSteps(world, stepCount, stepLog) {
  const { random, link, phones } = world;
  for (const phone of phones) {
    await phone.runAsUser(({ synchronizer }) => synchronizer.waitUntilIdle());
  }
  link.faultProbability = random.pickItem([0.1, 0.25, 0.5]);
  link.pageSize = random.pickItem([8, 30, 1000]);
  for (let index = 0; index < stepCount; index++) {
    const step = random.pickWeighted(STEPS);
    const phone = random.pickItem(phones);
    stepLog.push(`${index}: ${step.name} (${phone.name})`);
    world.countEvent(step.name);
    await step.run(world, phone);
    // Otherwise the phone's sync overlaps the next steps.
    if (random.getBoolean(0.3)) {
      await phone.waitUntilIdle();
    }
  }
}

async function stopFaults({ link, phones }) {
  link.faultProbability = 0;
  for (const phone of phones) {
    phone.isDiskFull = false;
    phone.killAfterSteps(Infinity);
    phone.services.clock.setNow(Date.now());
    phone.services.network.setState({ isOnline: true });
  }
  await Promise.all(phones.map(phone => phone.waitUntilIdle()));
  await link.waitUntilIdle();
}

/** A record that fails every request gives way to its batch after the last attempt. */
async function syncUntilSettled({ synchronizer, database }) {
  let attemptCount = 0;
  do {
    await synchronizer.syncNow();
    await synchronizer.waitUntilIdle();
  } while (
    ++attemptCount <= 2 * MAX_ATTEMPT_COUNT &&
    (await findOldestPendingRecord(database))
  );
}

async function visitEachUser({ phones }, action) {
  for (const phone of phones) {
    for (const user of phone.users) {
      phone.user = user;
      // An expired session shows only at the next request, after which the user signs in again.
      await phone.runAsUser(({ synchronizer }) => synchronizer.waitUntilIdle());
      const isVisited = await phone.runAsUser(async context => {
        await syncUntilSettled(context);
        await action?.(phone, context);
        return context.user.id === user.id;
      });
      assert.ok(
        isVisited,
        `${phone.name} cannot sign in although the faults have stopped`,
      );
    }
  }
}

async function checkInvariants(world) {
  await visitEachUser(world);
  const serverState = {
    serverRecords: await listServerRecords(world),
    monitorRows: (
      await world.sendAdminRequest(
        'GET',
        `/monitor?pageSize=100&projectId=${world.project.id}`,
      )
    ).items,
  };
  checkStoredOnce(world, serverState.serverRecords);
  checkMonitorTotals(serverState);
  await visitEachUser(world, async (phone, context) => {
    await checkSyncedRecords(world, phone, context);
    await checkPhone(world, phone, context, serverState);
  });
  const { serverErrors } = world.link;
  assert.deepEqual(
    serverErrors,
    [],
    `The server failed: ${serverErrors.join('; ')}`,
  );
  const reportedErrors = world.phones.flatMap(
    ({ services }) => services.crashReporter.reportedErrors,
  );
  assert.deepEqual(
    reportedErrors.filter(error => !isStorageFullError(error)),
    [],
  );
}

/** Rejects with the seed and its last steps when an invariant fails. Adds what happened to `eventCounts`. */
export async function runSeed(
  environment,
  seed,
  { stepCount = DEFAULT_STEP_COUNT, eventCounts = {} } = {},
) {
  const world = await createWorld(environment, seed, name => {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  });
  const stepLog = [];
  try {
    await runSteps(world, stepCount, stepLog);
    await stopFaults(world);
    await checkInvariants(world);
  } catch (error) {
    throw new Error(
      `Seed ${seed} failed. ${error.message}\nLast steps: ${stepLog.slice(-8).join('; ')}`,
      { cause: error },
    );
  } finally {
    world.phones.forEach(phone => phone.dispose());
    await world.link.waitUntilIdle();
    world.link.close();
  }
}
