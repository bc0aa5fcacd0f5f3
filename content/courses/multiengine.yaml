title: Multiengine Rating
shortTitle: Multiengine
published: true
order: 70
certificate: multiengine
category: airplane
aircraftClass: AMEL
addedRatingTo: ASEL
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
# The FAA has no knowledge test for this rating.
tests: []
