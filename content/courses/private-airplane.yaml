title: Private Pilot Airplane
shortTitle: Private
published: true
order: 10
certificate: private
category: airplane
aircraftClass: ASEL
acsDoc: FAA-S-ACS-6C
acsPrefixes:
  - PA
areas:
  PA.I: Preflight Preparation
  PA.II: Preflight Procedures
  PA.III: Airport and Seaplane Base Operations
  PA.IV: Takeoffs, Landings, and Go-Arounds
  PA.V: Performance Maneuvers and Ground Reference Maneuvers
  PA.VI: Navigation
  PA.VII: Slow Flight and Stalls
  PA.VIII: Basic Instrument Maneuvers
  PA.IX: Emergency Operations
  PA.X: Multiengine Operations
  PA.XI: Night Operations
  PA.XII: Postflight Procedures
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: PAR
    title: Private Pilot Airplane
    questionCount: 60
    timeLimitMinutes: 120
    passingScorePercent: 70
    formerTimeLimitMinutes: 150
    acsPrefix: PA
    blueprint:
      provenance: secondary
      source: PSI PAR Information Bulletin (2024), as quoted by a third party; the bulletin itself was not available
      areaWeights:
        PA.I: 22
        PA.II: 13
        PA.III: 7
        PA.IV: 20
        PA.V: 3
        PA.VI: 8
        PA.VII: 8
        PA.VIII: 7
        PA.IX: 7
        PA.XI: 3
        PA.XII: 2
