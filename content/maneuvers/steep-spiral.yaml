title: Steep spiral
group: commercial
order: 230
standards:
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Bank
        limit: not to exceed 60°
        acsCode: CA.V.B.S3
        page: '37'
        check: {quantity: bankDeg, from: start, to: end}
      - label: Airspeed
        limit: ±10 knots
        acsCode: CA.V.B.S6
        page: '37'
        check: {quantity: airspeedKt, reference: 80, from: start, to: end}
      - label: Rollout heading
        limit: ±10°
        acsCode: CA.V.B.S6
        page: '37'
        check: {quantity: headingDeg, reference: 90, from: end}
      - label: Height
        limit: no lower than 1,500 feet
        acsCode: CA.V.B.S6
        page: '37'
        check: {quantity: altitudeFt, from: start, to: end}
steps:
  - text: Start high enough to finish three full turns at 1,500 feet AGL or above.
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [at least three 360° turns]}
  - text: Clear the area, close the throttle, apply carburetor heat and settle at gliding speed.
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [gliding speed is established]}
  - text: 'Circle the point at a constant radius: steeper downwind, shallower upwind, never past 60°.'
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [steepening the bank on downwind]}
  - text: Open the throttle briefly now and then, preferably into the wind, and roll out on your chosen heading.
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [periodically advanced]}
errors:
  - text: Holding one bank angle and drifting off the point
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [compensate for wind]}
  - text: Letting the speed change with the bank
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [Inadequate airspeed control]}
  - text: Losing your bearings
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [Becoming disoriented]}
  - text: Forgetting to look for traffic
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [scanning for other traffic]}
flight:
  aircraft: single
  scene:
    view: aloft
    depthFactor: 0.4
    landmarks:
      - {kind: tower, xFt: 0}
  wind: {windDirectionDeg: 270, windSpeedKt: 12}
  previewProgress: 0.42
  start: {xFt: -2000, yFt: -800, courseDeg: 90, airspeedKt: 80, altitudeFt: 4700, pitchDeg: -2}
  phases:
    - title: Enter
      caption: Throttle closed, at gliding speed. Roll in abeam the point.
      keyframes:
        - {distanceFt: 2000, altitudeFt: 4500, pitchDeg: -6}
    - title: First turn
      caption: Steepen the bank downwind and shallow it upwind to hold the radius.
      keyframes:
        - {turnDeg: -360, radiusFt: 800, altitudeFt: 3750}
    - title: Second turn
      caption: Hold the speed with pitch. Clear the engine while heading into the wind.
      keyframes:
        - {turnDeg: -360, radiusFt: 800, altitudeFt: 3000}
    - title: Third turn
      caption: Note the height lost in each turn and look for your rollout heading.
      keyframes:
        - {turnDeg: -360, radiusFt: 800, altitudeFt: 2250}
    - title: Roll out
      caption: Wings level on heading, with no change in speed.
      keyframes:
        - {distanceFt: 1600, altitudeFt: 2100, pitchDeg: -2}
