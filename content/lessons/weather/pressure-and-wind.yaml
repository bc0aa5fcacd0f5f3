title:
  en: Pressure and wind
  es: Presión y viento
notes:
- heading:
    en: The sun drives weather
    es: El sol impulsa el tiempo
  text:
    en: The sun heats the ground unevenly. Warm air rises, cool air sinks to replace it, and the resulting pressure differences make wind.
    es: El sol calienta el suelo de forma desigual. El aire cálido sube, el frío baja a reemplazarlo y las diferencias de presión generan viento.
  source:
    doc: FAA-H-8083-25C
    locator: 12-3
    keyTerms:
    - uneven heating
- heading:
    en: The standard atmosphere
    es: La atmósfera estándar
  text:
    en: Sea level standard is 15 °C and 29.92 inHg. Pressure drops about 1 inHg per 1,000 feet, and thinner air means a higher density altitude.
    es: El estándar al nivel del mar es 15 °C y 29.92 inHg. La presión baja cerca de 1 inHg cada 1,000 pies, y el aire menos denso implica mayor altitud de densidad.
  source:
    doc: FAA-H-8083-25C
    locator: 12-5
    keyTerms:
    - '29.92'
    - 59 °F
- heading:
    en: Highs and lows
    es: Altas y bajas
  text:
    en: North of the equator, air sinks and turns clockwise in a high, usually with fair weather. It rises and turns counterclockwise in a low, bringing clouds.
    es: Al norte del ecuador, el aire desciende y gira en sentido horario en una alta, por lo general con buen tiempo. En una baja asciende, gira en sentido antihorario y trae nubes.
  source:
    doc: FAA-H-8083-25C
    locator: 12-7
    keyTerms:
    - clockwise
    - descending air
