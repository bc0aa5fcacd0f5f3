title: Normal landing
group: takeoffs-and-landings
order: 20
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Approach speed
        limit: +10/-5 knots
        acsCode: PA.IV.B.S7
        page: '20'
        check: {quantity: airspeedKt, reference: 65, from: start, to: flare}
      - label: Touchdown point
        limit: within 400 feet beyond
        acsCode: PA.IV.B.S10
        page: '20'
        check: {quantity: xFt, reference: 300, from: touchdown}
      - label: Alignment
        limit: no side drift
        acsCode: PA.IV.B.S10
        page: '20'
        check: {quantity: yFt, from: touchdown}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Approach speed
        limit: ±5 knots
        acsCode: CA.IV.B.S7
        page: '20'
        check: {quantity: airspeedKt, reference: 65, from: start, to: flare}
      - label: Touchdown point
        limit: within 200 feet beyond
        acsCode: CA.IV.B.S10
        page: '20'
        check: {quantity: xFt, reference: 300, from: touchdown}
      - label: Alignment
        limit: no side drift
        acsCode: CA.IV.B.S10
        page: '20'
        check: {quantity: yFt, from: touchdown}
steps:
  - text: Line up, set final flaps and trim for the handbook speed, or 1.3 Vso if none is published.
    source: {doc: FAA-H-8083-3C, locator: 9-3, keyTerms: [final flap setting]}
  - text: Work pitch and power together to keep both the descent angle and the speed steady.
    source: {doc: FAA-H-8083-3C, locator: 9-3, keyTerms: [descent angle]}
  - text: From 10 to 20 feet up, raise the nose gradually as the power comes to idle.
    source: {doc: FAA-H-8083-3C, locator: 9-8, keyTerms: [10 to 20 feet]}
  - text: Touch on the main wheels first, pointing straight down the runway.
    source: {doc: FAA-H-8083-3C, locator: 9-8, keyTerms: [main wheels touching down first]}
  - text: Let the nosewheel down, get the airplane tracking straight, and only then brake.
    source: {doc: FAA-H-8083-3C, locator: 9-9, keyTerms: [application of the brakes]}
errors:
  - text: Continuing an unstable approach
    source: {doc: FAA-H-8083-3C, locator: 9-9, keyTerms: [Unstable approach]}
  - text: Stretching the glide with elevator alone
    source: {doc: FAA-H-8083-3C, locator: 9-9, keyTerms: [using elevator alone]}
  - text: Looking too close to the nose and flaring high
    source: {doc: FAA-H-8083-3C, locator: 9-9, keyTerms: [Focusing too close]}
  - text: Braking too hard after touchdown
    source: {doc: FAA-H-8083-3C, locator: 9-9, keyTerms: [Excessive braking]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.6
    landmarks:
      - {kind: runway, xFt: 600, lengthFt: 2000}
      - {kind: marker, xFt: 300}
  previewProgress: 0.3
  start: {xFt: -1700, yFt: 0, courseDeg: 90, airspeedKt: 65, altitudeFt: 130, pitchDeg: -3}
  phases:
    - title: Final approach
      caption: Configured, trimmed and on speed, here 65 knots. Small pitch and power changes hold the path.
      keyframes:
        - {id: flare, distanceFt: 1500, altitudeFt: 15}
    - title: Round out
      caption: At 10 to 20 feet, close the throttle and ease the nose up.
      keyframes:
        - {distanceFt: 260, airspeedKt: 59, altitudeFt: 3, pitchDeg: 2}
    - title: Touchdown
      caption: Hold it off until the main wheels settle, close to stall speed.
      keyframes:
        - {id: touchdown, distanceFt: 300, airspeedKt: 48, altitudeFt: 0, pitchDeg: 8}
        - {distanceFt: 150, airspeedKt: 41, pitchDeg: 6}
    - title: Rollout
      caption: Lower the nosewheel gently, stay straight, then brake.
      keyframes:
        - {distanceFt: 120, airspeedKt: 35, pitchDeg: 0}
        - {durationSec: 7, airspeedKt: 8}
