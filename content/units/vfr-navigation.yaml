title:
  en: Navigation
  es: Navegación
topic: navigation
courses:
  private-airplane: 140
  private-helicopter: 140
  commercial-airplane: 140
  commercial-helicopter: 140
  instructor-airplane: 140
  instructor-helicopter: 140
lessons:
  - pilotage-and-dead-reckoning
  - vfr-flight-planning
  - vfr-vor-navigation
  - gps-diversion-and-lost-procedures
