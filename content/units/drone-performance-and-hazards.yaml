title:
  en: Performance, hazards and radio
  es: Rendimiento, peligros y radio
topic: drone
courses:
  drone: 100
lessons:
  - drone-loading-and-performance
  - drone-weather-effects-and-hazards
  - drone-radio-monitoring
