import { createCanvas } from '@napi-rs/canvas';
import { MAP_MAX_ZOOM, MAP_TILE_SIZE_PX } from '@waypost/design-tokens';
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { drawTile } from './drawTile.mts';
import { layOutLabels, loadCities } from './labels.mts';
import { loadLayers } from './layers.mts';

function encodePng(pixels: Buffer): Promise<Buffer> {
  return sharp(pixels, {
    raw: { width: MAP_TILE_SIZE_PX, height: MAP_TILE_SIZE_PX, channels: 4 },
  })
    .png({ palette: true, colours: 16, dither: 0, effort: 1 })
    .toBuffer();
}

/** Writes `{z}/{x}/{y}.png` up to `MAP_MAX_ZOOM`. Tiles of higher zoom levels are left as they are. */
export async function renderTiles(outputDirectory: string): Promise<void> {
  const layers = loadLayers();
  const cities = loadCities();
  // Most tiles are plain sea or land, and are encoded once.
  const pngsByHash = new Map<string, Promise<Buffer>>();

  for (let zoom = 0; zoom <= MAP_MAX_ZOOM; zoom++) {
    const labels = layOutLabels(cities, zoom);
    for (let x = 0; x < 2 ** zoom; x++) {
      const columnDirectory = path.join(outputDirectory, `${zoom}/${x}`);
      await mkdir(columnDirectory, { recursive: true });
      await Promise.all(
        Array.from({ length: 2 ** zoom }, async (_, y) => {
          const canvas = createCanvas(MAP_TILE_SIZE_PX, MAP_TILE_SIZE_PX);
          drawTile(
            canvas.getContext('2d'),
            { zoom, x, y },
            layers,
            labels.get(`${x}/${y}`) ?? [],
          );
          const pixels = Buffer.from(canvas.data());
          const hash = createHash('sha1').update(pixels).digest('hex');
          const png = pngsByHash.get(hash) ?? encodePng(pixels);
          pngsByHash.set(hash, png);
          await writeFile(path.join(columnDirectory, `${y}.png`), await png);
        }),
      );
    }
  }
}
