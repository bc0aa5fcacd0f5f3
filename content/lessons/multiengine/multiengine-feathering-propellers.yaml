title:
  en: Feathering propellers
  es: Hélices embanderables
notes:
  - heading:
      en: Why feather
      es: Por qué embanderar
    text:
      en: A windmilling propeller can add as much drag as the whole airframe. Feathering turns the blades edge-on and stops them.
      es: Una hélice en molinete puede añadir tanta resistencia como todo el avión. Embanderar pone las palas de canto y las detiene.
    source:
      doc: FAA-H-8083-3C
      locator: '13-3'
      keyTerms: [parasite drag]
  - heading:
      en: Oil holds it out of feather
      es: El aceite impide el embanderamiento
    text:
      en: Oil pressure drives the blades to low pitch. Without it, counterweights and a spring or air charge move them to feather.
      es: La presión de aceite lleva las palas a paso bajo. Sin ella, los contrapesos y un resorte o carga de aire las embanderan.
    source:
      doc: FAA-H-8083-3C
      locator: '13-3'
      keyTerms: [counterweights]
  - heading:
      en: Do not wait too long
      es: No esperes demasiado
    text:
      en: Below about 800 rpm, lock pins block feathering. They keep the blades from feathering at each shutdown.
      es: Bajo unas 800 rpm, unos pasadores impiden embanderar. Evitan que las palas se embanderen en cada apagado.
    source:
      doc: FAA-H-8083-3C
      locator: '13-3'
      keyTerms: [800 rpm]
