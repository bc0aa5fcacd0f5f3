title:
  en: Commercial performance and loading
  es: Rendimiento y carga comerciales
topic: performance
courses:
  commercial-airplane: 155
  instructor-airplane: 165
lessons:
  - commercial-takeoff-climb-and-landing
  - commercial-range-and-endurance
  - commercial-weight-shift-and-limits
