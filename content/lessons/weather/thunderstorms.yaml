title:
  en: Thunderstorms
  es: Tormentas
notes:
- heading:
    en: Three ingredients
    es: Tres ingredientes
  text:
    en: A thunderstorm needs moisture, unstable air and something to lift it, such as surface heating or a front.
    es: Una tormenta necesita humedad, aire inestable y algo que lo eleve, como el calentamiento del suelo o un frente.
  source:
    doc: FAA-H-8083-25C
    locator: 12-23
    keyTerms:
    - unstable lapse rate
    - lifting action
- heading:
    en: Three stages
    es: Tres etapas
  text:
    en: Updrafts build the cumulus stage. Falling rain marks the mature stage, the most violent. Downdrafts take over as the storm dissipates.
    es: Las ascendentes forman la etapa de cúmulo. La lluvia marca la madurez, la etapa más violenta. Las descendentes dominan al disiparse.
  source:
    doc: FAA-H-8083-25C
    locator: 12-22
    keyTerms:
    - cumulus stage
    - mature stage
    - dissipating stage
- heading:
    en: Stay well away
    es: Mantente lejos
  text:
    en: Keep 20 miles from a severe storm and never fly under it or its anvil. Use datalink radar to route around whole areas, not between cells.
    es: Mantente a 20 millas de una tormenta severa y nunca vueles bajo ella ni bajo su yunque. Usa el radar por enlace de datos para rodear zonas enteras, no para pasar entre celdas.
  source:
    doc: AIM
    locator: 7-1-27
    keyTerms:
    - 20 miles
    - NEXRAD
