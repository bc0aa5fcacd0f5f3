title:
  en: Upsets and steep turns
  es: Actitudes anormales y virajes escarpados
notes:
  - heading:
      en: What counts as an upset
      es: Qué es un upset
    text:
      en: An upset is unintended pitch beyond 25° up or 10° down, bank beyond 45°, or an airspeed wrong for the conditions.
      es: Un upset es un cabeceo no intencional de más de 25° arriba o 10° abajo, un alabeo de más de 45° o una velocidad inadecuada para las condiciones.
    source:
      doc: FAA-H-8083-3C
      locator: '5-1'
      keyTerms: [Defining an Airplane Upset]
  - heading:
      en: Unload, then roll
      es: Descarga y luego alabea
    text:
      en: In a nose-low spiral, reduce power, ease to about 1 G, level the wings, and only then raise the nose gently.
      es: En una espiral con nariz baja, reduce potencia, afloja hasta cerca de 1 G, nivela las alas y solo entonces sube la nariz con suavidad.
    source:
      doc: FAA-H-8083-3C
      locator: '5-26'
      keyTerms: [unload]
  - heading:
      en: Steep turns
      es: Virajes escarpados
    text:
      en: A level turn pulls 1.41 G at 45° and 2 G at 60°, in any airplane. Holding altitude and speed takes more angle of attack and more thrust.
      es: Un viraje nivelado impone 1.41 G a 45° y 2 G a 60°, en cualquier avión. Mantener altitud y velocidad exige más ángulo de ataque y más empuje.
    source:
      doc: FAA-H-8083-3C
      locator: '10-1'
      keyTerms: [load factor]
    figure:
      type: load-factor-graph
      bankDeg: 60
