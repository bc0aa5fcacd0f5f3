title:
  en: Airports
  es: Aeropuertos
topic: airports
courses:
  private-airplane: 50
  private-helicopter: 50
  drone: 70
lessons:
  - runway-and-taxiway-markings
  - airport-signs
  - airport-lighting-and-wind-indicators
  - traffic-patterns-and-runway-safety
