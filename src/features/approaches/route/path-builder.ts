import {
  computeAngleDifferenceDeg,
  computeBearingDeg,
  computeCourseOffset,
  computeRangeNm,
  convertToDegrees,
  getTurnSign,
  interpolateLinear,
  movePoint,
  normalizeDegrees,
  type LocalPoint,
  type TurnDirection,
} from '@/aviation';

/** A standard-rate turn at 120 kt. */
export const TURN_RADIUS_NM = 0.64;
const TURN_STEP_DEG = 10;
const ARC_STEP_DEG = 3;
const MIN_SEGMENT_NM = 0.01;
/** A published turn direction is ignored for a smaller change, which would become a full circle. */
export const MIN_DIRECTED_TURN_DEG = 20;

/** Draws a ground track leg by leg. All directions are true. */
export class PathBuilder {
  /** Undefined until the first segment is drawn. */
  trackDeg: number | undefined;
  private points: LocalPoint[];

  constructor(public position: LocalPoint) {
    this.points = [position];
  }

  /** The points drawn since the last call, including the one where they began. */
  takePoints(): LocalPoint[] {
    const { points } = this;
    this.points = [this.position];
    return points;
  }

  addLine(point: LocalPoint): void {
    if (computeRangeNm(this.position, point) < MIN_SEGMENT_NM) return;
    this.trackDeg = computeBearingDeg(this.position, point);
    this.position = point;
    this.points.push(point);
  }

  addStraight(distanceNm: number): void {
    this.addLine(movePoint(this.position, this.trackDeg ?? 0, distanceNm));
  }

  /** Turns the shorter way unless `direction` is given. */
  addTurn(targetDeg: number, direction?: TurnDirection, radiusNm = TURN_RADIUS_NM): void {
    const startDeg = this.trackDeg ?? targetDeg;
    const sign = this.resolveTurnSign(targetDeg, direction);
    if (this.computeTurnAngleDeg(targetDeg) > 1) {
      const center = movePoint(this.position, startDeg + sign * 90, radiusNm);
      const end = movePoint(center, targetDeg - sign * 90, radiusNm);
      this.addArc(center, end, sign, TURN_STEP_DEG);
    }
    this.trackDeg = targetDeg;
  }

  /** Turns until the track points at `target`, then flies there. */
  addDirect(target: LocalPoint, direction?: TurnDirection, radiusNm = TURN_RADIUS_NM): void {
    const { trackDeg } = this;
    if (trackDeg !== undefined && computeRangeNm(this.position, target) >= MIN_SEGMENT_NM) {
      const sign = this.resolveTurnSign(computeBearingDeg(this.position, target), direction);
      const findCenter = (): LocalPoint => movePoint(this.position, trackDeg + sign * 90, radiusNm);
      // No tangent reaches a target inside the turn, so the turn starts later.
      while (computeRangeNm(findCenter(), target) < radiusNm) this.addStraight(radiusNm);
      const center = findCenter();
      const tangentOffsetDeg = convertToDegrees(
        Math.asin(radiusNm / computeRangeNm(center, target)),
      );
      const tangentDeg = computeBearingDeg(center, target) + sign * tangentOffsetDeg;
      this.addTurn(tangentDeg, sign > 0 ? 'right' : 'left', radiusNm);
    }
    this.addLine(target);
  }

  /** `sign` is 1 for clockwise. The radius blends, since published fixes are rounded. */
  addArc(center: LocalPoint, end: LocalPoint, sign: number, stepDeg = ARC_STEP_DEG): void {
    const startDeg = computeBearingDeg(center, this.position);
    const startRadiusNm = computeRangeNm(center, this.position);
    const endRadiusNm = computeRangeNm(center, end);
    const sweepDeg = normalizeDegrees(sign * (computeBearingDeg(center, end) - startDeg));
    const stepCount = Math.ceil(sweepDeg / stepDeg);
    for (let stepIndex = 1; stepIndex < stepCount; stepIndex += 1) {
      const fraction = stepIndex / stepCount;
      const radiusNm = interpolateLinear(startRadiusNm, endRadiusNm, fraction);
      this.addLine(movePoint(center, startDeg + sign * sweepDeg * fraction, radiusNm));
    }
    this.addLine(end);
  }

  /** The unsigned change of track, the shorter way, that reaches `targetDeg`. */
  computeTurnAngleDeg(targetDeg: number): number {
    return Math.abs(computeAngleDifferenceDeg(this.trackDeg ?? targetDeg, targetDeg));
  }

  /** The distance ahead to the line through `fix` along `courseDeg`; negative when behind. */
  computeDistanceToCourseNm(fix: LocalPoint, courseDeg: number): number {
    const ahead = movePoint(this.position, this.trackDeg ?? 0, 1);
    const { crossTrackNm } = computeCourseOffset(this.position, fix, courseDeg);
    return crossTrackNm / (crossTrackNm - computeCourseOffset(ahead, fix, courseDeg).crossTrackNm);
  }

  /** The distance ahead to the circle around `center`, or NaN when the track misses it. */
  computeDistanceToCircleNm(center: LocalPoint, radiusNm: number): number {
    const offset = computeCourseOffset(center, this.position, this.trackDeg ?? 0);
    const halfChordNm = Math.sqrt(radiusNm ** 2 - offset.crossTrackNm ** 2);
    const isOutside = offset.alongTrackNm > halfChordNm;
    return offset.alongTrackNm + (isOutside ? -halfChordNm : halfChordNm);
  }

  private resolveTurnSign(targetDeg: number, direction: TurnDirection | undefined): number {
    const turnDeg = computeAngleDifferenceDeg(this.trackDeg ?? targetDeg, targetDeg);
    if (direction && Math.abs(turnDeg) > MIN_DIRECTED_TURN_DEG) return getTurnSign(direction);
    return turnDeg < 0 ? -1 : 1;
  }
}
