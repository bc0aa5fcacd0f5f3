import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Handbook } from '@/content/aircraft-schema';

const DATA_DIRECTORY = path.join(__dirname, '../../../../generated/app/data/aircraft');

export const AIRCRAFT_IDS = readdirSync(DATA_DIRECTORY).map((name) => path.parse(name).name);

/** Reads what `npm run content:build` compiled. */
export function loadHandbook(aircraftId: string): Handbook {
  return JSON.parse(readFileSync(path.join(DATA_DIRECTORY, `${aircraftId}.data`), 'utf8'));
}
