import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  createCompletionRequest,
  createPhoneSession,
  createRefusal,
  createResult,
  createTimeEntry,
} from '../../server/test/monitor/records';
import {
  createActivity,
  createProject,
  createTeam,
  createTemplate,
  createUser,
  signInPhone,
} from '../../server/test/support/factories';
import {
  createAttachmentItem,
  createUpdateItem,
  pushItems,
} from '../../server/test/support/syncItems';

export const PHOTO_PATH =
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

export const SURVEY_FIELDS = [
  {
    key: 'road',
    label: { en: 'Road access', fr: 'Accès routier' },
    type: 'choice',
    required: true,
    options: ['dry', 'all'],
    optionLabels: { dry: { en: 'Dry season only' }, all: { en: 'All year' } },
  },
  {
    key: 'depth',
    label: { en: 'Depth to water (m)' },
    type: 'number',
    required: true,
    options: [],
    minimum: 0,
    maximum: 300,
  },
  {
    key: 'remarks',
    label: { en: 'Remarks' },
    type: 'text',
    required: false,
    options: [],
  },
];

export function uploadFile(phone, attachment, content) {
  return phone.client
    .post('/media')
    .field('attachmentId', attachment.id)
    .attach('file', content, attachment.fileName);
}

async function pushUpdateWithPhotos(phone, activity) {
  const content = await readFile(PHOTO_PATH);
  const updateId = randomUUID();
  const createdAt = new Date().toISOString();
  const attachments = ['site-1.png', 'site-2.png', 'site-3.png'].map(fileName =>
    createAttachmentItem(content, {
      updateId,
      createdAt,
      fileName,
      mime: 'image/png',
    }),
  );
  await pushItems(phone, [
    createUpdateItem(activity, {
      id: updateId,
      createdAt,
      body: 'The committee walked site 2 with us and agreed to give the land.',
      attachmentIds: attachments.map(({ id }) => id),
      declarationAccepted: true,
      declarationText: 'I confirm that this work was carried out on site.',
      lat: -1.8503,
      lng: 38.2102,
    }),
    ...attachments,
  ]);
  // The last photo stays on the phone.
  for (const attachment of attachments.slice(0, -1)) {
    await uploadFile(phone, attachment, content);
  }
}

/** A completion request with every kind of record, a refusal and an unsynced phone, and one released activity. */
export async function createReviewData(server, coordinator) {
  const leader = await createUser(server, coordinator, {
    displayName: 'Daniel Lekuta',
    role: 'leader',
  });
  const worker = await createUser(server, coordinator, {
    displayName: 'Faith Njeri',
  });
  const project = await createProject(server, coordinator, {
    name: 'Kitui Clean Water',
  });
  const team = await createTeam(server, project, {
    leader,
    members: [worker],
    name: 'Survey team',
  });
  const template = await createTemplate(server, coordinator, {
    name: 'Site survey',
    fields: SURVEY_FIELDS,
  });
  const activity = await createActivity(server, team, {
    title: 'Survey borehole sites',
    status: 'completion_requested',
    plannedHours: 12,
    templateId: template.id,
    lat: -1.85,
    lng: 38.21,
  });
  const releasedActivity = await createActivity(server, team, {
    title: 'Test <b>water</b> quality',
    plannedHours: 4,
    lat: -3.2,
    lng: 40.1,
  });

  const source = { activity, worker };
  await createTimeEntry(server, source, {
    minutes: 390,
    note: 'Sites 1 and 2',
  });
  const phone = await signInPhone(server, leader);
  await pushUpdateWithPhotos(phone, activity);
  await createResult(server, source, {
    createdAt: new Date(),
    templateId: template.id,
    templateVersion: 1,
    values: { road: 'dry', depth: 42.5 },
  });
  await createCompletionRequest(
    server,
    { activity, worker: leader },
    {
      createdAt: new Date(),
      note: 'All three sites surveyed. Site 2 is the best.',
    },
  );
  await createRefusal(server, { activity: releasedActivity, worker });
  await createPhoneSession(server, worker, {
    lastSyncAt: new Date('2026-03-02T10:00:00Z'),
    unsentCount: 2,
  });
  return { team, phone, activity, releasedActivity };
}
