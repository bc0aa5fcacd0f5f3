title: Instrument Rating Airplane
shortTitle: Instrument
published: true
order: 30
certificate: instrument
category: airplane
aircraftClass: ASEL
acsDoc: FAA-S-ACS-8C
acsPrefixes:
  - IR
areas:
  IR.I: Preflight Preparation
  IR.II: Preflight Procedures
  IR.III: Air Traffic Control (ATC) Clearances and Procedures
  IR.IV: Flight by Reference to Instruments
  IR.V: Navigation Systems
  IR.VI: Instrument Approach Procedures
  IR.VII: Emergency Operations
  IR.VIII: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: IRA
    title: Instrument Rating Airplane
    questionCount: 60
    timeLimitMinutes: 120
    passingScorePercent: 70
    acsPrefix: IR
    blueprint:
      provenance: secondary
      source: PSI IRA Information Bulletin (2024), as quoted by a third party; the bulletin itself was not available
      areaWeights:
        IR.I: 26
        IR.II: 14
        IR.III: 7
        IR.IV: 11
        IR.V: 8
        IR.VI: 26
        IR.VII: 6
        IR.VIII: 2
