import { isTypedStepCorrect } from './grade-typed-step';

function gradeStep(typedText, printedStep) {
  const [action, response, detail] = printedStep.split(' | ');
  return isTypedStepCorrect(typedText, { action, response, detail });
}

it.each([
  ['mags off', 'Magnetos | OFF'],
  ['mags off', 'Ignition | OFF'],
  ['mixture ICO', 'Mixture | IDLE CUTOFF'],
  ['mix cut-off', 'Mixture | IDLE CUTOFF'],
  ['mixture full rich', 'Mixture | RICH'],
  ['carb heat on', 'Carburetor heat | ON'],
  ['carburator heat on', 'Carburetor heat | ON'],
  ['thorttle idle', 'Throttle | IDLE'],
  ['magnetoes off', 'Magnetos | OFF'],
  ['master switch off', 'Master | OFF | once landing is assured'],
  ['fuel shutoff off', 'Fuel shutoff valve | OFF | (out)'],
  ['fuel pump on', 'Electric fuel pump | CHECK ON'],
  ['speed 68kts', 'Airspeed | 68 KIAS'],
  ['throttle 1700', 'Throttle | 1,700 RPM'],
  ['land asap', 'Land | AS SOON AS POSSIBLE'],
  ['lower collective', 'Collective | LOWER | immediately'],
  ['Beacon ON', 'Beacon | On'],
])('accepts "%s" for %s', (typedText, printedStep) => {
  expect(gradeStep(typedText, printedStep)).toBe(true);
});

it.each([
  ['master on', 'Master | OFF'],
  ['master of', 'Master | ON'],
  ['master on off', 'Master | OFF'],
  ['master not off', 'Master | OFF'],
  ['mixture rich', 'Mixture | IDLE CUTOFF'],
  ['mixture idle', 'Mixture | IDLE CUTOFF'],
  ['airspeed 65', 'Airspeed | 68 KIAS'],
  ['airspeed 68 65', 'Airspeed | 68 KIAS'],
  ['airspeed 65', 'Airspeed | 70 KIAS | flaps up, 65 KIAS flaps down'],
  ['airspeed 82 knots', 'Airspeed | 82 MPH'],
  ['airspeed 68 mph', 'Airspeed | 68 KIAS'],
  ['fuel pump on', 'Fuel pump | OFF | (ON again if fuel flow drops to zero)'],
  ['fuel pump off', 'Fuel selector | OFF'],
  ['fuel pump off', 'Fuel shutoff valve | OFF'],
  ['cabin lights off', 'Cabin heat and air | OFF'],
  ['battery off', 'Battery and alternator | OFF'],
  ['alternator on then off', 'Alternator | OFF, THEN ON'],
  ['doors latch', 'Doors | UNLATCH'],
  ['breakers check reset', 'Circuit breakers | CHECK, DO NOT RESET'],
  ['land as soon as practical', 'Land | AS SOON AS POSSIBLE'],
  ['operative engine secure', 'Inoperative engine | SECURE'],
  ['avionics bus 2 on', 'Avionics bus 1 | ON'],
  ['off', 'Master | OFF'],
  ['', 'Master | OFF'],
])('rejects "%s" for %s', (typedText, printedStep) => {
  expect(gradeStep(typedText, printedStep)).toBe(false);
});
