import { fileURLToPath } from 'node:url';

/** Resolves against `server/`, which is the parent of both `src/` and the bundle's `dist/`. */
export function resolveServerPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
