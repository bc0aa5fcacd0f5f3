title: Remote Pilot (Part 107)
shortTitle: Drone
published: true
order: 120
certificate: drone
category: drone
acsDoc: FAA-S-ACS-10B
acsPrefixes:
  - UA
areas:
  UA.I: Regulations
  UA.II: Airspace Classification and Operating Requirements
  UA.III: Weather
  UA.IV: Loading and Performance
  UA.V: Operations
# Airman Knowledge Testing Matrix, revised 2025-10-22.
tests:
  - testCode: UAG
    title: Unmanned Aircraft General - Small
    questionCount: 60
    timeLimitMinutes: 120
    passingScorePercent: 70
    acsPrefix: UA
    blueprint:
      provenance: primary
      source: FAA-S-ACS-10B, page A-1 (PDF page 27)
      # Midpoints of the published ranges.
      areaWeights:
        UA.I: 20
        UA.II: 20
        UA.III: 13.5
        UA.IV: 9
        UA.V: 40
