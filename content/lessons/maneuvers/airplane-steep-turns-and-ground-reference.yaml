title:
  en: Steep turns and ground reference
  es: Virajes escarpados y referencia terrestre
notes:
  - heading:
      en: Steep turns
      es: Virajes escarpados
    text:
      en: As the bank steepens, add back pressure and power. Load factor and stall speed rise, and the airplane tries to roll in farther by itself.
      es: Al aumentar la inclinación, tira más del mando y añade potencia. Suben el factor de carga y la velocidad de pérdida, y el avión tiende a inclinarse más por sí solo.
    source:
      doc: FAA-H-8083-3C
      locator: '10-1'
      keyTerms:
        - load factor
        - overbanking tendency
    figure:
      type: load-factor-graph
      bankDeg: 45
  - heading:
      en: Bank follows groundspeed
      es: La inclinación sigue a la velocidad
    text:
      en: To hold a constant radius over the ground, bank most when groundspeed is highest and least when it is lowest.
      es: Para mantener un radio constante sobre el suelo, inclina más cuando la velocidad sobre el suelo es mayor y menos cuando es menor.
    source:
      doc: FAA-H-8083-3C
      locator: '7-3'
      keyTerms:
        - banks more steeply
        - constant-radius
  - heading:
      en: Practice for the pattern
      es: Práctica para el circuito
    text:
      en: The rectangular course rehearses the traffic pattern. Enter it downwind and crab as needed to stay the same distance from each side.
      es: El recorrido rectangular ensaya el circuito de tránsito. Entra con viento de cola y corrige la deriva para mantener igual distancia de cada lado.
    source:
      doc: FAA-H-8083-3C
      locator: '7-5'
      keyTerms:
        - rectangular course
        - traffic pattern
    figure:
      type: traffic-pattern
      pattern: left
      leg: downwind
