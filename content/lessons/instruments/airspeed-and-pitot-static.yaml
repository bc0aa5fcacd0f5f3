title:
  en: Airspeed and the pitot-static system
  es: Velocidad y sistema pitot-estático
notes:
  - heading:
      en: Two pressures, three instruments
      es: Dos presiones, tres instrumentos
    text:
      en: The pitot tube feeds only the airspeed indicator. The static port feeds it too, along with the altimeter and vertical speed indicator.
      es: El tubo pitot alimenta solo al velocímetro. La toma estática lo alimenta también, junto con el altímetro y el variómetro.
    source:
      doc: FAA-H-8083-25C
      locator: '8-10'
      keyTerms: [blocked pitot tube]
  - heading:
      en: From indicated to true
      es: De indicada a verdadera
    text:
      en: Correct indicated airspeed for instrument and installation error to get calibrated airspeed. For true airspeed, add about 2 percent per 1,000 feet.
      es: Corrige la velocidad indicada por error de instrumento e instalación para obtener la calibrada. Para la verdadera, suma un 2 por ciento por cada 1,000 pies.
    source:
      doc: FAA-H-8083-25C
      locator: '8-9'
      keyTerms: [Calibrated airspeed, True airspeed]
  - heading:
      en: A blocked static port
      es: Toma estática bloqueada
    text:
      en: The altimeter freezes and the vertical speed reads zero. Airspeed reads low above the altitude of the blockage and high below it.
      es: El altímetro se congela y el variómetro marca cero. La velocidad marca de menos sobre la altitud del bloqueo y de más por debajo.
    source:
      doc: FAA-H-8083-25C
      locator: '8-11'
      keyTerms: [Blocked Static System]
    figure:
      type: vertical-speed-indicator
      verticalSpeedFpm: 0
