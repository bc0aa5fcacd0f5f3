title: Slow flight
group: stalls
order: 150
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Altitude
        limit: ±100 feet
        acsCode: PA.VII.A.S5
        page: '42'
        check: {quantity: altitudeFt, reference: 3000, from: start, to: end}
      - label: Heading
        limit: ±10°
        acsCode: PA.VII.A.S5
        page: '42'
        check: {quantity: headingDeg, reference: 90, from: start, to: straight}
      - label: Airspeed
        limit: +10/-0 knots
        acsCode: PA.VII.A.S5
        page: '42'
        check: {quantity: airspeedKt, reference: 50, from: slow, to: turned}
      - label: Bank
        limit: ±10°
        acsCode: PA.VII.A.S5
        page: '42'
        check: {quantity: bankDeg, reference: 15, from: banked}
      - label: Height, single-engine
        limit: no lower than 1,500 feet
        acsCode: PA.VII.A.S2
        page: '42'
        check: {quantity: altitudeFt, from: start, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Altitude
        limit: ±50 feet
        acsCode: CA.VII.A.S5
        page: '45'
        check: {quantity: altitudeFt, reference: 3000, from: start, to: end}
      - label: Heading
        limit: ±10°
        acsCode: CA.VII.A.S5
        page: '45'
        check: {quantity: headingDeg, reference: 90, from: start, to: straight}
      - label: Airspeed
        limit: +5/-0 knots
        acsCode: CA.VII.A.S5
        page: '45'
        check: {quantity: airspeedKt, reference: 50, from: slow, to: turned}
      - label: Bank
        limit: ±5°
        acsCode: CA.VII.A.S5
        page: '45'
        check: {quantity: bankDeg, reference: 15, from: banked}
      - label: Height, single-engine
        limit: no lower than 1,500 feet
        acsCode: CA.VII.A.S2
        page: '45'
        check: {quantity: altitudeFt, from: start, to: end}
steps:
  - text: Clear the area, reduce power and raise the nose to hold altitude. Extend gear and flaps within their limits.
    source: {doc: FAA-H-8083-3C, locator: 5-10, keyTerms: [gradually reduce thrust]}
  - text: Settle just above the stall warning, add the power that holds altitude, and trim.
    source: {doc: FAA-H-8083-3C, locator: 5-10, keyTerms: [just above the stall warning]}
  - text: Turn, climb and descend gently. Small pitch changes set the speed, and power sets the altitude.
    source: {doc: FAA-H-8083-3C, locator: 5-11, keyTerms: [increase power to maintain altitude]}
  - text: To finish, add power, lower the nose as you accelerate, and clean up.
    source: {doc: FAA-H-8083-3C, locator: 5-11, keyTerms: [To exit the slow flight]}
errors:
  - text: Sinking as the power comes off
    source: {doc: FAA-H-8083-3C, locator: 5-11, keyTerms: [resulting in altitude loss]}
  - text: Too little right rudder
    source: {doc: FAA-H-8083-3C, locator: 5-11, keyTerms: [Insufficient right rudder]}
  - text: Staring at the instruments
    source: {doc: FAA-H-8083-3C, locator: 5-11, keyTerms: [Fixation on the flight instruments]}
  - text: Ignoring the stall warning
    source: {doc: FAA-H-8083-3C, locator: 5-11, keyTerms: [respond to a stall warning]}
flight:
  aircraft: single
  scene:
    view: aloft
    screenCount: 3
  previewProgress: 0.5
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 90, altitudeFt: 3000, pitchDeg: 1, bankDeg: 0}
  phases:
    - title: Slow down
      caption: Reduce power, raise the nose to hold altitude and extend the flaps.
      keyframes:
        - {durationSec: 12, airspeedKt: 60, pitchDeg: 6}
        - {id: slow, durationSec: 5, airspeedKt: 52, pitchDeg: 10}
    - title: Hold it
      caption: Just above the stall warning, here 50 knots. Add power and right rudder.
      keyframes:
        - {id: straight, durationSec: 8}
    - title: Gentle turns
      caption: Shallow banks, with a little more power to hold altitude.
      keyframes:
        - {durationSec: 2, bankDeg: -15}
        - {id: banked, durationSec: 1}
        - {durationSec: 2}
        - {durationSec: 4, bankDeg: 15}
        - {durationSec: 3}
        - {id: turned, durationSec: 2, bankDeg: 0}
    - title: Recover
      caption: Add power, lower the nose as the speed builds, and raise the flaps in stages.
      keyframes:
        - {durationSec: 13, airspeedKt: 88, pitchDeg: 1}
