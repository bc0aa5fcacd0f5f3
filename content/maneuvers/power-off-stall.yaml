title: Power-off stall
group: stalls
order: 160
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Heading, if straight
        limit: ±10°
        acsCode: PA.VII.B.S6
        page: '43'
        check: {quantity: headingDeg, reference: 90, from: start, to: stall}
      - label: Assigned bank, if turning
        limit: not to exceed 20°
        acsCode: PA.VII.B.S6
        page: '43'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Bank held
        limit: ±10°
        acsCode: PA.VII.B.S6
        page: '43'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Height, single-engine
        limit: no lower than 1,500 feet
        acsCode: PA.VII.B.S2
        page: '43'
        check: {quantity: altitudeFt, from: start, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Heading, if straight
        limit: ±10°
        acsCode: CA.VII.B.S6
        page: '46'
        check: {quantity: headingDeg, reference: 90, from: start, to: stall}
      - label: Assigned bank, if turning
        limit: not to exceed 20°
        acsCode: CA.VII.B.S6
        page: '46'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Bank held
        limit: ±5°
        acsCode: CA.VII.B.S6
        page: '46'
        check: {quantity: bankDeg, from: start, to: stall}
      - label: Height, single-engine
        limit: no lower than 1,500 feet
        acsCode: CA.VII.B.S2
        page: '46'
        check: {quantity: altitudeFt, from: start, to: end}
steps:
  - text: Set up a descent at approach speed in the landing configuration, then close the throttle.
    source: {doc: FAA-H-8083-3C, locator: 5-17, keyTerms: [landing configuration]}
  - text: Raise the nose smoothly to a stalling attitude and hold it, wings level and coordinated.
    source: {doc: FAA-H-8083-3C, locator: 5-17, keyTerms: [attitude that induces a stall]}
  - text: At the stall, lower the nose until the warning stops, level the wings, then add power.
    source: {doc: FAA-H-8083-3C, locator: 5-17, keyTerms: [reducing the AOA]}
  - text: Establish a climb before you retract the flaps and gear.
    source: {doc: FAA-H-8083-3C, locator: 5-17, keyTerms: [positive rate of climb]}
errors:
  - text: Pulling so fast that the stall is accelerated
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [pulling too fast]}
  - text: Leveling the wings before lowering the nose
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [level the wings before reducing AOA]}
  - text: Reaching for power before lowering the nose
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [recover with power]}
  - text: Letting the ball slide out
    source: {doc: FAA-H-8083-3C, locator: 5-20, keyTerms: [coordination with the rudder]}
flight:
  aircraft: single
  scene:
    view: aloft
    screenCount: 2.6
  previewProgress: 0.44
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 65, altitudeFt: 3000, pitchDeg: -3, bankDeg: 0}
  phases:
    - title: Approach descent
      caption: Landing flaps, approach speed, throttle to idle.
      keyframes:
        - {durationSec: 6, altitudeFt: 2940}
    - title: Raise the nose
      caption: Bring the nose up smoothly and hold it there. Keep the ball centered.
      keyframes:
        - {durationSec: 4, airspeedKt: 54, altitudeFt: 2925, pitchDeg: 9}
        - {id: stall, durationSec: 4, airspeedKt: 41, altitudeFt: 2920, pitchDeg: 13}
    - title: 'Stall: nose down'
      caption: At the break, reduce the angle of attack first. Then level the wings and add power.
      keyframes:
        - {durationSec: 1.5, airspeedKt: 43, altitudeFt: 2895, pitchDeg: -9}
        - {durationSec: 3, airspeedKt: 56, altitudeFt: 2830, pitchDeg: -4}
    - title: Climb away
      caption: 'Go around: set a climb attitude, then raise the flaps in stages.'
      keyframes:
        - {durationSec: 3, airspeedKt: 63, altitudeFt: 2820, pitchDeg: 5}
        - {durationSec: 8, airspeedKt: 74, altitudeFt: 2900, pitchDeg: 9}
