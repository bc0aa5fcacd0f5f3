title:
  en: Runway and taxiway markings
  es: Marcas de pista y calles de rodaje
notes:
  - heading:
      en: Runway numbers
      es: Números de pista
    text:
      en: A runway's number is its magnetic direction, rounded to the nearest ten degrees, without the last zero. L, C and R tell parallel runways apart.
      es: El número de una pista es su dirección magnética, redondeada a la decena y sin el último cero. L, C y R distinguen las pistas paralelas.
    source:
      doc: AIM
      locator: '2-3-3'
      keyTerms: [magnetic azimuth]
    figure:
      type: runway-marking
      kind: precision-runway
      runway: '27'
  - heading:
      en: Arrows and chevrons
      es: Flechas y galones
    text:
      en: 'White arrows lead to a displaced threshold: aircraft may take off from that pavement but must land beyond it. Yellow chevrons mark pavement that is not for normal use at all.'
      es: 'Las flechas blancas llevan a un umbral desplazado: se puede despegar desde ese pavimento, pero hay que aterrizar más allá. Los galones amarillos marcan pavimento que no es de uso normal.'
    source:
      doc: AIM
      locator: '2-3-3'
      keyTerms: [Displaced Threshold, Chevrons]
    figure:
      type: runway-marking
      kind: displaced-threshold
  - heading:
      en: Holding position lines
      es: Líneas de punto de espera
    text:
      en: Two solid and two dashed yellow lines guard each runway. Aircraft hold on the solid side.
      es: Dos líneas amarillas continuas y dos discontinuas protegen cada pista. Las aeronaves esperan del lado continuo.
    source:
      doc: AIM
      locator: '2-3-5'
      keyTerms: [solid lines]
    figure:
      type: runway-marking
      kind: holding-position-solid-side
