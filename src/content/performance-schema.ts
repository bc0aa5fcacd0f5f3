import { z } from 'zod';

const textSchema = z.string().min(1);
/** One cell per temperature; null where the source has no figure. */
const distanceCellsSchema = z.array(z.number().positive().nullable()).min(1);

const distanceTableSchema = z
  .strictObject({
    title: textSchema,
    conditions: textSchema,
    /** Absent when the rows are by density altitude, with one cell each. */
    temperaturesC: z.array(z.number()).min(1).optional(),
    rows: z
      .array(
        z.strictObject({
          altitudeFt: z.number(),
          groundRollFt: distanceCellsSchema,
          obstacleFt: distanceCellsSchema,
        }),
      )
      .min(1),
    wind: z
      .strictObject({ headwindKtPer10Percent: z.number(), tailwindKtPer10Percent: z.number() })
      .optional(),
    /** The share of the ground roll that dry grass adds to both distances. */
    grassPercent: z.number().optional(),
  })
  .refine(
    ({ temperaturesC, rows }) =>
      rows
        .flatMap((row) => [row.groundRollFt, row.obstacleFt])
        .every((cells) => cells.length === (temperaturesC?.length ?? 1)),
    'each row must have one cell per entry of temperaturesC',
  );

const cruiseTableSchema = z.strictObject({
  conditions: textSchema,
  settingUnit: textSchema,
  defaultSetting: z.number(),
  rows: z
    .array(
      z.strictObject({
        altitudeFt: z.number(),
        setting: z.number(),
        trueAirspeedKt: z.number().positive(),
        fuelFlowGph: z.number().positive(),
      }),
    )
    .min(1),
});

const hoverTableSchema = z.strictObject({
  title: textSchema,
  points: z.array(z.strictObject({ temperatureC: z.number(), ceilingFt: z.number() })).min(1),
});

const loadingSchema = z.strictObject({
  fuelArmIn: z.number(),
  fuelLbPerGal: z.number().positive(),
  stations: z.array(z.strictObject({ label: textSchema, armIn: z.number() })).min(1),
  /** Longitudinal limits in the normal category, lightest first. */
  envelope: z
    .array(z.strictObject({ weightLb: z.number(), forwardIn: z.number(), aftIn: z.number() }))
    .min(2),
  /** From the handbook's sample loading problem. */
  sampleEmpty: z.strictObject({ weightLb: z.number(), armIn: z.number() }).optional(),
});

/** `content/performance/<aircraft ID>.yaml`. A part is absent when no source gives it. */
export const performanceSchema = z.strictObject({
  grade: z.enum(['handbook', 'transcription']),
  usableFuelGal: z.number().positive().optional(),
  loading: loadingSchema.optional(),
  takeoff: z.array(distanceTableSchema).optional(),
  landing: z.array(distanceTableSchema).optional(),
  cruise: cruiseTableSchema.optional(),
  hover: z.array(hoverTableSchema).optional(),
});

export type AircraftPerformance = z.infer<typeof performanceSchema>;
export type DistanceTable = z.infer<typeof distanceTableSchema>;
export type CruiseTable = z.infer<typeof cruiseTableSchema>;
export type HoverTable = z.infer<typeof hoverTableSchema>;
export type Loading = z.infer<typeof loadingSchema>;
