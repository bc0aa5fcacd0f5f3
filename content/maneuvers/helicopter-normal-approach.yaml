title: Normal approach
group: takeoffs-and-approaches
order: 330
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Termination point
        limit: ±4 feet
        acsCode: PH.V.B.S9
        page: '23'
        check: {quantity: xFt, from: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Termination point
        limit: ±2 feet
        acsCode: CH.V.B.S9
        page: '23'
        check: {quantity: xFt, from: end}
steps:
  - text: Line up at approach speed about 300 feet AGL, and lower the collective just before you meet the angle.
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [approximately 300 feet AGL]}
  - text: Hold the angle with collective and the rate of closure with cyclic.
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [collective controls the angle]}
  - text: As translational lift fades near 25 knots, add collective and keep the nose from rising.
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [approximately 25 knots]}
  - text: Bring in hover power, stop with aft cyclic and hold the heading with pedals.
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [stop any forward movement]}
errors:
  - text: Losing the angle through poor collective control
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [Improper use of the collective]}
  - text: Holding an airspeed instead of an apparent walking pace
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [constant airspeed on final]}
  - text: Forgetting the pedals as the power changes
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [antitorque pedal corrections]}
  - text: Flaring near the ground, which endangers the tail rotor
    source: {doc: FAA-H-8083-21B, locator: 9-19, keyTerms: [too much aft cyclic]}
flight:
  aircraft: helicopter
  scene:
    view: side
    screenCount: 2.4
    landmarks:
      - {kind: helipad, xFt: 0, lengthFt: 190}
  previewProgress: 0.3
  start: {xFt: -2184, yFt: 0, courseDeg: 90, airspeedKt: 60, altitudeFt: 300, pitchDeg: -1}
  phases:
    - title: Intercept
      caption: At about 300 feet, lower the collective to start down a 7° to 12° path.
      keyframes:
        - {distanceFt: 500}
        - {distanceFt: 300, airspeedKt: 54, altitudeFt: 247, pitchDeg: 3}
    - title: Hold the angle
      caption: Collective holds the angle. Cyclic keeps the closure at an apparent brisk walk.
      keyframes:
        - {distanceFt: 984, airspeedKt: 27, altitudeFt: 74, pitchDeg: 4}
    - title: Lift fades
      caption: Near 25 knots translational lift goes. Add collective to stay on the angle.
      keyframes:
        - {distanceFt: 340, airspeedKt: 11, altitudeFt: 14, pitchDeg: 5}
    - title: Hover
      caption: Height and groundspeed run out together over the spot.
      keyframes:
        - {distanceFt: 60, airspeedKt: 0, altitudeFt: 3, pitchDeg: 2}
        - {durationSec: 2, pitchDeg: 0}
