title: Airline Transport Pilot Helicopter
shortTitle: ATP
published: true
order: 110
certificate: atp
category: helicopter
acsDoc: FAA-S-8081-20A
acsPrefixes:
  - ATH
areas:
  ATH.I: Preflight Preparation
  ATH.II: Preflight Procedures
  ATH.III: Takeoff and Departure Phase
  ATH.IV: Inflight Maneuvers
  ATH.V: Instrument Procedures
  ATH.VI: Landings and Approaches to Landings
  ATH.VII: Normal and Abnormal Procedures
  ATH.VIII: Emergency Procedures
  ATH.IX: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: ATH
    title: Airline Transport Pilot Helicopter (135)
    questionCount: 80
    timeLimitMinutes: 180
    passingScorePercent: 70
    acsPrefix: ATH
