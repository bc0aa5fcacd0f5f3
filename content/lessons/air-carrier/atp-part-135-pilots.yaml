title:
  en: Part 135 pilots
  es: Pilotos de la Parte 135
notes:
  - heading:
      en: Who needs an ATP
      es: Quién necesita un ATP
    text:
      en: With passengers, the PIC needs an ATP in a turbojet, an airplane with 10 or more passenger seats, or a multiengine commuter airplane.
      es: Con pasajeros, el PIC necesita ATP en un turborreactor, un avión de 10 o más asientos de pasajeros o un multimotor en operación commuter.
    source:
      doc: 14 CFR 135
      locator: '135.243'
      keyTerms: [airline transport pilot certificate]
  - heading:
      en: Unscheduled flight time
      es: Tiempo de vuelo no regular
    text:
      en: One pilot may fly 8 hours in 24, and two pilots 10. All commercial flying counts, up to 500 hours a quarter, 800 in two and 1,400 a year.
      es: Un piloto puede volar 8 horas en 24, y dos pilotos, 10. Cuenta todo vuelo comercial, hasta 500 horas por trimestre, 800 en dos y 1,400 al año.
    source:
      doc: 14 CFR 135
      locator: '135.267'
      keyTerms: [500 hours]
  - heading:
      en: Oxygen
      es: Oxígeno
    text:
      en: Unpressurized, pilots use oxygen above 12,000 feet, and after 30 minutes above 10,000 feet.
      es: Sin presurización, los pilotos usan oxígeno sobre 12,000 pies, y tras 30 minutos sobre 10,000 pies.
    source:
      doc: 14 CFR 135
      locator: '135.89'
      keyTerms: [oxygen]
