import { gzipSync } from 'node:zlib';

import { unzipSync } from 'fflate';

import { formatCycleDate } from '../cifp-cycle';
import type { DataSource } from '../job';

const MEMBER_NAME = 'FAACIFP18';

/** The current cycle of the Coded Instrument Flight Procedures. Each cycle is a file of its own. */
const listJobs: DataSource = (context) => {
  const cycleDate = formatCycleDate(context.today);
  const mainOutputPath = `navdata/cifp/${MEMBER_NAME}_${cycleDate}.gz`;
  return [
    {
      name: 'cifp',
      mainOutputPath,
      async run() {
        const archive = await context.download(
          `https://aeronav.faa.gov/Upload_313-d/cifp/CIFP_${cycleDate}.zip`,
        );
        const member = unzipSync(archive, { filter: ({ name }) => name === MEMBER_NAME })[
          MEMBER_NAME
        ];
        if (!member) throw new Error(`CIFP_${cycleDate}.zip has no member ${MEMBER_NAME}`);
        return { [mainOutputPath]: gzipSync(member) };
      },
    },
  ];
};

export default listJobs;
