title:
  en: Transport performance and loading
  es: Rendimiento y carga en transporte
topic: air-carrier
courses:
  atp-airplane: 150
lessons:
  - atp-takeoff-performance
  - atp-cruise-and-descent
  - atp-landing-performance
  - atp-weight-and-balance
