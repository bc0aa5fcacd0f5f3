title: S-turns
group: turns
order: 130
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Entry height
        limit: 600 to 1,000 feet
        acsCode: PA.V.B.S3b
        page: '37'
        check: {quantity: altitudeFt, from: start}
      - label: Altitude
        limit: ±100 feet
        acsCode: PA.V.B.S7
        page: '37'
        check: {quantity: altitudeFt, reference: 800, from: start, to: end}
      - label: Airspeed
        limit: ±10 knots
        acsCode: PA.V.B.S7
        page: '37'
        check: {quantity: airspeedKt, reference: 90, from: start, to: end}
steps:
  - text: Fly downwind and cross a straight road at a right angle.
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [at a 90° angle]}
  - text: Roll straight into your steepest bank, then shallow it as you come around into the wind.
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [steepest when initiating]}
  - text: Time the rollout to be wings level over the road, and roll the other way without a pause.
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [no delay in rolling out]}
  - text: Begin the second half circle shallow and steepen it as the groundspeed rises.
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [initial bank angle should be shallow]}
errors:
  - text: Flying half circles of different sizes
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [constant-radius turns]}
  - text: Gaining or losing height
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [maintain altitude]}
  - text: Jerky rolls from one turn into the next
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [smooth and continuous]}
  - text: Forcing the turn with rudder
    source: {doc: FAA-H-8083-3C, locator: 7-8, keyTerms: [slips or skids]}
flight:
  aircraft: single
  scene:
    view: top
    landmarks:
      - {kind: road, xFt: 0, yFt: 0}
  wind: {windDirectionDeg: 360, windSpeedKt: 15}
  previewProgress: 0.22
  start: {xFt: -2600, yFt: 1100, courseDeg: 180, airspeedKt: 90, altitudeFt: 800, pitchDeg: 2}
  phases:
    - title: Enter downwind
      caption: Cross the road at 90°, wings level, with the wind behind you.
      keyframes:
        - {distanceFt: 1100}
    - title: Steep, then shallower
      caption: Roll in briskly. Ease off the bank as the groundspeed falls.
      keyframes:
        - {turnDeg: -150, radiusFt: 1300}
    - title: Cross the road
      caption: Wings level over the road, then straight into the opposite turn.
      keyframes:
        - {turnDeg: -30, radiusFt: 1300}
        - {turnDeg: 30, radiusFt: 1300}
    - title: Shallow, then steeper
      caption: Start gently, and add bank as the wind comes behind you.
      keyframes:
        - {turnDeg: 150, radiusFt: 1300}
        - {distanceFt: 900}
