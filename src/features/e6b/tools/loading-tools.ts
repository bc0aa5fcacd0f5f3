import {
  checkEnvelope,
  computeCgShiftIn,
  computeWeightAndBalance,
  computeWeightToShiftLb,
  formatDecimal,
  formatNumber,
  formatTerm,
  type CgLimits,
  type EnvelopeStatus,
  type LoadItem,
} from '@/aviation';
import { findPerformance } from '@/content/performance';
import type { Loading } from '@/content/performance-schema';
import { AIRCRAFT } from '@/features/aircraft';

import { defineCalculator, type Calculator, type Solution, type Tool } from '../tool';
import { createArmInput, createLoadInput, createTotalWeightInput, defineInputKind } from './inputs';

const STATUS_LABELS: Record<EnvelopeStatus, string> = {
  within: 'Within',
  overweight: 'Too heavy',
  forward: 'Too far forward',
  aft: 'Too far aft',
};

function solveLoading(
  items: (LoadItem & { label: string })[],
  envelope: readonly CgLimits[],
): Solution {
  const balance = computeWeightAndBalance(items);
  const status = checkEnvelope(envelope, balance);
  const cg = `${formatDecimal(balance.cgIn, 2)} in`;
  return {
    results: [
      { label: 'Weight', value: `${formatDecimal(balance.weightLb)} lb` },
      { label: 'CG', value: cg },
      {
        label: 'Limits',
        value: STATUS_LABELS[status],
        tone: status === 'within' ? 'success' : 'danger',
      },
    ],
    steps: [
      ...items
        .filter(({ weightLb }) => weightLb > 0)
        .map(({ label, weightLb, armIn }) => ({
          formula: `${label}: moment = weight × arm`,
          working: `${formatNumber(weightLb)} × ${formatNumber(armIn)} = ${formatDecimal(weightLb * armIn)} lb-in`,
        })),
      {
        formula: 'CG = total moment ÷ total weight',
        working: `${formatDecimal(balance.momentLbIn)} ÷ ${formatNumber(balance.weightLb)} = ${cg}`,
      },
    ],
    diagram: {
      kind: 'envelope',
      envelope,
      point: { weightLb: balance.weightLb, armIn: balance.cgIn },
      isWithin: status === 'within',
    },
  };
}

const anyAircraftCalculator = defineCalculator({
  label: 'Any aircraft',
  note: 'Enter the weights, arms and limits from your handbook or test question. Aviation gasoline weighs 6 lb a gallon.',
  inputs: {
    emptyLb: createTotalWeightInput('Empty weight', '1,495'),
    emptyArmIn: createArmInput('Empty arm', 39),
    frontLb: createLoadInput('Front seats', 380),
    frontArmIn: createArmInput('Front arm', 37),
    rearLb: createLoadInput('Rear seats', 150),
    rearArmIn: createArmInput('Rear arm', 73),
    fuelLb: createLoadInput('Fuel', 180),
    fuelArmIn: createArmInput('Fuel arm', 48),
    baggageLb: createLoadInput('Baggage', 30),
    baggageArmIn: createArmInput('Baggage arm', 95),
    forwardIn: createArmInput('Forward limit', 38.5),
    aftIn: createArmInput('Aft limit', 47.3),
    maxWeightLb: createTotalWeightInput('Maximum weight', '2,300'),
  },
  solve({ forwardIn, aftIn, maxWeightLb, ...load }) {
    if (forwardIn >= aftIn)
      return { errorMessage: 'Forward limit must be less than the aft limit.' };
    return solveLoading(
      [
        { label: 'Empty aircraft', weightLb: load.emptyLb, armIn: load.emptyArmIn },
        { label: 'Front seats', weightLb: load.frontLb, armIn: load.frontArmIn },
        { label: 'Rear seats', weightLb: load.rearLb, armIn: load.rearArmIn },
        { label: 'Fuel', weightLb: load.fuelLb, armIn: load.fuelArmIn },
        { label: 'Baggage', weightLb: load.baggageLb, armIn: load.baggageArmIn },
      ],
      [Math.min(load.emptyLb, maxWeightLb), maxWeightLb].map((weightLb) => ({
        weightLb,
        forwardIn,
        aftIn,
      })),
    );
  },
});

