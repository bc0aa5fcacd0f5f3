import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { renderApp } from '@/testing/render-app';

import { evaluateCalculator, type InputTexts } from './evaluate-calculator';
import { TOOLS } from './catalog';

function evaluateTool(toolId: string, texts: InputTexts, calculatorIndex = 0) {
  const calculator = TOOLS.find(({ id }) => id === toolId)?.calculators[calculatorIndex];
  if (!calculator) throw new Error(`Tool ${toolId} has no calculator ${calculatorIndex}`);
  const { outcome } = evaluateCalculator(calculator, texts);
  return 'errorMessage' in outcome
    ? outcome.errorMessage
    : outcome.results.map(({ value }) => value);
}

it('has 17 tools', () => {
  expect(TOOLS).toHaveLength(17);
});

it.each([
  [
    'heading',
    { trueCourseDeg: '90', trueAirspeedKt: '120', windDirectionDeg: '45', windSpeedKt: '40' },
    ['076°', '88 kt', '−14°'],
  ],
  [
    'runway-wind',
    { runwayNumber: '17', windDirectionDeg: '140', windSpeedKt: '25' },
    ['21.7 kt', '12.5 kt left'],
  ],
  ['pressure-altitude', { elevationFt: '0', altimeterInHg: '29.70' }, ['205 ft']],
  ['time-speed-distance', { distanceNm: '400', groundSpeedKt: '100' }, ['4 h 0 min']],
  [
    'weight-shift',
    { shiftedWeightLb: '50', totalWeightLb: '4709', fromArmIn: '246', toArmIn: '118' },
    ['50 lb', '1.36 in forward'],
  ],
  ['conversion', { amount: '1' }, ['1.15 SM', '1.85 km']],
])('gives the published result in %s', (toolId, texts, expectedResults) => {
  expect(evaluateTool(toolId, texts)).toEqual(expectedResults);
});

it('accepts a thousands separator', () => {
  expect(
    evaluateTool('time-speed-distance', { distanceNm: '5,500', groundSpeedKt: '550' }),
  ).toEqual(['10 h 0 min']);
});

it('reads 1:30 as 90 minutes', () => {
  expect(evaluateTool('fuel', { fuelFlowGph: '10', timeMin: '1:30' })).toEqual(['15.0 gal']);
});

it('names a value that is out of range', () => {
  expect(evaluateTool('pressure-altitude', { altimeterInHg: '2992' })).toBe(
    'Altimeter must be from 25 to 33 inHg.',
  );
});

it('explains a wind that makes the course impossible', () => {
  expect(evaluateTool('heading', { trueAirspeedKt: '20' })).toMatch(/too strong/);
});

it('never shows NaN or infinity for inputs within range', () => {
  for (const calculator of TOOLS.flatMap(({ calculators }) => calculators)) {
    const textsByKey = Object.entries(calculator.inputs).map(([key, { min, max }]) => [
      key,
      fc
        .oneof(fc.constantFrom(min, max), fc.integer({ min: Math.ceil(min), max: Math.floor(max) }))
        .map(String),
    ]);
    fc.assert(
      fc.property(fc.record<InputTexts>(Object.fromEntries(textsByKey)), (texts) => {
        expect(JSON.stringify(evaluateCalculator(calculator, texts))).not.toMatch(
          /NaN|Infinity|∞|null/,
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  }
});

it('updates the result and the math as the user types', async () => {
  await renderApp({ route: 'E6bTool', params: { toolId: 'fuel' } });
  fireEvent.changeText(await screen.findByDisplayValue('8.5'), '10');
  expect(await screen.findByText('10 × 90 ÷ 60 = 15.0 gal')).toBeOnTheScreen();
});
