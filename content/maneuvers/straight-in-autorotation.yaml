title: Straight-in autorotation
group: performance
order: 370
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Autorotation speed
        limit: ±10 knots
        acsCode: PH.VI.B.S7
        page: '33'
        check: {quantity: airspeedKt, reference: 65, from: glide, to: flare}
      - label: Hover at the point
        limit: within 200 feet
        acsCode: PH.VI.B.S12
        page: '34'
        check: {quantity: xFt, from: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Autorotation speed
        limit: ±5 knots
        acsCode: CH.VI.B.S7
        page: '30'
        check: {quantity: airspeedKt, reference: 65, from: glide, to: flare}
      - label: Hover at the point
        limit: within 100 feet
        acsCode: CH.VI.B.S12
        page: '31'
        check: {quantity: xFt, from: end}
steps:
  - text: From 500 to 700 feet AGL, into the wind, lower the collective fully, with pedal for trim and aft cyclic.
    source: {doc: FAA-H-8083-21B, locator: 11-4, keyTerms: [full down position]}
  - text: Split the needles. Hold the recommended speed with cyclic and the rotor rpm with collective.
    source: {doc: FAA-H-8083-21B, locator: 11-4, keyTerms: [green arc]}
  - text: At the height that the manufacturer gives, flare with aft cyclic without climbing.
    source: {doc: FAA-H-8083-21B, locator: 11-4, keyTerms: [begin the flare]}
  - text: At 3 to 15 feet, level the helicopter and bring in collective and throttle to stop in a hover.
    source: {doc: FAA-H-8083-21B, locator: 11-7, keyTerms: [join the needles]}
errors:
  - text: Too little pedal as the power comes off
    source: {doc: FAA-H-8083-21B, locator: 11-5, keyTerms: [sufficient antitorque pedal]}
  - text: Letting the nose dive on entry
    source: {doc: FAA-H-8083-21B, locator: 11-5, keyTerms: [Lowering the nose too abruptly]}
  - text: Losing control of the rotor rpm
    source: {doc: FAA-H-8083-21B, locator: 11-5, keyTerms: [proper rotor rpm]}
  - text: Raising the collective too high above the ground
    source: {doc: FAA-H-8083-21B, locator: 11-5, keyTerms: [at an excessive altitude]}
flight:
  aircraft: helicopter
  scene:
    view: side
    screenCount: 2.2
    landmarks:
      - {kind: runway, xFt: 0, lengthFt: 1100}
      - {kind: marker, xFt: 0}
  previewProgress: 0.4
  start: {xFt: -2950, yFt: 0, courseDeg: 90, airspeedKt: 70, altitudeFt: 550, pitchDeg: -2}
  phases:
    - title: Enter
      caption: Collective fully down, pedal for trim, aft cyclic to hold the nose. Split the needles.
      keyframes:
        - {distanceFt: 350}
        - {id: glide, distanceFt: 350, airspeedKt: 66, altitudeFt: 505, pitchDeg: 2}
    - title: Glide
      caption: Hold autorotation speed, here 65 knots, and keep the rotor rpm in the green.
      keyframes:
        - {id: flare, distanceFt: 1850, airspeedKt: 65, altitudeFt: 50, pitchDeg: 0}
    - title: Flare
      caption: Aft cyclic slows both the groundspeed and the descent.
      keyframes:
        - {distanceFt: 160, airspeedKt: 48, altitudeFt: 26, pitchDeg: 16}
        - {distanceFt: 170, airspeedKt: 18, altitudeFt: 13, pitchDeg: 19}
    - title: Power recovery
      caption: Level the helicopter, join the needles and raise the collective to a hover.
      keyframes:
        - {distanceFt: 70, airspeedKt: 0, altitudeFt: 3, pitchDeg: 1}
        - {durationSec: 2, pitchDeg: 0}
