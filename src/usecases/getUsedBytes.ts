import type { StoredFile } from '../services/fileStore';
import type { UserContext } from './userContext';

export function sumBytes(files: StoredFile[]): number {
  return files.reduce((total, { bytes }) => total + bytes, 0);
}

/** The size of the user's photos, videos and files on this phone. */
export async function getUsedBytes({
  services,
  user,
}: UserContext): Promise<number> {
  return sumBytes(await services.files.listFiles(user.id));
}
