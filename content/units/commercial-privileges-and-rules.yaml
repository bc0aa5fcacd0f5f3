title:
  en: Flying for hire
  es: Volar por remuneración
topic: regulations
courses:
  commercial-airplane: 5
  commercial-helicopter: 5
lessons:
  - commercial-privileges-and-limitations
  - commercial-carriage-and-part-119
  - commercial-operating-rules
