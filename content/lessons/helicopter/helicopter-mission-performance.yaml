title:
  en: Performance for the job
  es: Rendimiento para el trabajo
notes:
  - heading:
      en: The limit moves during the day
      es: El límite cambia durante el día
    text:
      en: A load that hovers easily at dawn may be too heavy at noon. Plan for the most demanding moment of the job.
      es: Una carga que se sostiene bien al amanecer puede ser excesiva al mediodía. Planea para el momento más exigente del trabajo.
    source:
      doc: FAA-H-8083-21B
      locator: '6-2'
      keyTerms:
        - maximum allowable weight may change
  - heading:
      en: Recompute after every stop
      es: Recalcula tras cada escala
    text:
      en: Dropping off a passenger or burning fuel can move a helicopter out of both its longitudinal and lateral limits.
      es: Dejar a un pasajero o consumir combustible puede sacar al helicóptero de sus límites longitudinal y lateral.
    source:
      doc: FAA-H-8083-1B
      locator: '8-3'
      keyTerms:
        - passenger deplanes
        - lateral offset moment
  - heading:
      en: Maneuvering costs power
      es: Maniobrar cuesta potencia
    text:
      en: A banked rotor carries more than the helicopter's weight. Without spare power you must descend or slow down.
      es: Un rotor inclinado soporta más que el peso del helicóptero. Sin potencia de sobra, debes descender o frenar.
    source:
      doc: FAA-H-8083-21B
      locator: '2-5'
      keyTerms:
        - excess engine power is not available
    figure:
      type: load-factor-graph
      bankDeg: 30
