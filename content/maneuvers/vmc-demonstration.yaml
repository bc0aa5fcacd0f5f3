title: Vmc demonstration
group: multiengine
order: 270
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Bank into the good engine
        limit: not to exceed 5°
        acsCode: PA.X.B.S3
        page: '59'
        check: {quantity: bankDeg, from: start, to: end}
      - label: Heading in the recovery
        limit: within 20°
        acsCode: PA.X.B.S7
        page: '59'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
      - label: Recovery speed, Vsse or Vyse
        limit: +10/-5 knots
        acsCode: PA.X.B.S8
        page: '60'
        check: {quantity: airspeedKt, reference: 88, from: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Bank into the good engine
        limit: not to exceed 5°
        acsCode: CA.X.B.S3
        page: '60'
        check: {quantity: bankDeg, from: start, to: end}
      - label: Heading in the recovery
        limit: within 20°
        acsCode: CA.X.B.S7
        page: '60'
        check: {quantity: headingDeg, reference: 90, from: start, to: end}
      - label: Recovery speed, Vsse or Vyse
        limit: ±5 knots
        acsCode: CA.X.B.S8
        page: '61'
        check: {quantity: airspeedKt, reference: 88, from: end}
steps:
  - text: Stay 3,000 feet AGL or higher. With gear up and takeoff flaps and trim, slow to 10 knots above the higher of Vsse and Vyse.
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: ['at least 3,000 feet AGL']}
  - text: Set high rpm, idle the critical engine and bring the other to takeoff power. Hold heading with rudder and up to 5° of bank.
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: [throttled back to idle]}
  - text: Raise the nose to slow by no more than 1 knot each second.
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: [1 knot per second]}
  - text: At the first uncontrollable yaw or hint of a stall, throttle back the good engine and lower the nose together.
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: [uncontrollable yaw]}
errors:
  - text: Slowing too quickly
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: [no faster]}
  - text: Continuing into a stall with one engine at high power
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: [single-engine stall]}
  - text: Trying to hold altitude
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: [Maintaining altitude is not a criterion]}
  - text: Pitching up on two engines and then cutting one
    source: {doc: FAA-H-8083-3C, locator: 13-26, keyTerms: [high pitch attitude with both engines]}
flight:
  aircraft: twin
  scene:
    view: top
    screenCount: 2.6
  previewProgress: 0.66
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 98, altitudeFt: 5000, pitchDeg: 4, bankDeg: 0, headingDeg: 90}
  phases:
    - title: Set up
      caption: Left engine to idle, right engine to takeoff power. Right rudder and up to 5° of right bank.
      keyframes:
        - {durationSec: 6, airspeedKt: 95, pitchDeg: 6, bankDeg: 4}
    - title: Slow down
      caption: Raise the nose to lose 1 knot a second, adding rudder to hold the heading.
      keyframes:
        - {durationSec: 25, airspeedKt: 70, altitudeFt: 5060, pitchDeg: 14}
    - title: Control is lost
      caption: The rudder is at its stop and the nose starts to swing left.
      keyframes:
        - {durationSec: 3, airspeedKt: 67, bankDeg: 1, headingDeg: 78}
    - title: Recover
      caption: At once, reduce power on the right engine and lower the nose.
      keyframes:
        - {durationSec: 3, airspeedKt: 72, altitudeFt: 5010, pitchDeg: -5, bankDeg: 0, headingDeg: 80}
        - {durationSec: 4, airspeedKt: 81, altitudeFt: 4920, pitchDeg: -2, headingDeg: 90}
    - title: Accelerate
      caption: Bring the right engine back up smoothly and hold Vyse, here 88 knots.
      keyframes:
        - {durationSec: 4, airspeedKt: 88, altitudeFt: 4890, pitchDeg: 5, bankDeg: 3}
        - {durationSec: 3}
