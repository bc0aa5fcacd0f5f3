title:
  en: Delivery methods
  es: Métodos de enseñanza
notes:
  - heading:
      en: Lecture or discussion
      es: Exposición o discusión
    text:
      en: A lecture delivers many ideas quickly but shows little of what was understood. Discussion makes learners active and draws out what they know.
      es: La exposición transmite muchas ideas rápido, pero muestra poco de lo comprendido. La discusión activa a los alumnos y hace aflorar lo que saben.
    source:
      doc: FAA-H-8083-9B
      locator: '5-13'
      keyTerms: [lecture, discussion]
  - heading:
      en: Learning by doing
      es: Aprender haciendo
    text:
      en: For a skill, explain it, demonstrate it, supervise the learner's attempts and then evaluate.
      es: Para una habilidad, explícala, demuéstrala, supervisa los intentos del alumno y luego evalúa.
    source:
      doc: FAA-H-8083-9B
      locator: '5-21'
      keyTerms: [Demonstration-Performance]
  - heading:
      en: Real problems
      es: Problemas reales
    text:
      en: Problem-based lessons pose a realistic, open-ended problem. Having to decide builds higher order thinking.
      es: Las lecciones basadas en problemas plantean un problema realista y abierto. Tener que decidir desarrolla el pensamiento superior.
    source:
      doc: FAA-H-8083-9B
      locator: '5-16'
      keyTerms: [Problem-Based Learning]
