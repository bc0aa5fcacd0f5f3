title:
  en: Advanced aerodynamics, stalls and spins
  es: Aerodinámica avanzada, pérdidas y barrenas
topic: aerodynamics
courses:
  instructor-airplane: 245
lessons:
  - instructor-advanced-aerodynamics
  - instructor-slow-flight-and-stalls
  - instructor-teaching-spins
