import { getLocalDate } from '@waypost/domain';
import { listServerRecords } from './serverQueries';

function sendActivityAction(
  { random, activities, sendAdminRequest },
  action,
  body = undefined,
) {
  return sendAdminRequest(
    'POST',
    `/activities/${random.pickItem(activities).id}/${action}`,
    body,
  );
}

async function reopenActivity({
  environment,
  random,
  project,
  activities,
  sendAdminRequest,
}) {
  const rows = await environment.queryRows(
    `select id from activities where project_id = $1 and status = 'completed'`,
    [project.id],
  );
  const activity = random.pickItem(
    activities.filter(({ id }) => rows.some(row => row.id === id)),
  );
  if (activity) {
    await sendAdminRequest('POST', `/activities/${activity.id}/reopen`);
  }
}

function editActivity({ random, activities, teams, sendAdminRequest }) {
  const changes = random.getBoolean(0.3)
    ? { teamId: random.pickItem(teams).id }
    : { title: `Title ${random.getInteger(1, 1e6)}` };
  return sendAdminRequest(
    'PATCH',
    `/activities/${random.pickItem(activities).id}`,
    changes,
  );
}

function changeTeam({ random, teams, users, sendAdminRequest }) {
  return sendAdminRequest('PATCH', `/teams/${random.pickItem(teams).id}`, {
    leaderId: random.pickItem(users).id,
    memberIds: users.filter(() => random.getBoolean(0.7)).map(({ id }) => id),
  });
}

async function voidRecord(scenario) {
  const records = await listServerRecords(scenario);
  const record = scenario.random.pickItem(
    records.filter(({ recordType }) =>
      ['time_entry', 'update', 'result'].includes(recordType),
    ),
  );
  if (record) {
    await scenario.sendAdminRequest('POST', `/records/${record.id}/void`, {
      recordType: record.recordType,
      reason: 'Mistake',
    });
  }
}

function enterTime(scenario) {
  const entry = {
    userId: scenario.random.pickItem(scenario.users).id,
    date: getLocalDate(new Date()),
    minutes: 300,
  };
  return sendActivityAction(scenario, 'time-entries', {
    ...entry,
    reason: 'Paper form',
  });
}

/** The project is hidden from one phone's pull, and visible again at the next. */
async function archiveProjectBriefly({ project, sendAdminRequest }, phone) {
  await sendAdminRequest('PATCH', `/projects/${project.id}`, {
    archived: true,
  });
  await phone.runAsUser(({ synchronizer }) => synchronizer.syncNow());
  await sendAdminRequest('PATCH', `/projects/${project.id}`, {
    archived: false,
  });
}

function releaseActivity({ random, activities, sendAdminRequest }) {
  return sendAdminRequest('POST', '/activities/release', {
    activityIds: [random.pickItem(activities).id],
  });
}

export const COORDINATOR_STEPS = [
  [1.5, { name: 'release', run: releaseActivity }],
  [
    2,
    {
      name: 'complete',
      run: scenario => sendActivityAction(scenario, 'complete'),
    },
  ],
  [2, { name: 'reopen', run: reopenActivity }],
  [
    1,
    {
      name: 'send back',
      run: scenario =>
        sendActivityAction(scenario, 'reject-completion', {
          reason: 'Photos missing',
        }),
    },
  ],
  [1.5, { name: 'edit an activity', run: editActivity }],
  [1, { name: 'change a team', run: changeTeam }],
  [1, { name: 'void a record', run: voidRecord }],
  [1, { name: 'enter time', run: enterTime }],
  [
    0.2,
    { name: 'archive and restore the project', run: archiveProjectBriefly },
  ],
];
