grade: handbook
usableFuelGal: 73.6
loading:
  fuelArmIn: 102.5
  fuelLbPerGal: 6.7
  stations:
  - {label: Front seats, armIn: 49}
  - {label: Rear outboard seats, armIn: 80}
  - {label: Rear center seat, armIn: 78}
  - {label: Baggage, armIn: 107}
  envelope:
  - {weightLb: 1400, forwardIn: 91.0, aftIn: 102.5}
  - {weightLb: 2300, forwardIn: 91.0, aftIn: 102.5}
  - {weightLb: 2500, forwardIn: 91.0, aftIn: 100.25}
  - {weightLb: 2700, forwardIn: 92.0, aftIn: 98.0}
  sampleEmpty: {weightLb: 1290, armIn: 109}
hover:
- title: Out of ground effect, 2,700 lb
  points:
  - {temperatureC: 15, ceilingFt: 8600}
  - {temperatureC: 20, ceilingFt: 7700}
  - {temperatureC: 30, ceilingFt: 5900}
  - {temperatureC: 40, ceilingFt: 4200}
