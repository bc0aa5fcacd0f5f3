grade: handbook
usableFuelGal: 46.5
loading:
  fuelArmIn: 104.5
  fuelLbPerGal: 6
  stations:
  - {label: Seats, armIn: 49.5}
  - {label: Under-seat baggage, armIn: 44}
  - {label: Aft deck, armIn: 78}
  envelope:
  - {weightLb: 1550, forwardIn: 92.0, aftIn: 102.5}
  - {weightLb: 2000, forwardIn: 92.0, aftIn: 102.5}
  - {weightLb: 2200, forwardIn: 93.0, aftIn: 100.25}
  sampleEmpty: {weightLb: 1460, armIn: 106.2}
hover:
- title: In ground effect, 2,200 lb
  points:
  - {temperatureC: 0, ceilingFt: 8500}
  - {temperatureC: 20, ceilingFt: 7200}
  - {temperatureC: 40, ceilingFt: 5200}
- title: Out of ground effect, 2,200 lb
  points:
  - {temperatureC: 0, ceilingFt: 5500}
  - {temperatureC: 20, ceilingFt: 4000}
  - {temperatureC: 30, ceilingFt: 1800}
