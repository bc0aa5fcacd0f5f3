import { pronounceCharacters, pronounceText } from '@/aviation';
import {
  listPlaceholders,
  PLACEHOLDER_PATTERN,
  type CallPattern,
  type ReadbackElement,
} from '@/content/readback-schema';
import { createSeededRandom, shuffleItems, type RandomSource } from '@/utils/random';

import { createCallValues, type CallValues, type ReadbackAirport } from './call-values';

export const REGISTRATION = '472SP';
/** AIM 4-2-4: the aircraft's type, model or manufacturer precedes the registration. */
export const MAKES = { airplane: 'Cessna', helicopter: 'Robinson' };
const ROUND_CALL_COUNT = 5;
const FACILITY_NAMES = {
  ground: 'Ground',
  tower: 'Tower',
  clearance: 'Clearance',
  radar: 'Radar controller',
};

export interface Call {
  facility: string;
  callSign: string;
  /** Without the call sign. */
  instruction: string;
  text: string;
  spokenText: string;
  elements: ReadbackElement[];
  /** Names that a recognizer would not expect. */
  vocabulary: string[];
}

/** Undefined when the airport lacks the pattern's tower or one of its values. */
export function fillPattern(
  pattern: CallPattern,
  site: ReadbackAirport,
  values: CallValues,
  make = MAKES.airplane,
): Call | undefined {
  const valuesByName: Partial<Record<string, string>> = values;
  const needsTower = pattern.facility === 'ground' || pattern.facility === 'tower';
  if (needsTower && !site.airport.hasTower) return undefined;
  if (listPlaceholders(pattern.call).some((name) => !valuesByName[name])) return undefined;

  const fillTemplate = (template: string): string =>
    template.replace(PLACEHOLDER_PATTERN, (_, name: string) => valuesByName[name] ?? '');
  const instruction = fillTemplate(pattern.call);
  const callSign = `${make} ${REGISTRATION}`;
  return {
    facility: FACILITY_NAMES[pattern.facility],
    callSign,
    instruction,
    text: `${callSign}, ${instruction}.`,
    spokenText: `${make} ${pronounceCharacters(REGISTRATION)}, ${pronounceText(instruction)}.`,
    elements: pattern.readback.map((element) => ({
      ...element,
      say: fillTemplate(element.say),
      accept: element.accept.map(fillTemplate),
    })),
    vocabulary: [make, 'niner', 'squawk', 'RNAV', 'ILS', values.fix, values.destination].filter(
      (word) => word !== undefined,
    ),
  };
}

export function listUsablePatterns(patterns: CallPattern[], site: ReadbackAirport): CallPattern[] {
  const values = createCallValues(site, createSeededRandom(site.airport.ident));
  return patterns.filter((pattern) => fillPattern(pattern, site, values));
}

/** Up to five different calls, each with its own values. */
export function createRoundCalls(
  patterns: CallPattern[],
  site: ReadbackAirport,
  make: string,
  random: RandomSource,
): Call[] {
  return shuffleItems(random, patterns)
    .flatMap((pattern) => fillPattern(pattern, site, createCallValues(site, random), make) ?? [])
    .slice(0, ROUND_CALL_COUNT);
}
