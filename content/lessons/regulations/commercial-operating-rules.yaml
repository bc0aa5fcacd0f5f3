title:
  en: Commercial operating rules
  es: Reglas de operación comercial
notes:
  - heading:
      en: Extra equipment
      es: Equipo adicional
    text:
      en: Flying for hire adds a landing light at night. Over water beyond gliding distance from shore, it adds flotation gear and a pyrotechnic signal.
      es: El vuelo remunerado añade una luz de aterrizaje de noche. Sobre agua, más allá de la distancia de planeo a la costa, añade equipo de flotación y una señal pirotécnica.
    source:
      doc: 14 CFR 91
      locator: '91.205'
      keyTerms: [for hire]
  - heading:
      en: Restricted category
      es: Categoría restringida
    text:
      en: A restricted category aircraft flies only for its special purpose. It carries just the people that the work needs, and normally avoids densely populated areas.
      es: Una aeronave de categoría restringida solo vuela para su propósito especial. Lleva únicamente a quienes el trabajo necesita y normalmente evita zonas densamente pobladas.
    source:
      doc: 14 CFR 91
      locator: '91.313'
      keyTerms: [special purpose]
  - heading:
      en: Local air tours
      es: Paseos aéreos locales
    text:
      en: A local tour operator needs a letter of authorization and a drug and alcohol testing program.
      es: Un operador de paseos locales necesita una carta de autorización y un programa de pruebas de drogas y alcohol.
    source:
      doc: 14 CFR 91
      locator: '91.147'
      keyTerms: [Letter of Authorization]
