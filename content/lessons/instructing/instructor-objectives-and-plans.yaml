title:
  en: Objectives and lesson plans
  es: Objetivos y planes de lección
notes:
  - heading:
      en: Four steps
      es: Cuatro pasos
    text:
      en: Whatever the method, you prepare, present, let the learner apply, and then assess.
      es: Sea cual sea el método, preparas, presentas, dejas que el alumno aplique y luego evalúas.
    source:
      doc: FAA-H-8083-9B
      locator: '5-1'
      keyTerms: [teaching process]
  - heading:
      en: Measurable objectives
      es: Objetivos medibles
    text:
      en: A performance-based objective names the skill, the conditions under which it is shown, and the criteria that measure it.
      es: Un objetivo de desempeño indica la habilidad, las condiciones en que se demuestra y los criterios que la miden.
    source:
      doc: FAA-H-8083-9B
      locator: '5-6'
      keyTerms: ['conditions, and criteria']
  - heading:
      en: From course to lesson
      es: Del curso a la lección
    text:
      en: A course of training leads to a goal. Its syllabus outlines the lessons in order, and a lesson plan details how one of them will run.
      es: Un curso conduce a una meta. Su programa resume las lecciones en orden, y el plan de lección detalla cómo se dará una de ellas.
    source:
      doc: FAA-H-8083-9B
      locator: '5-4'
      keyTerms: [syllabus, lesson plan]
