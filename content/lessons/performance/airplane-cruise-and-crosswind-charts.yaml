title:
  en: Cruise and crosswind charts
  es: Tablas de crucero y viento cruzado
notes:
  - heading:
      en: Between the rows
      es: Entre las filas
    text:
      en: Pick the block that matches your conditions. When your value falls between two rows, interpolate, and check the units of the column you read.
      es: Elige el bloque que coincida con tus condiciones. Si tu valor cae entre dos filas, interpola y revisa las unidades de la columna que lees.
    source:
      doc: FAA-H-8083-25C
      locator: '11-19'
      keyTerms:
        - interpolation
        - direct reading
  - heading:
      en: Range or endurance
      es: Alcance o autonomía
    text:
      en: Endurance is time aloft and is greatest at the lowest fuel flow. Range is distance and is greatest at the most miles per unit of fuel.
      es: La autonomía es tiempo en el aire y es máxima con el menor consumo. El alcance es distancia y es máximo con más millas por unidad de combustible.
    source:
      doc: FAA-H-8083-25C
      locator: '11-9'
      keyTerms:
        - maximum endurance
        - specific range
  - heading:
      en: Split the wind
      es: Descompón el viento
    text:
      en: Follow the angle between wind and runway out to the wind speed. Read across for headwind and down for crosswind. At 30°, the crosswind is half the wind.
      es: Sigue el ángulo entre viento y pista hasta la velocidad del viento. Lee al costado el viento de frente y abajo el cruzado. A 30°, el cruzado es la mitad del viento.
    source:
      doc: FAA-H-8083-25C
      locator: '11-25'
      keyTerms:
        - Crosswind and Headwind Component
    figure:
      type: crosswind-chart
      windAngleDeg: 30
      windSpeedKt: 20
