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
import { createScenario } from './scenario';

export const DEFAULT_STEP_COUNT = 200;

const STEPS = [
  ...USER_STEPS,
  ...COORDINATOR_STEPS,
  ...FAULT_STEPS,
  [
    5,
    {
      name: 'check synced records',
      run: (scenario, phone) =>
        phone.runAsUser(context =>
          checkSyncedRecords(scenario, phone, context),
        ),
    },
  ],
];

async function runSteps(scenario, stepCount, stepLog) {
  const { random, link, phones } = scenario;
  for (const phone of phones) {
    await phone.runAsUser(({ synchronizer }) => synchronizer.waitUntilIdle());
  }
  link.faultProbability = random.pickItem([0.1, 0.25, 0.5]);
  link.pageSize = random.pickItem([8, 30, 1000]);
  for (let index = 0; index < stepCount; index++) {
    const step = random.pickWeighted(STEPS);
    const phone = random.pickItem(phones);
    stepLog.push(`${index}: ${step.name} (${phone.name})`);
    scenario.countEvent(step.name);
    await step.run(scenario, phone);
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
  await link.deliverDelayedRequests();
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

async function checkInvariants(scenario) {
  await visitEachUser(scenario);
  const serverState = {
    serverRecords: await listServerRecords(scenario),
    monitorRows: (
      await scenario.sendAdminRequest(
        'GET',
        `/monitor?pageSize=100&projectId=${scenario.project.id}`,
      )
    ).items,
  };
  checkStoredOnce(scenario, serverState.serverRecords);
  checkMonitorTotals(serverState);
  await visitEachUser(scenario, async (phone, context) => {
    await checkSyncedRecords(scenario, phone, context);
    await checkPhone(scenario, phone, context, serverState);
  });
  const { serverErrors } = scenario.link;
  assert.deepEqual(
    serverErrors,
    [],
    `The server failed: ${serverErrors.join('; ')}`,
  );
  const reportedErrors = scenario.phones.flatMap(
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
  const scenario = await createScenario(environment, seed, name => {
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  });
  const stepLog = [];
  try {
    await runSteps(scenario, stepCount, stepLog);
    await stopFaults(scenario);
    await checkInvariants(scenario);
  } catch (error) {
    throw new Error(
      `Seed ${seed} failed. ${error.message}\nLast steps: ${stepLog.slice(-8).join('; ')}`,
      { cause: error },
    );
  } finally {
    scenario.phones.forEach(phone => phone.dispose());
    await scenario.link.waitUntilIdle();
    scenario.link.close();
  }
}
