import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { TILE_DIRECTORY } from './paths.mts';

const SOURCE_PATHS = [
  'drawTile.mts',
  'labels.mts',
  'layers.mts',
  'renderTiles.mts',
  '../../packages/design-tokens/src/map.ts',
];
const checksumPath = path.join(TILE_DIRECTORY, '.checksum');
const checksum = createHash('sha256')
  .update(
    Buffer.concat(
      SOURCE_PATHS.map(source =>
        readFileSync(new URL(source, import.meta.url)),
      ),
    ),
  )
  .digest('hex');

if (
  !existsSync(checksumPath) ||
  readFileSync(checksumPath, 'utf8') !== checksum
) {
  console.log('Rendering the map tiles…');
  const { renderTiles } = await import('./renderTiles.mts');
  await renderTiles(TILE_DIRECTORY);
  // Written last, so that an interrupted run is repeated.
  writeFileSync(checksumPath, checksum);
}
