title:
  en: Helicopter performance and loading
  es: Rendimiento y carga del helicóptero
topic: helicopter
courses:
  private-helicopter: 150
  commercial-helicopter: 150
  instructor-helicopter: 150
  atp-helicopter: 150
lessons:
  - helicopter-hover-and-climb-performance
  - helicopter-height-velocity-and-limits
  - helicopter-weight-and-balance
