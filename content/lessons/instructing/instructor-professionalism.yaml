title:
  en: Responsibilities and professionalism
  es: Responsabilidades y profesionalismo
notes:
  - heading:
      en: Enjoyable, not easy
      es: Agradable, no fácil
    text:
      en: Learners take pride in meeting real standards. Fit your method to each person without lowering the bar.
      es: Los alumnos se enorgullecen de cumplir estándares reales. Adapta tu método a cada persona sin bajar la exigencia.
    source:
      doc: FAA-H-8083-9B
      locator: '8-1'
      keyTerms: [Helping Learners]
  - heading:
      en: Less frustration
      es: Menos frustración
    text:
      en: Keep learners informed, give credit when it is due, criticize constructively, be consistent and own your errors.
      es: Mantén informados a los alumnos, reconoce sus méritos, critica de forma constructiva, sé coherente y admite tus errores.
    source:
      doc: FAA-H-8083-9B
      locator: '8-4'
      keyTerms: [Minimizing Learner Frustration]
  - heading:
      en: You are the model
      es: Tú eres el modelo
    text:
      en: Learners copy what you do more than what you say. Show every safety practice on every flight.
      es: Los alumnos copian lo que haces más que lo que dices. Muestra cada práctica de seguridad en cada vuelo.
    source:
      doc: FAA-H-8083-9B
      locator: '8-6'
      keyTerms: [role model]
