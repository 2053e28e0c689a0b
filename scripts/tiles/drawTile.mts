import type { SKRSContext2D } from '@napi-rs/canvas';
import { MAP_COLORS, MAP_TILE_SIZE_PX } from '@waypost/design-tokens';
import { LABEL_FONT, LABEL_OFFSET_PX, type Label } from './labels.mts';
import { TILE_EXTENT, type Layer, type Layers } from './layers.mts';

const PIXELS_PER_UNIT = MAP_TILE_SIZE_PX / TILE_EXTENT;
const MIN_RIVER_ZOOM = 3;
const DOT_RADIUS_PX = 2.25;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

function drawLayer(
  context: SKRSContext2D,
  layer: Layer,
  tile: Tile,
  style: { fill?: string; stroke: string; lineWidth: number },
): void {
  context.beginPath();
  for (const path of layer.getPaths(tile.zoom, tile.x, tile.y)) {
    path.forEach(([x = 0, y = 0], index) =>
      context[index === 0 ? 'moveTo' : 'lineTo'](
        x * PIXELS_PER_UNIT,
        y * PIXELS_PER_UNIT,
      ),
    );
  }
  if (style.fill) {
    context.fillStyle = style.fill;
    context.fill('evenodd');
  }
  context.strokeStyle = style.stroke;
  context.lineWidth = style.lineWidth;
  context.stroke();
}

function drawLabel(context: SKRSContext2D, label: Label, tile: Tile): void {
  const x = label.x - tile.x * MAP_TILE_SIZE_PX;
  const y = label.y - tile.y * MAP_TILE_SIZE_PX;
  context.font = LABEL_FONT;
  context.textBaseline = 'middle';
  context.strokeStyle = MAP_COLORS.land;
  context.lineWidth = 2;
  context.strokeText(label.name, x + LABEL_OFFSET_PX, y);
  context.fillStyle = MAP_COLORS.label;
  context.fillText(label.name, x + LABEL_OFFSET_PX, y);
  context.beginPath();
  context.arc(x, y, DOT_RADIUS_PX, 0, 2 * Math.PI);
  context.fill();
}

export function drawTile(
  context: SKRSContext2D,
  tile: Tile,
  layers: Layers,
  labels: Label[],
): void {
  const { sea, land, coast, river, border } = MAP_COLORS;
  context.lineJoin = 'round';
  context.fillStyle = sea;
  context.fillRect(0, 0, MAP_TILE_SIZE_PX, MAP_TILE_SIZE_PX);

  const shore = { stroke: coast, lineWidth: 0.6 };
  drawLayer(context, layers.land, tile, { ...shore, fill: land });
  if (tile.zoom >= MIN_RIVER_ZOOM) {
    drawLayer(context, layers.rivers, tile, { stroke: river, lineWidth: 1 });
  }
  drawLayer(context, layers.lakes, tile, { ...shore, fill: sea });
  drawLayer(context, layers.borders, tile, { stroke: border, lineWidth: 0.9 });
  labels.forEach(label => drawLabel(context, label, tile));
}
