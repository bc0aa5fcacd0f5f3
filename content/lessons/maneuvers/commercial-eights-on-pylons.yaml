title:
  en: Eights on pylons
  es: Ochos sobre pilones
notes:
  - heading:
      en: Pivotal altitude
      es: Altitud pivotal
    text:
      en: Square the groundspeed in knots and divide by 11.3 to get the height above the pylon. Add the pylon's elevation for an altimeter reading.
      es: Eleva al cuadrado la velocidad sobre el suelo en nudos y divide entre 11.3 para obtener la altura sobre el pilón. Suma su elevación para la lectura del altímetro.
    source:
      doc: FAA-H-8083-3C
      locator: '7-13'
      keyTerms: [pivotal altitude, '11.3']
  - heading:
      en: Hold it with altitude
      es: Mantenlo con la altitud
    text:
      en: If the pylon moves ahead of your reference line, descend. If it moves behind, climb. The rudder is only for coordination.
      es: Si el pilón se adelanta a tu línea de referencia, desciende. Si se atrasa, asciende. El timón es solo para coordinar.
    source:
      doc: FAA-H-8083-3C
      locator: '7-13'
      keyTerms: [visual reference line]
  - heading:
      en: Choosing pylons
      es: Elegir los pilones
    text:
      en: Pick two prominent points at the same elevation, on a line across the wind, with 3 to 5 seconds of straight flight between turns.
      es: Elige dos puntos destacados a igual elevación, en una línea perpendicular al viento, con 3 a 5 segundos de vuelo recto entre virajes.
    source:
      doc: FAA-H-8083-3C
      locator: '7-13'
      keyTerms: [perpendicular]
