title: Crosswind landing
group: takeoffs-and-landings
order: 70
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
      - label: Drift
        limit: no side drift
        acsCode: PA.IV.B.S10
        page: '20'
        check: {quantity: yFt, from: touchdown}
      - label: Heading at touchdown
        limit: longitudinal axis aligned
        acsCode: PA.IV.B.S10
        page: '20'
        check: {quantity: headingDeg, reference: 90, from: touchdown}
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
      - label: Drift
        limit: no side drift
        acsCode: CA.IV.B.S10
        page: '20'
        check: {quantity: yFt, from: touchdown}
      - label: Heading at touchdown
        limit: longitudinal axis aligned
        acsCode: CA.IV.B.S10
        page: '20'
        check: {quantity: headingDeg, reference: 90, from: touchdown}
steps:
  - text: Crab into the wind until your track follows the centerline.
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [crab method]}
  - text: Before the flare, align the nose with rudder and lower the upwind wing enough to cancel the drift.
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [wing-low method]}
  - text: Increase both inputs as the speed falls and touch down on the upwind main wheel.
    source: {doc: FAA-H-8083-3C, locator: 9-17, keyTerms: [upwind main wheel]}
  - text: Keep straight with rudder and add aileron until it is fully into the wind.
    source: {doc: FAA-H-8083-3C, locator: 9-18, keyTerms: [fully toward the wind]}
errors:
  - text: Attempting more crosswind than the airplane has demonstrated
    source: {doc: FAA-H-8083-3C, locator: 9-18, keyTerms: [maximum demonstrated crosswind]}
  - text: Landing while still drifting
    source: {doc: FAA-H-8083-3C, locator: 9-18, keyTerms: [Touching down while drifting]}
  - text: Landing with the nose off the runway heading
    source: {doc: FAA-H-8083-3C, locator: 9-18, keyTerms: [longitudinal axis aligned]}
  - text: Relaxing the controls on the rollout
    source: {doc: FAA-H-8083-3C, locator: 9-18, keyTerms: [inputs during rollout]}
flight:
  aircraft: single
  scene:
    view: top
    screenCount: 2.6
    landmarks:
      - {kind: runway, xFt: 850, lengthFt: 2100, widthFt: 230}
      - {kind: marker, xFt: 300}
  wind: {windDirectionDeg: 360, windSpeedKt: 12}
  previewProgress: 0.2
  start: {xFt: -1900, yFt: 0, courseDeg: 90, airspeedKt: 65, altitudeFt: 150, pitchDeg: -3, bankDeg: 0, headingDeg: 79.4}
  phases:
    - title: Crab on final
      caption: Wings level, nose into the wind. The track follows the centerline.
      keyframes:
        - {distanceFt: 1000, altitudeFt: 80}
    - title: Wing low
      caption: Right rudder lines up the nose. Left aileron stops the drift.
      keyframes:
        - {distanceFt: 350, altitudeFt: 55, bankDeg: -7, headingDeg: 90}
        - {id: flare, distanceFt: 500, altitudeFt: 15}
    - title: Upwind wheel first
      caption: Add more of both as you slow, and land on the left main wheel.
      keyframes:
        - {distanceFt: 250, airspeedKt: 59, altitudeFt: 3, pitchDeg: 2, bankDeg: -8}
        - {id: touchdown, distanceFt: 200, airspeedKt: 51, altitudeFt: 0, pitchDeg: 7}
        - {distanceFt: 140, airspeedKt: 45, pitchDeg: 5, bankDeg: 0}
    - title: Rollout
      caption: Steer with rudder and feed in aileron toward the wind as you slow.
      keyframes:
        - {distanceFt: 150, airspeedKt: 38, pitchDeg: 0}
        - {durationSec: 6, airspeedKt: 18}
