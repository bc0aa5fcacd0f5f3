title:
  en: Advanced helicopter handling
  es: Manejo avanzado del helicóptero
topic: helicopter
courses:
  commercial-helicopter: 235
  instructor-helicopter: 235
  atp-helicopter: 232
lessons:
  - helicopter-mission-performance
  - helicopter-yaw-and-energy-management
  - helicopter-landing-zones
