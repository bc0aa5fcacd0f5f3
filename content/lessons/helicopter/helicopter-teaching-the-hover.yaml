title:
  en: Teaching the hover
  es: Enseñar el vuelo estacionario
notes:
  - heading:
      en: Eyes out
      es: La vista lejos
    text:
      en: Most hovering trouble comes from looking too close and from not waiting for the helicopter to respond.
      es: Casi todos los problemas en estacionario vienen de mirar demasiado cerca y de no esperar la respuesta del helicóptero.
    source:
      doc: FAA-H-8083-21B
      locator: '9-7'
      keyTerms:
        - Looking too closely or looking down leads to overcontrolling
  - heading:
      en: One input starts a chain
      es: Un movimiento inicia una cadena
    text:
      en: Cyclic costs lift, collective costs rpm, and throttle adds torque. Teach pressures instead of movements to keep the chain small.
      es: El cíclico resta sustentación, el colectivo resta rpm y el acelerador añade torque. Enseña presiones en vez de movimientos para que la cadena sea pequeña.
    source:
      doc: FAA-H-8083-21B
      locator: '9-6'
      keyTerms:
        - requires a change in the other flight controls
  - heading:
      en: Guard against rollover
      es: Prevén el vuelco
    text:
      en: Give learners enough skid height, especially when moving sideways or backward, and keep clear of anything that could catch a skid.
      es: Da al alumno suficiente altura de patines, sobre todo de lado o hacia atrás, y aléjate de todo lo que pueda engancharlos.
    source:
      doc: FAA-H-8083-21B
      locator: '11-13'
      keyTerms:
        - Hover high enough
        - sideways or rearward flight
