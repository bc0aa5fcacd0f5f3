grade: handbook
usableFuelGal: 26.3
loading:
  fuelArmIn: 106.9
  fuelLbPerGal: 6
  stations:
  - {label: Right seat, armIn: 78}
  - {label: Left seat, armIn: 78}
  envelope:
  - {weightLb: 920, forwardIn: 95.5, aftIn: 102.0}
  - {weightLb: 1175, forwardIn: 95.5, aftIn: 102.0}
  - {weightLb: 1275, forwardIn: 95.5, aftIn: 100.97}
  - {weightLb: 1370, forwardIn: 96.5, aftIn: 100.0}
  sampleEmpty: {weightLb: 880, armIn: 104}
hover:
- title: In ground effect, 1,370 lb
  points:
  - {temperatureC: 0, ceilingFt: 9200}
  - {temperatureC: 20, ceilingFt: 8100}
  - {temperatureC: 40, ceilingFt: 7100}
- title: Out of ground effect, 1,300 lb
  points:
  - {temperatureC: 0, ceilingFt: 8000}
  - {temperatureC: 20, ceilingFt: 7000}
  - {temperatureC: 40, ceilingFt: 5900}
- title: Out of ground effect, 1,370 lb
  points:
  - {temperatureC: 40, ceilingFt: 2200}
