title:
  en: Collisions and runway incursions
  es: Colisiones e incursiones en pista
notes:
  - heading:
      en: Build the lookout habit
      es: Crea el hábito de mirar afuera
    text:
      en: Learners who think that you do the scanning never learn to. Correct any maneuver begun without a traffic check at once.
      es: El alumno que cree que tú vigilas nunca aprende a hacerlo. Corrige de inmediato toda maniobra iniciada sin revisar el tránsito.
    source:
      doc: FAA-H-8083-9B
      locator: '9-11'
      keyTerms: [See and Avoid]
  - heading:
      en: Scan in steps
      es: Explora por pasos
    text:
      en: Only the center of vision is sharp. Move the eyes no more than 10 degrees at a time and pause at least a second.
      es: Solo el centro de la visión es nítido. Mueve los ojos no más de 10 grados cada vez y detente al menos un segundo.
    source:
      doc: AIM
      locator: '8-1-6'
      keyTerms: [10 degrees]
  - heading:
      en: Taxi is a phase of flight
      es: El rodaje es una fase del vuelo
    text:
      en: Teach learners to study the layout, write down complex instructions, read back holds and crossings, and ask when unsure.
      es: Enseña a estudiar el plano, anotar instrucciones complejas, colacionar esperas y cruces, y preguntar ante la duda.
    source:
      doc: FAA-H-8083-25C
      locator: '14-31'
      keyTerms: [runway incursion avoidance]
