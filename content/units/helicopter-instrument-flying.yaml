title:
  en: Helicopter instrument flying
  es: Vuelo por instrumentos en helicóptero
topic: helicopter
courses:
  instrument-helicopter: 35
  atp-helicopter: 235
lessons:
  - helicopter-attitude-instrument-flying
  - helicopter-ifr-stability-and-limits
  - helicopter-ifr-planning-and-departures
  - helicopter-instrument-approaches
  - helicopter-point-in-space-and-ifr-emergencies
