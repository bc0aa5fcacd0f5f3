title:
  en: Teaching the maneuvers
  es: Enseñar las maniobras
topic: maneuvers
courses:
  instructor-airplane: 250
lessons:
  - instructor-four-fundamentals
  - instructor-takeoffs-and-air-work
  - instructor-teaching-landings
  - instructor-basic-instrument-errors
