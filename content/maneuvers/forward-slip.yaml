title: Forward slip
group: takeoffs-and-landings
order: 80
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Touchdown point
        limit: within 400 feet beyond
        acsCode: PA.IV.M.S8
        page: '34'
        check: {quantity: xFt, reference: 300, from: touchdown}
      - label: Heading at touchdown
        limit: longitudinal axis aligned
        acsCode: PA.IV.M.S8
        page: '34'
        check: {quantity: headingDeg, reference: 90, from: touchdown}
      - label: Ground track
        limit: aligned with the runway center
        acsCode: PA.IV.M.S9
        page: '34'
        check: {quantity: yFt, from: start, to: end}
steps:
  - text: Abeam the landing point, close the throttle. The flaps usually stay up.
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [reducing power to idle]}
  - text: Slip on the straight legs if you are high, but keep the turns coordinated.
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [coordinated turn to base]}
  - text: On final, slip until you reach a normal path to the aiming point.
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [runway aiming point]}
  - text: Take the slip out as you begin the round out and land normally.
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [removes the forward slip]}
errors:
  - text: Losing the speed through poor pitch control
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [poor airspeed control]}
  - text: Reacting to an airspeed indicator that misreads in a slip
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [erroneous airspeed indications]}
  - text: Carrying power while trying to lose height
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [excess power]}
  - text: Touching down before the nose is straight
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [parallel to runway]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.4
    landmarks:
      - {kind: runway, xFt: 600, lengthFt: 1800}
      - {kind: marker, xFt: 300}
  previewProgress: 0.35
  start: {xFt: -2500, yFt: 0, courseDeg: 90, airspeedKt: 68, altitudeFt: 400, pitchDeg: -2, bankDeg: 0, headingDeg: 90}
  phases:
    - title: High on final
      caption: The throttle is closed and you are still above the path.
      keyframes:
        - {distanceFt: 500, altitudeFt: 355}
    - title: Slip
      caption: Left wing down, right rudder. The fuselage adds drag and the path steepens.
      keyframes:
        - {distanceFt: 250, altitudeFt: 320, pitchDeg: -5, bankDeg: -14, headingDeg: 112}
        - {distanceFt: 1450, altitudeFt: 50}
    - title: Straighten
      caption: As the round out begins, level the wings and line up the nose.
      keyframes:
        - {distanceFt: 280, airspeedKt: 65, altitudeFt: 14, pitchDeg: -1, bankDeg: 0, headingDeg: 90}
        - {distanceFt: 220, airspeedKt: 59, altitudeFt: 3, pitchDeg: 4}
    - title: Land
      caption: Finish with a normal touchdown on the centerline.
      keyframes:
        - {id: touchdown, distanceFt: 250, airspeedKt: 51, altitudeFt: 0, pitchDeg: 8}
        - {durationSec: 2, airspeedKt: 42, pitchDeg: 0}
        - {durationSec: 3, airspeedKt: 28}
