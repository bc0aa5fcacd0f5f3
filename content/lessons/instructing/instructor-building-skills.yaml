title:
  en: Building skills
  es: Desarrollar habilidades
notes:
  - heading:
      en: Three stages
      es: Tres etapas
    text:
      en: A skill starts as memorized steps, becomes something the learner can self-correct, and ends up automatic.
      es: Una habilidad empieza como pasos memorizados, pasa a ser algo que el alumno corrige solo y termina siendo automática.
    source:
      doc: FAA-H-8083-9B
      locator: '3-24'
      keyTerms: ['cognitive, associative']
  - heading:
      en: Plateaus
      es: Mesetas
    text:
      en: Progress is fast at first and then levels off. Warn learners that this is normal and temporary, and give the task a rest.
      es: El avance es rápido al principio y luego se estanca. Advierte que es normal y pasajero, y deja descansar la tarea.
    source:
      doc: FAA-H-8083-9B
      locator: '3-26'
      keyTerms: [Plateau]
  - heading:
      en: Mix the practice
      es: Variar la práctica
    text:
      en: Repeating one drill looks good today. Mixing skills in a session is remembered better tomorrow.
      es: Repetir un solo ejercicio luce bien hoy. Mezclar habilidades en una sesión se recuerda mejor mañana.
    source:
      doc: FAA-H-8083-9B
      locator: '3-27'
      keyTerms: [Blocked Practice, Random Practice]
