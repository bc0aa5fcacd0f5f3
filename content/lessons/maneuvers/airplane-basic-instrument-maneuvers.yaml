title:
  en: Flying by instruments
  es: Vuelo por instrumentos
notes:
  - heading:
      en: Keep your eyes moving
      es: Mueve la vista
    text:
      en: Base your scan on the attitude indicator. Glance at another instrument, come back, and never stare at one.
      es: Basa tu barrido en el indicador de actitud. Mira otro instrumento, regresa y nunca te quedes fijo en uno.
    source:
      doc: FAA-H-8083-15B
      locator: '6-10'
      keyTerms:
        - attitude indicator
        - Fixation
    figure:
      type: six-pack
      airspeedKt: 100
      pitchDeg: 0
      bankDeg: 0
      altitudeFt: 4500
      turnRateDegPerSec: 0
      headingDeg: 90
      verticalSpeedFpm: 0
  - heading:
      en: If you enter cloud
      es: Si entras en nubes
    text:
      en: Treat it as an emergency. Trust the instruments, keep the wings level, make small changes one at a time, and get help.
      es: Trátalo como una emergencia. Confía en los instrumentos, mantén las alas niveladas, haz cambios pequeños de uno en uno y pide ayuda.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms:
        - keep the wings level
        - genuine emergency
  - heading:
      en: Unusual attitudes
      es: Actitudes anormales
    text:
      en: 'Speed falling: add power, lower the nose, level the wings. Speed rising: reduce power, level the wings, raise the nose.'
      es: 'Si la velocidad cae: da potencia, baja la nariz y nivela las alas. Si sube: reduce potencia, nivela las alas y sube la nariz.'
    source:
      doc: FAA-H-8083-15B
      locator: '7-2'
      keyTerms:
        - Nose-High Attitudes
        - Nose-Low Attitudes
