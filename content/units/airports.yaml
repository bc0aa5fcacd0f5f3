title:
  en: Airports
  es: Aeropuertos
topic: airports
courses:
  private-airplane: 50
  private-helicopter: 50
  drone: 70
  commercial-airplane: 50
  commercial-helicopter: 50
  instructor-airplane: 50
  instructor-helicopter: 50
lessons:
  - runway-and-taxiway-markings
  - airport-signs
  - airport-lighting-and-wind-indicators
  - traffic-patterns-and-runway-safety
