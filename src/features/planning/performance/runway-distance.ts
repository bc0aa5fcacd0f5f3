import {
  computeDensityAltitudeFt,
  findBracket,
  formatDecimal,
  formatNumber,
  formatTerm,
} from '@/aviation';
import type { DistanceTable } from '@/content/performance-schema';
import type { WorkingStep } from '@/features/e6b';

import { ensureStep, interpolateBracket, readCell, type Lookup } from './table-lookup';

/** The handbooks publish no tailwind correction beyond this. */
const MAX_TAILWIND_KT = 10;

export interface RunwayConditions {
  pressureAltitudeFt: number;
  temperatureC: number;
  /** Negative for a tailwind. */
  headwindKt: number;
  isGrass: boolean;
}

export interface RunwayDistance {
  /** Undefined where the table has no figure. */
  groundRollFt?: number;
  obstacleFt?: number;
  steps: WorkingStep[];
  /** Why a distance is missing, or what was assumed. */
  notes: string[];
}

function lookUpColumn(
  table: DistanceTable,
  column: 'groundRollFt' | 'obstacleFt',
  altitudeFt: number,
  temperatureC: number,
): Lookup | undefined {
  const name = column === 'groundRollFt' ? 'Ground roll' : 'Over 50 ft';
  const temperatures = table.temperaturesC?.map((valueC, index) => ({ valueC, index }));
  const lookUpRow = (row: DistanceTable['rows'][number]): Lookup | undefined =>
    temperatures
      ? interpolateBracket(
          findBracket(temperatures, ({ valueC }) => valueC, temperatureC),
          ({ index }) => readCell(row[column][index]),
          `${name} at ${formatNumber(row.altitudeFt)} ft and ${formatNumber(temperatureC)} °C, between temperatures`,
        )
      : readCell(row[column][0]);
  const bracket = findBracket(table.rows, (row) => row.altitudeFt, altitudeFt);
  return ensureStep(
    interpolateBracket(
      bracket,
      lookUpRow,
      `${name} at ${formatNumber(altitudeFt)} ft, between altitudes`,
    ),
    name,
  );
}

function findMissingCorrection(
  table: DistanceTable,
  { headwindKt, isGrass }: RunwayConditions,
): string | undefined {
  if (isGrass && !table.grassPercent) return 'This table has no correction for grass.';
  if (headwindKt < 0 && !table.wind) return 'This table has no correction for a tailwind.';
  return headwindKt < -MAX_TAILWIND_KT
    ? `The table ends at a ${MAX_TAILWIND_KT} kt tailwind.`
    : undefined;
}

function computeWindFactor({ wind }: DistanceTable, headwindKt: number): Lookup {
  if (!wind || headwindKt === 0) return { value: 1, steps: [] };
  const knotsPer10Percent =
    headwindKt > 0 ? wind.headwindKtPer10Percent : wind.tailwindKtPer10Percent;
  const value = 1 - (0.1 * headwindKt) / knotsPer10Percent;
  const formula = `Wind factor: 10% for each ${knotsPer10Percent} kt of ${headwindKt > 0 ? 'headwind' : 'tailwind'}`;
  return {
    value,
    steps: [
      {
        formula,
        working: `1 ${formatTerm(-headwindKt)} ÷ ${knotsPer10Percent} × 0.1 = ${formatDecimal(value, 3)}`,
      },
    ],
  };
}

/** Never extrapolates. Below the table's lowest row or coldest column it uses those, which are longer. */
export function lookUpRunwayDistance(
  table: DistanceTable,
  conditions: RunwayConditions,
): RunwayDistance {
  const missingCorrection = findMissingCorrection(table, conditions);
  if (missingCorrection) return { steps: [], notes: [missingCorrection] };

  const actualAltitudeFt = Math.round(
    table.temperaturesC ? conditions.pressureAltitudeFt : computeDensityAltitudeFt(conditions),
  );
  const altitudeFt = Math.max(
    actualAltitudeFt,
    Math.min(...table.rows.map((row) => row.altitudeFt)),
  );
  const temperatureC = Math.max(
    conditions.temperatureC,
    Math.min(...(table.temperaturesC ?? [conditions.temperatureC])),
  );
  const groundRoll = lookUpColumn(table, 'groundRollFt', altitudeFt, temperatureC);
  const obstacle = lookUpColumn(table, 'obstacleFt', altitudeFt, temperatureC);
  const altitudeName = table.temperaturesC ? 'pressure altitude' : 'density altitude';
  const notes = [
    !(groundRoll && obstacle) &&
      `The table has no ${groundRoll ? 'distance over 50 ft' : obstacle ? 'ground roll' : 'figure'} for ${formatNumber(altitudeFt)} ft ${altitudeName} at ${formatNumber(temperatureC)} °C, and Runup never extrapolates.`,
    altitudeFt > actualAltitudeFt &&
      `The ${altitudeName} is below the table, so its lowest row is used.`,
    temperatureC > conditions.temperatureC &&
      `It is colder than the table, so its ${temperatureC} °C column is used.`,
    conditions.headwindKt > 0 &&
      !table.wind &&
      'This table has no wind correction, so the headwind is not counted.',
  ].filter((note) => note !== false);

  const windFactor = computeWindFactor(table, conditions.headwindKt);
  const grassFt = conditions.isGrass
    ? ((groundRoll?.value ?? NaN) * windFactor.value * (table.grassPercent ?? 0)) / 100
    : 0;
  const steps = [groundRoll, obstacle, (groundRoll ?? obstacle) && windFactor].flatMap(
    (lookup) => lookup?.steps ?? [],
  );
  const applyCorrections = (lookup: Lookup | undefined, name: string): number | undefined => {
    if (!lookup || Number.isNaN(grassFt)) return undefined;
    const distanceFt = Math.round(lookup.value * windFactor.value + grassFt);
    if (windFactor.value !== 1 || grassFt > 0) {
      steps.push({
        formula: `${name} × wind factor${grassFt > 0 ? `, plus ${table.grassPercent}% of the ground roll for grass` : ''}`,
        working: `${formatDecimal(lookup.value)} × ${formatNumber(windFactor.value, 3)}${grassFt > 0 ? ` + ${formatDecimal(grassFt)}` : ''} = ${formatDecimal(distanceFt)} ft`,
      });
    }
    return distanceFt;
  };
  return {
    groundRollFt: applyCorrections(groundRoll, 'Ground roll'),
    obstacleFt: applyCorrections(obstacle, 'Over 50 ft'),
    steps,
    notes,
  };
}
