title:
  en: Flight instruments
  es: Instrumentos de vuelo
topic: instruments
courses:
  private-airplane: 30
  private-helicopter: 30
  instrument-airplane: 20
  instrument-helicopter: 20
  instructor-airplane: 30
  instructor-helicopter: 30
lessons:
  - airspeed-and-pitot-static
  - the-altimeter
  - gyroscopic-instruments
  - compass-and-electronic-displays
