title: Flight Instructor Helicopter
shortTitle: Instructor
published: true
order: 90
certificate: instructor
category: helicopter
acsDoc: FAA-S-ACS-29
acsPrefixes:
  - HI
  - FI
areas:
  FI.I: Fundamentals of Instructing
  HI.II: Technical Subject Areas
  HI.III: Preflight Preparation
  HI.IV: Preflight Lesson on a Maneuver to be Performed in Flight
  HI.V: Preflight Procedures
  HI.VI: Airport and Heliport Operations
  HI.VII: Hovering Maneuvers
  HI.VIII: Takeoffs, Landings, and Go-Arounds
  HI.IX: Fundamentals of Flight
  HI.X: Performance Maneuvers
  HI.XI: Emergency Operations
  HI.XII: Special Operations
  HI.XIII: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: FRH
    title: Flight Instructor Helicopter
    questionCount: 100
    timeLimitMinutes: 150
    passingScorePercent: 70
    acsPrefix: HI
  - testCode: FOI
    title: Fundamentals of Instructing
    questionCount: 50
    timeLimitMinutes: 90
    passingScorePercent: 70
    acsPrefix: FI
