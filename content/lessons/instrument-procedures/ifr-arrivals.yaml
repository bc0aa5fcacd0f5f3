title:
  en: Arrivals
  es: Llegadas
notes:
  - heading:
      en: What a STAR does
      es: Para qué sirve una STAR
    text:
      en: A standard terminal arrival (STAR) shortens clearances and links the en route structure to the approach.
      es: Una llegada normalizada (STAR) abrevia las autorizaciones y une la ruta con la aproximación.
    source:
      doc: AIM
      locator: '5-4-1'
      keyTerms:
        - simplify clearance delivery
  - heading:
      en: Descend via
      es: Descend via
    text:
      en: A STAR in your route is not a descent clearance. Keep your altitude until ATC assigns another or says "descend via."
      es: Una STAR en tu ruta no autoriza a descender. Mantén tu altitud hasta que ATC asigne otra o diga "descend via".
    source:
      doc: AIM
      locator: '5-4-1'
      keyTerms:
        - DESCEND VIA
        - last assigned altitude
  - heading:
      en: Expect altitudes
      es: Altitudes previstas
    text:
      en: An altitude charted as "expect" is for planning. It becomes a restriction only when ATC issues it.
      es: Una altitud publicada como "expect" sirve para planificar. Solo es restricción cuando ATC la emite.
    source:
      doc: AIM
      locator: '5-4-1'
      keyTerms:
        - planning purposes
