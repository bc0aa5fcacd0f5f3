import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { ContentStep } from '../context';
import { AIRPORT_DATA_PATH } from '../paths';

/** The dates that the About screen shows for data other than the Library's documents. */
const step: ContentStep = {
  async compile({ outputs, rootDirectory }) {
    const dataPath = path.join(rootDirectory, AIRPORT_DATA_PATH);
    await outputs.writeCached('editions', [dataPath, __filename], () => {
      const { meta } = JSON.parse(gunzipSync(readFileSync(dataPath)).toString()) as {
        meta: { nasrCycleDate: string };
      };
      outputs.writeAppData('editions', { airportCycleDate: meta.nasrCycleDate });
    });
  },
};

export default step;
