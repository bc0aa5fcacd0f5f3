title:
  en: Failures and postflight
  es: Fallas y posvuelo
notes:
  - heading:
      en: Tell ATC
      es: Avisa a ATC
    text:
      en: 'Report a navigation, approach or radio failure: who you are, what failed, how it limits you and what help you want.'
      es: 'Reporta una falla de navegación, aproximación o radio: quién eres, qué falló, cómo te limita y qué ayuda quieres.'
    source:
      doc: 14 CFR 91
      locator: '91.187'
      keyTerms:
        - malfunctions of navigational
  - heading:
      en: No-gyro help
      es: Ayuda sin giróscopo
    text:
      en: With a failed heading indicator, ask for no-gyro vectors. The controller tells you when to start and stop each turn.
      es: Si falla el indicador de rumbo, pide vectores no-gyro. El controlador te dice cuándo iniciar y detener cada viraje.
    source:
      doc: AIM
      locator: '5-4-11'
      keyTerms:
        - NO-GYRO Approach
  - heading:
      en: After the flight
      es: Después del vuelo
    text:
      en: Write up what failed. The owner or operator must have discrepancies repaired and the work recorded.
      es: Anota lo que falló. El propietario u operador debe hacer reparar las discrepancias y registrar el trabajo.
    source:
      doc: 14 CFR 91
      locator: '91.405'
      keyTerms:
        - discrepancies repaired
