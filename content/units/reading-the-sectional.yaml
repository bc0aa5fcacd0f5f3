title:
  en: Reading the sectional
  es: Lectura de la carta seccional
topic: navigation
courses:
  private-airplane: 130
  private-helicopter: 130
  drone: 60
  commercial-airplane: 130
  commercial-helicopter: 130
  instructor-airplane: 130
  instructor-helicopter: 130
lessons:
  - sectional-coordinates-and-scale
  - sectional-airport-data
  - sectional-terrain-and-obstacles
  - sectional-airspace-symbols
