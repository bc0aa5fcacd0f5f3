grade: transcription
usableFuelGal: 72
loading:
  fuelArmIn: 95
  fuelLbPerGal: 6
  stations:
  - {label: Front seats, armIn: 80.5}
  - {label: Rear seats, armIn: 118.1}
  - {label: Baggage, armIn: 142.8}
  envelope:
  - {weightLb: 2375, forwardIn: 82, aftIn: 91.5}
  - {weightLb: 2750, forwardIn: 88.9, aftIn: 91.5}
takeoff:
- title: Flaps up
  conditions: Ground roll only, before weight and wind corrections
  temperaturesC: [0, 10, 20]
  rows:
  - altitudeFt: 0
    groundRollFt: [1440, 1640, 1850]
    obstacleFt: [null, null, null]
  - altitudeFt: 2000
    groundRollFt: [1830, 2060, 2320]
    obstacleFt: [null, null, null]
  - altitudeFt: 4000
    groundRollFt: [2320, 2610, 2920]
    obstacleFt: [null, null, null]
