title: Normal takeoff
group: takeoffs-and-approaches
order: 320
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Climb speed
        limit: ±10 knots
        acsCode: PH.V.A.S8
        page: '22'
        check: {quantity: airspeedKt, reference: 60, from: climb, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Climb speed
        limit: ±5 knots
        acsCode: CH.V.A.S8
        page: '22'
        check: {quantity: airspeedKt, reference: 60, from: climb, to: end}
steps:
  - text: From a hover, check the power margin, balance and controls, then clear the area.
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [excess power available]}
  - text: Ease the cyclic forward, adding collective to hold height and pedal to hold heading.
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [cyclic forward]}
  - text: Through translational lift, set climb power and keep the nose from rising.
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [normal climb power]}
  - text: Accelerate on a profile outside the shaded areas of the height-velocity diagram, then trim and set the climb attitude.
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [height/velocity diagram]}
errors:
  - text: Sinking before translational lift
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [sufficient collective pitch]}
  - text: Climbing before you have airspeed
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [Adding power too rapidly]}
  - text: Dropping the nose too far near the ground
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [extreme nose-down attitude]}
  - text: Wandering off the takeoff track
    source: {doc: FAA-H-8083-21B, locator: 9-12, keyTerms: [straight flightpath]}
flight:
  aircraft: helicopter
  scene:
    view: side
    screenCount: 2.4
    landmarks:
      - {kind: helipad, xFt: 0, lengthFt: 170}
  previewProgress: 0.68
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 0, altitudeFt: 3, pitchDeg: 0}
  phases:
    - title: Hover check
      caption: Check power, balance and controls, and clear the area.
      keyframes:
        - {durationSec: 4}
    - title: Ease forward
      caption: A little forward cyclic, with enough collective to keep from sinking.
      keyframes:
        - {durationSec: 2, airspeedKt: 4, pitchDeg: -5}
        - {durationSec: 4, airspeedKt: 16, altitudeFt: 4, pitchDeg: -6}
    - title: Translational lift
      caption: The helicopter wants to climb and the nose to rise. Hold it down with cyclic.
      keyframes:
        - {durationSec: 3, airspeedKt: 28, altitudeFt: 8, pitchDeg: -5}
        - {durationSec: 4, airspeedKt: 46, altitudeFt: 25, pitchDeg: -6}
    - title: Climb
      caption: Clear of the height-velocity curve, raise the nose to climb speed, here 60 knots.
      keyframes:
        - {id: climb, durationSec: 4, airspeedKt: 59, altitudeFt: 65, pitchDeg: -2}
        - {durationSec: 5, airspeedKt: 60, altitudeFt: 130, pitchDeg: -1}
