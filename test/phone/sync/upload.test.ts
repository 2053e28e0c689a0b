import { discardUpload } from '../../../src/usecases/discardUpload';
import {
  exhaustRetries,
  failRequest,
  hangRequest,
  setUpPhone,
} from './setUpPhone';

const MEGABYTE = 1024 * 1024;
const PHOTO = { bytes: 300_000 };
const SMALL_VIDEO = { bytes: 1000, mime: 'video/mp4' };

/** Queues a video, and passes each of its slices to `onSlice`, which can throw to cut the link. */
async function queueLargeVideo({ server, phone, activity }, bytes, onSlice) {
  await phone.createUpdate(activity, { files: [{ bytes, mime: 'video/mp4' }] });
  const [{ id }] = await phone.listRows('attachments');
  server.intercept(`/media/uploads/${id}`, async (request, forward) => {
    if (request.method === 'PATCH') {
      onSlice(
        Number(request.headers.get('Upload-Offset')),
        (await request.clone().arrayBuffer()).byteLength,
      );
    }
    return forward();
  });
}

test('a video that times out four times blocks nothing, and is requeued on reconnect', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  await phone.createUpdate(activity, { files: [SMALL_VIDEO] });
  const { clock, network } = phone.services;
  let hang = hangRequest(server, '/media');
  network.setState({ isOnline: true });
  await hang.requestArrival;
  server.changeActivity(activity, { title: 'Replace hand pump' });
  await phone.saveTimeEntry(activity, 90);
  await phone.getContext().synchronizer.syncNow();
  expect(server.store.timeEntries).toHaveLength(1);
  expect(await phone.listVisibleTitles()).toContain('Replace hand pump');

  for (const retryDelayMs of [30_000, 120_000, 600_000]) {
    await phone.advanceTime(60_000);
    hang = hangRequest(server, '/media');
    clock.advance(retryDelayMs);
    await hang.requestArrival;
  }
  await phone.advanceTime(60_000);
  expect(await phone.listRows('uploads')).toMatchObject([
    { failureCause: 'retry_exhausted' },
  ]);

  await phone.setNetwork({ isOnline: true });
  expect(server.store.filesByAttachmentId.size).toBe(1);
});

test('a file of which 100 KB of 300 KB arrived is kept and sent again', async () => {
  const { server, phone, activity } = await setUpPhone();
  const removeFault = server.intercept('/media', async (request, forward) => {
    const form = await request.formData();
    form.set('file', form.get('file').slice(0, 100_000));
    const headers = { Authorization: request.headers.get('Authorization') };
    return forward(
      new Request(request.url, { method: 'POST', headers, body: form }),
    );
  });
  await phone.createUpdate(activity, { files: [PHOTO] });
  expect(await phone.listRows('attachments')).toMatchObject([
    { remoteKey: null },
  ]);

  removeFault();
  await phone.advanceTime(30_000);

  expect([...server.store.filesByAttachmentId.values()][0].length).toBe(
    300_000,
  );
});

test('an 80 MB video that is cut at 60 MB sends 20 MB more after a restart', async () => {
  const fixture = await setUpPhone({ isOnline: false });
  let isRestarted = false;
  let resumedBytes = 0;
  await queueLargeVideo(fixture, 80 * MEGABYTE, (offset, sliceBytes) => {
    if (isRestarted) {
      resumedBytes += sliceBytes;
    } else if (offset >= 60 * MEGABYTE) {
      throw new TypeError('Network request failed');
    }
  });
  await fixture.phone.setNetwork({ isOnline: true });

  isRestarted = true;
  await fixture.phone.restartApp();

  expect(resumedBytes).toBe(20 * MEGABYTE);
  expect(await fixture.phone.listRows('uploads')).toEqual([]);
});

test('a video that advances between cuts never runs out of retries', async () => {
  const fixture = await setUpPhone({ isOnline: false });
  let sliceCount = 0;
  await queueLargeVideo(fixture, 14 * MEGABYTE, () => {
    if (++sliceCount % 2 === 0) {
      throw new TypeError('Network request failed');
    }
  });
  await fixture.phone.setNetwork({ isOnline: true });

  for (let cutCount = 0; cutCount < 6; cutCount++) {
    await fixture.phone.advanceTime(30_000);
  }

  expect(fixture.server.store.filesByAttachmentId.size).toBe(1);
});

