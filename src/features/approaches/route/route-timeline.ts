import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeRangeNm,
  interpolateLinear,
} from '@/aviation';

import type { RouteLeg } from './build-route';

/** The share of a segment over which the aircraft symbol turns. */
const TURN_FRACTION = 0.1;

/** Parallel arrays for Reanimated's `interpolate`. Leg `n` spans progress `n + 1` to `n + 2`. */
export interface RouteTimeline {
  progress: number[];
  eastNm: number[];
  northNm: number[];
  distanceNm: number[];
  altitudeFt: number[];
  /** Continuous rather than wrapped, so that interpolation never spins the symbol. */
  trackDeg: number[];
}

/** Progress 0 to 1 is the briefing, during which the aircraft waits at the first fix. */
export function createRouteTimeline(route: RouteLeg[]): RouteTimeline {
  const timeline: RouteTimeline = {
    progress: [],
    eastNm: [],
    northNm: [],
    distanceNm: [],
    altitudeFt: [],
    trackDeg: [],
  };
  route.forEach((routeLeg, legIndex) => {
    const { points, startDistanceNm, endDistanceNm, startAltitudeFt, endAltitudeFt } = routeLeg;
    let flownNm = 0;
    points.slice(1).forEach((end, pointIndex) => {
      const start = points[pointIndex] ?? end;
      const segmentNm = computeRangeNm(start, end);
      const bearingDeg = computeBearingDeg(start, end);
      const previousDeg = timeline.trackDeg.at(-1) ?? bearingDeg;
      for (const fraction of [0, TURN_FRACTION, 1]) {
        const legFraction = (flownNm + fraction * segmentNm) / (endDistanceNm - startDistanceNm);
        const turnDeg = fraction === 0 ? 0 : computeAngleDifferenceDeg(previousDeg, bearingDeg);
        timeline.progress.push(legIndex + 1 + Math.min(1, legFraction));
        timeline.eastNm.push(interpolateLinear(start.eastNm, end.eastNm, fraction));
        timeline.northNm.push(interpolateLinear(start.northNm, end.northNm, fraction));
        timeline.distanceNm.push(interpolateLinear(startDistanceNm, endDistanceNm, legFraction));
        timeline.altitudeFt.push(interpolateLinear(startAltitudeFt, endAltitudeFt, legFraction));
        timeline.trackDeg.push(previousDeg + turnDeg);
      }
      flownNm += segmentNm;
    });
  });
  return timeline;
}
