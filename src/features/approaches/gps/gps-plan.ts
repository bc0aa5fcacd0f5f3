import {
  computeBearingDeg,
  computeRangeNm,
  convertTrueToMagnetic,
  type LocalPoint,
} from '@/aviation';

import type { RouteLeg } from '../route/build-route';

export interface TrackSegment {
  start: LocalPoint;
  /** True. */
  courseDeg: number;
  lengthNm: number;
  /** Along the track from the start of the route. */
  startDistanceNm: number;
  routeLeg: RouteLeg;
}

/** The route up to the missed approach point, as the receiver sequences it. */
export interface GpsPlan {
  legs: RouteLeg[];
  segments: TrackSegment[];
  finalFixDistanceNm: number;
}

export function createGpsPlan(route: RouteLeg[]): GpsPlan {
  const legs = route.filter(({ segment }) => segment !== 'missed');
  const segments: TrackSegment[] = [];
  let startDistanceNm = 0;
  for (const routeLeg of legs) {
    routeLeg.points.slice(1).forEach((end, pointIndex) => {
      const start = routeLeg.points[pointIndex] ?? end;
      const lengthNm = computeRangeNm(start, end);
      segments.push({
        start,
        courseDeg: computeBearingDeg(start, end),
        lengthNm,
        startDistanceNm,
        routeLeg,
      });
      startDistanceNm += lengthNm;
    });
  }
  const finalFixDistanceNm = legs.find(({ leg }) => leg.role === 'FAF')?.endDistanceNm ?? 0;
  return { legs, segments, finalFixDistanceNm };
}

export function getSegment({ segments }: GpsPlan, segmentIndex: number): TrackSegment {
  const segment = segments[segmentIndex];
  if (!segment)
    throw new Error(`segmentIndex ${segmentIndex} is outside a plan of ${segments.length}`);
  return segment;
}

/** Prefers the coded course of a straight leg to a fix, which the walkthrough also shows. */
export function computeMagneticTrackDeg(
  { start, courseDeg, routeLeg: { leg, points } }: TrackSegment,
  variationDeg: number,
): number {
  const isStraightToFix = ['TF', 'CF'].includes(leg.pathTerminator) && start === points.at(-2);
  const codedCourseDeg = isStraightToFix ? leg.courseDeg : undefined;
  return codedCourseDeg ?? convertTrueToMagnetic(courseDeg, variationDeg);
}
