import { findFrequency } from '@/content/airport-frequencies';
import type { FixRole, Leg } from '@/content/navdata-schema';

import { endsAtFix, type RouteLeg } from '../route/build-route';
import { isHold } from '../route/join-legs';
import { createBriefing, describeMinimums } from './briefing';
import { describePath, type PathDescription } from './describe-path';
import {
  abbreviateAltitude,
  describeAltitude,
  formatCourse,
  formatFixName,
  formatRadio,
  formatStation,
  getAltitudeLimits,
  hasGlideslope,
  isAreaNavigation,
  joinSentences,
  type Step,
  type StepContext,
} from './wording';

const ROLE_NAMES: Record<FixRole, string> = {
  IAF: 'an initial approach fix',
  IF: 'the intermediate fix',
  FAF: 'the final approach fix',
  MAP: 'the missed approach point',
};
const SEGMENT_LABELS = { initial: 'Approach', final: 'Final', missed: 'Missed approach' };

interface LegStepInput extends StepContext {
  routeLeg: RouteLeg;
  previousLeg: Leg | undefined;
  path: PathDescription;
  /** Such as "at or above 1,800 ft". */
  altitude: string | undefined;
}

function describeVerticalPath(input: LegStepInput): string | undefined {
  const { routeLeg, altitude, approach } = input;
  const { leg } = routeLeg;
  if (leg.role === 'MAP') {
    const angle = leg.verticalAngleDeg ? `${leg.verticalAngleDeg.toFixed(1)}° ` : '';
    const descent = hasGlideslope(approach)
      ? `Follow the ${angle}glideslope to the decision altitude.`
      : `Descend ${angle && `on a ${angle}path `}to your minimums and no lower.`;
    return `${descent} ${describeMinimums(input)} Land only with the runway environment in sight.`;
  }
  if (!altitude) return undefined;
  if (/^[CFV]A$/.test(leg.pathTerminator)) return `Continue until you are ${altitude}.`;
  return endsAtFix(leg) && !isHold(leg) ? `Cross it ${altitude}.` : `Fly it ${altitude}.`;
}

function describeNavigationSetup({ routeLeg, approach, path }: LegStepInput): string {
  const { leg } = routeLeg;
  const course = path.courseDeg === undefined ? undefined : formatCourse(path.courseDeg);
  if (leg.pathTerminator.startsWith('V')) return `Heading bug ${course}.`;
  if (leg.pathTerminator === 'CA') return `Keep tracking ${course}.`;
  const station = formatStation(routeLeg.station);
  if (leg.pathTerminator === 'AF') return `DME from ${station}. Turn ten, twist ten.`;
  const source =
    isAreaNavigation(approach) || !station
      ? `Check that ${leg.fix?.ident ?? 'this leg'} is active on the GPS.`
      : `Navigate on ${station}.`;
  return joinSentences([source, course && `Course ${course}.`]);
}

function describeSetup(input: LegStepInput): string {
  const {
    routeLeg: { leg },
    previousLeg,
    approach,
  } = input;
  const localRadio = formatRadio(input, ['tower', 'ctaf']);
  const isTimed = leg.durationMin !== undefined || leg.pathTerminator === 'PI';
  const startsMissed = previousLeg?.role === 'MAP';
  return joinSentences([
    startsMissed && 'Climb power, pitch up and clean up.',
    startsMissed && isAreaNavigation(approach) && 'Activate the missed approach on the GPS.',
    describeNavigationSetup(input),
    isTimed && 'Have the timer ready.',
    leg.role === 'FAF' && 'Landing checklist complete.',
    leg.role === 'FAF' && localRadio && `Have ${localRadio} ready.`,
  ]);
}

/** The radio reports of AIM 5-3-3 where one is due, otherwise a callout for the cockpit. */
function describeCall({
  routeLeg: { leg },
  previousLeg,
  approach,
  data,
  altitude,
  path,
}: LegStepInput): string {
  const name = formatFixName(leg.fix);
  if (previousLeg?.role === 'MAP') return 'Missed approach, request another approach.';
  if (previousLeg?.role === 'FAF') {
    const listener = findFrequency(data.details, 'tower')
      ? 'Tower'
      : `${data.airport.name} traffic`;
    return `${listener}, ${formatFixName(previousLeg.fix)} inbound on the ${approach.name}.`;
  }
  if (leg.role === 'MAP') return 'Minimums. Runway in sight, or going missed.';
  if (!previousLeg) return `Cleared for the ${approach.name} approach.`;
  if (leg.pathTerminator === 'PI') return 'Procedure turn outbound.';
  if (leg.pathTerminator === 'HF') return `Over ${name}, entering the course reversal.`;
  if (isHold(leg)) return `Entering the hold at ${name}, at (time), (altitude).`;
  return `${endsAtFix(leg) ? `Next is ${name}` : path.title}${altitude ? `, ${altitude}` : ''}.`;
}

function createLegStep(
  routeLeg: RouteLeg,
  previousLeg: Leg | undefined,
  context: StepContext,
): Step {
  const { leg, segment, startDistanceNm, endDistanceNm } = routeLeg;
  const limits = getAltitudeLimits(leg, context.data.airport.elevationFt);
  const path = describePath(routeLeg, context);
  const input = { ...context, routeLeg, previousLeg, path, altitude: describeAltitude(limits) };
  const role =
    leg.role && leg.role !== previousLeg?.role && !isHold(leg) ? ROLE_NAMES[leg.role] : undefined;
  const lengthNm = endDistanceNm - startDistanceNm;
  const hasFixedLength = endsAtFix(leg) && !isHold(leg) && previousLeg && endsAtFix(previousLeg);
  return {
    segmentLabel: SEGMENT_LABELS[segment],
    title: leg.role === 'MAP' ? 'Descend to minimums' : path.title,
    instruction: joinSentences([
      path.sentence,
      role && `That is ${role}.`,
      describeVerticalPath(input),
      leg.maxSpeedKt !== undefined && `Do not exceed ${leg.maxSpeedKt} kt.`,
    ]),
    course: path.courseDeg === undefined ? undefined : formatCourse(path.courseDeg),
    altitude: leg.role === 'MAP' ? 'Minimums' : abbreviateAltitude(limits),
    distance: lengthNm > 0 ? `${hasFixedLength ? '' : '~'}${lengthNm.toFixed(1)} NM` : undefined,
    setup: describeSetup(input),
    call: describeCall(input),
  };
}

/** The briefing, then one step for each leg of `route`. */
export function buildSteps(route: RouteLeg[], context: StepContext): Step[] {
  const legSteps = route.map((routeLeg, index) =>
    createLegStep(routeLeg, route[index - 1]?.leg, context),
  );
  return [createBriefing(route, context), ...legSteps];
}
