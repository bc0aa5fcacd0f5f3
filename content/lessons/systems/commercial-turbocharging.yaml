title:
  en: Turbocharging
  es: Turboalimentación
notes:
  - heading:
      en: Exhaust does the work
      es: El escape hace el trabajo
    text:
      en: Exhaust spins a turbine that drives an intake compressor. The waste gate sets how much exhaust goes through the turbine.
      es: El escape mueve una turbina que impulsa un compresor de admisión. La válvula de descarga (waste gate) regula cuánto escape pasa por la turbina.
    source:
      doc: FAA-H-8083-3C
      locator: '12-9'
      keyTerms: [waste gate]
  - heading:
      en: Critical altitude
      es: Altitud crítica
    text:
      en: The system can hold its rated manifold pressure up to the critical altitude. Above it, the waste gate is closed and pressure falls as you climb.
      es: El sistema mantiene su presión de admisión nominal hasta la altitud crítica. Por encima, la válvula está cerrada y la presión cae al ascender.
    source:
      doc: FAA-H-8083-3C
      locator: '12-10'
      keyTerms: [critical altitude]
  - heading:
      en: Manage the heat
      es: Controla el calor
    text:
      en: Move the throttle slowly, watch turbine inlet and cylinder head temperatures, and cool the engine gradually in descent.
      es: Mueve el acelerador despacio, vigila las temperaturas de entrada de turbina y de culatas, y enfría el motor poco a poco al descender.
    source:
      doc: FAA-H-8083-3C
      locator: '12-10'
      keyTerms: [heat management]
