title: Hover taxi
group: hovering
order: 300
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Ground track
        limit: ±4 feet
        acsCode: PH.IV.B.S6
        page: '16'
        check: {quantity: yFt, reference: -18, from: start, to: pivot}
      - label: Hover height, up to 10 feet
        limit: ±1/2 of that altitude
        acsCode: PH.IV.B.S7
        page: '16'
        check: {quantity: altitudeFt, reference: 3, from: start, to: end}
      - label: Position in pivot turns
        limit: within 4 feet
        acsCode: PH.IV.B.S10
        page: '17'
        check: {quantity: xFt, reference: 36, from: pivot, to: turned}
      - label: Heading after a 360° turn
        limit: within 10°
        acsCode: PH.IV.B.S11
        page: '17'
        check: {quantity: headingDeg, reference: 90, from: turned}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Ground track
        limit: ±2 feet
        acsCode: CH.IV.B.S6
        page: '16'
        check: {quantity: yFt, reference: -18, from: start, to: pivot}
      - label: Hover height, up to 10 feet
        limit: ±1/2 of that altitude
        acsCode: CH.IV.B.S7
        page: '16'
        check: {quantity: altitudeFt, reference: 3, from: start, to: end}
      - label: Position in pivot turns
        limit: within 2 feet
        acsCode: CH.IV.B.S10
        page: '17'
        check: {quantity: xFt, reference: 36, from: pivot, to: turned}
      - label: Heading after a 360° turn
        limit: within 10°
        acsCode: CH.IV.B.S11
        page: '17'
        check: {quantity: headingDeg, reference: 90, from: turned}
steps:
  - text: Line up two references along the track that you want.
    source: {doc: FAA-H-8083-21B, locator: 9-9, keyTerms: [two references]}
  - text: Start moving with a little cyclic, then ease it back toward neutral to stay at a brisk walk.
    source: {doc: FAA-H-8083-21B, locator: 9-9, keyTerms: [brisk walk]}
  - text: Hold the track with cyclic, the heading with pedals and the height with collective.
    source: {doc: FAA-H-8083-21B, locator: 9-9, keyTerms: [constant heading]}
  - text: Clear the area before moving sideways or backward, and stop with opposite cyclic.
    source: {doc: FAA-H-8083-21B, locator: 9-10, keyTerms: [area behind the helicopter]}
errors:
  - text: Large cyclic movements
    source: {doc: FAA-H-8083-21B, locator: 9-9, keyTerms: [Exaggerated movement of the cyclic]}
  - text: Letting the nose wander
    source: {doc: FAA-H-8083-21B, locator: 9-9, keyTerms: [excessive heading change]}
  - text: Letting the height vary
    source: {doc: FAA-H-8083-21B, locator: 9-9, keyTerms: [desired hovering height]}
  - text: Turning fast or unevenly
    source: {doc: FAA-H-8083-21B, locator: 9-9, keyTerms: [constant rate of turn]}
flight:
  aircraft: helicopter
  scene:
    view: top
    widthFt: 122
    landmarks:
      - {kind: helipad, xFt: -36, yFt: -18, lengthFt: 30}
      - {kind: helipad, xFt: 36, yFt: -18, lengthFt: 30}
      - {kind: helipad, xFt: 36, yFt: 22, lengthFt: 30}
  previewProgress: 0.3
  start: {xFt: -36, yFt: -18, courseDeg: 90, airspeedKt: 0, altitudeFt: 3, pitchDeg: 0, bankDeg: 0, headingDeg: 90}
  phases:
    - title: Forward
      caption: Ease the cyclic forward and move no faster than a brisk walk.
      keyframes:
        - {distanceFt: 8, airspeedKt: 4, pitchDeg: -3}
        - {distanceFt: 56, pitchDeg: -1}
        - {id: pivot, distanceFt: 8, airspeedKt: 0, pitchDeg: 3}
    - title: Pedal turn
      caption: Turn at a steady rate over the pivot point.
      keyframes:
        - {durationSec: 1, pitchDeg: 0}
        - {id: turned, durationSec: 12, headingDeg: -270}
    - title: Sideward
      caption: Clear the side, then hold the heading with pedal as you slide.
      keyframes:
        - {courseDeg: 0, distanceFt: 6, airspeedKt: 3, bankDeg: -4}
        - {distanceFt: 28, bankDeg: -1}
        - {distanceFt: 6, airspeedKt: 0, bankDeg: 3}
    - title: Rearward
      caption: Clear behind first, and fly a little higher to protect the tail.
      keyframes:
        - {courseDeg: 270, distanceFt: 6, airspeedKt: 3, altitudeFt: 4, pitchDeg: 3, bankDeg: 0}
        - {distanceFt: 34, pitchDeg: 1}
        - {distanceFt: 6, airspeedKt: 0, pitchDeg: -2}
