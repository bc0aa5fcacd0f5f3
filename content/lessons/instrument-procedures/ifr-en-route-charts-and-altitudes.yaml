title:
  en: En route charts and altitudes
  es: Cartas y altitudes en ruta
notes:
  - heading:
      en: MEA and MOCA
      es: MEA y MOCA
    text:
      en: You may fly below the minimum en route altitude (MEA) down to the obstruction clearance altitude (MOCA) if you have a signal. With VOR, that means within 22 NM.
      es: Puedes volar bajo la altitud mínima en ruta (MEA) hasta la de franqueamiento de obstáculos (MOCA) si tienes señal. Con VOR, eso es dentro de 22 NM.
    source:
      doc: 14 CFR 91
      locator: '91.177'
      keyTerms:
        - MOCA
        - 22 nautical miles
  - heading:
      en: Crossing altitudes
      es: Altitudes de cruce
    text:
      en: Normally you start climbing to a higher MEA at the fix. Where a minimum crossing altitude (MCA) is charted, reach it before the fix.
      es: Normalmente inicias el ascenso a una MEA mayor en el fijo. Si hay altitud mínima de cruce (MCA), alcánzala antes del fijo.
    source:
      doc: 14 CFR 91
      locator: '91.177'
      keyTerms:
        - MCA
  - heading:
      en: Off the airways
      es: Fuera de aerovías
    text:
      en: The OROCA clears obstacles by 1,000 feet, or 2,000 in mountains. It promises no navigation, radar or radio coverage.
      es: La OROCA libra obstáculos por 1,000 pies, o 2,000 en montaña. No promete cobertura de navegación, radar ni radio.
    source:
      doc: FAA-H-8083-16B
      locator: '2-27'
      keyTerms:
        - OROCA
