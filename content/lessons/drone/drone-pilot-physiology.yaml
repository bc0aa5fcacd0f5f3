title:
  en: Fit to fly
  es: En condiciones de volar
notes:
  - heading:
      en: Check yourself
      es: Evalúate
    text:
      en: 'Before each flight, run IMSAFE: illness, medication, stress, alcohol, fatigue and emotion.'
      es: 'Antes de cada vuelo repasa IMSAFE: enfermedad, medicación, estrés, alcohol, fatiga y emoción.'
    source:
      doc: FAA-G-8082-22
      locator: '49'
      keyTerms:
        - IMSAFE
  - heading:
      en: Heat and water
      es: Calor y agua
    text:
      en: Long days in the sun dehydrate you. Fatigue comes first and thirst comes late, so drink regularly.
      es: Las jornadas al sol te deshidratan. Primero llega la fatiga y la sed tarda, así que bebe con regularidad.
    source:
      doc: FAA-G-8082-22
      locator: '47'
      keyTerms:
        - Dehydration
  - heading:
      en: Scanning the sky
      es: Vigilar el cielo
    text:
      en: Search in sectors about 30° wide, pausing no more than 2 to 3 seconds on each.
      es: Busca por sectores de unos 30°, sin detenerte más de 2 a 3 segundos en cada uno.
    source:
      doc: FAA-G-8082-22
      locator: '50'
      keyTerms:
        - Scanning Techniques
