import { createActivity } from '../../server/test/support/factories';

const DAY_MS = 86_400_000;

function toggleNetwork(_scenario, { services: { network } }) {
  network.setState({ isOnline: !network.getState().isOnline });
}

function jumpClock({ random }, { services: { clock } }) {
  const nowMs = Date.now();
  clock.setNow(
    random.pickItem([0, nowMs - 2 * DAY_MS, nowMs + 4 * DAY_MS, nowMs, nowMs]),
  );
}

function expireTokens({ environment, random }, phone) {
  return environment.queryRows(
    `update sessions set access_expires_at = 'epoch',
      refresh_expires_at = case when $2 then 'epoch' else refresh_expires_at end
    where user_id = $1`,
    [phone.user.id, random.getBoolean(0.25)],
  );
}

/** The phone pulls between the `updated_at` of a release and its commit. */
async function commitLate({ environment, unchangingTeam }, phone) {
  const { id } = await createActivity(environment, unchangingTeam, {
    status: 'draft',
  });
  const client = await environment.pool.connect();
  try {
    await client.query('begin');
    await client.query(
      `update activities set status = 'released' where id = $1`,
      [id],
    );
    await phone.runAsUser(({ synchronizer }) => synchronizer.syncNow());
  } finally {
    await client.query('commit');
    client.release();
  }
}

/** Deletes the file of a queued upload, as a storage fault would. */
function loseFile({ savesByMarker }, phone) {
  return phone.runAsUser(async ({ database }) => {
    const file = await database
      .selectFrom('uploads')
      .innerJoin('attachments', 'attachments.id', 'uploads.attachmentId')
      .select(['localPath', 'sha256'])
      .executeTakeFirst();
    if (file) {
      [...savesByMarker.values()].find(({ hashes }) =>
        hashes.includes(file.sha256),
      ).hasLostFile = true;
      phone.services.files.contentsByPath.delete(file.localPath);
    }
  });
}

/** To the phones this is a restore of a backup that lacks nothing. */
function changeDatabaseEpoch({ environment }) {
  return environment.queryRows(
    'update installation set database_epoch = gen_random_uuid()',
  );
}

export const FAULT_STEPS = [
  [7, { name: 'toggle the network', run: toggleNetwork }],
  [
    5,
    {
      name: 'advance time',
      run: ({ random }, phone) =>
        phone.services.clock.advance(
          random.pickItem([30_000, 120_000, 600_000, 3_600_000]),
        ),
    },
  ],
  [
    2,
    {
      name: 'push message',
      run: (_scenario, phone) => phone.services.push.emitSampleMessage(),
    },
  ],
  [
    1,
    {
      name: 'return to the foreground',
      run: (_scenario, phone) => phone.services.lifecycle.setForeground(true),
    },
  ],
  [
    5,
    {
      name: 'kill the app',
      run: ({ random }, phone) =>
        phone.killAfterSteps(random.getInteger(0, random.pickItem([25, 100]))),
    },
  ],
  [1.5, { name: 'clock jump', run: jumpClock }],
  [
    3,
    {
      name: 'fill or free the disk',
      run: ({ random }, phone) =>
        (phone.isDiskFull = !phone.isDiskFull && random.getBoolean(0.5)),
    },
  ],
  [1.5, { name: 'expire tokens', run: expireTokens }],
  [1.5, { name: 'late commit', run: commitLate }],
  [
    1,
    {
      name: 'deliver delayed requests',
      run: ({ link }) => link.deliverDelayedRequests(),
    },
  ],
  [0.3, { name: 'lose a file', run: loseFile }],
  [
    0.3,
    {
      name: 'restart the server',
      run: ({ environment }) => environment.restartServer(),
    },
  ],
  [0.2, { name: 'new database epoch', run: changeDatabaseEpoch }],
];
