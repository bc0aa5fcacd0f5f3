import { z } from 'zod';

export const READBACK_CATEGORIES = [
  'taxi',
  'takeoff',
  'clearance',
  'vectors',
  'approach',
  'hold',
  'frequency',
] as const;

const PLACEHOLDERS = [
  ...['runway', 'otherRunway', 'taxiway', 'otherTaxiway', 'destination', 'squawk', 'time'],
  ...['turn', 'heading', 'altitude', 'higherAltitude', 'altimeter', 'speed'],
  ...['approachType', 'approachRunway', 'interceptHeading', 'fix', 'fixAltitude'],
  ...['holdSide', 'radial', 'inboundCourse', 'legLength'],
  ...[
    'groundFrequency',
    'towerFrequency',
    'departureFrequency',
    'approachFrequency',
    'centerFrequency',
  ],
] as const;

export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export function listPlaceholders(template: string): string[] {
  return (template.match(PLACEHOLDER_PATTERN) ?? []).map((match) => match.slice(1, -1));
}

const templateSchema = z
  .string()
  .refine(
    (template) =>
      listPlaceholders(template).every((name) => PLACEHOLDERS.some((known) => known === name)),
    'has an unknown placeholder',
  );

const elementSchema = z.strictObject({
  say: templateSchema,
  accept: z.array(templateSchema).min(1),
  /** Good practice, but leaving it out does not fail the readback. */
  isOptional: z.boolean().optional(),
});

const patternSchema = z.strictObject({
  category: z.enum(READBACK_CATEGORIES),
  facility: z.enum(['ground', 'tower', 'clearance', 'radar']),
  call: templateSchema,
  readback: z.array(z.string()).min(1),
});

export const readbackFileSchema = z.strictObject({
  elements: z.record(z.string(), elementSchema),
  patterns: z.array(patternSchema),
});

export type Placeholder = (typeof PLACEHOLDERS)[number];
export type ReadbackCategory = (typeof READBACK_CATEGORIES)[number];
export type ReadbackElement = z.infer<typeof elementSchema>;

/** A pattern as compiled, with its elements resolved. */
export interface CallPattern extends Omit<z.infer<typeof patternSchema>, 'readback'> {
  readback: ReadbackElement[];
}
