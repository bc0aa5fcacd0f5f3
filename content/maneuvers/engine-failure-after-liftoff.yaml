title: Engine failure after liftoff
group: multiengine
order: 280
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Heading
        limit: ±10°
        acsCode: PA.IX.F.S9
        page: '56'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
      - label: Airspeed, Vyse
        limit: ±5 knots
        acsCode: PA.IX.F.S9
        page: '56'
        check: {quantity: airspeedKt, reference: 88, from: failed, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Heading
        limit: ±10°
        acsCode: CA.IX.F.S9
        page: '57'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
      - label: Airspeed, Vyse
        limit: ±5 knots
        acsCode: CA.IX.F.S9
        page: '57'
        check: {quantity: airspeedKt, reference: 88, from: failed, to: end}
steps:
  - text: If the gear is still selected down, close both throttles and land ahead. If it is up but the airplane cannot climb on one engine, keep control and land ahead too.
    source: {doc: FAA-H-8083-3C, locator: 13-30, keyTerms: [close both throttles]}
  - text: To continue, stop the yaw with rudder first, bank toward the good engine and pitch for Vyse.
    source: {doc: FAA-H-8083-3C, locator: 13-31, keyTerms: [STOPPING THE YAW]}
  - text: Set takeoff power and retract flaps and gear. Identify the failed engine, verify it with its throttle, and feather it.
    source: {doc: FAA-H-8083-3C, locator: 13-31, keyTerms: ['identify, verify, and feather']}
  - text: Reduce the bank to about 2° and climb to 400 feet AGL or more before turning back.
    source: {doc: FAA-H-8083-3C, locator: 13-32, keyTerms: [at least 400 feet AGL]}
errors:
  - text: Fighting the roll with aileron before rudder
    source: {doc: FAA-H-8083-3C, locator: 13-31, keyTerms: [aileron without first applying rudder]}
  - text: Identifying the engine from the gauges alone
    source: {doc: FAA-H-8083-3C, locator: 13-31, keyTerms: [not the engine gauges]}
  - text: Trading speed for a climb that the airplane cannot make
    source: {doc: FAA-H-8083-3C, locator: 13-30, keyTerms: [bleeding off airspeed]}
  - text: Rushing the checklist and moving the wrong control
    source: {doc: FAA-H-8083-3C, locator: 13-32, keyTerms: [procedure is rushed]}
flight:
  aircraft: twin
  scene:
    view: side
    screenCount: 3
    landmarks:
      - {kind: runway, xFt: 300, lengthFt: 1800}
  previewProgress: 0.45
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 85, altitudeFt: 30, pitchDeg: 10, bankDeg: 0, headingDeg: 90}
  phases:
    - title: Climb out
      caption: Positive rate, gear selected up, both engines pulling.
      keyframes:
        - {durationSec: 6, airspeedKt: 90, altitudeFt: 150}
    - title: Control
      caption: The left engine fails. Stop the yaw with right rudder, bank right and lower the nose.
      keyframes:
        - {id: failed, durationSec: 1.5, airspeedKt: 87, altitudeFt: 170, pitchDeg: 8, bankDeg: -5, headingDeg: 83}
        - {durationSec: 2, airspeedKt: 86, altitudeFt: 178, pitchDeg: 5, bankDeg: 6, headingDeg: 88}
        - {durationSec: 2.5, airspeedKt: 88, altitudeFt: 180, headingDeg: 90}
    - title: Configuration
      caption: Vyse, takeoff power, flaps and gear up. Identify, verify, feather.
      keyframes:
        - {durationSec: 8, altitudeFt: 184, bankDeg: 4}
    - title: Climb
      caption: About 2° of bank toward the good engine. Climb straight ahead, then run the checklist.
      keyframes:
        - {durationSec: 10, altitudeFt: 225, pitchDeg: 6, bankDeg: 2}
