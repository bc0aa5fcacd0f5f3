title: Commercial Pilot Helicopter
shortTitle: Commercial
published: true
order: 60
certificate: commercial
category: helicopter
acsDoc: FAA-S-ACS-16
acsPrefixes:
  - CH
areas:
  CH.I: Preflight Preparation
  CH.II: Preflight Procedures
  CH.III: Airport and Heliport Operations
  CH.IV: Hovering Maneuvers
  CH.V: Takeoffs, Landings, and Go-Arounds
  CH.VI: Performance Maneuvers
  CH.VII: Navigation
  CH.VIII: Emergency Operations
  CH.IX: Special Operations
  CH.X: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: CRH
    title: Commercial Pilot Helicopter
    questionCount: 100
    timeLimitMinutes: 150
    passingScorePercent: 70
    acsPrefix: CH
