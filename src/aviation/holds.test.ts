import {
  computeEntryHeadingDeg,
  getAcceptableHoldEntries,
  getHoldEntry,
  getHoldLegTimeMin,
  getMaxHoldingSpeedKt,
} from '.';

it.each([
  ['right', 50, 'teardrop'],
  ['right', 150, 'parallel'],
  ['right', 270, 'direct'],
  ['right', 340, 'direct'],
  ['left', 130, 'teardrop'],
  ['left', 30, 'parallel'],
  ['left', 200, 'direct'],
] as const)(
  'enters a 270 hold with %s turns from heading %d by %s (AIM figure 5-3-4)',
  (turnDirection, headingDeg, expected) => {
    expect(getHoldEntry({ inboundCourseDeg: 270, headingDeg, turnDirection })).toBe(expected);
  },
);

it.each([
  [267, ['teardrop', 'parallel']],
  [265, ['teardrop', 'parallel']],
  [264, ['teardrop']],
  [275, ['parallel', 'teardrop']],
  [195, ['direct', 'teardrop']],
  [194, ['direct']],
  [25, ['direct', 'parallel']],
  [26, ['direct']],
])(
  'accepts both entries only within 5 degrees of a boundary: heading %d',
  (headingDeg, expected) => {
    expect(
      getAcceptableHoldEntries({ inboundCourseDeg: 90, headingDeg, turnDirection: 'right' }),
    ).toEqual(expected);
  },
);

it.each([
  ['right', 150],
  ['left', 210],
] as const)(
  'offsets a teardrop toward the holding side with %s turns',
  (turnDirection, expected) => {
    expect(computeEntryHeadingDeg({ inboundCourseDeg: 360, turnDirection }, 'teardrop')).toBe(
      expected,
    );
  },
);

it.each([
  [6000, 1, 200],
  [6001, 1, 230],
  [14_000, 1, 230],
  [14_001, 1.5, 265],
])('limits a hold at %d ft to %d min and %d kt', (altitudeFt, expectedMin, expectedKt) => {
  expect([getHoldLegTimeMin(altitudeFt), getMaxHoldingSpeedKt(altitudeFt)]).toEqual([
    expectedMin,
    expectedKt,
  ]);
});
