title:
  en: Flight controls and landing gear
  es: Controles de vuelo y tren de aterrizaje
notes:
  - heading:
      en: Ailerons and adverse yaw
      es: Alerones y guiñada adversa
    text:
      en: The lowered aileron adds lift and drag to the rising wing. That drag swings the nose away from the turn, most of all at low airspeed.
      es: El alerón que baja añade sustentación y resistencia al ala que sube. Esa resistencia desvía la nariz hacia afuera del viraje, sobre todo a baja velocidad.
    source:
      doc: FAA-H-8083-25C
      locator: "6-3"
      keyTerms: [adverse yaw]
  - heading:
      en: Flaps
      es: Flaps
    text:
      en: Flaps add both lift and drag. They let a wing built for cruise land slowly.
      es: Los flaps añaden sustentación y resistencia. Permiten que un ala hecha para crucero aterrice despacio.
    source:
      doc: FAA-H-8083-25C
      locator: "6-8"
      keyTerms: [Flaps, induced drag]
  - heading:
      en: Where the wheels are
      es: Dónde van las ruedas
    text:
      en: A tailwheel airplane has its center of gravity behind the main wheels. A swerve tends to grow and can end in a ground loop.
      es: Un avión con rueda de cola tiene el centro de gravedad detrás del tren principal. Un desvío tiende a crecer y puede acabar en un trompo.
    source:
      doc: FAA-H-8083-25C
      locator: "7-34"
      keyTerms: [ground loop]
