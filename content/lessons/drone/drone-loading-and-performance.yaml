title:
  en: Loading and performance
  es: Carga y rendimiento
notes:
  - heading:
      en: Maximum is not always safe
      es: El máximo no siempre es seguro
    text:
      en: High, hot or humid conditions may call for less than the published maximum weight.
      es: La altura, el calor o la humedad pueden exigir menos que el peso máximo publicado.
    source:
      doc: AC 107-2A
      locator: B-1
      keyTerms:
        - maximum gross takeoff weight
  - heading:
      en: Balance
      es: Equilibrio
    text:
      en: The center of gravity (CG) moves when you add, shift or release a load. It must stay within limits for the whole flight.
      es: El centro de gravedad (CG) se mueve al añadir, desplazar o soltar carga. Debe quedar dentro de límites todo el vuelo.
    source:
      doc: FAA-G-8082-22
      locator: '29'
      keyTerms:
        - center of gravity
  - heading:
      en: Turns add load
      es: Virar añade carga
    text:
      en: In a level turn, load factor climbs quickly beyond 45° of bank and reaches 2 G at 60°.
      es: En un viraje nivelado, el factor de carga sube rápido pasados 45° de alabeo y llega a 2 G a 60°.
    source:
      doc: FAA-G-8082-22
      locator: '31'
      keyTerms:
        - load factor
    figure:
      type: load-factor-graph
      bankDeg: 60
