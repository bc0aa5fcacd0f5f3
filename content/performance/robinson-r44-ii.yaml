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
  - {weightLb: 1600, forwardIn: 92.0, aftIn: 102.5}
  - {weightLb: 2100, forwardIn: 92.0, aftIn: 102.5}
  - {weightLb: 2300, forwardIn: 92.0, aftIn: 100.25}
  - {weightLb: 2500, forwardIn: 93.0, aftIn: 98.0}
  sampleEmpty: {weightLb: 1510, armIn: 106.5}
hover:
- title: In ground effect, 2,500 lb
  points:
  - {temperatureC: 0, ceilingFt: 8700}
  - {temperatureC: 20, ceilingFt: 7500}
  - {temperatureC: 40, ceilingFt: 6400}
- title: Out of ground effect, 2,300 lb
  points:
  - {temperatureC: 20, ceilingFt: 6200}
  - {temperatureC: 40, ceilingFt: 5000}
- title: Out of ground effect, 2,500 lb
  points:
  - {temperatureC: 20, ceilingFt: 2600}
  - {temperatureC: 40, ceilingFt: 800}
