title: Slope operations
group: hovering
order: 310
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Heading
        limit: ±10°
        acsCode: PH.IV.E.S12
        page: '20'
        check: {quantity: headingDeg, reference: 180, from: start, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Heading
        limit: ±5°
        acsCode: CH.IV.E.S12
        page: '20'
        check: {quantity: headingDeg, reference: 180, from: start, to: end}
steps:
  - text: Hover across the slope and into the wind. For training, 5° is the usual limit.
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [across the slope]}
  - text: Descend until the upslope skid touches, pause, and hold it there with cyclic toward the slope.
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [upslope skid touches]}
  - text: Lower the other skid with collective. If you run short of cyclic, return to a hover and find a gentler spot.
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [maximum cyclic deflection]}
  - text: With both skids down, lower the collective fully and center the controls, keeping normal rpm.
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [neutralize the cyclic]}
  - text: To leave, hold cyclic into the slope, raise the low skid to level, pause, then lift off.
    source: {doc: FAA-H-8083-21B, locator: 10-9, keyTerms: [downslope skid to rise]}
errors:
  - text: Swinging the tail toward the slope
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [Turning the tail]}
  - text: Dropping the downslope skid
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [too rapidly]}
  - text: So much cyclic into the slope that the mast bumps
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [mast bumping]}
  - text: Pivoting on the skid
    source: {doc: FAA-H-8083-21B, locator: 10-8, keyTerms: [maintain heading]}
flight:
  aircraft: helicopter
  scene:
    view: side
    widthFt: 31
    slopeDeg: 5
  previewProgress: 0.5
  start: {xFt: 0, yFt: 0, courseDeg: 180, airspeedKt: 0, altitudeFt: 3, pitchDeg: 0, bankDeg: 0, headingDeg: 180}
  phases:
    - title: Hover across the slope
      caption: Seen from the front. Stabilize over the spot and keep the tail away from the hill.
      keyframes:
        - {durationSec: 2}
        - {durationSec: 3, altitudeFt: 0.9}
    - title: Upslope skid
      caption: Touch the upslope skid, pause level, and add cyclic toward the slope.
      keyframes:
        - {durationSec: 2, altitudeFt: 0.3}
        - {durationSec: 3}
    - title: Downslope skid
      caption: Lower the collective slowly, with more cyclic into the slope. Then center the controls.
      keyframes:
        - {durationSec: 4, altitudeFt: 0, bankDeg: 5}
        - {durationSec: 2}
    - title: Lift to level
      caption: Cyclic toward the slope. Raise the collective until the helicopter is level.
      keyframes:
        - {durationSec: 4, altitudeFt: 0.3, bankDeg: 0}
        - {durationSec: 1}
    - title: Lift off
      caption: Rise straight up, and do not turn the tail toward the slope.
      keyframes:
        - {durationSec: 4, altitudeFt: 3}
