title:
  en: Teaching takeoffs and air work
  es: Enseñar despegues y maniobras
notes:
  - heading:
      en: The preflight lesson
      es: La lección previa al vuelo
    text:
      en: Before flying, cover the objective, the exact actions, the completion standards and the safety procedures. Then invite questions.
      es: Antes de volar, explica el objetivo, las acciones exactas, los estándares y los procedimientos de seguridad. Luego invita a preguntar.
    source:
      doc: FAA-H-8083-9B
      locator: '9-5'
      keyTerms: [Explanation Phase]
  - heading:
      en: Soft-field errors
      es: Errores en campo blando
    text:
      en: Watch for too little back pressure on the roll, an abrupt level-off, settling back, or leaving ground effect before reaching climb speed.
      es: Vigila la poca presión atrás en la carrera, una nivelación brusca, volver a tocar o salir del efecto suelo con poca velocidad.
    source:
      doc: FAA-H-8083-3C
      locator: '6-13'
      keyTerms: [ground effect]
  - heading:
      en: Prepare for steep turns
      es: Prepara los virajes escarpados
    text:
      en: Tell the learner to expect higher G, overbanking, heavy pitch pressure and a need for more power.
      es: Avisa al alumno que habrá más G, tendencia a alabear de más, mucha presión de cabeceo y necesidad de más potencia.
    source:
      doc: FAA-H-8083-3C
      locator: '10-1'
      keyTerms: [overbanking tendency]
    figure:
      type: load-factor-graph
      bankDeg: 60
