import { Readable } from 'node:stream';
import sharp from 'sharp';
import { extractImages, extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import {
  createAttachment,
  createTimeEntry,
  createUpdate,
} from '../monitor/records';
import {
  createActivity,
  createCoordinator,
  createFieldFixture,
} from '../support/factories';
import { setUpServer } from '../support/setUpServer';
import { createField, createVersionedTemplate, VOIDED } from './reportData';

const server = await setUpServer();
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

function requestReport({ coordinator, project }, body = {}) {
  return coordinator.client
    .post('/admin/reports/project')
    .send({ projectId: project.id, ...MARCH, ...body });
}

async function readReport(fixture, body) {
  const response = await requestReport(fixture, body)
    .responseType('blob')
    .expect('Content-Type', 'application/pdf');
  const { text, totalPages } = await extractText(
    new Uint8Array(response.body),
    { mergePages: true },
  );
  const images = await extractImages(new Uint8Array(response.body), totalPages);
  return { text, lastPageImageWidths: images.map(({ width }) => width) };
}

async function createPhoto(fixture, update, width) {
  const content = await sharp({
    create: { width, height: 30, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  const remoteKey = `attachments/${update.id}-${width}`;
  await server.context.mediaStore.putFile(remoteKey, Readable.from(content));
  return createAttachment(server, fixture, { updateId: update.id, remoteKey });
}

describe('refusals', () => {
  it("answers 404 for another organisation's project", async () => {
    const { project } = await createFieldFixture(server);
    await requestReport({
      coordinator: await createCoordinator(server),
      project,
    }).expect(404);
  });

  it.each([
    ['voided', VOIDED],
    ['outside the period', { createdAt: new Date('2026-04-01') }],
  ])('refuses an update that is %s', async (_, overrides) => {
    const fixture = await createFieldFixture(server);
    const update = await createUpdate(server, fixture, overrides);
    const { body } = await requestReport(fixture, {
      updateIds: [update.id],
    }).expect(422);
    expect(body.details[0].field).toBe('updateIds.0');
  });

  it("refuses another organisation's photo", async () => {
    const other = await createFieldFixture(server);
    const photo = await createPhoto(
      other,
      await createUpdate(server, other),
      40,
    );
    const { body } = await requestReport(await createFieldFixture(server), {
      photoIds: [photo.id],
    }).expect(422);
    expect(body.details[0].field).toBe('photoIds.0');
  });

  it('refuses more than 50 updates', async () => {
    const fixture = await createFieldFixture(server);
    const { id } = await createUpdate(server, fixture);
    const { body } = await requestReport(fixture, {
      updateIds: Array(51).fill(id),
    }).expect(422);
    expect(body.details[0].field).toBe('updateIds');
  });
});

it('offers only the photos whose files have arrived', async () => {
  const fixture = await createFieldFixture(server);
  const update = await createUpdate(server, fixture);
  const photo = await createPhoto(fixture, update, 40);
  await createAttachment(server, fixture, { updateId: update.id });
  await createAttachment(server, fixture, {
    updateId: update.id,
    mime: 'video/mp4',
    remoteKey: 'attachments/video',
  });
  const { body } = await fixture.coordinator.client
    .get('/admin/reports/updates')
    .query({ projectId: fixture.project.id });
  expect(body.items).toMatchObject([
    { date: '2026-03-02', photoIds: [photo.id] },
  ]);
});

it("states the period's hours and results, and the project's progress", async () => {
  const fixture = await createFieldFixture(server);
  fixture.activity = await createActivity(server, fixture.team, {
    plannedHours: 10,
  });
  await createTimeEntry(server, fixture, { minutes: 150 });
  await createTimeEntry(server, fixture, { minutes: 60, date: '2026-04-01' });
  const { id } = await createTimeEntry(server, fixture);
  await fixture.coordinator.client
    .post(`/admin/records/${id}/void`)
    .send({ recordType: 'time_entry', reason: 'Duplicate' })
    .expect(204);
  const template = await createVersionedTemplate(server, fixture, [
    [createField('households', 'number', 'Households')],
  ]);
  await template.submitResult(1, { households: 1200 });
  const { text } = await readReport(fixture, { summary: 'Forêt restored' });
  expect(text).toContain('1 March 2026 to 31 March 2026 2.5 Hours worked');
  expect(text).toContain('Summary Forêt restored');
  expect(text).toContain('35% 3.5 of 10');
  expect(text).toContain('Households 1 Total 1,200');
});

it('includes the selected updates and photos only', async () => {
  const fixture = await createFieldFixture(server);
  const update = await createUpdate(server, fixture);
  await createUpdate(server, fixture, { body: 'Private remark' });
  const photo = await createPhoto(fixture, update, 40);
  await createPhoto(fixture, update, 50);
  const { text, lastPageImageWidths } = await readReport(fixture, {
    updateIds: [update.id],
    photoIds: [photo.id],
  });
  expect(text).toContain('Seal replaced');
  expect(text).not.toContain('Private remark');
  expect(lastPageImageWidths).toEqual([40]);
});

it("is written in the reader's language", async () => {
  const { text } = await readReport(await createFieldFixture(server), {
    locale: 'fr',
  });
  expect(text).toContain(
    'Rapport de projet Clean Water Du 1 mars 2026 au 31 mars 2026',
  );
});

it('marks a letter that its fonts lack, and drops an emoji', async () => {
  const { text } = await readReport(await createFieldFixture(server), {
    locale: 'ar',
    summary: 'Water水 flows🎉.',
  });
  expect(text).toContain('Water□ flows.');
});
