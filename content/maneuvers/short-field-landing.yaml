title: Short-field landing
group: takeoffs-and-landings
order: 40
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Approach speed
        limit: +10/-5 knots
        acsCode: PA.IV.F.S7
        page: '25'
        check: {quantity: airspeedKt, reference: 61, from: start, to: flare}
      - label: Touchdown point
        limit: within 200 feet beyond
        acsCode: PA.IV.F.S10
        page: '25'
        check: {quantity: xFt, reference: 250, from: touchdown}
      - label: Alignment
        limit: no side drift
        acsCode: PA.IV.F.S10
        page: '25'
        check: {quantity: yFt, from: touchdown}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Approach speed
        limit: ±5 knots
        acsCode: CA.IV.F.S7
        page: '25'
        check: {quantity: airspeedKt, reference: 61, from: start, to: flare}
      - label: Touchdown point
        limit: within 100 feet beyond
        acsCode: CA.IV.F.S10
        page: '25'
        check: {quantity: xFt, reference: 250, from: touchdown}
      - label: Alignment
        limit: no side drift
        acsCode: CA.IV.F.S10
        page: '25'
        check: {quantity: yFt, from: touchdown}
steps:
  - text: Begin a stabilized final 500 feet or more above the touchdown area.
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [at least 500 feet higher]}
  - text: Fly the handbook speed, or no more than 1.3 Vso. In gusts add at most half the gust factor.
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [one-half the gust factor]}
  - text: With the field made, select full flaps and lower the nose to keep the speed.
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [When the field is made]}
  - text: Flare so that you touch down at minimum speed, without snapping the throttle shut.
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [minimum controllable airspeed]}
  - text: Once the nosewheel is down, brake as hard as you can without skidding, with the yoke held back.
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [maximum braking]}
errors:
  - text: Carrying extra speed and floating
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [floating on round out]}
  - text: Getting too slow to flare
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [inability to flare]}
  - text: Cutting the power early and dropping in
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [Prematurely reducing power]}
  - text: Trying to rescue a poor approach instead of going around
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [abort a poor approach]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.2
    landmarks:
      - {kind: runway, xFt: 470, lengthFt: 1150}
      - {kind: trees, xFt: -560, heightFt: 50}
      - {kind: marker, xFt: 250}
  previewProgress: 0.33
  start: {xFt: -1350, yFt: 0, courseDeg: 90, airspeedKt: 61, altitudeFt: 175, pitchDeg: -4}
  phases:
    - title: Stabilized final
      caption: Full flaps and an exact speed, here 61 knots. The aiming point stays still in the windscreen.
      keyframes:
        - {distanceFt: 790, altitudeFt: 85}
    - title: Over the obstacle
      caption: Ease off a little power and hold the speed.
      keyframes:
        - {id: flare, distanceFt: 620, airspeedKt: 60, altitudeFt: 12, pitchDeg: -5}
    - title: Touchdown
      caption: With the right speed there is almost no float.
      keyframes:
        - {distanceFt: 130, airspeedKt: 54, altitudeFt: 2, pitchDeg: 3}
        - {id: touchdown, distanceFt: 100, airspeedKt: 47, altitudeFt: 0, pitchDeg: 8}
        - {distanceFt: 80, airspeedKt: 42, pitchDeg: 0}
    - title: Maximum braking
      caption: Nosewheel down, yoke back, and brake just short of a skid.
      keyframes:
        - {durationSec: 7, airspeedKt: 0}
