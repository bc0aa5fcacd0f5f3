import { z } from 'zod';

const textSchema = z.string().min(1);

const rangeSchema = z
  .tuple([z.number(), z.number()])
  .refine(([minimum, maximum]) => minimum < maximum, 'minimum must be less than maximum');

const controlSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  /** The placard under the control. */
  label: z.string().min(1).max(8),
  type: z.enum(['switch', 'rotary', 'knob', 'lever', 'button', 'pedals']),
  color: z.enum(['red', 'blue', 'white']).optional(),
  /** In order of travel: top to bottom, left to right, or pushed in to pulled out. */
  positions: z.array(textSchema).min(2),
  initialPosition: textSchema,
  /** Primary controls fill the panel slots that a procedure's own controls leave free. */
  isPrimary: z.boolean().optional(),
});

/** A step without `inputs`, `hold` or `collective` is a callout in the cockpit. */
const stepSchema = z.strictObject({
  /** Opens a branch, which runs to the next condition or the end of the procedure. */
  condition: textSchema.optional(),
  action: textSchema,
  response: textSchema,
  /** The source's qualifier of `response`; it is shown but not graded. */
  detail: textSchema.optional(),
  isMemoryItem: z.boolean().optional(),
  /** Every input is required, and any of an input's `positions` satisfies it. */
  inputs: z
    .array(z.strictObject({ control: textSchema, positions: z.array(textSchema).min(1) }))
    .min(1)
    .optional(),
  /** The airspeed or rotor speed range that the pilot captures with the flight control. */
  hold: rangeSchema.optional(),
  collective: z.enum(['lower', 'raise']).optional(),
  /** The band no longer applies once this step is the next one. */
  endsFlight: z.boolean().optional(),
});

const runSchema = z.strictObject({
  scene: z.enum(['ground', 'hover', 'flight']),
  isOverWater: z.boolean().optional(),
  band: rangeSchema.optional(),
  initialPositions: z.record(z.string(), textSchema).optional(),
  /** What the trainer assumes where the source leaves a choice, such as the failed engine. */
  setup: textSchema.optional(),
  /** Routes through mutually exclusive branches. Without any, a run has every step. */
  scenarios: z
    .array(z.strictObject({ title: textSchema, stepNumbers: z.array(z.int().positive()).min(1) }))
    .min(2)
    .optional(),
});

const procedureSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  title: textSchema,
  kind: z.enum([
    'engineFailure',
    'landing',
    'fire',
    'tailRotor',
    'electrical',
    'system',
    'upset',
    'light',
  ]),
  source: z.strictObject({ key: textSchema, locator: textSchema.optional() }),
  cue: textSchema.optional(),
  notes: z.array(textSchema).optional(),
  run: runSchema.optional(),
  /** Empty for a light whose manual entry gives a meaning and no action. */
  steps: z.array(stepSchema),
});

const figureSchema = z.strictObject({ label: textSchema, value: z.number(), unit: textSchema });

export const handbookSchema = z.strictObject({
  flightControl: z.enum(['yoke', 'stick', 'collective']),
  airspeed: z.strictObject({
    unit: z.enum(['KIAS', 'MPH']),
    arcs: z.array(
      z.strictObject({ color: z.enum(['white', 'green', 'yellow']), range: rangeSchema }),
    ),
    redline: z.number().optional(),
    /** Best glide; Vyse in a twin; the autorotation speed in a helicopter. */
    target: z.number(),
  }),
  rotor: z
    .strictObject({ unit: z.enum(['%', 'RPM']), governed: z.number(), powerOffRange: rangeSchema })
    .optional(),
  sources: z.record(
    z.string(),
    z.strictObject({
      grade: z.enum(['handbook', 'transcription', 'school checklist']),
      title: textSchema,
    }),
  ),
  memoryItemNote: textSchema,
  limitations: textSchema,
  knowledge: z.strictObject({
    /** The weakest grade among the sources of these figures. */
    grade: z.enum(['handbook', 'transcription', 'school checklist']),
    speeds: z.array(figureSchema),
    limits: z.array(figureSchema),
    fuel: z.array(figureSchema),
    systems: z.array(z.strictObject({ label: textSchema, text: textSchema })),
  }),
  controls: z.array(controlSchema),
  procedures: z.array(procedureSchema).min(1),
});

/** Everything that the app knows about one aircraft: one file of `content/aircraft/`. */
export type Handbook = z.infer<typeof handbookSchema>;
export type Procedure = z.infer<typeof procedureSchema>;
export type ProcedureKind = Procedure['kind'];
export type ProcedureStep = z.infer<typeof stepSchema>;
export type ProcedureRun = z.infer<typeof runSchema>;
export type CockpitControl = z.infer<typeof controlSchema>;
export type HandbookFigure = z.infer<typeof figureSchema>;
export type SourceGrade = Handbook['knowledge']['grade'];
export type Range = z.infer<typeof rangeSchema>;
