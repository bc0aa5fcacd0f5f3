title:
  en: Airspace rules
  es: Reglas del espacio aéreo
topic: airspace
courses:
  private-airplane: 45
  private-helicopter: 45
  commercial-airplane: 45
  commercial-helicopter: 45
  instructor-airplane: 45
  instructor-helicopter: 45
lessons:
  - vfr-weather-minimums
  - airspace-entry-and-equipment
  - special-vfr-and-speed-limits
