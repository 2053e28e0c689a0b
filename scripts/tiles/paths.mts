import { fileURLToPath } from 'node:url';

export const TILE_DIRECTORY = fileURLToPath(
  new URL('../../tiles', import.meta.url),
);
