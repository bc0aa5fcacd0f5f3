title:
  en: Teaching the four fundamentals
  es: Enseñar las cuatro maniobras básicas
notes:
  - heading:
      en: Trace errors to the basics
      es: Busca el error en lo básico
    text:
      en: Every maneuver combines level flight, turns, climbs and descents. Trouble with an advanced maneuver usually points back to one of them.
      es: Toda maniobra combina vuelo nivelado, virajes, ascensos y descensos. Un problema en una maniobra avanzada suele remitir a uno de ellos.
    source:
      doc: FAA-H-8083-21B
      locator: '9-2'
      keyTerms:
        - four fundamentals of flight
  - heading:
      en: Attitude sets speed
      es: La actitud fija la velocidad
    text:
      en: Teach that cyclic sets airspeed and collective sets climb or descent. A helicopter can climb nose down and descend nose up.
      es: Enseña que el cíclico fija la velocidad y el colectivo el ascenso o descenso. Un helicóptero puede subir con la nariz baja y bajar con la nariz alta.
    source:
      doc: FAA-H-8083-21B
      locator: '9-5'
      keyTerms:
        - climb with the nose down
        - acceleration or deceleration
  - heading:
      en: Slips and skids
      es: Resbales y derrapes
    text:
      en: In a slip the turn is too slow for the bank, and in a skid it is too fast. Both come from the wrong pedal for the power in use.
      es: En un resbale el giro es lento para el alabeo; en un derrape, rápido. Ambos vienen de un pedal inadecuado para la potencia usada.
    source:
      doc: FAA-H-8083-21B
      locator: '9-4'
      keyTerms:
        - slip occurs
        - skid occurs
    figure:
      type: turn-coordinator
      turnRateDegPerSec: 3
      ball: right
