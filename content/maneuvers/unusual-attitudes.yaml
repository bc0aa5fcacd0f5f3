title: Unusual attitudes
group: emergencies
order: 200
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Recover from nose high to
        limit: stabilized level flight
        acsCode: PA.VIII.E.S1
        page: '50'
        check: {quantity: bankDeg, from: first}
      - label: Recover from nose low to
        limit: stabilized level flight
        acsCode: PA.VIII.E.S1
        page: '50'
        check: {quantity: bankDeg, from: end}
steps:
  - text: Read the airspeed trend, backed up by the altimeter and turn coordinator, to tell nose high from nose low.
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [Nose-High Attitudes]}
  - text: 'Nose high: add power, lower the nose, then level the wings, almost together but in that order.'
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [lower the nose and prevent a stall]}
  - text: 'Nose low: reduce power, level the wings, then raise the nose smoothly.'
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [reduce power to prevent excessive airspeed]}
  - text: You are passing level when the airspeed and altimeter needles stop and reverse. Stabilize, then regain your altitude.
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [stop and reverse direction]}
errors:
  - text: Pulling first when the nose is low
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [instinctive reaction]}
  - text: Trusting your body over the instruments
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [sensory sensations other than sight]}
  - text: Staring at one instrument
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [Slow cross-check and fixations]}
  - text: Flying out of trim
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [properly trimmed]}
flight:
  aircraft: single
  scene:
    view: aloft
    screenCount: 2.4
  previewProgress: 0.62
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 100, altitudeFt: 3500, pitchDeg: 1, bankDeg: 0}
  phases:
    - title: Nose high
      caption: The airspeed is falling and the altimeter is climbing.
      keyframes:
        - {durationSec: 2}
        - {durationSec: 3, airspeedKt: 88, altitudeFt: 3550, pitchDeg: 22, bankDeg: 18}
        - {durationSec: 3, airspeedKt: 65, altitudeFt: 3680, pitchDeg: 24, bankDeg: 22}
    - title: Power, push, roll
      caption: Add power, lower the nose, then level the wings.
      keyframes:
        - {durationSec: 3, airspeedKt: 63, altitudeFt: 3735, pitchDeg: 3, bankDeg: 18}
        - {durationSec: 2, airspeedKt: 72, altitudeFt: 3740, pitchDeg: 1, bankDeg: 0}
        - {id: first, durationSec: 2, airspeedKt: 82}
    - title: Nose low
      caption: The airspeed is rising and the altimeter is unwinding.
      keyframes:
        - {durationSec: 2, airspeedKt: 90}
        - {durationSec: 3, airspeedKt: 103, altitudeFt: 3680, pitchDeg: -16, bankDeg: -38}
        - {durationSec: 2, airspeedKt: 120, altitudeFt: 3570, pitchDeg: -18}
    - title: Idle, roll, pull
      caption: Reduce power, level the wings, and only then raise the nose smoothly.
      keyframes:
        - {durationSec: 2, airspeedKt: 126, altitudeFt: 3460, pitchDeg: -15, bankDeg: 0}
        - {durationSec: 4, airspeedKt: 118, altitudeFt: 3370, pitchDeg: 1}
        - {durationSec: 3, airspeedKt: 108}
