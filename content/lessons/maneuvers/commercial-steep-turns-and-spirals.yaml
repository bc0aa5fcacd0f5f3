title:
  en: Steep turns and spirals
  es: Virajes escarpados y espirales
notes:
  - heading:
      en: The steep turn
      es: El viraje escarpado
    text:
      en: Enter at or below maneuvering speed, and add back pressure and power as the bank builds. Expect to hold opposite aileron against overbanking.
      es: Entra a la velocidad de maniobra o menos, y añade presión atrás y potencia al inclinar. Necesitarás alerón contrario para frenar la sobreinclinación.
    source:
      doc: FAA-H-8083-3C
      locator: '10-1'
      keyTerms: [overbanking tendency]
  - heading:
      en: If the nose drops
      es: Si cae la nariz
    text:
      en: Shallow the bank first, then raise the nose. Pulling alone tightens the turn and loads the airframe.
      es: Primero reduce la inclinación y luego sube la nariz. Solo tirar cierra el viraje y carga la estructura.
    source:
      doc: FAA-H-8083-3C
      locator: '10-1'
      keyTerms: [reducing the angle of bank]
  - heading:
      en: The steep spiral
      es: La espiral escarpada
    text:
      en: Glide at least three turns around a point at a steady airspeed. Vary the bank for wind, up to 60°, and finish at or above 1,500 feet AGL.
      es: Planea al menos tres vueltas alrededor de un punto a velocidad constante. Varía la inclinación según el viento, hasta 60°, y termina a 1,500 pies AGL o más.
    source:
      doc: FAA-H-8083-3C
      locator: '10-3'
      keyTerms: [constant radius]
