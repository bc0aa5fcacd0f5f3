title: Instrument Rating Helicopter
shortTitle: Instrument
published: true
order: 40
certificate: instrument
category: helicopter
acsDoc: FAA-S-ACS-14
acsPrefixes:
  - IH
areas:
  IH.I: Preflight Preparation
  IH.II: Preflight Procedures
  IH.III: Air Traffic Control (ATC) Clearances and Procedures
  IH.IV: Flight by Reference to Instruments
  IH.V: Navigation Systems
  IH.VI: Instrument Approach Procedures
  IH.VII: Emergency Operations
  IH.VIII: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: IRH
    title: Instrument Rating Helicopter
    questionCount: 60
    timeLimitMinutes: 120
    passingScorePercent: 70
    acsPrefix: IH
