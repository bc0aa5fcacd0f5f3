title:
  en: Rating and currency
  es: Habilitación y experiencia reciente
notes:
  - heading:
      en: When you need the rating
      es: Cuándo necesitas la habilitación
    text:
      en: You need an instrument rating to be pilot in command under IFR, even in clear weather, or in weather below VFR minimums.
      es: Necesitas habilitación de instrumentos para ser piloto al mando en IFR, aun con cielo despejado, o con tiempo bajo mínimos VFR.
    source:
      doc: 14 CFR 61
      locator: '61.3'
      keyTerms:
        - Instrument rating
  - heading:
      en: Staying current
      es: Mantenerte vigente
    text:
      en: In the 6 calendar months before the month of the flight, log six approaches, holding, and intercepting and tracking courses.
      es: En los 6 meses calendario previos al mes del vuelo, registra seis aproximaciones, esperas e intercepción y seguimiento de cursos.
    source:
      doc: 14 CFR 61
      locator: '61.57'
      keyTerms:
        - Six instrument approaches
        - Holding procedures
  - heading:
      en: After a lapse
      es: Tras perder la vigencia
    text:
      en: Once you have been out of currency for more than six calendar months, only an instrument proficiency check restores it.
      es: Si llevas más de seis meses calendario sin vigencia, solo una verificación de competencia en instrumentos la restablece.
    source:
      doc: 14 CFR 61
      locator: '61.57'
      keyTerms:
        - instrument proficiency check
