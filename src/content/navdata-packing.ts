import type { AirportProcedures, Approach, Fix, Leg } from './navdata-schema';

// Rows drop their trailing absent values, so the most common fields come first.
const FIX_FIELDS = ['ident', 'kind', 'lat', 'lon', 'name', 'frequency', 'variationDeg'] as const;
const LEG_FIELDS = [
  'pathTerminator',
  'fix',
  'minAltitudeFt',
  'role',
  'courseDeg',
  'distanceNm',
  'turnDirection',
  'maxAltitudeFt',
  'durationMin',
  'verticalAngleDeg',
  'navaid',
  'navaidRadialDeg',
  'navaidDistanceNm',
  'maxSpeedKt',
  'arcCenter',
] as const;

/** Field values in the order of a field list, with the empty string for an absent one. */
type Row = (string | number)[];

/** A leg whose fixes are indexes into the airport's fix table. */
type IndexedLeg = Omit<Leg, 'fix' | 'navaid' | 'arcCenter'> &
  Partial<Record<'fix' | 'navaid' | 'arcCenter', number>>;

interface PackedApproach extends Omit<Approach, 'transitions' | 'finalLegs' | 'missedLegs'> {
  transitions: [name: string, legs: Row[]][];
  finalLegs: Row[];
  missedLegs: Row[];
}

export interface PackedProcedures {
  variationDeg: number;
  fixes: Row[];
  approaches: PackedApproach[];
}

function packRow<Field extends string>(
  value: Partial<Record<Field, string | number>>,
  fields: readonly Field[],
): Row {
  const row: Row = fields.map((field) => value[field] ?? '');
  while (row.at(-1) === '') row.pop();
  return row;
}

function unpackRow<Value>(row: Row, fields: readonly (keyof Value)[]): Value {
  const entries = row.map((value, fieldIndex) => [fields[fieldIndex], value]);
  return Object.fromEntries(entries.filter(([, value]) => value !== '')) as Value;
}

export function packProcedures({ variationDeg, approaches }: AirportProcedures): PackedProcedures {
  const fixIndexes = new Map<Fix, number>();

  function registerFix(fix: Fix | undefined): number | undefined {
    if (fix && !fixIndexes.has(fix)) fixIndexes.set(fix, fixIndexes.size);
    return fix && fixIndexes.get(fix);
  }

  function packLeg(leg: Leg): Row {
    const indexedLeg: IndexedLeg = {
      ...leg,
      fix: registerFix(leg.fix),
      navaid: registerFix(leg.navaid),
      arcCenter: registerFix(leg.arcCenter),
    };
    return packRow(indexedLeg, LEG_FIELDS);
  }

  const packedApproaches = approaches.map((approach): PackedApproach => ({
    ...approach,
    transitions: approach.transitions.map(({ name, legs }) => [name, legs.map(packLeg)]),
    finalLegs: approach.finalLegs.map(packLeg),
    missedLegs: approach.missedLegs.map(packLeg),
  }));
  const fixes = [...fixIndexes.keys()].map((fix) => packRow(fix, FIX_FIELDS));
  return { variationDeg, fixes, approaches: packedApproaches };
}

export function unpackProcedures(packed: PackedProcedures): AirportProcedures {
  const fixes = packed.fixes.map((row) => unpackRow<Fix>(row, FIX_FIELDS));

  function findFix(fixIndex: number | undefined): Fix | undefined {
    return fixIndex === undefined ? undefined : fixes[fixIndex];
  }

  function unpackLeg(row: Row): Leg {
    const leg = unpackRow<IndexedLeg>(row, LEG_FIELDS);
    return {
      ...leg,
      fix: findFix(leg.fix),
      navaid: findFix(leg.navaid),
      arcCenter: findFix(leg.arcCenter),
    };
  }

  return {
    variationDeg: packed.variationDeg,
    approaches: packed.approaches.map((approach) => ({
      ...approach,
      transitions: approach.transitions.map(([name, rows]) => ({
        name,
        legs: rows.map(unpackLeg),
      })),
      finalLegs: approach.finalLegs.map(unpackLeg),
      missedLegs: approach.missedLegs.map(unpackLeg),
    })),
  };
}
