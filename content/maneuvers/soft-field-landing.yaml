title: Soft-field landing
group: takeoffs-and-landings
order: 60
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Approach speed
        limit: +10/-5 knots
        acsCode: PA.IV.D.S7
        page: '23'
        check: {quantity: airspeedKt, reference: 61, from: start, to: flare}
      - label: Alignment
        limit: no side drift
        acsCode: PA.IV.D.S10
        page: '23'
        check: {quantity: yFt, from: touchdown}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Approach speed
        limit: ±5 knots
        acsCode: CA.IV.D.S7
        page: '23'
        check: {quantity: airspeedKt, reference: 61, from: start, to: flare}
      - label: Alignment
        limit: no side drift
        acsCode: CA.IV.D.S10
        page: '23'
        check: {quantity: yFt, from: touchdown}
steps:
  - text: Use flaps and the short-field approach speed. A steep path is needed only for obstacles.
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [final-approach airspeed]}
  - text: Carry some power into the level-off and let the speed bleed away 1 to 2 feet up.
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [1 to 2 feet]}
  - text: Touch down nose high and as slowly as you can.
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [lowest possible airspeed]}
  - text: Hold the nosewheel off, lower it gently, and avoid the brakes. Add power if you start to stick.
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [use of brakes]}
errors:
  - text: Sinking too fast on final
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [Excessive descent rate]}
  - text: Rounding out too high
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [Round out too high]}
  - text: Mishandling the power in the flare
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [Poor power management]}
  - text: Letting the nosewheel drop
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [Allowing the nose-wheel]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.6
    landmarks:
      - {kind: turf, xFt: 600, lengthFt: 1900}
  previewProgress: 0.56
  start: {xFt: -1300, yFt: 0, courseDeg: 90, airspeedKt: 61, altitudeFt: 105, pitchDeg: -3}
  phases:
    - title: Final approach
      caption: Fly a normal path with flaps at short-field speed, here 61 knots.
      keyframes:
        - {id: flare, distanceFt: 1200, altitudeFt: 12}
    - title: Hold it off
      caption: Keep a little power and float a foot or two up while the speed fades.
      keyframes:
        - {distanceFt: 200, airspeedKt: 56, altitudeFt: 2, pitchDeg: 3}
        - {distanceFt: 330, airspeedKt: 46, altitudeFt: 1, pitchDeg: 8}
    - title: Soft touchdown
      caption: The main wheels brush on while the wings still carry most of the weight.
      keyframes:
        - {id: touchdown, distanceFt: 100, airspeedKt: 43, altitudeFt: 0, pitchDeg: 9}
        - {durationSec: 4, airspeedKt: 30, pitchDeg: 8}
    - title: Nosewheel last
      caption: Ease it down, stay off the brakes and keep moving.
      keyframes:
        - {durationSec: 3, airspeedKt: 20, pitchDeg: 1}
        - {durationSec: 4, airspeedKt: 10}
