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
  async update(scenario, context, save, input) {
    const files = await importFiles(
      scenario,
      context,
      save,
      scenario.random.pickItem([0, 0, 1, 2]),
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
  async result(scenario, context, save, input) {
    const [photo] = await importFiles(
      scenario,
      context,
      save,
      scenario.random.getInteger(0, 1),
    );
    const template = { templateId: scenario.template.id, templateVersion: 1 };
    return (
      (await submitResult(context, {
        ...input,
        ...template,
        values: { marker: save.marker },
        photos: photo ? { photo } : {},
      })) !== null
    );
  },
  completion_request: (_scenario, context, save, input) =>
    requestCompletion(context, { ...input, note: save.marker }),
};

/** A save that was interrupted stays in the ledger without `isSaved`: it may exist, but only whole and once. */
async function saveRecord(
  scenario,
  phone,
  context,
  recordType,
  { replacedRecord = undefined, markerSuffix = '' } = {},
) {
  const activityId =
    replacedRecord?.activityId ?? (await pickOpenActivityId(scenario, context));
  if (!activityId) {
    return false;
  }
  const marker = `${String(scenario.savesByMarker.size).padStart(4, '0')}${markerSuffix}`;
  const save = {
    marker,
    phone,
    userId: context.user.id,
    activityId,
    minutes: null,
    hashes: [],
    replacedMarker: replacedRecord?.marker,
  };
  scenario.savesByMarker.set(marker, save);
  save.isSaved = await SAVE_FUNCTIONS[recordType](scenario, context, save, {
    activityId,
    correctedRecordId: replacedRecord?.id,
  });
  scenario.countEvent(save.isSaved ? 'savedRecord' : 'refusedSave');
  return save.isSaved;
}

async function resolveRejection(scenario, phone, context) {
  const records = await listPhoneRecords(context.database);
  const record = scenario.random.pickItem(
    records.filter(
      ({ failureCause, marker }) => failureCause === 'rejected' && marker,
    ),
  );
  if (!record) {
    return;
  }
  const action = scenario.random.pickItem(['retry', 'correction', 'discard']);
  scenario.countEvent(action);
  if (action === 'retry') {
    await context.synchronizer.retryRecord(record.id);
    return;
  }
  const save = scenario.savesByMarker.get(record.marker);
  save.isRemovalRequested = true;
  save.isRemovalRequested =
    action === 'correction' && record.recordType !== 'completion_request'
      ? await saveRecord(scenario, phone, context, record.recordType, {
          replacedRecord: record,
        })
      : await discardRecord(context, record.id);
}

async function startWork(scenario, _phone, context) {
  const activityId = await pickOpenActivityId(scenario, context);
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
      run: (scenario, phone) =>
        phone.runAsUser((context, app) =>
          action(scenario, phone, context, app),
        ),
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
    defineUserStep(weight, `save ${recordType}`, (scenario, phone, context) =>
      saveRecord(scenario, phone, context, recordType),
    ),
  ),
  defineUserStep(
    0.15,
    'save a record that the firewall blocks',
    (scenario, phone, context) =>
      saveRecord(scenario, phone, context, 'update', {
        markerSuffix: BLOCKED_TEXT,
      }),
  ),
  defineUserStep(2, 'start an activity', startWork),
  defineUserStep(6, 'retry, correct or discard', resolveRejection),
  defineUserStep(2, 'pull to refresh', (_scenario, _phone, context) =>
    context.synchronizer.syncNow(),
  ),
  defineUserStep(1, 'clean up storage', (_scenario, _phone, context) =>
    cleanUpStorage(context),
  ),
  defineUserStep(1, 'sign out', switchUser),
];
