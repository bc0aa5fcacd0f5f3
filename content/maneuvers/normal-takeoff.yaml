title: Normal takeoff
group: takeoffs-and-landings
order: 10
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Climb speed, Vy
        limit: +10/-5 knots
        acsCode: PA.IV.A.S13
        page: '19'
        check: {quantity: airspeedKt, reference: 74, from: climb, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Climb speed, Vy
        limit: ±5 knots
        acsCode: CA.IV.A.S13
        page: '19'
        check: {quantity: airspeedKt, reference: 74, from: climb, to: end}
steps:
  - text: Line up on the centerline, release the brakes and bring in takeoff power in one smooth movement.
    source: {doc: FAA-H-8083-3C, locator: 6-3, keyTerms: [smoothly and continuously]}
  - text: Keep your feet off the brakes, steer with rudder and confirm that the engine gauges are normal.
    source: {doc: FAA-H-8083-3C, locator: 6-3, keyTerms: [Check the engine instruments]}
  - text: When the controls come alive, lift the nosewheel a little and hold that attitude until you are flying.
    source: {doc: FAA-H-8083-3C, locator: 6-4, keyTerms: [raise the nose-wheel slightly]}
  - text: Pitch for Vy, trim, and track the extended centerline up to a safe maneuvering altitude.
    source: {doc: FAA-H-8083-3C, locator: 6-4, keyTerms: [safe maneuvering altitude]}
errors:
  - text: Jamming the throttle in
    source: {doc: FAA-H-8083-3C, locator: 6-4, keyTerms: [Abrupt use of the throttle]}
  - text: Being surprised by the swing to the left, or overcorrecting for it
    source: {doc: FAA-H-8083-3C, locator: 6-4, keyTerms: [left turning tendency]}
  - text: Missing the liftoff attitude
    source: {doc: FAA-H-8083-3C, locator: 6-4, keyTerms: [proper lift-off attitude]}
  - text: Chasing the airspeed needle instead of holding an attitude
    source: {doc: FAA-H-8083-3C, locator: 6-4, keyTerms: [chasing]}
flight:
  aircraft: single
  scene:
    view: side
    screenCount: 2.6
    landmarks:
      - {kind: runway, xFt: 1250, lengthFt: 2800}
  previewProgress: 0.72
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 0, altitudeFt: 0, pitchDeg: 0}
  phases:
    - title: Takeoff power
      caption: Open the throttle smoothly and check the engine gauges.
      keyframes:
        - {durationSec: 7, airspeedKt: 28}
    - title: Takeoff roll
      caption: Steer with the pedals. The nose wants to swing left.
      keyframes:
        - {durationSec: 8, airspeedKt: 53}
    - title: Rotate
      caption: Ease the nose up and let the airplane fly itself off.
      keyframes:
        - {durationSec: 2, airspeedKt: 58, pitchDeg: 7}
        - {durationSec: 2, airspeedKt: 64, altitudeFt: 6, pitchDeg: 8}
        - {id: climb, durationSec: 4, airspeedKt: 74, altitudeFt: 40, pitchDeg: 9}
    - title: Climb at Vy
      caption: Hold the attitude that gives Vy, here 74 knots, and trim.
      keyframes:
        - {durationSec: 11, altitudeFt: 170}
