import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { PickedFile } from '../mediaPicker';

/** A picked URI is readable only for a short time, and on Android it is not a file. */
async function copyToCache({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<PickedFile> {
  // Each call gets a directory of its own, so the fixed name is unique and always a valid one.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: copy.localUri,
    fileName: name ?? 'document',
    mime: type ?? 'application/octet-stream',
  };
}

export async function pickDocuments(
  maxCount: number,
  isPhotoOnly: boolean,
): Promise<PickedFile[]> {
  try {
    const documents = await pick({
      allowMultiSelection: maxCount > 1,
      type: isPhotoOnly ? types.images : types.allFiles,
    });
    return await Promise.all(documents.map(copyToCache));
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}
