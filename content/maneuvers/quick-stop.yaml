title: Quick stop
group: performance
order: 360
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Heading
        limit: ±10°
        acsCode: PH.VI.A.S5
        page: '32'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Heading
        limit: ±5°
        acsCode: CH.VI.A.S5
        page: '29'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
steps:
  - text: Head into the wind, level off at 25 to 40 feet and accelerate to about 45 knots.
    source: {doc: FAA-H-8083-21B, locator: 10-4, keyTerms: [between 25 and 40 feet]}
  - text: Apply aft cyclic and lower the collective at a matching rate to hold your height.
    source: {doc: FAA-H-8083-21B, locator: 10-4, keyTerms: [applying aft cyclic]}
  - text: Keep the heading with pedals and the rpm with throttle.
    source: {doc: FAA-H-8083-21B, locator: 10-4, keyTerms: [antitorque pedal pressure]}
  - text: Once slow, level the nose and add collective to settle into a hover.
    source: {doc: FAA-H-8083-21B, locator: 10-4, keyTerms: [initiate the recovery]}
errors:
  - text: Flaring so fast that you balloon
    source: {doc: FAA-H-8083-21B, locator: 10-5, keyTerms: [balloon]}
  - text: Lowering the collective without aft cyclic
    source: {doc: FAA-H-8083-21B, locator: 10-5, keyTerms: [without aft cyclic]}
  - text: Stopping with the tail low
    source: {doc: FAA-H-8083-21B, locator: 10-5, keyTerms: [tail-low attitude]}
  - text: Adding collective late and overtorquing
    source: {doc: FAA-H-8083-21B, locator: 10-5, keyTerms: [overtorque]}
flight:
  aircraft: helicopter
  scene:
    view: side
    screenCount: 2.4
    landmarks:
      - {kind: runway, xFt: 520, lengthFt: 1400}
  previewProgress: 0.5
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 30, altitudeFt: 30, pitchDeg: -6}
  phases:
    - title: Accelerate
      caption: Into the wind, level at 25 to 40 feet, build to about 45 knots.
      keyframes:
        - {durationSec: 4, airspeedKt: 45, pitchDeg: -4}
        - {durationSec: 2, pitchDeg: -2}
    - title: Flare
      caption: Aft cyclic and down collective together, so that the height does not change.
      keyframes:
        - {durationSec: 2, airspeedKt: 39, pitchDeg: 14}
        - {durationSec: 4, airspeedKt: 14, pitchDeg: 18}
    - title: Level
      caption: As the speed runs out, lower the nose and start adding collective.
      keyframes:
        - {durationSec: 3, airspeedKt: 5, altitudeFt: 22, pitchDeg: 2}
    - title: Settle to a hover
      caption: Descend level to hover height, holding the heading with pedal.
      keyframes:
        - {durationSec: 5, airspeedKt: 0, altitudeFt: 3, pitchDeg: 0}
        - {durationSec: 1}
