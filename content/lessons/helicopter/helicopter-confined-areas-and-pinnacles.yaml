title:
  en: Confined areas and pinnacles
  es: Áreas confinadas y pináculos
notes:
  - heading:
      en: Look before you land
      es: Observa antes de aterrizar
    text:
      en: From 300 to 500 feet, find the wind, obstacles, touchdown point and way out. Confirm them on the approach, while you can still go around.
      es: Desde 300 a 500 pies, identifica viento, obstáculos, punto de contacto y salida. Confírmalos en la aproximación, cuando aún puedes hacer motor y al aire.
    source:
      doc: FAA-H-8083-21B
      locator: '10-2'
      keyTerms:
        - high reconnaissance
        - low reconnaissance
  - heading:
      en: 'Confined area: height first'
      es: 'Área confinada: primero altura'
    text:
      en: Leaving a confined area, height matters more than speed. Even so, climb no more steeply than the obstacles require.
      es: Al salir de un área confinada, la altura importa más que la velocidad. Aun así, no asciendas con más ángulo del que exijan los obstáculos.
    source:
      doc: FAA-H-8083-21B
      locator: '10-10'
      keyTerms:
        - altitude over airspeed
  - heading:
      en: 'Pinnacle: speed first'
      es: 'Pináculo: primero velocidad'
    text:
      en: Leaving a pinnacle you already have height, so gain speed. On approach, stay out of the downdrafts on the lee side.
      es: Al salir de un pináculo ya tienes altura, así que gana velocidad. En la aproximación, evita las descendentes de sotavento.
    source:
      doc: FAA-H-8083-21B
      locator: '10-11'
      keyTerms:
        - airspeed over altitude
        - leeward
