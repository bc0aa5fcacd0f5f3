questions:
  - id: oral-traps-navigating-vfr-gps
    acsCodes: [PA.VI.B.K2, PH.VII.B.K2, CA.VI.B.K2, CH.VII.B.K2, AI.II.H.K2, HI.II.I.K2]
    source: {doc: FAA-H-8083-25C, locator: 16-32, keyTerms: [RAIM, database]}
    question: What are the traps in navigating VFR by GPS?
    keyPoints:
      - text: Many receivers lack RAIM and give no warning of a bad position.
        phrases: [raim, integrity, signal, not warn]
      - text: An old database can misplace airspace.
        phrases: [database, outdated, expired]
    followUp: Think about the signal's integrity and the data inside.
  - id: oral-divert-right-now
    acsCodes: [PA.VI.C.K1, PH.VII.C.K1, CA.VI.C.K1, CH.VII.C.K1, AI.II.I.K12, HI.II.J.K12]
    source: {doc: FAA-H-8083-25C, locator: 16-35, keyTerms: [divert promptly]}
    question: You must divert right now. What do you do?
    keyPoints:
      - text: Turn toward the alternate on an estimated course.
        phrases: [turn, heading]
      - text: Then work out the time and fuel.
        phrases: [fuel]
    followUp: What comes first, and what do you work out on the way?
  - id: oral-lost
    acsCodes: [PA.VI.D.K2, PH.VII.D.K2, CA.VI.D.K2, CH.VII.D.K2, AI.II.I.K12, HI.II.J.K12]
    source: {doc: FAA-H-8083-25C, locator: 16-34, keyTerms: [Lost Procedures, '121.5']}
    question: You are lost. What do you do?
    keyPoints:
      - text: Climb if the weather allows.
        phrases: [climb]
      - text: Ask any facility for help.
        phrases: [help, communicate, call, atc, confess, contact]
    followUp: How do you see and hear farther, and who can help?
  - id: oral-pilotage-dead-reckoning-differ
    acsCodes: [PA.VI.A.K1, PH.VII.A.K1, CA.VI.A.K1, CH.VII.A.K1, AI.II.I.K10, HI.II.J.K10]
    source: {doc: FAA-H-8083-25C, locator: 16-13, keyTerms: [Dead reckoning, pilotage]}
    question: How do pilotage and dead reckoning differ?
    keyPoints:
      - text: Pilotage uses landmarks.
        phrases: [landmarks, visual, checkpoint, ground reference]
      - text: Dead reckoning computes heading and time from speed, distance and wind.
        phrases: [computes, calculate, calculation, time speed, computation]
    followUp: One uses your eyes and one uses arithmetic. Say more.
  - id: oral-get-true-course-compass
    acsCodes: [PA.VI.A.K5a, PH.VII.A.K5a, CA.VI.A.K5a, CH.VII.A.K5a, AI.II.I.K5a, HI.II.J.K5a]
    source: {doc: FAA-H-8083-25C, locator: 16-20, keyTerms: [compass heading, WCA]}
    question: How do you get from true course to compass heading?
    keyPoints:
      - text: Correct for wind.
        phrases: [wind]
      - text: Correct for variation.
        phrases: [variation]
      - text: Correct for deviation.
        phrases: [deviation]
    followUp: There are three corrections. Name the rest.
  - id: oral-two-numbers-beside-obstacle
    acsCodes: [PA.VI.A.K3, PH.VII.A.K3, UA.II.B.K7, CA.VI.A.K3, CH.VII.A.K3, AI.II.I.K15, HI.II.J.K15]
    source: {doc: Aeronautical Chart Users Guide 2026-01-22, locator: '11', keyTerms: [parentheses, Guy wires]}
    question: What do the two numbers beside an obstacle on a sectional mean?
    keyPoints:
      - text: The upper number is its top above sea level.
        phrases: [sea level, msl]
      - text: The number in parentheses is its height above the ground.
        phrases: [above the ground]
    followUp: Which is in parentheses?
  - id: oral-large-blue-number-each
    acsCodes: [PA.VI.A.K3, PH.VII.A.K3, UA.V.B.K6a, CA.VI.A.K3, CH.VII.A.K3, AI.II.I.K15, HI.II.J.K15]
    source: {doc: Aeronautical Chart Users Guide 2026-01-22, locator: '12', keyTerms: [Maximum Elevation Figure]}
    question: What is the large blue number in each quadrant of a sectional?
    keyPoints:
      - text: It is the maximum elevation figure, covering the highest terrain or obstacle.
        phrases: [highest, mef, tallest]
    followUp: What does it cover?
  - id: oral-work-out-fuel-trip
    acsCodes: [PA.I.D.K3c, PH.I.D.K3c, CA.I.D.K3c, CH.I.D.K3c, AI.II.I.K5c, HI.II.J.K5c]
    source: {doc: FAA-H-8083-25C, locator: 16-12, keyTerms: [rate of consumption, reserve]}
    question: How do you work out the fuel for a trip?
    keyPoints:
      - text: Multiply the time en route by the fuel flow.
        phrases: [time, burn, hour]
      - text: Add taxi and climb fuel and your reserve.
        phrases: [reserve]
    followUp: What do you multiply, and what do you add?
  - id: oral-who-closes-vfr-flight
    acsCodes: [PA.I.D.K5, PH.I.D.K5, CA.I.D.K5, CH.I.D.K5, AI.II.I.K8, HI.II.J.K8]
    source: {doc: AIM, locator: 5-1-14, keyTerms: [search and rescue, automatically close]}
    question: Who closes a VFR flight plan, and what happens if nobody does?
    keyPoints:
      - text: The pilot closes it.
        phrases: [pilot, i close, i do, me, my responsibility, pic, you close]
      - text: A search begins 30 minutes after your ETA.
        phrases: ['30', half hour]
    followUp: Does the tower do it? How long before a search?
  - id: oral-radial-limits-vor-reception
    acsCodes: [PA.VI.B.K1, PH.VII.B.K1, CA.VI.B.K1, CH.VII.B.K1, AI.II.H.K1, HI.II.I.K1]
    source: {doc: FAA-H-8083-25C, locator: 16-22, keyTerms: [radial, line-of-sight]}
    question: What is a radial, and what limits VOR reception?
    keyPoints:
      - text: A radial is a magnetic bearing from the station.
        phrases: [from, outbound]
      - text: The signal travels by line of sight.
        phrases: [line sight, terrain]
    followUp: Is it to or from? And why does height help?
  - id: oral-track-vor-course
    acsCodes: [PA.VI.B.K1, PH.VII.B.K1, CA.VI.B.K1, CH.VII.B.K1, AI.II.H.K1, HI.II.I.K1]
    source: {doc: FAA-H-8083-25C, locator: 16-26, keyTerms: [re-intercept, Positively identify]}
    question: How do you track a VOR course?
    keyPoints:
      - text: Identify the station.
        phrases: [identify, morse, ident]
      - text: Turn toward the needle, then hold a correction into the wind.
        phrases: [needle, cdi]
    followUp: What do you confirm first, and which way do you turn?
