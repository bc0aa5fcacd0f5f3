title:
  en: Motivation and needs
  es: Motivación y necesidades
notes:
  - heading:
      en: Reward before reproof
      es: Premiar antes que reprender
    text:
      en: Find out why each learner wants to fly, and praise small successes on the way. Keep negative motivation for the most overconfident and impulsive.
      es: Averigua por qué quiere volar cada alumno y elogia sus pequeños logros. Reserva la motivación negativa para los más confiados e impulsivos.
    source:
      doc: FAA-H-8083-9B
      locator: '2-4'
      keyTerms: [Positive motivation]
  - heading:
      en: Needs compete for attention
      es: Las necesidades compiten por la atención
    text:
      en: Maslow ranked needs from the physical up to self-actualization. The strict order is disputed, but a learner with unmet needs has little attention left for the lesson.
      es: Maslow ordenó las necesidades desde las físicas hasta la autorrealización. El orden estricto se discute, pero a un alumno con necesidades sin cubrir le queda poca atención para la lección.
    source:
      doc: FAA-H-8083-9B
      locator: '2-5'
      keyTerms: [Hierarchy of Needs]
  - heading:
      en: Adult learners
      es: Alumnos adultos
    text:
      en: Adults are self-directed, practical and rich in experience. Show how each lesson serves their goal and let them use it at once.
      es: Los adultos son autónomos, prácticos y tienen mucha experiencia. Muéstrales cómo cada lección sirve a su meta y deja que la apliquen enseguida.
    source:
      doc: FAA-H-8083-9B
      locator: '2-17'
      keyTerms: [self-directed]
