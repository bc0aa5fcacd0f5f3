title:
  en: Tail rotor and drive failures
  es: Fallas del rotor de cola y de la transmisión
notes:
  - heading:
      en: Two kinds of tail rotor failure
      es: Dos tipos de falla del rotor de cola
    text:
      en: A drive failure ends all antitorque and calls for an autorotation. A stuck control leaves fixed thrust and usually allows a powered landing.
      es: Una falla de transmisión elimina todo el antitorque y exige autorrotar. Un mando trabado deja un empuje fijo y suele permitir aterrizar con potencia.
    source:
      doc: FAA-H-8083-21B
      locator: '11-16'
      keyTerms:
        - complete loss of antitorque
        - mechanical control failure
  - heading:
      en: Loss of tail rotor effectiveness
      es: Pérdida de efectividad del rotor de cola
    text:
      en: LTE is an aerodynamic yaw, most likely below 30 knots with high power or a tailwind. With a counterclockwise rotor, use full left pedal and forward cyclic.
      es: La LTE es una guiñada aerodinámica, más probable bajo 30 nudos con mucha potencia o viento de cola. Con rotor antihorario, usa todo el pedal izquierdo y cíclico adelante.
    source:
      doc: FAA-H-8083-21B
      locator: '11-21'
      keyTerms:
        - Apply full left pedal
        - below airspeeds of 30 knots
  - heading:
      en: One engine out of two
      es: Un motor de dos
    text:
      en: A twin can often fly on with one engine. Protect rotor rpm and identify the failed engine carefully before shutting anything down.
      es: Un bimotor a menudo puede seguir con un motor. Protege las rpm e identifica con cuidado el motor averiado antes de apagar nada.
    source:
      doc: FAA-H-8083-21B
      locator: '11-23'
      keyTerms:
        - correctly identify the malfunctioning engine
