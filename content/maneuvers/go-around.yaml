title: Go-around
group: takeoffs-and-landings
order: 90
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Climb speed, Vy
        limit: +10/-5 knots
        acsCode: PA.IV.N.S7
        page: '35'
        check: {quantity: airspeedKt, reference: 74, from: climb, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Climb speed, Vy
        limit: ±5 knots
        acsCode: CA.IV.N.S7
        page: '35'
        check: {quantity: airspeedKt, reference: 74, from: climb, to: end}
steps:
  - text: Apply full power smoothly and at once, with carburetor heat off.
    source: {doc: FAA-H-8083-3C, locator: 9-11, keyTerms: [takeoff power]}
  - text: Hold the nose in a safe attitude against the trim, and add right rudder.
    source: {doc: FAA-H-8083-3C, locator: 9-11, keyTerms: [forward elevator pressure]}
  - text: When the descent has stopped, bring the flaps part of the way up.
    source: {doc: FAA-H-8083-3C, locator: 9-11, keyTerms: [partially retracted]}
  - text: With a positive climb, raise the gear. Take out the remaining flap in small steps.
    source: {doc: FAA-H-8083-3C, locator: 9-11, keyTerms: [positive rate of climb]}
errors:
  - text: Deciding late
    source: {doc: FAA-H-8083-3C, locator: 9-12, keyTerms: [Delay in initiating]}
  - text: Being slow to reach full power
    source: {doc: FAA-H-8083-3C, locator: 9-12, keyTerms: [maximum allowable power]}
  - text: Holding the wrong pitch attitude
    source: {doc: FAA-H-8083-3C, locator: 9-12, keyTerms: [Improper pitch attitude]}
  - text: Trying to climb out of ground effect too early
    source: {doc: FAA-H-8083-3C, locator: 9-12, keyTerms: [out of ground effect prematurely]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.6
    landmarks:
      - {kind: runway, xFt: 1000, lengthFt: 2400}
  previewProgress: 0.68
  start: {xFt: -1100, yFt: 0, courseDeg: 90, airspeedKt: 65, altitudeFt: 115, pitchDeg: -3}
  phases:
    - title: Decide
      caption: The landing does not look right. Decide early and commit.
      keyframes:
        - {distanceFt: 950, altitudeFt: 40}
    - title: Power
      caption: Full power, carburetor heat off. Resist the pitch-up and add right rudder.
      keyframes:
        - {durationSec: 2, altitudeFt: 27, pitchDeg: 1}
        - {durationSec: 2, airspeedKt: 67, altitudeFt: 25, pitchDeg: 3}
    - title: Attitude
      caption: Stop the descent, set the climb attitude and raise the first stage of flap.
      keyframes:
        - {id: climb, durationSec: 5, airspeedKt: 73, altitudeFt: 50, pitchDeg: 7}
    - title: Configuration
      caption: Climbing at Vy, raise the rest of the flaps in stages.
      keyframes:
        - {durationSec: 10, airspeedKt: 74, altitudeFt: 160, pitchDeg: 9}
