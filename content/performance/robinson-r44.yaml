grade: handbook
usableFuelGal: 46.5
loading:
  fuelArmIn: 104.5
  fuelLbPerGal: 6
  stations:
  - {label: Front seats, armIn: 49.5}
  - {label: Rear seats, armIn: 79.5}
  - {label: Front baggage, armIn: 44}
  envelope:
  - {weightLb: 1550, forwardIn: 92.0, aftIn: 102.5}
  - {weightLb: 2000, forwardIn: 92.0, aftIn: 102.5}
  - {weightLb: 2200, forwardIn: 92.0, aftIn: 100.25}
  - {weightLb: 2400, forwardIn: 93.0, aftIn: 98.0}
  sampleEmpty: {weightLb: 1460, armIn: 106.2}
hover:
- title: In ground effect, 2,400 lb
  points:
  - {temperatureC: 0, ceilingFt: 6400}
  - {temperatureC: 20, ceilingFt: 5100}
  - {temperatureC: 40, ceilingFt: 3200}
- title: Out of ground effect, 2,200 lb
  points:
  - {temperatureC: 0, ceilingFt: 5500}
  - {temperatureC: 20, ceilingFt: 4100}
  - {temperatureC: 40, ceilingFt: 2200}
