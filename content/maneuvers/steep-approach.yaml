title: Steep approach
group: takeoffs-and-approaches
order: 350
standards:
  - certificate: private
    doc: FAA-S-ACS-15
    tolerances:
      - label: Termination point
        limit: ±4 feet
        acsCode: PH.V.D.S8
        page: '25'
        check: {quantity: xFt, from: end}
  - certificate: commercial
    doc: FAA-S-ACS-16
    tolerances:
      - label: Termination point
        limit: ±2 feet
        acsCode: CH.V.D.S8
        page: '25'
        check: {quantity: xFt, from: end}
steps:
  - text: Head into the wind and, on meeting a 13° to 15° angle (the ACS allows 15° at most), lower the collective and begin to slow.
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [When intercepting an approach angle]}
  - text: Hold the angle with collective, the closure with cyclic and the trim with pedals.
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [rate of closure with the cyclic]}
  - text: Below 100 feet, align the skids with your track, and add collective as translational lift fades.
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [Below 100 feet]}
  - text: Finish in a 3-foot hover over the spot.
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [zero groundspeed]}
errors:
  - text: Sinking faster than 300 feet a minute below 10 knots, which invites vortex ring state
    source: {doc: FAA-H-8083-21B, locator: 10-5, keyTerms: [vortex ring state]}
  - text: Slowing too much to stay on the angle
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [Slowing airspeed excessively]}
  - text: Missing the loss of translational lift
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [is being lost]}
  - text: Too much aft cyclic near the ground
    source: {doc: FAA-H-8083-21B, locator: 10-6, keyTerms: [too much aft cyclic]}
flight:
  aircraft: helicopter
  scene:
    view: side
    screenCount: 1.7
    landmarks:
      - {kind: helipad, xFt: 0, lengthFt: 170}
      - {kind: trees, xFt: -420, heightFt: 60}
  previewProgress: 0.4
  start: {xFt: -1591, yFt: 0, courseDeg: 90, airspeedKt: 55, altitudeFt: 300, pitchDeg: 0}
  phases:
    - title: Intercept
      caption: Meet a 13° to 15° path and lower the collective more than usual.
      keyframes:
        - {distanceFt: 335}
        - {distanceFt: 265, airspeedKt: 46, altitudeFt: 237, pitchDeg: 5}
    - title: Slow early
      caption: Aft cyclic comes sooner than on a normal approach.
      keyframes:
        - {distanceFt: 291, airspeedKt: 37, altitudeFt: 168}
        - {distanceFt: 300, airspeedKt: 25, altitudeFt: 98}
    - title: Add power
      caption: Translational lift fades higher up. Have the sink under 300 feet a minute by then.
      keyframes:
        - {distanceFt: 200, airspeedKt: 16, altitudeFt: 50}
        - {distanceFt: 80, airspeedKt: 12, altitudeFt: 31}
        - {distanceFt: 60, airspeedKt: 8, altitudeFt: 17, pitchDeg: 4}
    - title: Hover
      caption: Stop at 3 feet over the spot with no groundspeed.
      keyframes:
        - {distanceFt: 40, airspeedKt: 4, altitudeFt: 7, pitchDeg: 3}
        - {distanceFt: 20, airspeedKt: 0, altitudeFt: 3, pitchDeg: 1}
        - {durationSec: 2, pitchDeg: 0}