function createAircraftCalculator(
  name: string,
  loading: Loading,
  usableFuelGal: number,
): Calculator {
  const { stations, envelope, sampleEmpty } = loading;
  const stationInputs = stations.map(({ label }, index) => [
    label,
    createLoadInput(label, index === 0 ? 170 : 0),
  ]);
  return {
    label: name,
    note: 'Take the empty weight and arm from your aircraft’s own records. Only maximum weight and longitudinal CG are checked.',
    inputs: {
      emptyLb: createTotalWeightInput('Empty weight', sampleEmpty?.weightLb ?? ''),
      emptyArmIn: createArmInput('Empty arm', sampleEmpty?.armIn ?? ''),
      ...Object.fromEntries(stationInputs),
      fuelGal: defineInputKind('gal', 0, usableFuelGal)('Fuel', usableFuelGal),
    },
    emptyDiagram: { kind: 'envelope', envelope },
    solve: ({ emptyLb = 0, emptyArmIn = 0, fuelGal = 0, ...weightsByStation }) =>
      solveLoading(
        [
          { label: 'Empty aircraft', weightLb: emptyLb, armIn: emptyArmIn },
          ...stations.map((station) => ({
            ...station,
            weightLb: weightsByStation[station.label] ?? 0,
          })),
          {
            label: `Fuel at ${loading.fuelLbPerGal} lb a gallon`,
            weightLb: fuelGal * loading.fuelLbPerGal,
            armIn: loading.fuelArmIn,
          },
        ],
        envelope,
      ),
  };
}

const aircraftCalculators = AIRCRAFT.flatMap(({ id, name }) => {
  const { loading, usableFuelGal } = findPerformance(id) ?? {};
  return loading && usableFuelGal ? [createAircraftCalculator(name, loading, usableFuelGal)] : [];
});

const shiftInputs = {
  totalWeightLb: createTotalWeightInput('Total weight', '4,709'),
  fromArmIn: createArmInput('From station', 246),
  toArmIn: createArmInput('To station', 118),
};

function createShiftOutput(shiftedWeightLb: number, cgShiftIn: number): Omit<Solution, 'steps'> {
  const isAft = cgShiftIn > 0;
  const loadLabel = `${formatNumber(shiftedWeightLb, 1)} lb`;
  const cgLabel = `${formatDecimal(Math.abs(cgShiftIn), 2)} in ${isAft ? 'aft' : 'forward'}`;
  return {
    results: [
      { label: 'Move', value: loadLabel },
      { label: 'CG moves', value: cgLabel },
    ],
    diagram: { kind: 'weightShift', isAft, loadLabel, cgLabel },
  };
}

const cgShiftCalculator = defineCalculator({
  label: 'CG change',
  inputs: { shiftedWeightLb: createLoadInput('Weight moved', 50), ...shiftInputs },
  solve({ shiftedWeightLb, totalWeightLb, fromArmIn, toArmIn }) {
    if (shiftedWeightLb >= totalWeightLb)
      return { errorMessage: 'Weight moved must be less than the total weight.' };
    const cgShiftIn = computeCgShiftIn({
      shiftedWeightLb,
      totalWeightLb,
      distanceIn: toArmIn - fromArmIn,
    });
    return {
      ...createShiftOutput(shiftedWeightLb, cgShiftIn),
      steps: [
        {
          formula: 'CG change = weight moved × distance ÷ total weight',
          working: `${formatNumber(shiftedWeightLb)} × (${formatNumber(toArmIn)} ${formatTerm(-fromArmIn)}) ÷ ${formatNumber(totalWeightLb)} = ${formatDecimal(cgShiftIn, 2)} in`,
        },
      ],
    };
  },
});

const weightToShiftCalculator = defineCalculator({
  label: 'Weight to move',
  inputs: { cgShiftIn: defineInputKind('in', 0.01, 100)('CG change', 2), ...shiftInputs },
  solve({ cgShiftIn, totalWeightLb, fromArmIn, toArmIn }) {
    const distanceIn = toArmIn - fromArmIn;
    if (Math.abs(distanceIn) <= cgShiftIn)
      return { errorMessage: 'The stations must be farther apart than the CG change.' };
    const shiftedWeightLb = computeWeightToShiftLb({ cgShiftIn, totalWeightLb, distanceIn });
    return {
      ...createShiftOutput(shiftedWeightLb, cgShiftIn * Math.sign(distanceIn)),
      steps: [
        {
          formula: 'Weight to move = total weight × CG change ÷ distance',
          working: `${formatNumber(totalWeightLb)} × ${cgShiftIn} ÷ ${formatNumber(Math.abs(distanceIn))} = ${formatDecimal(shiftedWeightLb, 1)} lb`,
        },
      ],
    };
  },
});

export const LOADING_TOOLS: Tool[] = [
  {
    id: 'weight-and-balance',
    title: 'Weight and balance',
    icon: 'balance-scale',
    calculators: [anyAircraftCalculator, ...aircraftCalculators],
  },
  {
    id: 'weight-shift',
    title: 'Weight shift',
    icon: 'luggage',
    calculators: [cgShiftCalculator, weightToShiftCalculator],
  },
];
