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
lessons:
- weather-observations
- weather-forecasts
- advisories-and-briefings
