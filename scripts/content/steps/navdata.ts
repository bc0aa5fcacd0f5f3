import path from 'node:path';

import { packProcedures } from '@/content/navdata-packing';
import {
  getProcedureShardName,
  NAVDATA_INDEX_NAME,
  NAVDATA_WAYPOINTS_NAME,
  type NavdataIndex,
} from '@/content/navdata-schema';
import { createWaypointIndex } from '@/content/navdata-search';
import { groupBy } from '@/utils/group-by';

import type { ContentContext, ContentStep } from '../context';
import { AIRPORT_DATA_PATH } from '../paths';
import { updateAirportIds } from '../navdata/airport-ids';
import { findCifpFile, readCifpFile, type Cifp } from '../navdata/parse-cifp';

function writeNavdata({ outputs }: ContentContext, cifp: Cifp): void {
  const index: NavdataIndex = {
    cycle: cifp.cycle,
    effectiveDate: cifp.effectiveDate,
    approachCounts: Object.fromEntries(
      cifp.airports.map(({ faaId, approaches }) => [faaId, approaches.length]),
    ),
  };
  outputs.writeAppData(NAVDATA_INDEX_NAME, index);
  outputs.writeAppData(NAVDATA_WAYPOINTS_NAME, createWaypointIndex(cifp.enrouteFixes));
  const shards = groupBy(cifp.airports, ({ faaId }) => getProcedureShardName(faaId));
  for (const [shardName, airports] of shards) {
    const entries = airports.map((airport) => [airport.faaId, packProcedures(airport)]);
    outputs.writeAppData(shardName, Object.fromEntries(entries));
  }
}

const step: ContentStep = {
  async compile(context) {
    const cifpPath = context.referenceDirectory && findCifpFile(context.referenceDirectory);
    if (!cifpPath) return;
    const sourcePaths = [
      AIRPORT_DATA_PATH,
      ...context.listFiles('scripts/content/navdata', '.ts'),
      ...context.listFiles('src/content', '.ts').filter((file) => file.includes('/navdata')),
    ].map((file) => path.join(context.rootDirectory, file));
    await context.outputs.writeCached('navdata', [cifpPath, __filename, ...sourcePaths], () => {
      const cifp = readCifpFile(cifpPath);
      for (const message of cifp.errors) context.reportError(path.basename(cifpPath), message);
      writeNavdata(context, {
        ...cifp,
        airports: updateAirportIds(cifp.airports, context.rootDirectory),
      });
    });
  },
};

export default step;
