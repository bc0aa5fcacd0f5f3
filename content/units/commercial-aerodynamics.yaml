title:
  en: Loads, stalls and spins
  es: Cargas, pérdidas y barrenas
topic: aerodynamics
courses:
  commercial-airplane: 15
  instructor-airplane: 16
lessons:
  - commercial-loads-and-turn-performance
  - commercial-slow-flight-and-stalls
  - commercial-accelerated-stalls-and-spins
