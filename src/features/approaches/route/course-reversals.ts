import {
  computeEntryHeadingDeg,
  getHoldEntry,
  getTurnSign,
  movePoint,
  type HoldEntry,
  type LocalPoint,
  type TurnDirection,
} from '@/aviation';

import { PathBuilder, TURN_RADIUS_NM } from './path-builder';

const PROCEDURE_TURN_OFFSET_DEG = 45;
const PROCEDURE_TURN_LEG_NM = 2;
/** A long hold is drawn wider, as on a plate, so that its entries stay inside it. */
const HOLD_RADIUS_PER_LEG_NM = 0.22;

export interface HoldPattern {
  fix: LocalPoint;
  inboundCourseDeg: number;
  turnDirection: TurnDirection;
  legLengthNm: number;
}

function computeHoldRadiusNm({ legLengthNm }: HoldPattern): number {
  return Math.max(TURN_RADIUS_NM, legLengthNm * HOLD_RADIUS_PER_LEG_NM);
}

function addCircuit(path: PathBuilder, hold: HoldPattern): void {
  const { fix, inboundCourseDeg, turnDirection, legLengthNm } = hold;
  const radiusNm = computeHoldRadiusNm(hold);
  const inboundStart = movePoint(fix, inboundCourseDeg, -legLengthNm);
  const holdingSideDeg = inboundCourseDeg + getTurnSign(turnDirection) * 90;
  path.addDirect(movePoint(inboundStart, holdingSideDeg, 2 * radiusNm), turnDirection, radiusNm);
  path.trackDeg = inboundCourseDeg + 180;
  path.addTurn(inboundCourseDeg, turnDirection, radiusNm);
  path.addLine(fix);
}

export function createHoldOutline(hold: HoldPattern): LocalPoint[] {
  const path = new PathBuilder(hold.fix);
  path.trackDeg = hold.inboundCourseDeg;
  addCircuit(path, hold);
  return path.takePoints();
}

/** Flies the entry from the holding fix to `exitPoint`, which lies on the inbound course. */
export function addHoldEntry(
  path: PathBuilder,
  hold: HoldPattern,
  exitPoint: LocalPoint,
): HoldEntry {
  const { fix, inboundCourseDeg, turnDirection, legLengthNm } = hold;
  path.addLine(fix);
  path.trackDeg ??= inboundCourseDeg;
  const entry = getHoldEntry({ ...hold, headingDeg: path.trackDeg });
  if (entry === 'direct') {
    addCircuit(path, { ...hold, fix: exitPoint });
    return entry;
  }
  const oppositeDirection = turnDirection === 'right' ? 'left' : 'right';
  path.addDirect(movePoint(exitPoint, computeEntryHeadingDeg(hold, entry), legLengthNm * 1.1));
  path.addDirect(
    movePoint(exitPoint, inboundCourseDeg, -legLengthNm * (entry === 'teardrop' ? 0.5 : 0.15)),
    entry === 'teardrop' ? turnDirection : oppositeDirection,
    computeHoldRadiusNm(hold),
  );
  path.addLine(exitPoint);
  return entry;
}

/** `turnDirection` is that of the 180 degree turn, and `offsetCourseDeg` the leg before it. */
export function computeOutboundCourseDeg(
  offsetCourseDeg: number,
  turnDirection: TurnDirection,
): number {
  return offsetCourseDeg + getTurnSign(turnDirection) * PROCEDURE_TURN_OFFSET_DEG;
}

interface ProcedureTurn {
  fix: LocalPoint;
  offsetCourseDeg: number;
  turnDirection: TurnDirection;
  outboundLengthNm: number;
}

/** The 45/180 turn, up to the intercept of the inbound course. */
export function addProcedureTurn(path: PathBuilder, turn: ProcedureTurn): void {
  const { fix, offsetCourseDeg, turnDirection, outboundLengthNm } = turn;
  const outboundCourseDeg = computeOutboundCourseDeg(offsetCourseDeg, turnDirection);
  path.addLine(fix);
  path.addDirect(movePoint(fix, outboundCourseDeg, outboundLengthNm));
  path.trackDeg = offsetCourseDeg;
  path.addStraight(PROCEDURE_TURN_LEG_NM);
  path.addTurn(offsetCourseDeg + 180, turnDirection);
  path.addStraight(path.computeDistanceToCourseNm(fix, outboundCourseDeg));
}
