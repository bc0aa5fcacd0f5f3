title:
  en: Aids and in-flight techniques
  es: Ayudas y técnicas en vuelo
notes:
  - heading:
      en: Aids support you
      es: Las ayudas te apoyan
    text:
      en: An aid reinforces your teaching and cannot replace it. Keep it simple, factual and on the key points.
      es: Una ayuda refuerza tu enseñanza y no puede sustituirla. Que sea simple, objetiva y centrada en los puntos clave.
    source:
      doc: FAA-H-8083-9B
      locator: '5-23'
      keyTerms: [Instructional Aids]
  - heading:
      en: Telling and doing
      es: Decir y hacer
    text:
      en: First you tell and do. Then the learner tells while you do, and only after that does the learner take the controls.
      es: Primero tú dices y haces. Luego el alumno dice mientras tú haces, y solo después toma los mandos.
    source:
      doc: FAA-H-8083-9B
      locator: '9-7'
      keyTerms: [telling-and-doing]
  - heading:
      en: Outside and inside
      es: Afuera y adentro
    text:
      en: Integrated instruction teaches each maneuver by outside references and instruments from its first introduction.
      es: La instrucción integrada enseña cada maniobra con referencias externas e instrumentos desde la primera vez.
    source:
      doc: FAA-H-8083-9B
      locator: '9-10'
      keyTerms: [Integrated Flight Instruction]
