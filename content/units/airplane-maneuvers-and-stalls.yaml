title:
  en: Maneuvers and stalls
  es: Maniobras y pérdidas
topic: maneuvers
courses:
  private-airplane: 190
  instructor-airplane: 190
lessons:
  - airplane-steep-turns-and-ground-reference
  - airplane-slow-flight-and-stalls
  - airplane-spin-awareness
  - airplane-basic-instrument-maneuvers
