title:
  en: The compass and electronic displays
  es: La brújula y las pantallas electrónicas
notes:
  - heading:
      en: Variation and deviation
      es: Variación y desvío
    text:
      en: Variation depends on where you are. Deviation comes from the aircraft's own magnetic fields and depends on your heading.
      es: La variación depende de dónde estás. El desvío proviene de los campos magnéticos de la aeronave y depende de tu rumbo.
    source:
      doc: FAA-H-8083-25C
      locator: '8-24'
      keyTerms: [Deviation, variation]
  - heading:
      en: Accelerate north, decelerate south
      es: Acelera norte, desacelera sur
    text:
      en: On east or west headings in the Northern Hemisphere, speeding up shows a false turn toward north. Slowing down shows one toward south.
      es: Con rumbo este u oeste en el hemisferio norte, acelerar muestra un falso viraje al norte. Desacelerar muestra uno al sur.
    source:
      doc: FAA-H-8083-25C
      locator: '8-26'
      keyTerms: [ANDS]
    figure:
      type: magnetic-compass
      headingDeg: 90
  - heading:
      en: Behind the glass
      es: Detrás de la pantalla
    text:
      en: A primary flight display gets attitude from the AHRS. Its heading comes from a magnetometer that feeds the same unit.
      es: La pantalla primaria de vuelo recibe la actitud del AHRS. El rumbo proviene de un magnetómetro que alimenta esa misma unidad.
    source:
      doc: FAA-H-8083-25C
      locator: '8-13'
      keyTerms: [AHRS, magnetometer]
