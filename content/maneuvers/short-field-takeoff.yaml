title: Short-field takeoff
group: takeoffs-and-landings
order: 30
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Vx, to the obstacle
        limit: +10/-5 knots
        acsCode: PA.IV.E.S10
        page: '24'
        check: {quantity: airspeedKt, reference: 60, from: vx, to: clear}
      - label: Vy, after it
        limit: +10/-5 knots
        acsCode: PA.IV.E.S13
        page: '24'
        check: {quantity: airspeedKt, reference: 74, from: vy, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Vx, to the obstacle
        limit: ±5 knots
        acsCode: CA.IV.E.S10
        page: '24'
        check: {quantity: airspeedKt, reference: 60, from: vx, to: clear}
      - label: Vy, after it
        limit: ±5 knots
        acsCode: CA.IV.E.S13
        page: '24'
        check: {quantity: airspeedKt, reference: 74, from: vy, to: end}
steps:
  - text: Set the flaps that the handbook calls for and line up with no runway behind you.
    source: {doc: FAA-H-8083-3C, locator: 6-11, keyTerms: [very beginning of the takeoff area]}
  - text: Apply takeoff power without hesitating and leave the elevator near neutral while you accelerate.
    source: {doc: FAA-H-8083-3C, locator: 6-11, keyTerms: [minimum drag]}
  - text: Rotate near Vx and hold that speed until past the obstacle, or 50 feet up if there is none.
    source: {doc: FAA-H-8083-3C, locator: 6-12, keyTerms: [at least 50 feet]}
  - text: Lower the nose to Vy. Once it is steady, raise the gear, and the flaps a notch at a time.
    source: {doc: FAA-H-8083-3C, locator: 6-12, keyTerms: [raise the flaps in increments]}
errors:
  - text: Leaving usable runway behind you
    source: {doc: FAA-H-8083-3C, locator: 6-12, keyTerms: [all available runway]}
  - text: Lifting off early, which adds drag
    source: {doc: FAA-H-8083-3C, locator: 6-12, keyTerms: [Premature lift-off]}
  - text: Wandering off Vx
    source: {doc: FAA-H-8083-3C, locator: 6-12, keyTerms: [attain/maintain VX]}
  - text: Raising gear or flaps too soon
    source: {doc: FAA-H-8083-3C, locator: 6-12, keyTerms: [Premature retraction]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.4
    landmarks:
      - {kind: runway, xFt: 560, lengthFt: 1300}
      - {kind: trees, xFt: 1620, heightFt: 50}
  previewProgress: 0.74
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 0, altitudeFt: 0, pitchDeg: 0}
  phases:
    - title: Brakes and power
      caption: Start at the very end. Set full power against the brakes and check it.
      keyframes:
        - {durationSec: 4}
    - title: Takeoff roll
      caption: Release the brakes and roll in a low-drag attitude.
      keyframes:
        - {durationSec: 12, airspeedKt: 50}
        - {durationSec: 2, airspeedKt: 56, pitchDeg: 8}
    - title: Climb at Vx
      caption: Rotate firmly and hold Vx, here 60 knots, until the obstacle is behind you.
      keyframes:
        - {id: vx, durationSec: 2, airspeedKt: 60, altitudeFt: 10, pitchDeg: 12}
        - {id: clear, durationSec: 8, altitudeFt: 100}
    - title: Accelerate to Vy
      caption: Lower the nose for Vy, then raise the flaps in stages.
      keyframes:
        - {id: vy, durationSec: 5, airspeedKt: 74, altitudeFt: 130, pitchDeg: 8}
        - {durationSec: 4, altitudeFt: 175, pitchDeg: 9}
