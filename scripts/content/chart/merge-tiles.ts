import sharp, { type OverlayOptions } from 'sharp';

import { getTileFileName, TILE_SIZE } from '@/content/chart-schema';

import type { SourceTile } from './sectional-sheets';

const SOURCE_TILE_SIZE = TILE_SIZE / 2;
const CHANNEL_COUNT = 4;
/** JPEG compression leaves the white margin slightly darker than 255. */
const MIN_MARGIN_BRIGHTNESS = 238;

/** A JPEG tile is white outside its sheet, so each wholly white row and column becomes transparent. */
function clearMargins(pixels: Buffer): void {
  const indexes = Array.from({ length: SOURCE_TILE_SIZE }, (_, index) => index);
  const lines = indexes.flatMap((line) => [
    indexes.map((index) => (line * SOURCE_TILE_SIZE + index) * CHANNEL_COUNT),
    indexes.map((index) => (index * SOURCE_TILE_SIZE + line) * CHANNEL_COUNT),
  ]);
  const isWhite = (offset: number): boolean =>
    [0, 1, 2].every((channel) => pixels.readUInt8(offset + channel) >= MIN_MARGIN_BRIGHTNESS);
  for (const offset of lines.filter((offsets) => offsets.every(isWhite)).flat())
    pixels.writeUInt8(0, offset + 3);
}

async function createOverlay({ filePath, column, row }: SourceTile): Promise<OverlayOptions> {
  const pixels = await sharp(filePath).ensureAlpha().raw().toBuffer();
  if (filePath.endsWith('.jpg')) clearMargins(pixels);
  return {
    input: pixels,
    raw: { width: SOURCE_TILE_SIZE, height: SOURCE_TILE_SIZE, channels: CHANNEL_COUNT },
    left: (column % 2) * SOURCE_TILE_SIZE,
    top: (row % 2) * SOURCE_TILE_SIZE,
  };
}

/** Joins each 2 by 2 block of tiles, of any sheets, into one tile of the next lower zoom. */
export async function mergeTiles(
  tiles: SourceTile[],
  writeTile: (fileName: string, image: Buffer) => void,
): Promise<void> {
  const tilesByFileName = new Map<string, SourceTile[]>();
  for (const tile of tiles) {
    const fileName = getTileFileName(
      tile.zoom - 1,
      Math.floor(tile.column / 2),
      Math.floor(tile.row / 2),
    );
    tilesByFileName.set(fileName, [...(tilesByFileName.get(fileName) ?? []), tile]);
  }
  for (const [fileName, block] of tilesByFileName) {
    const canvas = sharp({
      create: {
        width: TILE_SIZE,
        height: TILE_SIZE,
        channels: CHANNEL_COUNT,
        background: 'transparent',
      },
    });
    const overlays = await Promise.all(block.map(createOverlay));
    writeTile(
      fileName,
      await canvas.composite(overlays).webp({ quality: 70, effort: 1 }).toBuffer(),
    );
  }
}
