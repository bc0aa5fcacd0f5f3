title:
  en: Forward flight
  es: Vuelo de avance
notes:
  - heading:
      en: Translational lift
      es: Sustentación traslacional
    text:
      en: At about 16 to 24 knots the rotor outruns its own vortices. It works in clean air and makes more lift for the same power.
      es: Entre unos 16 y 24 nudos, el rotor deja atrás sus vórtices. Trabaja en aire limpio y sustenta más con la misma potencia.
    source:
      doc: FAA-H-8083-21B
      locator: '2-22'
      keyTerms:
        - 16 to 24 knots
  - heading:
      en: Flapping evens out lift
      es: El aleteo iguala la sustentación
    text:
      en: The advancing blade meets faster air than the retreating one. It flaps up and loses angle of attack, while the retreating blade flaps down and gains it.
      es: La pala que avanza recibe aire más rápido que la que retrocede. Sube y pierde ángulo de ataque, mientras la que retrocede baja y lo gana.
    source:
      doc: FAA-H-8083-21B
      locator: '2-20'
      keyTerms:
        - Dissymmetry of lift
        - flap
  - heading:
      en: The speed limit
      es: El límite de velocidad
    text:
      en: 'At high speed the retreating blade stalls: the helicopter vibrates, pitches up and rolls toward that blade. The usual first step is to lower the collective.'
      es: 'A alta velocidad, la pala que retrocede entra en pérdida: el helicóptero vibra, sube la nariz y alabea hacia esa pala. Lo primero suele ser bajar el colectivo.'
    source:
      doc: FAA-H-8083-21B
      locator: '11-10'
      keyTerms:
        - Retreating blade stall
        - reduce collective
