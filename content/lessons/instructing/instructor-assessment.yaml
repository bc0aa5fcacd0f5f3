title:
  en: Assessing learning
  es: Evaluar el aprendizaje
notes:
  - heading:
      en: Two kinds
      es: Dos tipos
    text:
      en: Traditional tests mostly check recall and understanding. Authentic assessment has the learner do a real task against standards known beforehand.
      es: Los exámenes tradicionales comprueban sobre todo memoria y comprensión. La evaluación auténtica pide una tarea real con estándares conocidos de antemano.
    source:
      doc: FAA-H-8083-9B
      locator: '6-1'
      keyTerms: [traditional assessment, authentic assessment]
  - heading:
      en: A good test
      es: Un buen examen
    text:
      en: A reliable test gives consistent results. A valid one measures what it is meant to, and that matters most.
      es: Un examen confiable da resultados constantes. Uno válido mide lo que debe medir, y eso es lo más importante.
    source:
      doc: FAA-H-8083-9B
      locator: '6-4'
      keyTerms: [Reliability, Validity]
  - heading:
      en: The learner goes first
      es: Primero el alumno
    text:
      en: 'Guide a self-assessment in four steps: replay the flight, reconstruct it, reflect on it and redirect the lessons to future flights.'
      es: 'Guía la autoevaluación en cuatro pasos: relatar el vuelo, reconstruirlo, reflexionar y redirigir lo aprendido a vuelos futuros.'
    source:
      doc: FAA-H-8083-9B
      locator: '6-5'
      keyTerms: [Replay, Reconstruct, Redirect]
