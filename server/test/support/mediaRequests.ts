import { request } from 'node:http';
import {
  createPhoneFixture,
  createUpdateWithFile,
  pushItems,
} from './syncItems';

const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const PATCH_HEADERS = {
  ...TUS_HEADERS,
  'Content-Type': 'application/offset+octet-stream',
};

/** `createPhoneFixture`, with the metadata of one file pushed as `attachment`. */
export async function createAttachmentFixture(server, content, overrides = {}) {
  const fixture = await createPhoneFixture(server);
  const items = createUpdateWithFile(fixture.activity, content, overrides);
  await pushItems(fixture.phone, items);
  return { ...fixture, attachment: items[1] };
}

export function postFile(phone, attachment, content) {
  return phone.client
    .post('/media')
    .field('attachmentId', attachment.id)
    .attach('file', content, 'file');
}

export function getFile({ client }, attachment, query = '') {
  return client.get(`/media/${attachment.id}${query}`).responseType('blob');
}

export function createUpload(phone, { id, bytes }) {
  return phone.client.post('/media/uploads').set({
    ...TUS_HEADERS,
    'Upload-Length': bytes,
    'Upload-Metadata': `attachmentId ${btoa(id)}`,
  });
}

export function headUpload(phone, { id }) {
  return phone.client.head(`/media/uploads/${id}`).set(TUS_HEADERS);
}

export function patchUpload(phone, { id }, offset, slice) {
  return phone.client
    .patch(`/media/uploads/${id}`)
    .set({ ...PATCH_HEADERS, 'Upload-Offset': offset })
    .send(slice);
}

/** Sends `slice` of a PATCH that announces the rest of the file, then stays silent like a lost link. */
export function startStalledPatch(url, phone, { id, bytes }, offset, slice) {
  const headers = {
    ...PATCH_HEADERS,
    Authorization: `Bearer ${phone.accessToken}`,
    'Upload-Offset': offset,
    'Content-Length': bytes - offset,
  };
  const patch = request(`${url}/media/uploads/${id}`, {
    method: 'PATCH',
    headers,
  });
  patch.on('error', () => {}).write(slice);
  return patch;
}

/** Continues from the server's offset, and returns the last response. */
export async function resumeUpload(phone, attachment, content) {
  const offset = Number(
    (await headUpload(phone, attachment).expect(200)).get('Upload-Offset'),
  );
  return patchUpload(phone, attachment, offset, content.subarray(offset));
}

export async function countUploadLocks(server) {
  const { rowCount } = await server.context.database.$client.query(
    "select from pg_locks join pg_database d on d.oid = database where locktype = 'advisory' and datname = current_database()",
  );
  return rowCount;
}
