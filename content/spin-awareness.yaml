flight:
  aircraft: single
  scene:
    view: aloft
  previewProgress: 0.5
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 62, altitudeFt: 6000, pitchDeg: 5, bankDeg: 0}
  phases:
    - title: Entry
      caption: Slow, nose high, and then left rudder at the stall. A spin needs both a stall and yaw.
      keyframes:
        - {id: slow, durationSec: 3.5, airspeedKt: 52, pitchDeg: 12}
        - {id: stall, durationSec: 2, airspeedKt: 46, pitchDeg: 17}
    - title: Incipient
      caption: The left wing drops and stalls more deeply. Its extra drag keeps the rotation going.
      keyframes:
        - {id: drop, turnDeg: -90, radiusFt: 70, altitudeFt: 5880, pitchDeg: -25, bankDeg: -55}
        - {turnDeg: -270, radiusFt: 70, altitudeFt: 5250, pitchDeg: -58, bankDeg: -30}
        - {id: developed, turnDeg: -360, radiusFt: 55, altitudeFt: 4650, pitchDeg: -55, bankDeg: -15}
    - title: Developed
      caption: Rotation, airspeed and descent are steady. Both wings are stalled, the left one more.
      keyframes:
        - {id: recover, turnDeg: -720, radiusFt: 50, altitudeFt: 3650}
    - title: Recovery
      caption: Power idle, ailerons neutral, full right rudder, then brisk forward elevator.
      keyframes:
        - {id: rudder, turnDeg: -90, radiusFt: 50, altitudeFt: 3520}
        - {id: push, turnDeg: -90, radiusFt: 55, altitudeFt: 3390, pitchDeg: -60}
        - {id: stopped, turnDeg: -180, radiusFt: 70, airspeedKt: 62, altitudeFt: 3100, pitchDeg: -65, bankDeg: 0}
    - title: Pull out
      caption: When the rotation stops, center the rudder and ease out of the dive.
      keyframes:
        - {id: neutral, durationSec: 0.8, airspeedKt: 78, altitudeFt: 2990, pitchDeg: -55}
        - {id: pull, durationSec: 2, airspeedKt: 108, altitudeFt: 2770, pitchDeg: -15}
        - {durationSec: 2, airspeedKt: 104, altitudeFt: 2730, pitchDeg: 3}
criticalAngleOfAttackDeg: 16
keyframes:
  - {id: start, leftAngleOfAttackDeg: 9, rightAngleOfAttackDeg: 9, throttle: -1, aileron: 0, rudder: 0, elevator: 0.3}
  - {id: slow, leftAngleOfAttackDeg: 13, rightAngleOfAttackDeg: 13, throttle: -1, aileron: 0, rudder: 0, elevator: 0.65}
  - {id: stall, leftAngleOfAttackDeg: 17, rightAngleOfAttackDeg: 17, throttle: -1, aileron: 0, rudder: -1, elevator: 1}
  - {id: drop, leftAngleOfAttackDeg: 28, rightAngleOfAttackDeg: 18, throttle: -1, aileron: 0, rudder: -1, elevator: 1}
  - {id: developed, leftAngleOfAttackDeg: 42, rightAngleOfAttackDeg: 27, throttle: -1, aileron: 0, rudder: -1, elevator: 1}
  - {id: recover, leftAngleOfAttackDeg: 42, rightAngleOfAttackDeg: 27, throttle: -1, aileron: 0, rudder: -1, elevator: 1}
  - {id: rudder, leftAngleOfAttackDeg: 39, rightAngleOfAttackDeg: 28, throttle: -1, aileron: 0, rudder: 1, elevator: 1}
  - {id: push, leftAngleOfAttackDeg: 30, rightAngleOfAttackDeg: 24, throttle: -1, aileron: 0, rudder: 1, elevator: -0.7}
  - {id: stopped, leftAngleOfAttackDeg: 9, rightAngleOfAttackDeg: 9, throttle: -1, aileron: 0, rudder: 1, elevator: -0.7}
  - {id: neutral, leftAngleOfAttackDeg: 5, rightAngleOfAttackDeg: 5, throttle: -1, aileron: 0, rudder: 0, elevator: 0}
  - {id: pull, leftAngleOfAttackDeg: 10, rightAngleOfAttackDeg: 10, throttle: -1, aileron: 0, rudder: 0, elevator: 0.45}
  - {id: end, leftAngleOfAttackDeg: 4, rightAngleOfAttackDeg: 4, throttle: 0, aileron: 0, rudder: 0, elevator: 0.1}
recoverySteps:
  - text: Power to idle. Power tends to flatten the spin and speed it up.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [Power aggravates]}
  - text: Ailerons neutral. Aileron either way can delay the recovery.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [ailerons to neutral]}
  - text: Full rudder against the rotation, briskly, and hold it.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [full opposite rudder]}
  - text: Elevator briskly forward of neutral, right after the rudder.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [forward of neutral]}
  - text: When the rotation stops, center the rudder.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [Neutralize the rudder]}
  - text: Ease out of the dive, gently enough to avoid a second stall or too much G.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [secondary stall]}
drill:
  - id: first-action
    prompt: You are spinning, and the handbook gives no procedure of its own. What comes first?
    answer: Throttle to idle
    distractors:
      - Full power
      - Pull the nose up
    explanation: Power tends to flatten a spin and speed up the rotation, so it comes off first.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [Power aggravates]}
  - id: ailerons
    prompt: The left wing is low. What do you do with the ailerons?
    answer: Hold them neutral
    distractors:
      - Roll fully right
      - Roll fully left
    explanation: Aileron against the spin can flatten it, and aileron with it can speed it up.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [ailerons to neutral]}
  - id: direction
    prompt: You have lost track of which way you are rotating. What tells you?
    answer: The turn indicator
    distractors:
      - The slip ball
      - The airspeed needle
    explanation: The turn indicator shows the direction. The ball moves according to where it is mounted.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [turn indicator]}
  - id: rudder
    prompt: The rotation is to the left. Which rudder do you use?
    answer: Full right, briskly
    distractors:
      - Full left, briskly
      - Right, a little at a time
    explanation: Rudder goes fully against the rotation. A slow, cautious input can let the spin continue.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [full opposite rudder]}
  - id: elevator
    prompt: When does the elevator go forward?
    answer: Right after the rudder
    distractors:
      - Once the rotation stops
      - Before closing the throttle
    explanation: Do not wait for the rotation to stop. Forward elevator is what unstalls the wings.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [Do not wait]}
  - id: pull-out
    prompt: The rotation stops and the airspeed is building. What now?
    answer: Center the rudder, ease back
    distractors:
      - Hold the rudder, pull hard
      - Add full power, keep pushing
    explanation: Rudder held in now causes yaw, and a hard pull can stall the wing again.
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [Neutralize the rudder]}
