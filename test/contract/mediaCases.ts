import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createUpdateWithFile, signIn } from './requests';

const CONTENT = '0123456789';

function uploadFile(phone, attachmentId, content) {
  const body = new FormData();
  body.append('attachmentId', attachmentId);
  body.append('file', new Blob([content]), 'upload');
  return phone.send('/media', { method: 'POST', body });
}

function createTusRequests(phone, attachmentId) {
  const sendTusRequest = (method, path, headers = {}, body = undefined) =>
    phone.send(`/media/uploads${path}`, {
      method,
      body,
      headers: { 'Tus-Resumable': '1.0.0', ...headers },
    });
  return {
    createUpload: () =>
      sendTusRequest('POST', '', {
        'Upload-Length': '10',
        'Upload-Metadata': `attachmentId ${btoa(attachmentId)}`,
      }),
    fetchState: () => sendTusRequest('HEAD', `/${attachmentId}`),
    uploadSlice: (offset, slice) =>
      sendTusRequest(
        'PATCH',
        `/${attachmentId}`,
        {
          'Upload-Offset': offset,
          'Content-Type': 'application/offset+octet-stream',
        },
        slice,
      ),
  };
}

export function defineMediaCases(setUpWorker) {
  async function setUpAttachment() {
    const { backend, phone } = await setUpWorker();
    const [update, attachment] = createUpdateWithFile(
      backend.activity,
      CONTENT,
    );
    await phone.push(update, attachment);
    return {
      backend,
      phone,
      id: attachment.id,
      tus: createTusRequests(phone, attachment.id),
    };
  }

  test('an uploaded file is acknowledged by the pull, and hidden from outsiders', async () => {
    const { backend, phone, id } = await setUpAttachment();

    const { status, body } = await uploadFile(phone, id, CONTENT);

    expect(status).toBe(201);
    expect((await phone.pull()).attachments).toMatchObject([
      { id, remoteKey: body.remoteKey },
    ]);
    expect((await phone.send(`/media/${id}`)).body).toBe(CONTENT);
    expect(
      (await (await signIn(backend, backend.outsider)).send(`/media/${id}`))
        .status,
    ).toBe(404);
  });

  test('a truncated file is refused and not stored', async () => {
    const { phone, id } = await setUpAttachment();

    expect(await uploadFile(phone, id, '012')).toMatchObject({
      status: 422,
      body: { code: 'checksum_mismatch' },
    });
    expect((await phone.send(`/media/${id}`)).status).toBe(404);
  });

  test('a file without metadata is not found', async () => {
    const { phone } = await setUpWorker();
    const notFound = { status: 404, body: { code: 'not_found' } };

    expect(await uploadFile(phone, randomUUID(), CONTENT)).toMatchObject(
      notFound,
    );
    expect(
      await createTusRequests(phone, randomUUID()).createUpload(),
    ).toMatchObject(notFound);
  });

  test('a resumable upload reports its offset, and its remote key when complete', async () => {
    const { tus } = await setUpAttachment();
    const complete = { headers: { 'x-remote-key': expect.any(String) } };

    expect((await tus.fetchState()).status).toBe(404);
    expect((await tus.createUpload()).status).toBe(201);
    expect(await tus.uploadSlice(0, '0123')).toMatchObject({
      status: 204,
      headers: { 'upload-offset': '4' },
    });
    expect((await tus.uploadSlice(0, '0123')).status).toBe(409);
    expect((await tus.fetchState()).headers['upload-offset']).toBe('4');
    expect(await tus.uploadSlice(4, '456789')).toMatchObject(complete);
    expect(await tus.fetchState()).toMatchObject(complete);
  });

  test('a resumable upload with the wrong content is refused and deleted', async () => {
    const { tus } = await setUpAttachment();
    await tus.createUpload();

    expect(await tus.uploadSlice(0, '9876543210')).toMatchObject({
      status: 422,
      body: { code: 'checksum_mismatch' },
    });
    expect((await tus.fetchState()).status).toBe(404);
  });
}
