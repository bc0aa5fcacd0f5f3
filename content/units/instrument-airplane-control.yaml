title:
  en: Flying the airplane on instruments
  es: Control del avión por instrumentos
topic: maneuvers
courses:
  instrument-airplane: 30
lessons:
  - airplane-attitude-instrument-flying
  - airplane-partial-panel-and-unusual-attitudes
  - airplane-ice-protection-and-autopilots
