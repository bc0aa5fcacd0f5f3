title:
  en: Weather services
  es: Servicios meteorológicos
topic: weather
courses:
  private-airplane: 120
  private-helicopter: 120
  instrument-airplane: 70
  instrument-helicopter: 70
  drone: 90
  commercial-airplane: 120
  commercial-helicopter: 120
  instructor-airplane: 120
  instructor-helicopter: 120
  atp-airplane: 120
  atp-helicopter: 120
lessons:
- weather-observations
- weather-forecasts
- advisories-and-briefings
