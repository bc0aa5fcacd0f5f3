import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { computeDistanceNm, type Position } from '@/aviation/geodesy';

import { AIRPORT_DATA_PATH } from '../paths';
import type { CifpAirport } from './parse-cifp';

const MAX_POSITION_ERROR_NM = 0.2;

/** The airport list can be of another cycle, so a renamed airport is matched by its position. */
export function updateAirportIds(airports: CifpAirport[], rootDirectory: string): CifpAirport[] {
  const { records }: { records: (Position & { faaId: string })[] } = JSON.parse(
    gunzipSync(readFileSync(path.join(rootDirectory, AIRPORT_DATA_PATH))).toString(),
  );
  const knownIds = new Set(records.map(({ faaId }) => faaId));
  return airports.map((airport) => {
    const { faaId, position } = airport;
    if (knownIds.has(faaId) || !position) return airport;
    const match = records.find(
      (record) => computeDistanceNm(record, position) < MAX_POSITION_ERROR_NM,
    );
    return { ...airport, faaId: match?.faaId ?? faaId };
  });
}
