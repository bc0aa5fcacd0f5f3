import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { zipSync } from 'fflate';
import sharp from 'sharp';

import { resolveReferenceDirectory } from '../../content/paths';
import listJobs from './sectionals';

const EXCERPT_PROJECTION =
  '+proj=lcc +lat_1=38.666667 +lat_2=33.333333 +lat_0=38.333333 +lon_0=-121.416667 +ellps=GRS80';
const sectionalDirectory = path.join(resolveReferenceDirectory(), 'navdata/sectional');
const excerptPath = path.join(sectionalDirectory, 'san-francisco-lcc-excerpt.png');
const canCutTiles =
  existsSync(excerptPath) && spawnSync('gdal2tiles.py', ['--version']).status === 0;

function createJobs(sheets: string, download = jest.fn()) {
  process.env.SECTIONAL_SHEETS = sheets;
  return listJobs({ dataDirectory: '', documents: [], today: '2027-01-11', download });
}

function createExcerptArchive() {
  const directory = mkdtempSync(path.join(tmpdir(), 'runup-excerpt-'));
  const geoTiffPath = path.join(directory, 'excerpt.tif');
  execFileSync('gdal_translate', ['-q', '-a_srs', EXCERPT_PROJECTION, excerptPath, geoTiffPath]);
  const archive = zipSync(
    {
      'Sheet SEC.tif': new Uint8Array(readFileSync(geoTiffPath)),
      'Sheet SEC.htm': new Uint8Array(1),
    },
    { level: 0 },
  );
  rmSync(directory, { recursive: true });
  return Buffer.from(archive);
}

function readThumbnail(image: string | Uint8Array | undefined) {
  return sharp(image).removeAlpha().resize(32).greyscale().raw().toBuffer();
}

it('rejects a sheet without bounds', () => {
  expect(() => createJobs('San_Francisco')).toThrow('expected Name:west,south,east,north');
});

it('downloads the edition that is in effect', async () => {
  const download = jest.fn().mockResolvedValue(Buffer.from(zipSync({})));
  await expect(createJobs('Seattle:-125,45,-117,49', download)[0]?.run()).rejects.toThrow(
    'visual/12-24-2026/sectional-files/Seattle.zip has no .tif',
  );
});

(canCutTiles ? it : it.skip)('cuts tiles that line up with the recorded ones', async () => {
  const [job] = createJobs(
    'Bay:-122.4,37.4,-121.9,37.8',
    jest.fn().mockResolvedValue(createExcerptArchive()),
  );
  const outputs = await job?.run();

  const actual = await readThumbnail(outputs?.['navdata/sectional/Bay/tiles/11/328/792.png']);
  const expected = await readThumbnail(path.join(sectionalDirectory, 'tiles/11/328/792.jpg'));
  const totalDifference = actual.reduce(
    (sum, value, index) => sum + Math.abs(value - expected.readUInt8(index)),
    0,
  );
  expect(totalDifference / actual.length).toBeLessThan(5);
});
