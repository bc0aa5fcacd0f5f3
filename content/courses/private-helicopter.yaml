title: Private Pilot Helicopter
shortTitle: Private
published: true
order: 20
certificate: private
category: helicopter
acsDoc: FAA-S-ACS-15
acsPrefixes:
  - PH
areas:
  PH.I: Preflight Preparation
  PH.II: Preflight Procedures
  PH.III: Airport and Heliport Operations
  PH.IV: Hovering Maneuvers
  PH.V: Takeoffs, Landings, and Go-Arounds
  PH.VI: Performance Maneuvers
  PH.VII: Navigation
  PH.VIII: Emergency Operations
  PH.IX: Night Operations
  PH.X: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: PRH
    title: Private Pilot Helicopter
    questionCount: 60
    timeLimitMinutes: 120
    passingScorePercent: 70
    acsPrefix: PH
