title:
  en: Advisories, charts and briefings
  es: Avisos, cartas e informes
notes:
- heading:
    en: Three briefings
    es: Tres tipos de informe
  text:
    en: Get a standard briefing for the full picture, an abbreviated one for an update and an outlook when the flight is 6 or more hours away.
    es: Pide un informe estándar para el panorama completo, uno abreviado para actualizar y uno de perspectiva (outlook) si faltan 6 horas o más.
  source:
    doc: FAA-H-8083-25C
    locator: 13-5
    keyTerms:
    - standard
    - abbreviated
    - outlook
- heading:
    en: Advisories
    es: Avisos
  text:
    en: AIRMETs cover moderate hazards and low ceilings. SIGMETs cover severe hazards, and Convective SIGMETs cover dangerous thunderstorms.
    es: Los AIRMET cubren peligros moderados y techos bajos. Los SIGMET cubren peligros severos y los SIGMET convectivos, tormentas peligrosas.
  source:
    doc: AIM
    locator: 7-1-6
    keyTerms:
    - AIRMET
    - Convective SIGMET
- heading:
    en: The big picture
    es: El panorama general
  text:
    en: The surface analysis chart shows observed highs, lows and fronts every 3 hours. Prognostic charts show what is forecast.
    es: La carta de análisis de superficie muestra altas, bajas y frentes observados cada 3 horas. Las cartas de pronóstico muestran lo previsto.
  source:
    doc: FAA-H-8083-25C
    locator: 13-13
    keyTerms:
    - surface analysis chart
