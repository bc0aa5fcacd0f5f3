title:
  en: Constant-speed propellers
  es: Hélices de velocidad constante
notes:
  - heading:
      en: Two levers
      es: Dos palancas
    text:
      en: The throttle sets manifold pressure. The propeller control sets an rpm, which the governor holds by changing the blade angle.
      es: El acelerador fija la presión de admisión. El control de hélice fija unas rpm, que el gobernador mantiene cambiando el ángulo de las palas.
    source:
      doc: FAA-H-8083-3C
      locator: '12-5'
      keyTerms: [governor]
  - heading:
      en: Order of changes
      es: Orden de los cambios
    text:
      en: To add power, raise rpm and then manifold pressure. To reduce it, lower manifold pressure and then rpm.
      es: Para añadir potencia, sube las rpm y luego la presión de admisión. Para reducirla, baja la presión y luego las rpm.
    source:
      doc: FAA-H-8083-3C
      locator: '12-8'
      keyTerms: [increase the rpm first]
  - heading:
      en: The governor's limits
      es: Los límites del gobernador
    text:
      en: Once the blades reach a pitch stop, rpm varies with airspeed and throttle, as with a fixed-pitch propeller.
      es: Cuando las palas llegan a un tope, las rpm varían con la velocidad y el acelerador, como con una hélice de paso fijo.
    source:
      doc: FAA-H-8083-3C
      locator: '12-8'
      keyTerms: [governing range]
