title:
  en: How the ILS works
  es: Cómo funciona el ILS
notes:
  - heading:
      en: Localizer
      es: Localizador
    text:
      en: The localizer transmits from the far end of the runway. Its course narrows to 700 feet at the threshold, so corrections must shrink too.
      es: El localizador transmite desde el extremo lejano de la pista. Su curso se estrecha a 700 pies en el umbral, así que las correcciones deben reducirse.
    source:
      doc: AIM
      locator: '1-1-9'
      keyTerms:
        - 700 feet
        - far end of the runway
  - heading:
      en: Glide slope
      es: Senda de planeo
    text:
      en: The glide slope is normally 3° and usable to 10 NM. False slopes exist at much steeper angles.
      es: La senda suele ser de 3° y sirve hasta 10 NM. Hay sendas falsas a ángulos mucho mayores.
    source:
      doc: AIM
      locator: '1-1-9'
      keyTerms:
        - 3 degrees
        - False courses
  - heading:
      en: Reverse sensing
      es: Indicación inversa
    text:
      en: Without reverse sensing capability, steer away from the needle inbound on a back course or outbound on a front course.
      es: Sin capacidad de inversión, corrige en contra de la aguja al acercarte por el curso posterior o alejarte por el frontal.
    source:
      doc: AIM
      locator: '1-1-9'
      keyTerms:
        - back course
        - opposite the needle deflection
