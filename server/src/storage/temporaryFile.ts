import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';

/** Writes `content` to a new file in `directory`, which exists until `use` settles. */
export async function withTemporaryFile(
  directory: string,
  content: AsyncIterable<Buffer>,
  use: (path: string, file: FileHandle) => Promise<void>,
): Promise<void> {
  const path = join(directory, `waypost-${randomUUID()}.tmp`);
  const file = await open(path, 'wx', 0o600);
  try {
    await writeFile(file, content);
    await use(path, file);
  } finally {
    await file.close();
    await rm(path, { force: true });
  }
}
