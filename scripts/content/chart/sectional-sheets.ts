import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeBounds } from '@/content/chart-projection';
import type { SectionalSheet } from '@/content/chart-schema';

export interface SourceTile {
  filePath: string;
  zoom: number;
  column: number;
  row: number;
}

export interface SourceSheet {
  sheet: SectionalSheet;
  tiles: SourceTile[];
}

function listTiles(tilesDirectory: string): SourceTile[] {
  return readdirSync(tilesDirectory, { recursive: true, encoding: 'utf8' })
    .sort()
    .flatMap((fileName) => {
      const [, zoom, column, row] = /^(\d+)[/\\](\d+)[/\\](\d+)\.(?:jpg|png)$/.exec(fileName) ?? [];
      return zoom
        ? [
            {
              filePath: path.join(tilesDirectory, fileName),
              zoom: Number(zoom),
              column: Number(column),
              row: Number(row),
            },
          ]
        : [];
    });
}

/** A sheet's directory holds `tiles/{z}/{x}/{y}` and the FAA's metadata page, which dates it. */
function readSheet(directory: string): SourceSheet[] {
  const tilesDirectory = path.join(directory, 'tiles');
  const metadataName =
    existsSync(tilesDirectory) && readdirSync(directory).find((name) => name.endsWith('.htm'));
  if (!metadataName) return [];
  const metadata = readFileSync(path.join(directory, metadataName), 'utf8');
  const [, name] = /<title>(.+?)(?: SEC)?(?:\.tif)?\s*<\/title>/.exec(metadata) ?? [];
  const [, ...dateParts] = /name="dc\.date" content="(\d{4})(\d\d)(\d\d)"/.exec(metadata) ?? [];
  if (!name || dateParts.length === 0)
    throw new Error(`${path.join(directory, metadataName)} has no title or dc.date`);
  const tiles = listTiles(tilesDirectory);
  const bounds = computeBounds(
    tiles.map(({ zoom, column, row }) => ({
      x: (column + 0.5) / 2 ** zoom,
      y: (row + 0.5) / 2 ** zoom,
    })),
  );
  return [{ sheet: { name, editionDate: dateParts.join('-'), bounds }, tiles }];
}

/** The sheet in `sectionalDirectory` itself, and one in each of its subdirectories. */
export function readSheets(sectionalDirectory: string): SourceSheet[] {
  const subdirectories = readdirSync(sectionalDirectory)
    .sort()
    .map((name) => path.join(sectionalDirectory, name));
  return [sectionalDirectory, ...subdirectories].flatMap(readSheet);
}
