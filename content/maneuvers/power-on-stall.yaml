title: Power-on stall
group: stalls
order: 170
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Heading, if straight
        limit: ±10°
        acsCode: PA.VII.C.S6
        page: '44'
        check: {quantity: headingDeg, reference: 90, from: start, to: stall}
      - label: Assigned bank, if turning
        limit: not to exceed 20°
        acsCode: PA.VII.C.S6
        page: '44'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Bank held
        limit: ±10°
        acsCode: PA.VII.C.S6
        page: '44'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Height, single-engine
        limit: no lower than 1,500 feet
        acsCode: PA.VII.C.S2
        page: '44'
        check: {quantity: altitudeFt, from: start, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Heading, if straight
        limit: ±10°
        acsCode: CA.VII.C.S6
        page: '47'
        check: {quantity: headingDeg, reference: 90, from: start, to: stall}
      - label: Assigned bank, if turning
        limit: not to exceed 20°
        acsCode: CA.VII.C.S6
        page: '47'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Bank held
        limit: ±10°
        acsCode: CA.VII.C.S6
        page: '47'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Height, single-engine
        limit: no lower than 1,500 feet
        acsCode: CA.VII.C.S2
        page: '47'
        check: {quantity: altitudeFt, from: start, to: end}
steps:
  - text: Clear the area and slow to liftoff speed, configured for takeoff or climb.
    source: {doc: FAA-H-8083-3C, locator: 5-18, keyTerms: [normal lift-off speed]}
  - text: Set takeoff or climb power (the ACS asks for 65% or more) as you raise the nose to a climb.
    source: {doc: FAA-H-8083-3C, locator: 5-18, keyTerms: [recommended climb power]}
  - text: Keep easing back and adding right rudder until the wing stalls.
    source: {doc: FAA-H-8083-3C, locator: 5-18, keyTerms: [adding right rudder]}
  - text: Lower the nose at once, level the wings, check the power and return to your flight path.
    source: {doc: FAA-H-8083-3C, locator: 5-18, keyTerms: [immediately reducing the AOA]}
errors:
  - text: Poor rudder coordination through the stall
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [coordination with the rudder]}
  - text: Missing the cues of the coming stall
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [impending stall condition]}
  - text: Recovering early when a full stall was asked for
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [Recovering before reaching]}
  - text: Releasing the nose-down input while the warning still sounds
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [until the stall warning is eliminated]}
flight:
  aircraft: single
  scene:
    view: aloft
    screenCount: 2.6
  previewProgress: 0.5
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 75, altitudeFt: 3000, pitchDeg: 2, bankDeg: 0}
  phases:
    - title: Slow to liftoff speed
      caption: Hold altitude in the takeoff configuration while the speed falls.
      keyframes:
        - {durationSec: 7, airspeedKt: 57, pitchDeg: 7}
    - title: Power and pitch
      caption: Set climb power and keep raising the nose, with more and more right rudder.
      keyframes:
        - {durationSec: 4, airspeedKt: 55, altitudeFt: 3045, pitchDeg: 17}
        - {id: stall, durationSec: 6, airspeedKt: 43, altitudeFt: 3125, pitchDeg: 22}
    - title: 'Stall: nose down'
      caption: Lower the nose until the warning stops, level the wings and confirm the power.
      keyframes:
        - {durationSec: 1.5, airspeedKt: 45, altitudeFt: 3118, pitchDeg: -3}
        - {durationSec: 3.5, airspeedKt: 60, altitudeFt: 3070, pitchDeg: -2}
    - title: Climb away
      caption: Return to a climb gently enough to avoid a second stall.
      keyframes:
        - {durationSec: 3, airspeedKt: 69, altitudeFt: 3070, pitchDeg: 6}
        - {durationSec: 6, airspeedKt: 74, altitudeFt: 3135, pitchDeg: 9}
