title:
  en: Airspace
  es: Espacio aéreo
topic: airspace
courses:
  private-airplane: 40
  private-helicopter: 40
  drone: 50
  commercial-airplane: 40
  commercial-helicopter: 40
  instructor-airplane: 40
  instructor-helicopter: 40
lessons:
  - airspace-classes
  - special-use-airspace
  - flight-restrictions-and-other-areas
