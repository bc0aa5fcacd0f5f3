title:
  en: Holding
  es: Esperas
notes:
  - heading:
      en: The standard hold
      es: La espera estándar
    text:
      en: Turns are to the right. The inbound leg takes 1 minute up to 14,000 feet MSL and 1.5 minutes above.
      es: Los virajes son a la derecha. El tramo de acercamiento dura 1 minuto hasta 14,000 pies MSL y 1.5 minutos más arriba.
    source:
      doc: AIM
      locator: '5-3-8'
      keyTerms:
        - Standard Pattern
        - Inbound Leg
    figure:
      type: hold
      inboundCourseDeg: 360
      turnDirection: right
  - heading:
      en: Three entries
      es: Tres entradas
    text:
      en: Your heading at the fix picks the entry. Parallel goes outbound on the nonholding side, teardrop goes 30° into the holding side, and direct simply joins.
      es: Tu rumbo en el fijo decide la entrada. La paralela se aleja por el lado sin espera, la de gota entra 30° al lado de espera y la directa se une sin más.
    source:
      doc: AIM
      locator: '5-3-8'
      keyTerms:
        - Parallel Procedure
        - Teardrop Procedure
        - Direct Entry
  - heading:
      en: Speed limits
      es: Límites de velocidad
    text:
      en: Hold at no more than 200 KIAS up to 6,000 feet, 230 up to 14,000 and 265 above, unless charted otherwise.
      es: Espera a no más de 200 KIAS hasta 6,000 pies, 230 hasta 14,000 y 265 más arriba, salvo otra indicación.
    source:
      doc: AIM
      locator: '5-3-8'
      keyTerms:
        - maximum holding airspeeds
