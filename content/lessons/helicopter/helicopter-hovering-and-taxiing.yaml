title:
  en: Hovering and taxiing
  es: Estacionario y rodaje
notes:
  - heading:
      en: Each control has one job
      es: Cada mando tiene su función
    text:
      en: In a hover the cyclic holds position, the collective holds height and the pedals hold heading. Look well ahead and make small corrections.
      es: En estacionario, el cíclico mantiene la posición, el colectivo la altura y los pedales el rumbo. Mira lejos y corrige poco a poco.
    source:
      doc: FAA-H-8083-21B
      locator: '9-7'
      keyTerms:
        - small, smooth, coordinated corrections
  - heading:
      en: Three ways to taxi
      es: Tres formas de rodar
    text:
      en: Surface taxi is on wheels. Hover taxi is slow and normally below 25 feet. Air taxi is faster and stays below 100 feet. All three count as ground movements.
      es: El rodaje en superficie es sobre ruedas. El hover taxi es lento y normalmente bajo 25 pies. El air taxi es más rápido y bajo 100 pies. Los tres son movimientos en tierra.
    source:
      doc: AIM
      locator: '4-3-17'
      keyTerms:
        - hover taxi
        - Air taxi
  - heading:
      en: Mind your downwash
      es: Cuida tu flujo descendente
    text:
      en: Downwash can damage parked aircraft and raise blinding dust or snow. Blade tip clearance is hard to judge, so leave plenty of room.
      es: El flujo del rotor puede dañar aeronaves estacionadas y levantar polvo o nieve que ciegan. La distancia a las puntas es difícil de juzgar; deja mucho espacio.
    source:
      doc: FAA-H-8083-21B
      locator: '8-3'
      keyTerms:
        - blowing sand
        - tail rotor clearance
