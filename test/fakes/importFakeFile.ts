import { randomBytes } from 'node:crypto';
import { importPickedFile } from '../../src/usecases/importPickedFile';

/** Picks a file with random content, and imports it as a form would. */
export function importFakeFile(context, { bytes, mime = 'image/jpeg' }) {
  const content = Buffer.alloc(bytes, randomBytes(997));
  return importPickedFile(
    context,
    context.services.files.createPickedFile({ content, mime }),
  );
}
