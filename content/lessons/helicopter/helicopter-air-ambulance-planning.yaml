title:
  en: Air ambulance planning
  es: Planificación de ambulancia aérea
notes:
  - heading:
      en: Know the highest obstacle
      es: Conoce el obstáculo más alto
    text:
      en: Before a VFR flight, document the highest obstacle on the route. Clear everything by 300 feet in the day and 500 at night.
      es: Antes de un vuelo VFR, documenta el obstáculo más alto de la ruta. Libra todo por 300 pies de día y 500 de noche.
    source:
      doc: 14 CFR 135
      locator: '135.615'
      keyTerms:
        - highest obstacle
        - 300 feet for day
  - heading:
      en: Risk analysis
      es: Análisis de riesgo
    text:
      en: Before the first leg, the PIC completes and signs a worksheet on the route, weather, human factors and any refusal by another operator.
      es: Antes del primer tramo, el PIC completa y firma una hoja sobre ruta, tiempo, factores humanos y cualquier rechazo de otro operador.
    source:
      doc: 14 CFR 135
      locator: '135.617'
      keyTerms:
        - preflight risk analysis worksheet
  - heading:
      en: Empty legs count
      es: Los tramos vacíos cuentan
    text:
      en: The air ambulance rules also cover the flight to the pickup and the repositioning afterward.
      es: Las reglas de ambulancia aérea también cubren el vuelo a la recogida y el reposicionamiento posterior.
    source:
      doc: 14 CFR 135
      locator: '135.601'
      keyTerms:
        - position the helicopter
        - reposition
