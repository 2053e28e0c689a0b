import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { AppContext } from '../../context';
import { createFieldError, requireFound } from '../../errors';
import type { ByteRange } from '../../storage/mediaStore';
import { translateStoreError } from '../../storage/storeErrors';
import type { Actor } from '../auth/sessionService';
import {
  findVisibleAttachment,
  setRemoteKey,
  type Attachment,
} from './repository';

export type { Attachment };

export async function getVisibleAttachment(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Attachment> {
  const viewer = { ...actor, isCoordinator: actor.sessionKind === 'browser' };
  return requireFound(
    await findVisibleAttachment(context.database.$client, viewer, id),
    'Attachment',
  );
}

/** Only its author uploads an attachment's file. The activity's status does not matter. */
export async function getOwnAttachment(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<Attachment> {
  const attachment = await getVisibleAttachment(context, actor, id);
  return requireFound(
    attachment.userId === actor.userId ? attachment : undefined,
    'Attachment',
  );
}

/** Passes `content` through, and throws instead of ending when it is not the declared file. */
async function* verifyContent(
  { bytes, sha256 }: Attachment,
  content: AsyncIterable<Buffer>,
) {
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const chunk of content) {
    byteCount += chunk.length;
    if (byteCount > bytes) {
      break;
    }
    hash.update(chunk);
    yield chunk;
  }
  if (byteCount !== bytes) {
    throw createFieldError(
      'file',
      `size differs from the declared ${bytes} bytes`,
      'checksum_mismatch',
    );
  }
  if (hash.digest('hex') !== sha256) {
    throw createFieldError(
      'file',
      'SHA-256 differs from the declared sha256',
      'checksum_mismatch',
    );
  }
}

/** The file is durable before its `remoteKey` is set, because a phone then deletes its own copy. */
export async function storeFile(
  context: AppContext,
  attachment: Attachment,
  content: AsyncIterable<Buffer>,
): Promise<string> {
  const remoteKey = `files/${attachment.id}`;
  await context.mediaStore
    .putFile(remoteKey, verifyContent(attachment, content))
    .catch(translateStoreError);
  await setRemoteKey(context.database.$client, attachment.id, remoteKey);
  return remoteKey;
}

export async function readFile(
  context: AppContext,
  { remoteKey }: Attachment,
  range?: ByteRange,
): Promise<Readable> {
  const content = remoteKey
    ? await context.mediaStore
        .readFile(remoteKey, range)
        .catch(translateStoreError)
    : null;
  return requireFound(content ?? undefined, 'File');
}
