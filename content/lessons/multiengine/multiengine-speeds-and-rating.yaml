title:
  en: Twin speeds and the rating
  es: Velocidades del bimotor y la habilitación
notes:
  - heading:
      en: Red line, blue line
      es: Línea roja, línea azul
    text:
      en: The low red line is VMC, the minimum speed for control with an engine out. The blue line is VYSE, the best rate of climb on one engine.
      es: La línea roja inferior es VMC, la velocidad mínima de control con un motor inoperativo. La azul es VYSE, el mejor régimen de ascenso con un motor.
    source:
      doc: FAA-H-8083-3C
      locator: '13-1'
      keyTerms: [red radial line, blue radial line]
  - heading:
      en: Half the power, little climb
      es: Media potencia, poco ascenso
    text:
      en: Climb comes from spare power. Losing one of two engines takes 80 to 90 percent of the climb, and sometimes all of it.
      es: El ascenso depende de la potencia sobrante. Perder uno de dos motores quita del 80 al 90 por ciento del ascenso, y a veces todo.
    source:
      doc: FAA-H-8083-3C
      locator: '13-1'
      keyTerms: [80 to 90 percent]
  - heading:
      en: Adding the class
      es: Añadir la clase
    text:
      en: An airplane pilot adds the multiengine class with an instructor's endorsement and a practical test. No minimum training time is set.
      es: Un piloto de avión añade la clase multimotor con el endoso de un instructor y un examen práctico. No se fija un tiempo mínimo de instrucción.
    source:
      doc: 14 CFR 61
      locator: '61.63'
      keyTerms: [Additional aircraft class rating]
