title:
  en: Coordinates and scale
  es: Coordenadas y escala
notes:
  - heading:
      en: Latitude and longitude
      es: Latitud y longitud
    text:
      en: Latitude lines run east and west and count degrees from the equator. Longitude lines run pole to pole and count from Greenwich. In the 48 states, the numbers grow as you move north and west.
      es: Las líneas de latitud van de este a oeste y cuentan grados desde el ecuador. Las de longitud van de polo a polo y cuentan desde Greenwich. En los 48 estados, los números crecen hacia el norte y el oeste.
    source:
      doc: FAA-H-8083-25C
      locator: '16-3'
      keyTerms:
        - parallels of latitude
        - Prime Meridian
  - heading:
      en: Two scales
      es: Dos escalas
    text:
      en: One inch on a sectional covers 6.86 NM. A terminal area chart covers half that distance per inch, so it shows more detail around Class B airspace.
      es: Una pulgada de la seccional abarca 6.86 NM. La carta de área terminal abarca la mitad por pulgada, así que muestra más detalle alrededor del espacio Clase B.
    source:
      doc: FAA-H-8083-25C
      locator: '16-2'
      keyTerms:
        - 1:500,000
        - 1:250,000
  - heading:
      en: Two norths
      es: Dos nortes
    text:
      en: Meridians point to true north, but a compass points to magnetic north. The angle between them is variation, printed on broken magenta isogonic lines.
      es: Los meridianos apuntan al norte verdadero, pero la brújula apunta al norte magnético. El ángulo entre ambos es la variación, impresa en líneas isogónicas magenta discontinuas.
    source:
      doc: FAA-H-8083-25C
      locator: '16-6'
      keyTerms:
        - isogonic lines
        - Variation
    figure:
      type: chart-symbol
      kind: isogonic-line
      labels:
        - 7°W
