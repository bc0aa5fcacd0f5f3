title:
  en: Missed approaches
  es: Aproximaciones frustradas
notes:
  - heading:
      en: When to go missed
      es: Cuándo frustrar
    text:
      en: Go missed if the requirements to land are not met at the missed approach point or DA, or are lost at any time below minimums.
      es: Frustra si no se cumplen los requisitos para aterrizar en el punto de frustrada o la DA, o si se pierden bajo mínimos.
    source:
      doc: 14 CFR 91
      locator: '91.175'
      keyTerms:
        - Missed approach procedures
  - heading:
      en: Climb early, turn on time
      es: Asciende antes, vira a tiempo
    text:
      en: If you give up early, follow the final course to the missed approach point before any turn.
      es: Si desistes antes, sigue el curso final hasta el punto de frustrada antes de virar.
    source:
      doc: AIM
      locator: '5-4-21'
      keyTerms:
        - early missed approach
  - heading:
      en: Gradient
      es: Gradiente
    text:
      en: Obstacle clearance assumes 200 feet per NM, or 400 on a Copter approach, unless the chart asks for more.
      es: El margen sobre obstáculos supone 200 pies por NM, o 400 en una aproximación Copter, salvo que la carta exija más.
    source:
      doc: AIM
      locator: '5-4-21'
      keyTerms:
        - 200 feet per nautical mile
        - Copter
