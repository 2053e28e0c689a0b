import { findOwnAttachment, storeFile } from './media';
import { createEmptyResponse, createErrorResponse } from './responses';

const SUCCESS_STATUSES = { POST: 201, HEAD: 200, PATCH: 204 };

function getAttachmentId({ method, headers, url }) {
  return method === 'POST'
    ? atob(headers.get('Upload-Metadata').split(' ')[1])
    : url.split('/').at(-1);
}

function getOffset(slices) {
  return slices.reduce((sum, slice) => sum + slice.length, 0);
}

/** Returns the refusal, if there is one. */
async function applyRequest(store, attachment, request) {
  if (request.method === 'POST') {
    store.partialUploadsById.set(attachment.id, []);
  }
  const slices = store.partialUploadsById.get(attachment.id);
  if (!slices) {
    return createEmptyResponse(404);
  }
  if (request.method !== 'PATCH') {
    return undefined;
  }
  if (Number(request.headers.get('Upload-Offset')) !== getOffset(slices)) {
    return createEmptyResponse(409);
  }
  slices.push(Buffer.from(await request.arrayBuffer()));
  if (getOffset(slices) < attachment.bytes) {
    return undefined;
  }
  store.partialUploadsById.delete(attachment.id);
  const response = storeFile(store, attachment, Buffer.concat(slices));
  return response.ok ? undefined : response;
}

export async function handleResumableUpload(store, session, request) {
  const attachment = findOwnAttachment(
    store,
    session,
    getAttachmentId(request),
  );
  if (!attachment) {
    return createErrorResponse('not_found');
  }
  const refusal = attachment.remoteKey
    ? undefined
    : await applyRequest(store, attachment, request);
  return (
    refusal ??
    createEmptyResponse(
      SUCCESS_STATUSES[request.method],
      attachment.remoteKey
        ? {
            'Upload-Offset': attachment.bytes,
            'X-Remote-Key': attachment.remoteKey,
          }
        : {
            'Upload-Offset': getOffset(
              store.partialUploadsById.get(attachment.id),
            ),
          },
    )
  );
}
