title:
  en: Normal, short and soft takeoffs
  es: Despegues normales, cortos y en pista blanda
notes:
  - heading:
      en: Crosswind takeoff
      es: Despegue con viento cruzado
    text:
      en: Start with full aileron into the wind and ease it as the controls come alive. Keep the nose straight with rudder.
      es: Empieza con todo el alerón hacia el viento y redúcelo cuando los mandos respondan. Mantén la nariz recta con el timón.
    source:
      doc: FAA-H-8083-3C
      locator: '6-6'
      keyTerms:
        - full aileron
        - weathervane
  - heading:
      en: Short field
      es: Pista corta
    text:
      en: Climb at VX until you are past the obstacle. Then lower the nose to VY before you raise the gear and flaps.
      es: Asciende a VX hasta librar el obstáculo. Luego baja la nariz hasta VY antes de subir el tren y los flaps.
    source:
      doc: FAA-H-8083-3C
      locator: '6-12'
      keyTerms:
        - until all obstacles have been cleared
  - heading:
      en: Soft field
      es: Pista blanda
    text:
      en: Keep rolling and hold the nose high so that the wings take the weight early. After liftoff, stay in ground effect until you have climb speed.
      es: No te detengas y mantén la nariz alta para que las alas tomen pronto el peso. Tras despegar, quédate en efecto suelo hasta tener velocidad de ascenso.
    source:
      doc: FAA-H-8083-3C
      locator: '6-13'
      keyTerms:
        - continuous motion
        - ground effect
