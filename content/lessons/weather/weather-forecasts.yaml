title:
  en: TAFs and winds aloft
  es: TAF y vientos en altura
notes:
- heading:
    en: What a TAF covers
    es: Qué cubre un TAF
  text:
    en: A TAF forecasts weather within 5 statute miles of an airport for 24 or 30 hours. It is issued four times daily and uses METAR codes.
    es: Un TAF pronostica el tiempo a 5 millas terrestres de un aeropuerto por 24 o 30 horas. Se emite cuatro veces al día y usa códigos METAR.
  source:
    doc: FAA-H-8083-25C
    locator: 13-9
    keyTerms:
    - five statute mile radius
- heading:
    en: Change groups
    es: Grupos de cambio
  text:
    en: FM starts new prevailing conditions. TEMPO marks spells of under an hour, and PROB30 a 30 percent chance.
    es: FM inicia nuevas condiciones predominantes. TEMPO marca lapsos de menos de una hora y PROB30, una probabilidad del 30 por ciento.
  source:
    doc: FAA-H-8083-25C
    locator: 13-9
    keyTerms:
    - TEMPO
    - PROB30
  figure:
    type: coded-text
    lines:
    - TAF KLIT 041130Z 0412/0512
    - '  16008KT P6SM SCT030'
    - '  TEMPO 0413/0415 4SM BR'
    - '  FM041900 22012KT P6SM BKN050'
- heading:
    en: Winds aloft
    es: Vientos en altura
  text:
    en: The group 2315+04 means 230° true at 15 knots and 4 °C. The code 9900 means light and variable.
    es: El grupo 2315+04 significa 230° verdaderos a 15 nudos y 4 °C. El código 9900 significa ligero y variable.
  source:
    doc: FAA-H-8083-25C
    locator: 13-13
    keyTerms:
    - true north
    - '9900'
