title: Flight Instructor Airplane
shortTitle: Instructor
published: true
order: 80
certificate: instructor
category: airplane
aircraftClass: ASEL
acsDoc: FAA-S-ACS-25
acsPrefixes:
  - AI
  - FI
areas:
  FI.I: Fundamentals of Instructing
  AI.II: Technical Subject Areas
  AI.III: Preflight Preparation
  AI.IV: Preflight Lesson on a Maneuver to be Performed in Flight
  AI.V: Preflight Procedures
  AI.VI: Airport and Seaplane Base Operations
  AI.VII: Takeoffs, Landings, and Go-Arounds
  AI.VIII: Fundamentals of Flight
  AI.IX: Performance and Ground Reference Maneuvers
  AI.X: Slow Flight, Stalls, and Spins
  AI.XI: Basic Instrument Maneuvers
  AI.XII: Emergency Operations
  AI.XIII: Multiengine Operations
  AI.XIV: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: FIA
    title: Flight Instructor Airplane
    questionCount: 100
    timeLimitMinutes: 150
    passingScorePercent: 70
    acsPrefix: AI
  - testCode: FOI
    title: Fundamentals of Instructing
    questionCount: 50
    timeLimitMinutes: 90
    passingScorePercent: 70
    acsPrefix: FI