test('a video pauses when the phone leaves Wi-Fi', async () => {
  const fixture = await setUpPhone({ isOnline: false, isVideoWifiOnly: true });
  const offsets = [];
  await queueLargeVideo(fixture, 6 * MEGABYTE, offset => {
    offsets.push(offset);
    fixture.phone.services.network.setState({ isWifi: false });
  });

  await fixture.phone.setNetwork({ isOnline: true });

  expect(offsets).toEqual([0]);
  expect(await fixture.phone.listRows('uploads')).toMatchObject([
    { attemptCount: 0, failureCause: null },
  ]);
});

test.each([
  ['Wi-Fi returns', phone => phone.setNetwork({ isWifi: true })],
  [
    'the user chooses Send now',
    (phone, id) => phone.getContext().synchronizer.retryUpload(id),
  ],
])(
  'a video waits on mobile data until %s, and a photo does not',
  async (_name, trigger) => {
    const { server, phone, activity } = await setUpPhone({
      isVideoWifiOnly: true,
    });
    await phone.setNetwork({ isWifi: false });
    await phone.createUpdate(activity, { files: [SMALL_VIDEO, PHOTO] });
    expect(server.store.filesByAttachmentId.size).toBe(1);
    const [{ attachmentId }] = await phone.listRows('uploads');

    await trigger(phone, attachmentId);
    await phone.waitUntilIdle();

    expect(server.store.filesByAttachmentId.size).toBe(2);
  },
);

test.each([
  ['missing', 'file_missing', contents => contents.clear()],
  [
    'damaged',
    'checksum_mismatch',
    contents => contents.forEach(content => content.fill(0)),
  ],
])(
  'a %s file fails with %s, and the text syncs',
  async (_name, errorCode, changeFiles) => {
    const { server, phone, activity } = await setUpPhone({ isOnline: false });
    await phone.createUpdate(activity, {
      body: 'Pump repaired',
      files: [PHOTO],
    });
    changeFiles(phone.services.files.contentsByPath);

    await phone.setNetwork({ isOnline: true });

    expect(await phone.listRows('uploads')).toMatchObject([
      { failureCause: 'rejected', errorCode },
    ]);
    expect(server.store.updates).toMatchObject([{ body: 'Pump repaired' }]);
  },
);

test('a file that cannot be read blocks no other file', async () => {
  const { server, phone, activity } = await setUpPhone({ isOnline: false });
  await phone.createUpdate(activity, { files: [PHOTO, PHOTO] });
  jest
    .spyOn(phone.services.files, 'getFileSize')
    .mockRejectedValueOnce(new Error('EIO'));

  await phone.setNetwork({ isOnline: true });

  expect(server.store.filesByAttachmentId.size).toBe(1);
});

test('a record is not synced while one of its photos is not', async () => {
  const { server, phone, activity } = await setUpPhone();
  const removeFault = server.intercept('/media', () => {
    removeFault();
    return failRequest();
  });

  const recordId = await phone.createUpdate(activity, {
    files: [PHOTO, PHOTO],
  });
  expect(server.store.filesByAttachmentId.size).toBe(1);
  expect(await phone.getRecordState(activity, recordId)).toBe('pending');
  await phone.advanceTime(30_000);

  expect(await phone.getRecordState(activity, recordId)).toBe('synced');
});

test('a record whose file was discarded is not synced', async () => {
  const { phone, activity } = await setUpPhone({ isOnline: false });
  const recordId = await phone.createUpdate(activity, { files: [PHOTO] });
  phone.services.files.contentsByPath.clear();
  await phone.setNetwork({ isOnline: true });
  const [{ attachmentId }] = await phone.listRows('uploads');

  await discardUpload(phone.getContext(), attachmentId);

  expect(await phone.getRecordState(activity, recordId)).toBe('incomplete');
});

test("a captive portal's 200 acknowledges no file", async () => {
  const { server, phone, activity } = await setUpPhone();
  server.intercept('/media', () => new Response('<html></html>'));

  await phone.createUpdate(activity, { files: [PHOTO] });
  await exhaustRetries(phone);

  expect(await phone.listRows('uploads')).toMatchObject([
    { failureCause: 'retry_exhausted' },
  ]);
});
