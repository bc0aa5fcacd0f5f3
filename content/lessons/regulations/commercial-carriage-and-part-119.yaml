title:
  en: Carriage and Part 119
  es: El transporte y la Parte 119
notes:
  - heading:
      en: Pilot is not operator
      es: Piloto no es operador
    text:
      en: A commercial certificate lets you be hired as a pilot. Selling transportation, or even advertising it, takes FAA authorization as an operator.
      es: El certificado comercial permite que te contraten como piloto. Vender transporte, o incluso anunciarlo, exige autorización de la FAA como operador.
    source:
      doc: 14 CFR 119
      locator: '119.5'
      keyTerms: [advertise]
  - heading:
      en: Holding out
      es: Ofrecerse al público
    text:
      en: Holding out means offering your service to others, and it marks common carriage. Paid carriage without it is noncommon or private carriage, which is regulated too.
      es: Holding out es ofrecer tu servicio a terceros, y caracteriza al transporte público (common carriage). El transporte pagado sin esa oferta es no público o privado, y también está regulado.
    source:
      doc: 14 CFR 110
      locator: '110.2'
      keyTerms: [holding out]
  - heading:
      en: Excepted work
      es: Trabajos exceptuados
    text:
      en: Instruction, ferry flights, aerial work and some local tours and parachute flights need no Part 119 certificate.
      es: La instrucción, los traslados, el trabajo aéreo y ciertos paseos y vuelos de paracaidismo locales no necesitan certificado de la Parte 119.
    source:
      doc: 14 CFR 119
      locator: '119.1'
      keyTerms: [Aerial work operations]
