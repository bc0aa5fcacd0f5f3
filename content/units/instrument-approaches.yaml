title:
  en: Instrument approaches
  es: Aproximaciones por instrumentos
topic: instrument-procedures
courses:
  instrument-airplane: 120
  instrument-helicopter: 120
  atp-airplane: 180
  atp-helicopter: 180
lessons:
  - nonprecision-approaches
  - precision-approaches
  - missed-approaches
  - circling-and-landing-from-an-approach
