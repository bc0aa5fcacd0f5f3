title: Commercial Pilot Airplane
shortTitle: Commercial
published: true
order: 50
certificate: commercial
category: airplane
aircraftClass: ASEL
acsDoc: FAA-S-ACS-7B
acsPrefixes:
  - CA
areas:
  CA.I: Preflight Preparation
  CA.II: Preflight Procedures
  CA.III: Airport and Seaplane Base Operations
  CA.IV: Takeoffs, Landings, and Go-Arounds
  CA.V: Performance Maneuvers and Ground Reference Maneuvers
  CA.VI: Navigation
  CA.VII: Slow Flight and Stalls
  CA.VIII: High-Altitude Operations
  CA.IX: Emergency Operations
  CA.X: Multiengine Operations
  CA.XI: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: CAX
    title: Commercial Pilot Airplane
    questionCount: 100
    timeLimitMinutes: 150
    passingScorePercent: 70
    acsPrefix: CA
    blueprint:
      provenance: secondary
      source: PSI CAX Information Bulletin (2024), as quoted by a third party; the bulletin itself was not available
      areaWeights:
        CA.I: 24
        CA.II: 15
        CA.III: 9
        CA.IV: 15
        CA.V: 2
        CA.VI: 10
        CA.VII: 12
        CA.VIII: 3
        CA.IX: 9
        CA.XI: 1
