title:
  en: Weather theory
  es: Teoría meteorológica
topic: weather
courses:
  private-airplane: 100
  private-helicopter: 100
  instrument-airplane: 50
  instrument-helicopter: 50
  drone: 80
  commercial-airplane: 100
  commercial-helicopter: 100
  instructor-airplane: 100
  instructor-helicopter: 100
  atp-airplane: 100
  atp-helicopter: 100
lessons:
- pressure-and-wind
- stability-and-temperature
- moisture-and-clouds
- air-masses-and-fronts
