title: Vertical takeoff and landing
group: hovering
order: 290
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Hover height, up to 10 feet
        limit: ±1/2 of that altitude
        acsCode: PH.IV.A.S5
        page: '15'
        check: {quantity: altitudeFt, reference: 3, from: hover, to: descent}
      - label: Position
        limit: within 4 feet
        acsCode: PH.IV.A.S6
        page: '15'
        check: {quantity: xFt, from: start, to: descent}
      - label: Touchdown point
        limit: within 4 feet
        acsCode: PH.IV.A.S7
        page: '15'
        check: {quantity: xFt, from: end}
      - label: Heading
        limit: ± 10°
        acsCode: PH.IV.A.S8
        page: '15'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Hover height, up to 10 feet
        limit: ±1/2 of that altitude
        acsCode: CH.IV.A.S5
        page: '15'
        check: {quantity: altitudeFt, reference: 3, from: hover, to: descent}
      - label: Position
        limit: within 2 feet
        acsCode: CH.IV.A.S6
        page: '15'
        check: {quantity: xFt, from: start, to: descent}
      - label: Touchdown point
        limit: within 2 feet
        acsCode: CH.IV.A.S7
        page: '15'
        check: {quantity: xFt, from: end}
      - label: Heading
        limit: ± 10°
        acsCode: CH.IV.A.S8
        page: '15'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
steps:
  - text: Clear both sides and overhead. Start with the collective down and the cyclic neutral or slightly into wind.
    source: {doc: FAA-H-8083-21B, locator: 9-6, keyTerms: ['left, right, and above']}
  - text: Raise the collective very slowly until light on the skids, adding pedal to hold the heading.
    source: {doc: FAA-H-8083-21B, locator: 9-6, keyTerms: [light on the skids]}
  - text: Rise slowly to 2 or 3 feet, then check the gauges and note the hover power.
    source: {doc: FAA-H-8083-21B, locator: 9-6, keyTerms: [power required to hover]}
  - text: Hold the spot with small corrections, looking well away from the helicopter.
    source: {doc: FAA-H-8083-21B, locator: 9-7, keyTerms: ['small, smooth, coordinated corrections']}
errors:
  - text: Drifting as you lift off
    source: {doc: FAA-H-8083-21B, locator: 9-6, keyTerms: [ascend vertically]}
  - text: Pulling too much collective and popping up
    source: {doc: FAA-H-8083-21B, locator: 9-6, keyTerms: [excessive collective]}
  - text: Overworking the pedals
    source: {doc: FAA-H-8083-21B, locator: 9-6, keyTerms: [Overcontrolling the antitorque pedals]}
  - text: Getting ahead of the helicopter's response
    source: {doc: FAA-H-8083-21B, locator: 9-7, keyTerms: [allow for lag]}
flight:
  aircraft: helicopter
  scene:
    view: side
    widthFt: 50
    landmarks:
      - {kind: helipad, xFt: 0, lengthFt: 24}
  previewProgress: 0.55
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 0, altitudeFt: 0, pitchDeg: 0, bankDeg: 0, headingDeg: 90}
  phases:
    - title: Light on the skids
      caption: Raise the collective very slowly. Hold the heading with pedal.
      keyframes:
        - {durationSec: 4, pitchDeg: 1}
    - title: Lift off
      caption: Rise straight up, checking that the controls respond normally.
      keyframes:
        - {id: hover, durationSec: 4, altitudeFt: 3, pitchDeg: 2, bankDeg: -2}
    - title: Hover
      caption: Look well ahead. Cyclic holds position, collective height, pedals heading.
      keyframes:
        - {durationSec: 2, altitudeFt: 3.2, headingDeg: 92}
        - {durationSec: 2, altitudeFt: 2.9, headingDeg: 89}
        - {id: descent, durationSec: 2, altitudeFt: 3, headingDeg: 90}
    - title: Set down
      caption: Lower the collective smoothly and descend without drift.
      keyframes:
        - {durationSec: 4, altitudeFt: 0, pitchDeg: 1, bankDeg: 0}
        - {durationSec: 2, pitchDeg: 0}
