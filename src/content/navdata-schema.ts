import { hashText } from '@/utils/hash-text';

const SHARD_COUNT = 12;

export const NAVDATA_INDEX_NAME = 'navdata/index';
export const NAVDATA_WAYPOINTS_NAME = 'navdata/waypoints';

export interface NavdataIndex {
  /** The AIRAC cycle, such as `2604`. */
  cycle: string;
  /** As the CIFP header prints it, such as `16 APR 2026`. */
  effectiveDate: string;
  /** By `Airport.faaId`. */
  approachCounts: Record<string, number>;
}

export type FixKind = 'fix' | 'runway' | 'vor' | 'dme' | 'ndb' | 'localizer';

export interface Fix {
  ident: string;
  kind: FixKind;
  lat: number;
  lon: number;
  /** Navaids only. */
  name?: string;
  /** In kHz for an NDB, otherwise in MHz. */
  frequency?: number;
  /** The station declination, east positive. Radials are measured from it. */
  variationDeg?: number;
}

/** The ARINC 424 leg types that the FAA uses in approaches, with their sibling types. */
export const PATH_TERMINATORS = [
  ...['IF', 'TF', 'CF', 'DF', 'AF', 'RF', 'PI', 'HA', 'HF', 'HM', 'FA', 'FC', 'FD', 'FM'],
  ...['CA', 'CD', 'CI', 'CR', 'VA', 'VD', 'VI', 'VM', 'VR'],
] as const;

type PathTerminator = (typeof PATH_TERMINATORS)[number];
export type FixRole = 'IAF' | 'IF' | 'FAF' | 'MAP';

export interface Leg {
  pathTerminator: PathTerminator;
  fix?: Fix;
  minAltitudeFt?: number;
  role?: FixRole;
  /** Magnetic. Inbound for a hold, the 45 degree leg for a procedure turn. */
  courseDeg?: number;
  distanceNm?: number;
  turnDirection?: 'left' | 'right';
  maxAltitudeFt?: number;
  /** A timed hold has this instead of `distanceNm`. */
  durationMin?: number;
  /** The descent angle, positive. */
  verticalAngleDeg?: number;
  /** The station that defines the leg, and the fix's radial and distance from it. */
  navaid?: Fix;
  navaidRadialDeg?: number;
  navaidDistanceNm?: number;
  maxSpeedKt?: number;
  arcCenter?: Fix;
}

export type ApproachType =
  'ils' | 'localizer' | 'backCourse' | 'gps' | 'rnp' | 'gls' | 'vor' | 'ndb';

export interface Transition {
  name: string;
  legs: Leg[];
}

export interface Approach {
  /** The ARINC 424 identifier, such as `I01L`. */
  id: string;
  /** Derived from `id`, so a plate that combines procedures has a longer title. */
  name: string;
  type: ApproachType;
  /** Absent from a circling or point-in-space approach. */
  runwayId?: string;
  /** The lines of minima that the plate has, such as LPV. Their values are not in the CIFP. */
  serviceLevels?: string[];
  /** The highest sector of the minimum safe altitude. */
  safeAltitude?: { altitudeFt: number; radiusNm: number; centerIdent: string };
  transitions: Transition[];
  /** From the intermediate fix to the missed approach point. */
  finalLegs: Leg[];
  missedLegs: Leg[];
}

export interface AirportProcedures {
  /** The variation of record, east positive. Published courses are measured from it. */
  variationDeg: number;
  approaches: Approach[];
}

/** One line per navaid or enroute fix: `IDENT,kind,lat,lon,frequency,NAME`. Navaids come first. */
export interface WaypointIndex {
  text: string;
}

export function getProcedureShardName(faaId: string): string {
  return `navdata/approaches-${hashText(faaId) % SHARD_COUNT}`;
}
