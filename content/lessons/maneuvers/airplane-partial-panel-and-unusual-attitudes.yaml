title:
  en: Partial panel and unusual attitudes
  es: Panel parcial y actitudes inusuales
notes:
  - heading:
      en: Nose high
      es: Nariz alta
    text:
      en: If airspeed is falling, add power, lower the nose and level the wings.
      es: Si la velocidad baja, aumenta potencia, baja la nariz y nivela las alas.
    source:
      doc: FAA-H-8083-15B
      locator: '7-2'
      keyTerms:
        - Nose-High Attitudes
  - heading:
      en: Nose low
      es: Nariz baja
    text:
      en: If airspeed is rising, reduce power, level the wings and only then raise the nose.
      es: Si la velocidad sube, reduce potencia, nivela las alas y solo entonces sube la nariz.
    source:
      doc: FAA-H-8083-15B
      locator: '7-2'
      keyTerms:
        - Nose-Low Attitudes
  - heading:
      en: Vacuum failure
      es: Falla de vacío
    text:
      en: When the pump fails, vacuum attitude and heading gyros run down slowly and can mislead both you and the autopilot.
      es: Si falla la bomba, los giróscopos de actitud y rumbo de vacío se frenan poco a poco y pueden engañarte a ti y al piloto automático.
    source:
      doc: FAA-H-8083-15B
      locator: '11-7'
      keyTerms:
        - Pneumatic System Failure
