import { unzipSync } from 'fflate';

import { EDITION_DAY_COUNT } from '@/content/chart-schema';

import { cutTiles, type Neatline } from '../cut-tiles';
import type { DataJob, DataSource, JobContext } from '../job';

const KNOWN_EDITION_MS = Date.parse('2026-10-29');
const EDITION_INTERVAL_MS = EDITION_DAY_COUNT * 24 * 60 * 60 * 1000;

/** The edition in effect on `today`, as the MM-DD-YYYY of the FAA's URLs. */
function formatEditionDate(today: string): string {
  const editionCount = Math.floor((Date.parse(today) - KNOWN_EDITION_MS) / EDITION_INTERVAL_MS);
  const [year, month, day] = new Date(KNOWN_EDITION_MS + editionCount * EDITION_INTERVAL_MS)
    .toISOString()
    .slice(0, 10)
    .split('-');
  return `${month}-${day}-${year}`;
}

function parseSheet(entry: string): { name: string; neatline: Neatline } {
  const [, name, boundsText = ''] = /^([\w-]+):((?:-?[\d.]+,){3}-?[\d.]+)$/.exec(entry) ?? [];
  const [west = NaN, south = NaN, east = NaN, north = NaN] = boundsText.split(',').map(Number);
  if (!name || !(west < east && south < north))
    throw new Error(`SECTIONAL_SHEETS has "${entry}", expected Name:west,south,east,north`);
  return { name, neatline: [west, south, east, north] };
}

function createJob(context: JobContext, entry: string): DataJob {
  const { name, neatline } = parseSheet(entry);
  const directory = `navdata/sectional/${name}`;
  const mainOutputPath = `${directory}/metadata.htm`;
  return {
    name: `sectional-${name}`,
    mainOutputPath,
    async run() {
      const url = `https://aeronav.faa.gov/visual/${formatEditionDate(context.today)}/sectional-files/${name}.zip`;
      const members = unzipSync(await context.download(url));
      // An archive with insets holds several images, of which the sheet is the largest.
      const [image] = Object.entries(members)
        .filter(([fileName]) => fileName.endsWith('.tif'))
        .sort(([, a], [, b]) => b.length - a.length);
      const metadata = image && members[image[0].replace(/tif$/, 'htm')];
      if (!image || !metadata) throw new Error(`${url} has no .tif with an .htm of the same name`);
      const tiles = Object.entries(cutTiles(image[1], neatline)).map(([tilePath, tile]) => [
        `${directory}/tiles/${tilePath}`,
        tile,
      ]);
      return { ...Object.fromEntries(tiles), [mainOutputPath]: metadata };
    },
  };
}

/**
 * One job for each entry of SECTIONAL_SHEETS, such as `San_Francisco:-125,36,-118,40`. The bounds
 * crop the sheet's legend and margins, which would cover its neighbours.
 */
const listJobs: DataSource = (context) =>
  (process.env.SECTIONAL_SHEETS ?? '')
    .split(/\s+/)
    .filter(Boolean)
    .map((entry: string) => createJob(context, entry));

export default listJobs;
