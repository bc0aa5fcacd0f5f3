import { formatFeet } from '@/aviation';

import { isPracticeApproach } from '../practice-approach';
import type { RouteLeg } from '../route/build-route';
import { describePath } from './describe-path';
import {
  abbreviateAltitude,
  describeAltitude,
  formatCourse,
  formatFixName,
  formatRadio,
  formatStation,
  isAreaNavigation,
  joinSentences,
  type Step,
  type StepContext,
} from './wording';

export function describeMinimums({ approach }: StepContext): string {
  if (isPracticeApproach(approach)) return 'A practice approach has no minimums.';
  const lines = approach.serviceLevels?.join(', ');
  return `Read the ${lines ? `${lines} ` : ''}minimums and notes from the current plate.`;
}

function describeNavigationSetup({ approach }: StepContext): string {
  const station = formatStation(approach.finalLegs.findLast(({ navaid }) => navaid)?.navaid);
  if (isAreaNavigation(approach) || !station) return 'Load the approach and check its waypoints.';
  const warning =
    approach.type === 'backCourse' ? ' A plain CDI senses in reverse on a back course.' : '';
  return `Tune and identify ${station}.${warning}`;
}

export function createBriefing(route: RouteLeg[], context: StepContext): Step {
  const { approach, data } = context;
  const finalFix = route.find(({ leg }) => leg.role === 'FAF');
  const missedApproachPoint = route.find(({ leg }) => leg.role === 'MAP');
  const courseDeg = missedApproachPoint && describePath(missedApproachPoint, context).courseDeg;
  const course = courseDeg === undefined ? undefined : formatCourse(courseDeg);
  const finalFixAltitude = finalFix && describeAltitude(finalFix.leg);
  const missedHold = route.findLast(({ hold, segment }) => hold && segment === 'missed');
  const { safeAltitude } = approach;
  const atis = formatRadio(context, ['atis']);
  const controller = formatRadio(context, ['approach', 'center']);

  return {
    segmentLabel: 'Briefing',
    title: 'Brief the approach',
    instruction: joinSentences([
      `${approach.name} at ${data.airport.name}, elevation ${formatFeet(data.airport.elevationFt)}.`,
      course && `The final course is ${course}.`,
      finalFixAltitude &&
        `Cross the final approach fix, ${formatFixName(finalFix.leg.fix)}, ${finalFixAltitude}.`,
      missedHold && `The missed approach holds at ${formatFixName(missedHold.leg.fix)}.`,
      safeAltitude &&
        `The highest minimum safe altitude is ${formatFeet(safeAltitude.altitudeFt)} within ${safeAltitude.radiusNm} NM of ${safeAltitude.centerIdent}.`,
      describeMinimums(context),
    ]),
    course,
    altitude: finalFix && abbreviateAltitude(finalFix.leg),
    distance:
      finalFix &&
      missedApproachPoint &&
      `${(missedApproachPoint.endDistanceNm - finalFix.endDistanceNm).toFixed(1)} NM`,
    setup: joinSentences([
      `Get the weather${atis ? ` from ${atis}` : ''} and set the altimeter.`,
      describeNavigationSetup(context),
      controller && `Talk to ${controller}.`,
    ]),
    call: `Request the ${approach.name} at ${data.airport.name}, with the weather.`,
  };
}
