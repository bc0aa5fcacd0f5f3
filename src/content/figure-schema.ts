import { z } from 'zod';

const degrees = z.number().min(0).max(360);
/** Needle position in dots: negative is left or down, 5 is full scale. */
const deflectionDots = z.number().min(-5).max(5);
const toFromFlag = z.enum(['to', 'from', 'off']);
const turnDirection = z.enum(['left', 'right']);

function defineFigure<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
): z.ZodObject<{ type: z.ZodLiteral<Type> } & Shape, z.core.$strict> {
  return z.strictObject({ type: z.literal(type), ...shape });
}

/** A figure of a question or study note. A drawn figure never names what it shows. */
export const figureSchema = z.discriminatedUnion('type', [
  // An image from an FAA testing supplement, available only with FAA data.
  defineFigure('official', {
    doc: z.string(),
    kind: z.enum(['figure', 'legend']).default('figure'),
    number: z.string(),
  }),
  // White arc 40-85, green arc 48-129, yellow arc 129-163, red line 163.
  defineFigure('airspeed-indicator', { airspeedKt: z.number().min(0).max(200) }),
  // Positive values are nose up and right wing down.
  defineFigure('attitude-indicator', { pitchDeg: z.number(), bankDeg: z.number() }),
  defineFigure('altimeter', { altitudeFt: z.number(), settingInHg: z.number() }),
  // 3 degrees per second is standard rate; positive is a right turn.
  defineFigure('turn-coordinator', {
    turnRateDegPerSec: z.number(),
    ball: z.enum(['left', 'center', 'right']),
  }),
  defineFigure('heading-indicator', { headingDeg: degrees }),
  defineFigure('vertical-speed-indicator', { verticalSpeedFpm: z.number() }),
  defineFigure('six-pack', {
    airspeedKt: z.number(),
    pitchDeg: z.number(),
    bankDeg: z.number(),
    altitudeFt: z.number(),
    turnRateDegPerSec: z.number(),
    headingDeg: degrees,
    verticalSpeedFpm: z.number(),
  }),
  defineFigure('magnetic-compass', { headingDeg: degrees }),
  defineFigure('vor-indicator', {
    courseDeg: degrees,
    deflectionDots,
    flag: toFromFlag,
    glideslopeDots: deflectionDots.optional(),
  }),
  defineFigure('hsi', {
    headingDeg: degrees,
    courseDeg: degrees,
    deflectionDots,
    flag: toFromFlag,
    glideslopeDots: deflectionDots.optional(),
  }),
  defineFigure('airport-sign', {
    kind: z.enum([
      'mandatory',
      'location',
      'direction',
      'distance-remaining',
      'no-entry',
      'runway-boundary',
      'ils-boundary',
    ]),
    text: z.string().optional(),
    arrow: z.enum(['left', 'up-left', 'up', 'up-right', 'right']).optional(),
  }),
  // Seen from above, with the aircraft entering from the bottom edge.
  defineFigure('runway-marking', {
    kind: z.enum([
      'displaced-threshold',
      'chevrons',
      'closed-runway',
      'precision-runway',
      'holding-position-solid-side',
      'holding-position-dashed-side',
      'ils-holding-position',
      'enhanced-taxiway-centerline',
      'non-movement-boundary',
    ]),
    runway: z.string().optional(),
  }),
  // North is up. `pattern` is the turn direction for `runway`; the reciprocal has the opposite.
  defineFigure('segmented-circle', {
    runway: z.number().int().min(1).max(36),
    pattern: turnDirection,
    windFromDeg: degrees,
  }),
  defineFigure('vasi', { position: z.enum(['above', 'on', 'below']) }),
  defineFigure('papi', { whiteLightCount: z.number().int().min(0).max(4) }),
  defineFigure('light-gun', {
    color: z.enum(['green', 'red', 'white', 'red-green']),
    flashing: z.boolean(),
  }),
  // An unlabelled side view of all classes, with an aircraft inside `marked`.
  defineFigure('airspace-profile', { marked: z.enum(['A', 'B', 'C', 'D', 'E', 'G']) }),
  // `labels` are the printed values, top first: ['70', '30'], ['1549', '(1149)'].
  defineFigure('chart-symbol', {
    kind: z.enum([
      'class-b',
      'class-c',
      'class-d',
      'class-e-surface',
      'class-e-700',
      'restricted-area',
      'military-operations-area',
      'towered-airport',
      'nontowered-airport',
      'private-airport',
      'heliport',
      'obstacle',
      'tall-obstacle',
      'maximum-elevation',
      'vor',
      'vortac',
      'vor-dme',
      'visual-checkpoint',
      'parachute-area',
      'isogonic-line',
      'military-training-route',
    ]),
    labels: z.array(z.string()).max(2).optional(),
  }),
  defineFigure('front', { kind: z.enum(['cold', 'warm', 'stationary', 'occluded']) }),
  // A coded METAR, TAF, PIREP, NOTAM or winds-aloft table in a monospaced card.
  defineFigure('coded-text', { lines: z.array(z.string()).min(1).max(10) }),
  defineFigure('crosswind-chart', {
    windAngleDeg: z.number().min(0).max(90),
    windSpeedKt: z.number().min(0).max(40),
  }),
  // Points are [centre of gravity in inches, weight in pounds].
  defineFigure('loading-envelope', {
    envelope: z.array(z.tuple([z.number(), z.number()])).min(3),
    point: z.tuple([z.number(), z.number()]).optional(),
  }),
  defineFigure('load-factor-graph', { bankDeg: z.number().min(0).max(80).optional() }),
  // North is up. With `headingDeg`, an aircraft approaches the fix on that heading.
  defineFigure('hold', {
    inboundCourseDeg: degrees,
    turnDirection,
    headingDeg: degrees.optional(),
  }),
  // A generic diagram without numbers, with a marker in one region.
  defineFigure('height-velocity', {
    marked: z.enum(['high-hover', 'low-and-fast', 'takeoff-profile', 'cruise']),
  }),
  // The marked curve or point is highlighted and unlabelled.
  defineFigure('drag-curve', { marked: z.enum(['induced', 'parasite', 'total', 'minimum']) }),
  // A pattern seen from above, with an aircraft on `leg`.
  defineFigure('traffic-pattern', {
    pattern: turnDirection,
    leg: z.enum(['departure', 'crosswind', 'downwind', 'base', 'final']),
  }),
]);

export type Figure = z.infer<typeof figureSchema>;
