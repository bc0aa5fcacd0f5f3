title:
  en: Stability and temperature
  es: Estabilidad y temperatura
notes:
- heading:
    en: Stable or unstable
    es: Estable o inestable
  text:
    en: 'Air warmed from below is unstable: cumulus, showers, bumps and good visibility. Air cooled from below is stable: stratus, fog and poor visibility.'
    es: 'El aire calentado desde abajo es inestable: cúmulos, chubascos, turbulencia y buena visibilidad. El enfriado desde abajo es estable: estratos, niebla y mala visibilidad.'
  source:
    doc: FAA-H-8083-25C
    locator: 12-18
    keyTerms:
    - unstable air mass
    - stable air mass
- heading:
    en: Lapse rates
    es: Gradientes térmicos
  text:
    en: On average, the atmosphere is 2 °C colder for each 1,000 feet. Unsaturated air that is lifted cools faster, at 3 °C per 1,000 feet.
    es: 'En promedio, la atmósfera es 2 °C más fría cada 1,000 pies. El aire no saturado que asciende se enfría más rápido: 3 °C cada 1,000 pies.'
  source:
    doc: FAA-H-8083-25C
    locator: 12-13
    keyTerms:
    - lapse rate
- heading:
    en: Inversions
    es: Inversiones
  text:
    en: In an inversion, temperature rises with height. The layer is smooth, but it traps haze, smoke and fog.
    es: En una inversión, la temperatura aumenta con la altura. La capa es suave, pero atrapa calima, humo y niebla.
  source:
    doc: FAA-H-8083-25C
    locator: 12-13
    keyTerms:
    - temperature inversion
