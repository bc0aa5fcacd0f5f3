title: Soft-field takeoff
group: takeoffs-and-landings
order: 50
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Climb speed, Vx or Vy
        limit: +10/-5 knots
        acsCode: PA.IV.C.S12
        page: '22'
        check: {quantity: airspeedKt, reference: 74, from: climb, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Climb speed, Vx or Vy
        limit: ±5 knots
        acsCode: CA.IV.C.S12
        page: '22'
        check: {quantity: airspeedKt, reference: 74, from: climb, to: end}
steps:
  - text: Set the recommended flaps and keep moving as you line up, so that you do not bog down.
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [continuous motion]}
  - text: Add takeoff power and hold the nose high to take weight off the wheels.
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [nose-high attitude]}
  - text: The airplane lifts off below a safe climb speed, so ease the nose down and stay just above the surface.
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [gently lower the nose]}
  - text: Climb away once you have at least Vx. Retract gear and flaps when climbing at Vy.
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [until at least VX]}
errors:
  - text: Too little back pressure early in the roll
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [Insufficient back-elevator pressure]}
  - text: Rising out of ground effect before you have climb speed
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [Climbing too high after lift-off]}
  - text: Overcontrolling while you level off
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [Abrupt and/or excessive elevator]}
  - text: Settling back onto the surface
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [mush]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.6
    landmarks:
      - {kind: turf, xFt: 950, lengthFt: 2200}
  previewProgress: 0.55
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 8, altitudeFt: 0, pitchDeg: 1}
  phases:
    - title: Keep rolling
      caption: Line up without stopping, yoke back, and add takeoff power.
      keyframes:
        - {durationSec: 5, airspeedKt: 24, pitchDeg: 5}
    - title: Weight on the wings
      caption: Hold the nose high so that the wings unload the wheels early.
      keyframes:
        - {durationSec: 7, airspeedKt: 44, pitchDeg: 10}
    - title: Ground effect
      caption: Once airborne, lower the nose and accelerate just above the grass.
      keyframes:
        - {durationSec: 2, airspeedKt: 49, altitudeFt: 6, pitchDeg: 8}
        - {durationSec: 2, airspeedKt: 55, altitudeFt: 8, pitchDeg: 4}
        - {durationSec: 5, airspeedKt: 70, pitchDeg: 2}
    - title: Climb
      caption: Leave ground effect only at climb speed. Flaps come up at Vy.
      keyframes:
        - {id: climb, durationSec: 2, airspeedKt: 74, altitudeFt: 20, pitchDeg: 8}
        - {durationSec: 8, altitudeFt: 120, pitchDeg: 9}
