title: Accelerated stall
group: commercial
order: 260
standards:
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Coordinated turn
        limit: 45° bank
        acsCode: CA.VII.D.S5
        page: '49'
        check: {quantity: bankDeg, from: banked, to: warning}
      - label: Height
        limit: no lower than 3,000 feet
        acsCode: CA.VII.D.S2
        page: '48'
        check: {quantity: altitudeFt, from: start, to: end}
steps:
  - text: Start level with the flaps up, at or below maneuvering speed.
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: [wing flaps in the extended position]}
  - text: Roll into a coordinated, level turn at 45° of bank.
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: [level-flight 45° turn]}
  - text: Pull smoothly and firmly until the first sign of a stall.
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: ['smoothly, firmly, and progressively']}
  - text: Push to end the warning, level the wings with coordinated controls, and adjust the power.
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: [forward elevator pressure]}
errors:
  - text: Entering above maneuvering speed
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: [design maneuvering speed]}
  - text: Practicing with the flaps down
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: [lower design G-load]}
  - text: Stalling with the ball off center
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: [not properly coordinated]}
  - text: Delaying the recovery, which risks a spin
    source: {doc: FAA-H-8083-3C, locator: 5-19, keyTerms: [immediate recovery]}
flight:
  aircraft: single
  scene:
    view: aloft
    screenCount: 1.3
  previewProgress: 0.5
  start: {xFt: 0, yFt: 0, courseDeg: 110, airspeedKt: 85, altitudeFt: 4000, pitchDeg: 3, bankDeg: 0}
  phases:
    - title: Set up
      caption: Flaps up, level, and below maneuvering speed.
      keyframes:
        - {durationSec: 5, airspeedKt: 80}
    - title: Roll to 45°
      caption: Enter a level, coordinated turn.
      keyframes:
        - {durationSec: 3, airspeedKt: 77, pitchDeg: 5, bankDeg: -45}
        - {id: banked, durationSec: 1}
    - title: Pull
      caption: Add back pressure firmly. The warning comes well above the wings-level stall speed.
      keyframes:
        - {durationSec: 3.5, airspeedKt: 62, pitchDeg: 11}
        - {id: warning, durationSec: 0.5, airspeedKt: 60, pitchDeg: 12}
        - {durationSec: 0.3}
    - title: Recover
      caption: At the first cue, release the pressure, then level the wings and add power.
      keyframes:
        - {durationSec: 1.5, airspeedKt: 62, altitudeFt: 3985, pitchDeg: -3}
        - {durationSec: 2.5, airspeedKt: 70, altitudeFt: 3945, pitchDeg: -1, bankDeg: 0}
        - {durationSec: 5, airspeedKt: 76, altitudeFt: 3980, pitchDeg: 7}
