title: Maximum performance takeoff
group: takeoffs-and-approaches
order: 340
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Climb speed after the obstacle
        limit: ±5 knots
        acsCode: PH.V.C.S6
        page: '24'
        check: {quantity: airspeedKt, reference: 60, from: climb, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Climb speed after the obstacle
        limit: ±5 knots
        acsCode: CH.V.C.S6
        page: '24'
        check: {quantity: airspeedKt, reference: 60, from: climb, to: end}
steps:
  - text: Move to the downwind edge of the area, check the power margin in a hover, and land facing the wind.
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [most downwind area]}
  - text: Get light on the skids, pause, then lift off in a 40-knot attitude.
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [40-knot attitude]}
  - text: Raise the collective slowly to maximum power, with plenty of pedal, and keep the rpm at the top of its range.
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [maximum power available]}
  - text: Past the obstacle, or at 50 feet in practice, go to a normal climb.
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [until reaching 50 feet]}
errors:
  - text: Skipping the performance and height-velocity charts
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [consider performance data]}
  - text: Starting nose low and going forward instead of up
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [Nose too low initially]}
  - text: Letting the rpm decay
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [maximum permissible rpm]}
  - text: Abrupt control inputs
    source: {doc: FAA-H-8083-21B, locator: 10-3, keyTerms: [Abrupt control movements]}
flight:
  aircraft: helicopter
  scene:
    view: side
    screenCount: 2
    landmarks:
      - {kind: helipad, xFt: 0, lengthFt: 80}
      - {kind: trees, xFt: 190, heightFt: 50}
  previewProgress: 0.52
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 0, altitudeFt: 0, pitchDeg: 0}
  phases:
    - title: Light on the skids
      caption: After a hover power check, start from the surface. Pause and stop all movement.
      keyframes:
        - {durationSec: 4}
    - title: Maximum power
      caption: Lift off in a 40-knot attitude and raise the collective slowly to the limit.
      keyframes:
        - {durationSec: 4, airspeedKt: 5, altitudeFt: 14, pitchDeg: -3}
    - title: Clear the obstacle
      caption: Cyclic sets the climb angle. Do not let the rotor rpm droop.
      keyframes:
        - {durationSec: 7, airspeedKt: 14, altitudeFt: 72}
        - {durationSec: 3, airspeedKt: 21, altitudeFt: 92, pitchDeg: -4}
    - title: Normal climb
      caption: Past the obstacle, accelerate and return to climb power.
      keyframes:
        - {id: climb, durationSec: 7, airspeedKt: 58, altitudeFt: 122, pitchDeg: -7}
        - {durationSec: 2, airspeedKt: 60, altitudeFt: 142, pitchDeg: -2}
