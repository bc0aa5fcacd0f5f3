import { z } from 'zod';

import { defineLocalValue } from '@/sync';

import { CELL_KEYS } from './grade-leg';

/** The student's unfinished worksheet. */
export const handLog = defineLocalValue({
  name: 'handLog',
  schema: z.object({
    /** The plan's ID and last edit; the work of any other version is ignored. */
    planVersion: z.string(),
    legIndex: z.int(),
    entriesByLegIndex: z.record(
      z.string(),
      z.partialRecord(z.enum(CELL_KEYS), z.number().optional()),
    ),
  }),
});
