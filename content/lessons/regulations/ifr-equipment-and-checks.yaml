title:
  en: Equipment and checks
  es: Equipo y verificaciones
notes:
  - heading:
      en: Extra equipment
      es: Equipo adicional
    text:
      en: IFR adds radios, attitude, heading and turn gyros, a slip indicator, an adjustable altimeter, a clock and a generator to the VFR list.
      es: IFR añade a la lista VFR radios, giróscopos de actitud, rumbo y viraje, inclinómetro, altímetro ajustable, reloj y generador.
    source:
      doc: 14 CFR 91
      locator: '91.205'
      keyTerms:
        - Instrument flight rules
  - heading:
      en: The VOR check
      es: La verificación VOR
    text:
      en: To use VOR under IFR, check it within 30 days. The limit is 4° on the ground or between two receivers, and 6° at an airborne checkpoint.
      es: Para usar VOR en IFR, verifícalo en los 30 días previos. El límite es 4° en tierra o entre dos receptores, y 6° en un punto de verificación aéreo.
    source:
      doc: 14 CFR 91
      locator: '91.171'
      keyTerms:
        - preceding 30 days
  - heading:
      en: While you taxi
      es: Durante el rodaje
    text:
      en: In a taxi turn, the turn indicator shows the turn, the ball swings outward and the attitude indicator stays within 5° of level.
      es: En un viraje de rodaje, el indicador muestra el viraje, la bola va hacia afuera y el horizonte queda a 5° o menos del nivel.
    source:
      doc: FAA-H-8083-15B
      locator: '5-37'
      keyTerms:
        - During taxi turns
