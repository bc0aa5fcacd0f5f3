title:
  en: Commercial helicopter operations
  es: Operaciones comerciales en helicóptero
topic: helicopter
courses:
  commercial-helicopter: 240
  instructor-helicopter: 240
lessons:
  - helicopter-commercial-rules
  - helicopter-night-operations
  - helicopter-inadvertent-imc
