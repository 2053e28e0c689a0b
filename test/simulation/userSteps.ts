import { addDays, getLocalDate } from '@waypost/domain';
import { SLICE_BYTES } from '../../src/api/resumableUpload';
import { cleanUpStorage } from '../../src/usecases/cleanUpStorage';
import { createUpdate } from '../../src/usecases/createUpdate';
import { discardRecord } from '../../src/usecases/discardRecord';
import { discardTimer } from '../../src/usecases/discardTimer';
import { logTime } from '../../src/usecases/logTime';
import { requestCompletion } from '../../src/usecases/requestCompletion';
import { signOut } from '../../src/usecases/session/signOut';
import { startActivity } from '../../src/usecases/startActivity';
import { submitResult } from '../../src/usecases/submitResult';
import { importFakeFile } from '../fakes/importFakeFile';
import { BLOCKED_TEXT } from './faultyLink';
import { listPhoneRecords, listPhoneRows } from './phoneQueries';

async function pickOpenActivityId({ random, activities }, { database }) {
  const rows = await listPhoneRows(database, 'activities');
  const isOpen = ({ id }) =>
    rows.some(
      row => row.id === id && row.isVisible && row.status !== 'completed',
    );
  return random.pickItem(activities.filter(isOpen))?.id;
}

async function importFiles({ random, countEvent }, context, save, fileCount) {
  const files = [];
  while (files.length < fileCount) {
    const isVideo = random.getBoolean(0.03);
    countEvent(isVideo ? 'largeFile' : 'smallFile');
    files.push(
      await importFakeFile(
        context,
        isVideo
          ? { bytes: SLICE_BYTES + 1000, mime: 'video/mp4' }
          : { bytes: 2000 },
      ),
    );
  }
  save.hashes = files.map(({ sha256 }) => sha256).sort();
  return files;
}

/** Each resolves to whether the app showed the record as saved. */
const SAVE_FUNCTIONS = {
  async time_entry({ random }, context, save, input) {
    save.minutes = random.pickItem([15, 30, 90, 400]);
    const date = addDays(
      getLocalDate(context.services.clock.getNow()),
      -random.getInteger(0, 2),
    );
    return (
      (
        await logTime(context, {
          ...input,
          date,
          minutes: save.minutes,
          note: save.marker,
        })
      ).error === null
    );
  },
  async update(world, context, save, input) {
    const files = await importFiles(
      world,
      context,
      save,
      world.random.pickItem([0, 0, 1, 2]),
    );
    const position = { lat: -1.2921, lng: 36.8219 };
    return (
      (await createUpdate(context, {
        ...input,
        body: save.marker,
        files,
        position,
        isDeclarationAccepted: true,
        declarationText: 'True',
      })) !== null
    );
  },
  async result(world, context, save, input) {
    const [photo] = await importFiles(
      world,
      context,
      save,
      world.random.getInteger(0, 1),
    );
    const template = { templateId: world.template.id, templateVersion: 1 };
    return (
      (await submitResult(context, {
        ...input,
        ...template,
        values: { marker: save.marker },
        photos: photo ? { photo } : {},
      })) !== null
    );
  },
  completion_request: (_world, context, save, input) =>
    requestCompletion(context, { ...input, note: save.marker }),
};

/** A save that was interrupted stays in the ledger without `isSaved`: it may exist, but only whole and once. */
async function saveRecord(
  world,
  phone,
  context,
  recordType,
  { replacedRecord = undefined, markerSuffix = '' } = {},
) {
  const activityId =
    replacedRecord?.activityId ?? (await pickOpenActivityId(world, context));
  if (!activityId) {
    return false;
  }
  const marker = `${String(world.savesByMarker.size).padStart(4, '0')}${markerSuffix}`;
  const save = {
    marker,
    phone,
    userId: context.user.id,
    activityId,
    minutes: null,
    hashes: [],
    replacedMarker: replacedRecord?.marker,
  };
  world.savesByMarker.set(marker, save);
  save.isSaved = await SAVE_FUNCTIONS[recordType](world, context, save, {
    activityId,
    correctedRecordId: replacedRecord?.id,
  });
  world.countEvent(save.isSaved ? 'savedRecord' : 'refusedSave');
  return save.isSaved;
}

async function resolveRejection(world, phone, context) {
  const records = await listPhoneRecords(context.database);
  const record = world.random.pickItem(
    records.filter(
      ({ failureCause, marker }) => failureCause === 'rejected' && marker,
    ),
  );
  if (!record) {
    return;
  }
  const action = world.random.pickItem(['retry', 'correction', 'discard']);
  world.countEvent(action);
  if (action === 'retry') {
    await context.synchronizer.retryRecord(record.id);
    return;
  }
  const save = world.savesByMarker.get(record.marker);
  save.isRemovalRequested = true;
  save.isRemovalRequested =
    action === 'correction' && record.recordType !== 'completion_request'
      ? await saveRecord(world, phone, context, record.recordType, {
          replacedRecord: record,
        })
      : await discardRecord(context, record.id);
}

async function startWork(world, _phone, context) {
  const activityId = await pickOpenActivityId(world, context);
  if (activityId) {
    await startActivity(context, { activityId });
    await discardTimer(context);
  }
}

async function switchUser({ random }, phone, _context, app) {
  phone.user = random.pickItem(phone.users);
  await signOut(app, { wasRevoked: false });
}

function defineUserStep(weight, name, action) {
  return [
    weight,
    {
      name,
      run: (world, phone) =>
        phone.runAsUser((context, app) => action(world, phone, context, app)),
    },
  ];
}

export const USER_STEPS = [
  ...[
    [22, 'time_entry'],
    [8, 'update'],
    [4, 'result'],
    [3, 'completion_request'],
  ].map(([weight, recordType]) =>
    defineUserStep(weight, `save ${recordType}`, (world, phone, context) =>
      saveRecord(world, phone, context, recordType),
    ),
  ),
  defineUserStep(
    0.15,
    'save a record that the firewall blocks',
    (world, phone, context) =>
      saveRecord(world, phone, context, 'update', {
        markerSuffix: BLOCKED_TEXT,
      }),
  ),
  defineUserStep(2, 'start an activity', startWork),
  defineUserStep(6, 'retry, correct or discard', resolveRejection),
  defineUserStep(2, 'pull to refresh', (_world, _phone, context) =>
    context.synchronizer.syncNow(),
  ),
  defineUserStep(1, 'clean up storage', (_world, _phone, context) =>
    cleanUpStorage(context),
  ),
  defineUserStep(1, 'sign out', switchUser),
];
