title:
  en: Critiques and questions
  es: Críticas y preguntas
notes:
  - heading:
      en: Critique promptly
      es: Critica sin demora
    text:
      en: A critique covers the good and the bad while both are fresh. Even when learners lead it, you stay in control.
      es: La crítica cubre lo bueno y lo malo mientras están frescos. Aunque la dirijan los alumnos, tú mantienes el control.
    source:
      doc: FAA-H-8083-9B
      locator: '6-10'
      keyTerms: [Critique]
  - heading:
      en: Ask well
      es: Pregunta bien
    text:
      en: A good question is brief, clear, on one idea and right for the learner's stage. Avoid puzzles, tricks and yes-or-no checks.
      es: Una buena pregunta es breve, clara, de una sola idea y acorde a la etapa del alumno. Evita acertijos, trampas y preguntas de sí o no.
    source:
      doc: FAA-H-8083-9B
      locator: '6-11'
      keyTerms: [Effective Questions]
  - heading:
      en: Judging flying
      es: Juzgar el vuelo
    text:
      en: Use established standards, adjusted to the learner's stage. Look at each element of a maneuver, not just the result.
      es: Usa estándares establecidos, ajustados a la etapa del alumno. Observa cada elemento de la maniobra, no solo el resultado.
    source:
      doc: FAA-H-8083-9B
      locator: '9-12'
      keyTerms: [Demonstrated Ability]
