title:
  en: Planning an IFR flight
  es: Planificación de un vuelo IFR
topic: instrument-procedures
courses:
  instrument-airplane: 90
  instrument-helicopter: 90
lessons:
  - ifr-weather-decisions
  - ifr-flight-plans-and-alternates
  - ifr-en-route-charts-and-altitudes
