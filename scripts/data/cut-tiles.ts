import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ZOOM_RANGE = '8-11';

/** In degrees. */
export type Neatline = [west: number, south: number, east: number, north: number];

function runGdal(workingDirectory: string, program: string, args: string[]): string {
  try {
    return execFileSync(program, args, { cwd: workingDirectory, encoding: 'utf8', stdio: 'pipe' });
  } catch (error) {
    throw new Error(
      `${program} failed; cutting tiles needs GDAL 3.1 or later: ${error instanceof Error ? error.message : error}`,
      { cause: error },
    );
  }
}

/** Reprojects the part of `geoTiff` inside `neatline`. Returns 256 px PNG tiles by `{z}/{x}/{y}.png`. */
export function cutTiles(geoTiff: Uint8Array, neatline: Neatline): Record<string, Buffer> {
  const directory = mkdtempSync(path.join(tmpdir(), 'runup-sectional-'));
  try {
    writeFileSync(path.join(directory, 'sheet.tif'), geoTiff);
    // The FAA's sheets use a colour table, whose indexes cannot be resampled.
    const hasColorTable = runGdal(directory, 'gdalinfo', ['sheet.tif']).includes(
      'ColorInterp=Palette',
    );
    runGdal(directory, 'gdal_translate', [
      '-of',
      'VRT',
      ...(hasColorTable ? ['-expand', 'rgb'] : []),
      'sheet.tif',
      'rgb.vrt',
    ]);
    runGdal(directory, 'gdalwarp', [
      ...['-t_srs', 'EPSG:3857', '-te_srs', 'EPSG:4326', '-te', ...neatline.map(String)],
      ...['-r', 'bilinear', '-dstalpha', 'rgb.vrt', 'mercator.tif'],
    ]);
    runGdal(directory, 'gdal2tiles.py', [
      '--xyz',
      '--exclude',
      '--quiet',
      '--webviewer=none',
      `--zoom=${ZOOM_RANGE}`,
      'mercator.tif',
      'tiles',
    ]);
    const tilesDirectory = path.join(directory, 'tiles');
    const fileNames = readdirSync(tilesDirectory, { recursive: true, encoding: 'utf8' }).filter(
      (name) => name.endsWith('.png'),
    );
    return Object.fromEntries(
      fileNames.map((name) => [
        name.replaceAll(path.sep, '/'),
        readFileSync(path.join(tilesDirectory, name)),
      ]),
    );
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
