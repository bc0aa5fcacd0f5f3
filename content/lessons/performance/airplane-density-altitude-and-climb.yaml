title:
  en: Density altitude and climb
  es: Altitud de densidad y ascenso
notes:
  - heading:
      en: Pressure altitude first
      es: Primero la altitud de presión
    text:
      en: Set 29.92 and the altimeter shows pressure altitude. Correct that for temperature and you have density altitude.
      es: Ajusta 29.92 y el altímetro muestra la altitud de presión. Corrígela por temperatura y obtienes la altitud de densidad.
    source:
      doc: FAA-H-8083-25C
      locator: '11-3'
      keyTerms:
        - Pressure altitude
        - '29.92'
  - heading:
      en: High, hot and humid
      es: Alto, caliente y húmedo
    text:
      en: High density altitude means thin air. Elevation, heat, humidity and low pressure all raise it, and the airplane performs as if it were that high.
      es: Una altitud de densidad alta significa aire poco denso. La elevación, el calor, la humedad y la baja presión la aumentan, y el avión rinde como si estuviera a esa altitud.
    source:
      doc: FAA-H-8083-25C
      locator: '11-4'
      keyTerms:
        - High density altitude
        - thin air
  - heading:
      en: Angle or rate
      es: Ángulo o régimen
    text:
      en: VX gains the most height in a given distance, so it clears obstacles. VY gains the most height in a given time.
      es: VX gana la mayor altura en una distancia dada, por eso libra obstáculos. VY gana la mayor altura en un tiempo dado.
    source:
      doc: FAA-H-8083-25C
      locator: '11-7'
      keyTerms:
        - Angle of Climb
        - Rate of Climb
