import {
  computeArcLeadNm,
  computeGpsDeflectionDots,
  computeGpsFullScaleNm,
  computeVorIndication,
} from './radio-navigation';

it.each([
  [90, 90, 'from', 0],
  [90, 270, 'to', 0],
  [356, 360, 'from', 2],
  [4, 360, 'from', -2],
  [184, 360, 'to', 2],
  [176, 360, 'to', -2],
  [45, 360, 'from', -5],
  [90, 360, 'off', -5],
])('on radial %d with course %d shows %s and %d dots', (radialDeg, courseDeg, flag, dots) => {
  expect(computeVorIndication(radialDeg, courseDeg)).toEqual({ flag, deflectionDots: dots });
});

it.each([
  [90, 0.5],
  [150, 0.5],
  [300, 1],
])('leads an arc at %d kt by %d NM', (groundSpeedKt, expectedNm) => {
  expect(computeArcLeadNm(groundSpeedKt)).toBe(expectedNm);
});

it.each([
  [31, 26, 5],
  [29, 24, 1],
  [7, 2, 1],
  [6, 1, 0.65],
  [5, 0, 0.3],
  [2, -3, 0.3],
])(
  'scales the CDI %d NM from the airport and %d NM from the final fix to %d NM (AIM 1-1-17)',
  (distanceToAirportNm, distanceToFinalFixNm, expectedNm) => {
    expect(computeGpsFullScaleNm({ distanceToAirportNm, distanceToFinalFixNm })).toBeCloseTo(
      expectedNm,
    );
  },
);

it('moves the GPS needle left when the aircraft is right of the course', () => {
  expect(computeGpsDeflectionDots(0.15, 0.3)).toBe(-2.5);
});
