title: Autorotation with turns
group: performance
order: 380
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Autorotation speed
        limit: ±10 knots
        acsCode: PH.VI.C.S7
        page: '35'
        check: {quantity: airspeedKt, reference: 65, from: glide, to: flare}
      - label: Rollout height
        limit: no lower than 300 feet
        acsCode: PH.VI.C.S10
        page: '35'
        check: {quantity: altitudeFt, from: rollout}
      - label: Hover at the point
        limit: within 200 feet
        acsCode: PH.VI.C.S13
        page: '35'
        check: {quantity: xFt, from: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Autorotation speed
        limit: ±5 knots
        acsCode: CH.VI.C.S7
        page: '32'
        check: {quantity: airspeedKt, reference: 65, from: glide, to: flare}
      - label: Rollout height
        limit: no lower than 300 feet
        acsCode: CH.VI.C.S10
        page: '32'
        check: {quantity: altitudeFt, from: rollout}
      - label: Hover at the point
        limit: within 100 feet
        acsCode: CH.VI.C.S13
        page: '32'
        check: {quantity: xFt, from: end}
steps:
  - text: On downwind, abeam the spot, lower the collective and split the needles.
    source: {doc: FAA-H-8083-21B, locator: 11-6, keyTerms: [abeam the intended touchdown point]}
  - text: With the glide established, turn at 30° to 60° of bank, watching the attitude, rotor rpm and trim.
    source: {doc: FAA-H-8083-21B, locator: 11-6, keyTerms: [at least 30 degrees]}
  - text: Halfway round, look at the spot and adjust the bank to roll out on line.
    source: {doc: FAA-H-8083-21B, locator: 11-6, keyTerms: [90-degree point]}
  - text: Finish as a straight-in. If you are not aligned, on speed and within rpm limits, recover with power and go around.
    source: {doc: FAA-H-8083-21B, locator: 11-6, keyTerms: [abort the maneuver]}
errors:
  - text: Entering at the wrong height or speed
    source: {doc: FAA-H-8083-21B, locator: 11-7, keyTerms: [improper altitude or airspeed]}
  - text: Flying the turn out of trim
    source: {doc: FAA-H-8083-21B, locator: 11-7, keyTerms: [coordinated flight through]}
  - text: Letting the rotor rpm leave its range
    source: {doc: FAA-H-8083-21B, locator: 11-7, keyTerms: [rotor rpm within]}
  - text: Flaring too high or too low
    source: {doc: FAA-H-8083-21B, locator: 11-7, keyTerms: [Flaring too low or too high]}
flight:
  aircraft: helicopter
  scene:
    view: side
    screenCount: 1.7
    landmarks:
      - {kind: runway, xFt: 100, lengthFt: 1100}
      - {kind: marker, xFt: 0}
  previewProgress: 0.33
  start: {xFt: 300, yFt: 800, courseDeg: 270, airspeedKt: 70, altitudeFt: 980, pitchDeg: -2}
  phases:
    - title: Enter on downwind
      caption: Abeam the spot, lower the collective and split the needles.
      keyframes:
        - {distanceFt: 450}
        - {id: glide, distanceFt: 1100, airspeedKt: 65, altitudeFt: 690, pitchDeg: 1}
    - title: Turn early
      caption: Bank 30° to 60°, in trim. Rotor rpm builds in the turn, so check it with collective.
      keyframes:
        - {id: rollout, turnDeg: -180, radiusFt: 400, altitudeFt: 330, pitchDeg: 0}
    - title: Roll out and glide
      caption: Lined up by 300 feet, it is a straight-in from here. If not stable, go around.
      keyframes:
        - {id: flare, distanceFt: 900, altitudeFt: 50}
    - title: Flare and recover
      caption: Flare, level, join the needles and stop in a hover.
      keyframes:
        - {distanceFt: 140, airspeedKt: 48, altitudeFt: 26, pitchDeg: 16}
        - {distanceFt: 150, airspeedKt: 18, altitudeFt: 13, pitchDeg: 19}
        - {distanceFt: 60, airspeedKt: 0, altitudeFt: 3, pitchDeg: 1}
        - {durationSec: 2, pitchDeg: 0}
