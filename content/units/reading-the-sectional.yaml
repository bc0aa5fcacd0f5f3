title:
  en: Reading the sectional
  es: Lectura de la carta seccional
topic: navigation
courses:
  private-airplane: 130
  private-helicopter: 130
  drone: 60
lessons:
  - sectional-coordinates-and-scale
  - sectional-airport-data
  - sectional-terrain-and-obstacles
  - sectional-airspace-symbols
