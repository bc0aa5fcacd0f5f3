grade: handbook
usableFuelGal: 44.6
hover:
- title: In ground effect, 700 kg
  points:
  - {temperatureC: 0, ceilingFt: 5000}
  - {temperatureC: 20, ceilingFt: 3900}
  - {temperatureC: 30, ceilingFt: 3400}
- title: Out of ground effect, 650 kg
  points:
  - {temperatureC: 0, ceilingFt: 5500}
  - {temperatureC: 30, ceilingFt: 3900}
- title: Out of ground effect, 700 kg
  points:
  - {temperatureC: 0, ceilingFt: 800}
