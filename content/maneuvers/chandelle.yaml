title: Chandelle
group: commercial
order: 210
standards:
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Bank, first 90°
        limit: approximately 30°
        acsCode: CA.V.C.S4
        page: '38'
        check: {quantity: bankDeg, from: banked, to: halfway}
      - label: Rollout at 180°
        limit: ±10°
        acsCode: CA.V.C.S7
        page: '38'
        check: {quantity: headingDeg, reference: 270, from: rollout}
      - label: Height
        limit: no lower than 1,500 feet
        acsCode: CA.V.C.S2
        page: '38'
        check: {quantity: altitudeFt, from: start, to: end}
steps:
  - text: Clear the area and, with gear and flaps up, settle at the recommended entry speed.
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [UP position]}
  - text: Roll to 30° of bank, then add power and raise the nose steadily so that pitch peaks at the 90° point.
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [generally 30°]}
  - text: Hold that pitch and roll out at an even rate, reaching wings level at 180°.
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [constant rate rollout]}
  - text: Hold the attitude for a moment just above the stall, then return to level flight.
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [held momentarily]}
errors:
  - text: Too little bank, so that you stall before 180°
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [too shallow resulting in a stall]}
  - text: Too much bank, which wastes the climb
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [Initial bank is too steep]}
  - text: Raising the nose further in the second 90°
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [pitch attitude to increase]}
  - text: Reaching wings level early
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [Leveling the wings prior]}
flight:
  aircraft: single
  scene:
    view: aloft
  previewProgress: 0.66
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 105, altitudeFt: 3000, pitchDeg: 1, bankDeg: 0}
  phases:
    - title: Roll to 30°
      caption: From level flight at entry speed, set the bank first.
      keyframes:
        - {durationSec: 7}
        - {id: banked, durationSec: 2.5, bankDeg: -30}
    - title: First 90°
      caption: Constant bank, increasing pitch. Add power as the nose rises.
      keyframes:
        - {turnDeg: -40, airspeedKt: 96, altitudeFt: 3060, pitchDeg: 9}
        - {id: halfway, turnDeg: -42.8, airspeedKt: 79, altitudeFt: 3200, pitchDeg: 16}
    - title: Second 90°
      caption: Constant pitch, decreasing bank, and more and more right rudder.
      keyframes:
        - {turnDeg: -62, airspeedKt: 63, altitudeFt: 3390, bankDeg: -15}
        - {id: rollout, turnDeg: -28, airspeedKt: 52, altitudeFt: 3520, bankDeg: 0}
    - title: Hold and recover
      caption: Wings level just above the stall. Then lower the nose without losing height.
      keyframes:
        - {durationSec: 2, altitudeFt: 3535}
        - {durationSec: 8, airspeedKt: 72, altitudeFt: 3545, pitchDeg: 3}
