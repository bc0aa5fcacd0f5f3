title:
  en: Clearances, routes and holding
  es: Autorizaciones, rutas y esperas
topic: instrument-procedures
courses:
  instrument-airplane: 110
  instrument-helicopter: 110
  atp-airplane: 170
  atp-helicopter: 170
lessons:
  - ifr-clearances-and-reports
  - ifr-departures
  - ifr-arrivals
  - holding-patterns
  - ifr-lost-communications
