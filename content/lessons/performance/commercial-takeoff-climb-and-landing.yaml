title:
  en: Takeoff, climb and landing
  es: Despegue, ascenso y aterrizaje
notes:
  - heading:
      en: Speed counts twice
      es: La velocidad cuenta al cuadrado
    text:
      en: Takeoff distance follows the square of the lift-off speed. Ten percent too fast uses 21 percent more runway.
      es: La distancia de despegue sigue el cuadrado de la velocidad de despegue. Un 10 por ciento de más usa un 21 por ciento más de pista.
    source:
      doc: FAA-H-8083-25C
      locator: '11-16'
      keyTerms: [21 percent]
  - heading:
      en: Climb tables
      es: Tablas de ascenso
    text:
      en: These tables count from sea level. Subtract the airport's row from the cruise row, then apply the notes for temperature and taxi fuel.
      es: Estas tablas cuentan desde el nivel del mar. Resta la fila del aeropuerto de la de crucero y aplica las notas de temperatura y combustible de rodaje.
    source:
      doc: FAA-H-8083-25C
      locator: '11-23'
      keyTerms: ['Fuel, time, and distance']
  - heading:
      en: High-altitude landings
      es: Aterrizajes en altitud
    text:
      en: Land at the usual indicated airspeed. True airspeed is higher, which adds about 3.5 percent of distance per 1,000 feet.
      es: Aterriza a la velocidad indicada habitual. La verdadera es mayor, lo que añade cerca del 3.5 por ciento de distancia por cada 1,000 pies.
    source:
      doc: FAA-H-8083-25C
      locator: '11-17'
      keyTerms: [same IAS]
