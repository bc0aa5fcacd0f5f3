title:
  en: Attitudes and biases
  es: Actitudes y sesgos
notes:
- heading:
    en: Five hazardous attitudes
    es: Cinco actitudes peligrosas
  text:
    en: Anti-authority rejects rules, impulsivity rushes, invulnerability denies risk, macho shows off and resignation gives up.
    es: La antiautoridad rechaza las reglas, la impulsividad se precipita, la invulnerabilidad niega el riesgo, la actitud de macho presume y la resignación se rinde.
  source:
    doc: FAA-H-8083-25C
    locator: 2-5
    keyTerms:
    - five hazardous attitudes
- heading:
    en: Use the antidote
    es: Usa el antídoto
  text:
    en: Notice the thought, label it as hazardous and say its antidote. Memorize the antidotes so that they come to mind under pressure.
    es: Detecta el pensamiento, califícalo de peligroso y di su antídoto. Memorízalos para que te vengan a la mente bajo presión.
  source:
    doc: FAA-H-8083-25C
    locator: 2-5
    keyTerms:
    - antidote
- heading:
    en: Seeing what you expect
    es: Ver lo que esperas
  text:
    en: You tend to perceive what you expect and to dismiss what conflicts with it. Treat any detail that does not fit as a warning.
    es: Tiendes a percibir lo que esperas y a descartar lo que lo contradice. Toma como aviso cualquier detalle que no encaje.
  source:
    doc: FAA-H-8083-2A
    locator: 6-2
    keyTerms:
    - expectation bias
    - confirmation bias
