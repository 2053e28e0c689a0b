import { createHash } from 'node:crypto';
import { isRecordVisible } from './pull';
import { createErrorResponse, createJsonResponse } from './responses';

export function findOwnAttachment(store, { userId }, attachmentId) {
  const attachment = store.find('attachments', attachmentId);
  return attachment?.userId === userId ? attachment : undefined;
}

export function storeFile(store, attachment, content) {
  if (
    createHash('sha256').update(content).digest('hex') !== attachment.sha256
  ) {
    return createErrorResponse('checksum_mismatch');
  }
  store.filesByAttachmentId.set(attachment.id, content);
  store.change(attachment, { remoteKey: `media/${attachment.id}` });
  return createJsonResponse({ remoteKey: attachment.remoteKey }, 201);
}

export async function uploadFile(store, session, request) {
  const form = await request.formData();
  const attachment = findOwnAttachment(
    store,
    session,
    form.get('attachmentId'),
  );
  return attachment
    ? storeFile(
        store,
        attachment,
        Buffer.from(await form.get('file').arrayBuffer()),
      )
    : createErrorResponse('not_found');
}

export function downloadFile(store, { userId }, attachmentId) {
  const content = store.filesByAttachmentId.get(attachmentId);
  return content &&
    isRecordVisible(store, userId, store.find('attachments', attachmentId))
    ? new Response(content)
    : createErrorResponse('not_found');
}
