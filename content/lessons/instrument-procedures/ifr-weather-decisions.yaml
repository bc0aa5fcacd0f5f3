title:
  en: Weather in the clouds
  es: Meteorología dentro de las nubes
notes:
  - heading:
      en: Where ice forms
      es: Dónde se forma el hielo
    text:
      en: Nearly all icing occurs in liquid cloud or precipitation between 0 °C and −20 °C.
      es: Casi todo el engelamiento ocurre en nubes o precipitación líquidas entre 0 °C y −20 °C.
    source:
      doc: FAA-H-8083-28B
      locator: '20-3'
      keyTerms:
        - almost all icing
  - heading:
      en: Large drops
      es: Gotas grandes
    text:
      en: Freezing rain and drizzle flow back before they freeze, leaving ice where protection cannot reach.
      es: La lluvia y la llovizna engelantes corren hacia atrás antes de congelarse y dejan hielo donde la protección no llega.
    source:
      doc: FAA-H-8083-28B
      locator: '20-3'
      keyTerms:
        - Supercooled Large Drops
  - heading:
      en: Datalink is history
      es: El enlace de datos es pasado
    text:
      en: Datalink radar shows where storms were. Use it to avoid whole areas, never to pick a way between cells.
      es: El radar por enlace de datos muestra dónde estaban las tormentas. Úsalo para evitar áreas enteras, nunca para pasar entre celdas.
    source:
      doc: AIM
      locator: '7-1-27'
      keyTerms:
        - where the weather was
