title: Airline Transport Pilot Airplane
shortTitle: ATP
published: true
order: 100
certificate: atp
category: airplane
aircraftClass: AMEL
acsDoc: FAA-S-ACS-11A
acsPrefixes:
  - AA
areas:
  AA.I: Preflight Preparation
  AA.II: Preflight Procedures
  AA.III: Takeoffs and Landings
  AA.IV: In-flight Maneuvers
  AA.V: Stall Prevention
  AA.VI: Instrument Procedures
  AA.VII: Emergency Operations
  AA.VIII: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: ATM
    title: Airline Transport Pilot Multiengine Airplane
    questionCount: 125
    timeLimitMinutes: 210
    passingScorePercent: 70
    acsPrefix: AA
  - testCode: ATS
    title: Airline Transport Pilot Single Engine Airplane (135)
    questionCount: 90
    timeLimitMinutes: 150
    passingScorePercent: 70
    acsPrefix: AA
