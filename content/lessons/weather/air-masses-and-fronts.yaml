title:
  en: Air masses and fronts
  es: Masas de aire y frentes
notes:
- heading:
    en: Where air masses meet
    es: Donde se unen las masas de aire
  text:
    en: A front separates two unlike air masses and takes its name from the one that advances. Any front means a change of weather.
    es: Un frente separa dos masas de aire distintas y toma el nombre de la que avanza. Todo frente implica un cambio de tiempo.
  source:
    doc: FAA-H-8083-25C
    locator: 12-18
    keyTerms:
    - front
    - boundary layer
- heading:
    en: Cold fronts
    es: Frentes fríos
  text:
    en: Dense air wedges under warm air and lifts it fast. Expect a narrow band of showers or storms, then clearing with gusty wind.
    es: El aire denso se mete bajo el cálido y lo eleva rápido. Espera una franja estrecha de chubascos o tormentas y luego cielo despejado con ráfagas.
  source:
    doc: FAA-H-8083-25C
    locator: 12-20
    keyTerms:
    - cold front
    - squall line
  figure:
    type: front
    kind: cold
- heading:
    en: Warm fronts
    es: Frentes cálidos
  text:
    en: Warm fronts are slow and give plenty of warning. Their low ceilings, rain and poor visibility can linger for days.
    es: Los frentes cálidos son lentos y avisan con tiempo. Sus techos bajos, lluvia y mala visibilidad pueden durar días.
  source:
    doc: FAA-H-8083-25C
    locator: 12-21
    keyTerms:
    - low ceilings
  figure:
    type: front
    kind: warm
