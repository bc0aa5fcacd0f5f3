courses: [private-airplane, commercial-airplane, instructor-airplane]
questions:
  - id: oral-final-where-airplane-heading
    acsCodes: [PA.IV.B.K1, CA.IV.B.K1, AI.VII.B.K2]
    source: {doc: FAA-H-8083-3C, locator: 9-4, keyTerms: [aiming point, constant-angle]}
    question: On final, how can you tell where the airplane is heading to meet the ground?
    keyPoints:
      - text: The aiming point stays still in the windshield.
        phrases: [still, not move, stationary, fixed, same, constant]
    followUp: What does that spot do in the windshield?
  - id: oral-use-controls-crosswind-landing
    acsCodes: [PA.IV.B.K3, CA.IV.B.K3, AI.VII.B.K4]
    source: {doc: FAA-H-8083-3C, locator: 9-15, keyTerms: [wing-low, drift]}
    question: How do you use the controls in a crosswind landing?
    keyPoints:
      - text: Bank into the wind to stop the drift.
        phrases: [bank, aileron, wing low]
      - text: Use rudder to line the nose up with the runway.
        phrases: [rudder]
    followUp: What stops the drift, and what keeps you straight?
  - id: oral-adjust-approach-speed-gusts
    acsCodes: [PA.IV.B.K2, CA.IV.B.K2, AI.VII.B.K3]
    source: {doc: FAA-H-8083-3C, locator: 9-20, keyTerms: [one-half of the wind gust]}
    question: How do you adjust your approach speed for gusts?
    keyPoints:
      - text: Add half of the gust factor.
        phrases: [half, '50']
    followUp: How much of the gust factor do you add?
  - id: oral-makes-airplane-airworthy
    acsCodes: [PA.II.A.K2, CA.II.A.K2, AI.V.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 2-1, keyTerms: [airworthy, logbooks]}
    question: What makes an airplane airworthy?
    keyPoints:
      - text: It conforms to its type design.
        phrases: [type]
      - text: It is in condition for safe operation.
        phrases: [safe]
    followUp: 'There are two conditions: one on paper and one physical.'
  - id: oral-look-fuel-sample
    acsCodes: [PA.II.A.K3c, CA.II.A.K3c, AI.V.A.K3c]
    source: {doc: FAA-H-8083-3C, locator: 2-7, keyTerms: [dyed blue, sump]}
    question: What do you look for in a fuel sample?
    keyPoints:
      - text: 'Check the grade: 100LL is blue.'
        phrases: [blue, color]
      - text: Check for water and dirt.
        phrases: [water, contamination, contaminant, sediment, not water]
    followUp: What color should it be, and what sinks to the bottom?
  - id: oral-brief-passengers
    acsCodes: [PA.II.B.K1, CA.II.B.K1, AI.V.B.K1]
    source: {doc: 14 CFR 91, locator: '91.107', keyTerms: [briefed, shoulder harness]}
    question: What must you brief your passengers on?
    keyPoints:
      - text: Show them how to fasten and release their belts.
        phrases: [belts, seatbelt, harness]
      - text: Tell them to buckle up for taxi, takeoff and landing.
        phrases: [taxi, takeoff, landing]
    followUp: What must they know how to do, and when?
  - id: oral-pitch-power-work-slow
    acsCodes: [PA.VII.A.K1, AI.X.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 5-9, keyTerms: [5 to 10 knots, backside of the power curve]}
    question: How do pitch and power work in slow flight?
    keyPoints:
      - text: Pitch manages airspeed.
        phrases: [pitch airspeed, pitch speed]
      - text: Power manages your altitude.
        phrases: [power altitude, power path, throttle altitude]
    followUp: Which one holds your speed, and which your altitude?
  - id: oral-stall-recovery
    acsCodes: [PA.VII.B.K4, AI.X.C.K5]
    source: {doc: FAA-H-8083-3C, locator: 5-15, keyTerms: [reduce the AOA, Roll wings level]}
    question: Take me through a stall recovery.
    keyPoints:
      - text: Reduce the angle of attack first.
        phrases: [reduce angle of attack, nose down, lower nose, pitch down, push forward]
      - text: Level the wings and stay coordinated.
        phrases: [level]
      - text: Add power as needed.
        phrases: [power, throttle]
    followUp: What comes before everything else, and what follows?
  - id: oral-touch-down-soft-field
    acsCodes: [PA.IV.D.K1, CA.IV.D.K1, AI.VII.D.K2]
    source: {doc: FAA-H-8083-3C, locator: 9-23, keyTerms: [short-field landings, back-elevator pressure]}
    question: How do you touch down on a soft field?
    keyPoints:
      - text: Touch down gently with a little power.
        phrases: [power, gently, soft as, slow]
      - text: Hold the nosewheel off.
        phrases: [nosewheel, nose, back pressure]
    followUp: What do you do with the power and the nosewheel?
  - id: oral-forward-slip-fly-one
    acsCodes: [PA.IV.M.K4, CA.IV.B.K1, AI.VII.M.K2]
    source: {doc: FAA-H-8083-3C, locator: 9-12, keyTerms: [forward slip, without increasing airspeed]}
    question: What is a forward slip for, and how do you fly one?
    keyPoints:
      - text: It loses altitude without adding speed.
        phrases: [altitude, height, descend, descent, steeper]
      - text: Lower one wing and hold opposite rudder.
        phrases: [opposite rudder, cross control]
    followUp: What does it get rid of, and where are the controls?
  - id: oral-three-steps-go-around
    acsCodes: [PA.IV.N.K1, CA.IV.N.K1, AI.VII.N.K1]
    source: {doc: FAA-H-8083-3C, locator: 9-10, keyTerms: [Power, Attitude, Configuration]}
    question: What are the three steps of a go-around?
    keyPoints:
      - text: First add power.
        phrases: [power, throttle]
      - text: Then set the attitude.
        phrases: [attitude, pitch, climb]
      - text: Then change the configuration.
        phrases: [configuration, flaps, clean]
    followUp: Give them in order, starting with your throttle hand.
  - id: oral-two-things-spin
    acsCodes: [PA.VII.D.K2, AI.X.I.K3]
    source: {doc: FAA-H-8083-3C, locator: 5-22, keyTerms: [critical AOA, yaw]}
    question: What two things does it take to spin?
    keyPoints:
      - text: The wing must be stalled.
        phrases: [stalled]
      - text: The airplane must be yawing.
        phrases: [yawing, uncoordinated, skid, slip, not coordinated]
    followUp: What is the wing doing, and what is the nose doing?
  - id: oral-recover-spin-handbook-gives
    acsCodes: [PA.VII.D.K3, AI.X.I.K4]
    source: {doc: FAA-H-8083-3C, locator: 5-24, keyTerms: [full opposite rudder, ailerons to neutral]}
    question: How do you recover from a spin if the handbook gives no procedure?
    keyPoints:
      - text: Bring the power to idle.
        phrases: [idle, power off, close throttle]
      - text: Hold the ailerons neutral.
        phrases: [ailerons neutral, aileron neutralize, aileron center]
      - text: Apply full opposite rudder.
        phrases: [opposite rudder, rudder against]
      - text: Move the elevator briskly forward.
        phrases: [forward, elevator down, push]
    followUp: Remember PARE. Take it letter by letter.
  - id: oral-spiral-dive-spin-recover
    acsCodes: [PA.VII.D.K2, AI.X.I.K3]
    source: {doc: FAA-H-8083-3C, locator: 5-26, keyTerms: [spiral dive, no longer stalled]}
    question: How do you tell a spiral dive from a spin, and recover from it?
    keyPoints:
      - text: In a spiral the airspeed builds fast.
        phrases: [airspeed, speed]
      - text: Close the throttle.
        phrases: [throttle, idle, decrease power]
      - text: Level the wings before raising the nose.
        phrases: [level]
    followUp: What is the airspeed doing, and what comes before the pull?
  - id: oral-where-controls-as-start
    acsCodes: [PA.IV.A.K1, CA.IV.A.K1, AI.VII.A.K2]
    source: {doc: FAA-H-8083-3C, locator: 6-6, keyTerms: [full aileron, weathervane]}
    question: Where are the controls as you start a crosswind takeoff?
    keyPoints:
      - text: Start with full aileron into the wind.
        phrases: [into wind, upwind, toward wind]
      - text: Keep straight with rudder.
        phrases: [rudder]
    followUp: Which way do the ailerons go, and what keeps you straight?
  - id: oral-speeds-climb-after-short
    acsCodes: [PA.IV.E.K2, CA.IV.E.K2, AI.VII.E.K3]
    source: {doc: FAA-H-8083-3C, locator: 6-12, keyTerms: [until all obstacles have been cleared]}
    question: What speeds do you climb at after a short-field takeoff?
    keyPoints:
      - text: Hold Vx until you are past the obstacle.
        phrases: [vx, best angle, v x]
      - text: Then accelerate to Vy.
        phrases: [vy, best rate, v y]
    followUp: One is for the obstacle and one for afterward.
  - id: oral-off-soft-field
    acsCodes: [PA.IV.C.K4, CA.IV.C.K4, AI.VII.C.K5]
    source: {doc: FAA-H-8083-3C, locator: 6-13, keyTerms: [continuous motion, ground effect]}
    question: How do you take off from a soft field?
    keyPoints:
      - text: Keep rolling with the nose high.
        phrases: [nose, back pressure, yoke back, nosewheel]
      - text: Stay in ground effect until you have climb speed.
        phrases: [ground effect]
    followUp: What do you do with the nose, and where do you accelerate?
  - id: oral-first-half-chandelle
    acsCodes: [CA.V.C.K1, AI.IX.C.K1]
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [constant bank]}
    question: Describe the first half of a chandelle.
    keyPoints:
      - text: Hold about 30 degrees of bank.
        phrases: ['30', constant bank]
      - text: Raise the pitch steadily to the 90 degree point.
        phrases: [pitch, nose]
    followUp: What is constant, and what is changing?
  - id: oral-should-chandelle-finish
    acsCodes: [CA.V.C.K1, AI.IX.C.K1]
    source: {doc: FAA-H-8083-3C, locator: 10-4, keyTerms: [constant pitch]}
    question: How should a chandelle finish?
    keyPoints:
      - text: The turn ends after 180 degrees.
        phrases: ['180']
      - text: The wings are level.
        phrases: [level]
      - text: The speed is just above the stall.
        phrases: [stall, minimum]
    followUp: Tell me the heading change, the bank and the speed.
  - id: oral-determines-pivotal-altitude-estimate
    acsCodes: [CA.V.E.K3, AI.IX.F.K3]
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [pivotal altitude, '11.3']}
    question: What determines pivotal altitude, and how do you estimate it?
    keyPoints:
      - text: It depends on groundspeed.
        phrases: [groundspeed]
      - text: Square that in knots and divide by 11.3.
        phrases: ['11.3']
    followUp: Which speed do you use, and what do you do to it?
  - id: oral-eights-pylons-pylon-moves
    acsCodes: [CA.V.E.K1, AI.IX.F.K1]
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [visual reference line]}
    question: In eights on pylons, the pylon moves ahead of your reference line. What do you do?
    keyPoints:
      - text: Descend to bring it back, and keep the turn coordinated.
        phrases: [descend, lower, push, descent]
    followUp: Do you fix it with height or with your feet?
  - id: oral-see-45-90-degree
    acsCodes: [CA.V.D.K1, AI.IX.D.K1]
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [reference points]}
    question: What do you see at the 45 and 90 degree points of a lazy eight?
    keyPoints:
      - text: At 45 degrees the pitch is highest.
        phrases: [pitch, nose]
      - text: At 90 degrees the bank is steepest and the speed lowest.
        phrases: [bank]
    followUp: Where is the pitch greatest, and where the bank?
  - id: oral-losing-altitude-steep-turn
    acsCodes: [CA.V.A.K1, AI.IX.A.K1]
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [reducing the angle of bank]}
    question: You are losing altitude in a steep turn. How do you correct?
    keyPoints:
      - text: Shallow the bank first.
        phrases: [shallow, decrease bank, less bank, roll out]
      - text: Then raise the nose.
        phrases: [nose, pitch, back pressure, pull]
    followUp: What comes before the pull?
  - id: oral-limits-steep-spiral
    acsCodes: [CA.V.B.K1, AI.IX.B.K2]
    source: {doc: FAA-H-8083-3C, locator: 10-3, keyTerms: [constant radius]}
    question: What are the limits of a steep spiral?
    keyPoints:
      - text: Fly at least 3 turns.
        phrases: ['3']
      - text: Bank no more than 60 degrees.
        phrases: ['60']
      - text: Finish at or above 1,500 feet above the ground.
        phrases: ['1500']
    followUp: How many turns, how much bank and how low?
