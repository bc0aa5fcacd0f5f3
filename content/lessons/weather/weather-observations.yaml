title:
  en: METARs and pilot reports
  es: METAR y reportes de pilotos
notes:
- heading:
    en: Reading a METAR
    es: Leer un METAR
  text:
    en: 'The order is fixed: station, UTC day and time, wind, visibility, weather, sky, temperature and dew point, altimeter. Wind is true and in knots.'
    es: 'El orden es fijo: estación, día y hora UTC, viento, visibilidad, fenómenos, cielo, temperatura y punto de rocío, altímetro. El viento es verdadero y en nudos.'
  source:
    doc: FAA-H-8083-25C
    locator: 13-6
    keyTerms:
    - METAR
    - true wind
  figure:
    type: coded-text
    lines:
    - METAR KTUL 071453Z 19012KT
    - 7SM -RA BKN025 14/11 A2995
- heading:
    en: Sky and weather codes
    es: Códigos de cielo y fenómenos
  text:
    en: Add two zeros to a cloud height for feet AGL. A minus sign means light and a plus sign heavy. BR is mist, FG fog and TS a thunderstorm.
    es: Añade dos ceros a la altura de nubes para obtener pies AGL. El signo menos es ligero y el más, fuerte. BR es neblina, FG niebla y TS tormenta.
  source:
    doc: FAA-H-8083-25C
    locator: 13-7
    keyTerms:
    - hundreds of feet AGL
    - BR Mist
- heading:
    en: Pilot reports
    es: Reportes de pilotos
  text:
    en: A PIREP tells what a pilot really met aloft, such as cloud tops, ice and turbulence. UA is routine and UUA is urgent.
    es: Un PIREP cuenta lo que un piloto encontró en vuelo, como topes de nubes, hielo y turbulencia. UA es rutinario y UUA, urgente.
  source:
    doc: FAA-H-8083-25C
    locator: 13-8
    keyTerms:
    - PIREPs
