import { getMaxAttachmentBytes } from '@waypost/domain';
import { isStorageFullError } from '../database/storageError';
import type { ImportedFile } from '../repositories/attachmentRepository';
import type { Services } from '../services';
import type { MediaSource, PickedFile } from '../services/mediaPicker';
import { importPickedFile } from './importPickedFile';
import type { UserContext } from './userContext';

const MEGABYTE = 1024 * 1024;

/** Room for the capture, its copy and the database. */
const MIN_FREE_BYTES = { photo: 50 * MEGABYTE, video: 250 * MEGABYTE };

export interface PickRequest {
  source: MediaSource;
  maxCount: number;
  isPhotoOnly: boolean;
  isLowStorageAccepted?: boolean;
}

export interface PickProblem {
  code:
    | 'limit_reached'
    | 'low_storage'
    | 'storage_full'
    | 'camera_denied'
    | 'microphone_denied'
    | 'picker_failed'
    | 'file_unreadable'
    | 'file_empty'
    | 'file_too_large';
  fileName?: string;
  /** The free space for `low_storage`, the limit for `file_too_large`. */
  bytes?: number;
}

/** Returns what prevents the picker from opening. */
async function checkSource(
  { files, permissions }: Services,
  { source, maxCount, isLowStorageAccepted }: PickRequest,
): Promise<PickProblem | null> {
  if (maxCount < 1) {
    return { code: 'limit_reached' };
  }
  if (source !== 'photo' && source !== 'video') {
    return null;
  }
  const bytes = await files.getFreeBytes();
  if (bytes < MIN_FREE_BYTES[source] && !isLowStorageAccepted) {
    return { code: 'low_storage', bytes };
  }
  return (await permissions.requestPermission('camera')) === 'granted'
    ? null
    : { code: 'camera_denied' };
}

function describeFailure(
  { crashReporter }: Services,
  error: unknown,
  problem: PickProblem,
): PickProblem {
  if (isStorageFullError(error)) {
    return { code: 'storage_full' };
  }
  crashReporter.reportError(error);
  return problem;
}

async function importOrDescribe(
  context: UserContext,
  pickedFile: PickedFile,
): Promise<ImportedFile | PickProblem> {
  const { fileName, mime } = pickedFile;
  try {
    const outcome = await importPickedFile(context, pickedFile);
    return typeof outcome === 'string'
      ? { code: outcome, fileName, bytes: getMaxAttachmentBytes(mime) }
      : outcome;
  } catch (error) {
    return describeFailure(context.services, error, {
      code: 'file_unreadable',
      fileName,
    });
  }
}

/** Never rejects. One refused file does not affect the others that were picked with it. */
export async function pickAttachments(
  context: UserContext,
  request: PickRequest,
): Promise<{ files: ImportedFile[]; problems: PickProblem[] }> {
  const { services } = context;
  const { source, maxCount, isPhotoOnly } = request;
  const files: ImportedFile[] = [];
  const problems: PickProblem[] = [];
  try {
    const obstacle = await checkSource(services, request);
    if (obstacle) {
      return { files, problems: [obstacle] };
    }
    if (
      source === 'video' &&
      (await services.permissions.requestPermission('microphone')) !== 'granted'
    ) {
      problems.push({ code: 'microphone_denied' });
    }
    // Android's document picker ignores `maxCount`.
    for (const pickedFile of await services.mediaPicker.pickFiles(source, {
      maxCount,
      isPhotoOnly,
    })) {
      if (files.length === maxCount) {
        problems.push({ code: 'limit_reached' });
        break;
      }
      const outcome = await importOrDescribe(context, pickedFile);
      if ('code' in outcome) {
        problems.push(outcome);
      } else {
        files.push(outcome);
      }
    }
    await services.files
      .deleteTemporaryFiles()
      .catch(services.crashReporter.reportError);
  } catch (error) {
    problems.push(describeFailure(services, error, { code: 'picker_failed' }));
  }
  return { files, problems };
}
