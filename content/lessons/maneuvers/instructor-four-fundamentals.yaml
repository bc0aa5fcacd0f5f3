title:
  en: Teaching the four fundamentals
  es: Enseñar los cuatro fundamentos
notes:
  - heading:
      en: Eyes outside
      es: La vista afuera
    text:
      en: The learner sets attitude by the horizon and checks it briefly on the instruments. About 90 percent of attention belongs outside.
      es: El alumno fija la actitud con el horizonte y la comprueba brevemente en los instrumentos. Cerca del 90 por ciento de la atención va afuera.
    source:
      doc: FAA-H-8083-3C
      locator: '3-5'
      keyTerms: [90 percent]
  - heading:
      en: Attitude, then trim
      es: Actitud y luego compensador
    text:
      en: Set and hold the attitude with the controls, and only then trim off the pressure. Flying with the trim is a common fault.
      es: Fija y mantén la actitud con los mandos, y solo entonces compensa la presión. Volar con el compensador es una falla común.
    source:
      doc: FAA-H-8083-3C
      locator: '3-10'
      keyTerms: [Trim Control]
  - heading:
      en: Read the nose
      es: Observa la nariz
    text:
      en: If the nose moves before the bank begins, the rudder was early. If it lags or swings the wrong way, the rudder was late.
      es: Si la nariz se mueve antes del alabeo, el timón se adelantó. Si se retrasa o va al lado contrario, el timón llegó tarde.
    source:
      doc: FAA-H-8083-3C
      locator: '3-15'
      keyTerms: [Establishing a Turn]
