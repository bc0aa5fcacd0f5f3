questions:
  - id: oral-two-kinds-drag-each
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-8, keyTerms: [induced drag, parasite drag]}
    question: Name the two kinds of drag and how each changes with speed.
    keyPoints:
      - text: Induced drag comes with lift and is largest at low speed.
        phrases: [induced]
      - text: Parasite drag grows as you go faster.
        phrases: [parasite, parasitic]
    followUp: One is the price of lift. What is it called, and what is the other?
  - id: oral-ground-effect-catch-out
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-12, keyTerms: [ground effect]}
    question: What is ground effect, and how can it catch you out?
    keyPoints:
      - text: Near the surface, induced drag drops.
        phrases: [induced drag, less drag, decrease drag]
      - text: You may float on landing, or lift off too slow to climb.
        phrases: [float, lift off early, airborne early, settle, too slow]
    followUp: What happens to drag near the runway, and what does that do to a landing?
  - id: oral-forces-act-airplane-steady
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-3, keyTerms: [thrust and drag must remain equal]}
    question: What forces act on an airplane in steady, level flight?
    keyPoints:
      - text: Lift balances weight.
        phrases: [lift weight, lift gravity]
      - text: Thrust balances drag.
        phrases: [thrust drag]
    followUp: They come in two opposing pairs. Name them.
  - id: oral-makes-wing-stall-speeds
    acsCodes: [PA.VII.B.K1, AI.X.C.K2]
    source: {doc: FAA-H-8083-25C, locator: 5-25, keyTerms: [critical AOA]}
    question: What makes a wing stall, and at what speeds can it happen?
    keyPoints:
      - text: The wing exceeds its critical angle of attack.
        phrases: [critical angle of attack, critical angle, exceed aoa]
      - text: That can happen at any airspeed and attitude.
        phrases: [any airspeed, any speed, all speeds]
    followUp: Which angle matters, and does flying fast protect you?
  - id: oral-three-axes-airplane-motion
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-12, keyTerms: [longitudinal axis]}
    question: Name the three axes of an airplane and the motion about each.
    keyPoints:
      - text: It rolls about the longitudinal axis.
        phrases: [rolls longitudinal]
      - text: It pitches about the lateral axis.
        phrases: [pitches lateral]
      - text: It yaws about the vertical axis.
        phrases: [yaws vertical]
    followUp: Which axis goes with roll, which with pitch, and which with yaw?
  - id: oral-static-dynamic-stability-differ
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-14, keyTerms: [Static stability, Dynamic stability]}
    question: How do static and dynamic stability differ?
    keyPoints:
      - text: Static stability is the initial reaction to a disturbance.
        phrases: [initial, first, immediate]
      - text: Dynamic stability is what the motion does over time.
        phrases: [time, oscillation, later]
    followUp: Which moment after a disturbance does each describe?
  - id: oral-need-right-rudder-takeoff
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-31, keyTerms: [Torque reaction, slipstream, P-factor]}
    question: Why do you need right rudder on takeoff?
    keyPoints:
      - text: Torque reaction rolls the airplane left.
        phrases: [torque]
      - text: The spiraling slipstream strikes the fin.
        phrases: [slipstream, corkscrew]
      - text: P-factor gives the descending blade more thrust.
        phrases: [p-factor, asymmetric, pfactor]
      - text: Gyroscopic action adds yaw when the pitch changes.
        phrases: [gyroscopic, precession, gyro]
    followUp: The propeller causes four left-turning tendencies. Name the rest.
  - id: oral-force-turns-airplane
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-22, keyTerms: [horizontal component of lift]}
    question: What force turns an airplane?
    keyPoints:
      - text: The horizontal component of lift pulls it around the turn.
        phrases: [horizontal lift, horizontal component, centripetal]
    followUp: When you bank, what happens to the direction of lift?
  - id: oral-level-turn-60-degrees
    acsCodes: [PA.V.A.K2d, AI.IX.A.K3d]
    source: {doc: FAA-H-8083-25C, locator: 5-34, keyTerms: [2 Gs, square root]}
    question: In a level turn at 60 degrees of bank, what happens to load factor and stall speed?
    keyPoints:
      - text: The load factor is 2 Gs.
        phrases: ['2', double, twice]
      - text: The stall speed increases by about 41 percent.
        phrases: [increases, higher, faster]
    followUp: How many Gs do you pull, and which way does the stall speed move?
  - id: oral-slow-maneuvering-speed-rough
    acsCodes: [PA.I.F.K3, AI.II.F.K5]
    source: {doc: FAA-H-8083-25C, locator: 5-37, keyTerms: [maneuvering speed]}
    question: Why slow to maneuvering speed in rough air?
    keyPoints:
      - text: At or below it the wing stalls first.
        phrases: [stalls]
      - text: That keeps the load within the structural limit.
        phrases: [structural, structure, damage, limit load, overstress, break, not damage, not overstress]
    followUp: What does the wing do before the load gets too high?
