title:
  en: Departure procedures
  es: Procedimientos de salida
notes:
  - heading:
      en: The standard climb
      es: El ascenso estándar
    text:
      en: Unless a procedure says otherwise, cross the runway end at 35 feet, turn no lower than 400 feet and climb 200 feet per NM.
      es: Salvo otra indicación, cruza el final de pista a 35 pies, no vires bajo 400 pies y asciende 200 pies por NM.
    source:
      doc: AIM
      locator: '5-2-9'
      keyTerms:
        - 35 feet
        - 200 feet per nautical mile
  - heading:
      en: ODP or SID
      es: ODP o SID
    text:
      en: An obstacle departure procedure (ODP) can be flown without a clearance for it. A standard instrument departure (SID) is assigned by ATC.
      es: Un procedimiento de salida por obstáculos (ODP) puede volarse sin autorización específica. Una salida normalizada (SID) la asigna ATC.
    source:
      doc: AIM
      locator: '5-2-9'
      keyTerms:
        - ODPs are recommended
        - Standard Instrument Departures
  - heading:
      en: Cleared as filed
      es: Autorizado según el plan
    text:
      en: '"As filed" covers your route. The controller still states the destination, any departure procedure and an altitude.'
      es: '"As filed" cubre tu ruta. El controlador igual indica el destino, la salida que corresponda y una altitud.'
    source:
      doc: AIM
      locator: '5-2-6'
      keyTerms:
        - as filed
