title:
  en: Operating limits
  es: Límites de operación
notes:
  - heading:
      en: Four numbers
      es: Cuatro cifras
    text:
      en: Stay at or below 400 feet AGL and 87 knots, with 3 miles of visibility. Keep 500 feet below clouds and 2,000 feet to their side.
      es: No superes 400 pies AGL ni 87 nudos, con 3 millas de visibilidad. Mantente 500 pies bajo las nubes y a 2,000 pies de lado.
    source:
      doc: 14 CFR 107
      locator: '107.51'
      keyTerms:
        - 87 knots
        - 400 feet
  - heading:
      en: Line of sight
      es: Alcance visual
    text:
      en: You must be able to see the aircraft throughout the flight, with no aid but glasses or contact lenses.
      es: Debes poder ver la aeronave todo el vuelo, sin más ayuda que anteojos o lentes de contacto.
    source:
      doc: 14 CFR 107
      locator: '107.31'
      keyTerms:
        - corrective lenses
  - heading:
      en: Airspace
      es: Espacio aéreo
    text:
      en: Get ATC authorization before flying in Class B, C or D, or in an airport's Class E surface area.
      es: Obtén autorización de ATC antes de volar en clase B, C o D, o en el área de superficie clase E de un aeropuerto.
    source:
      doc: 14 CFR 107
      locator: '107.41'
      keyTerms:
        - prior authorization
