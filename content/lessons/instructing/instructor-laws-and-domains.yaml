title:
  en: Laws and domains of learning
  es: Leyes y dominios del aprendizaje
notes:
  - heading:
      en: Laws of learning
      es: Leyes del aprendizaje
    text:
      en: What is learned first, vividly or most recently is kept best. Practice strengthens it and disuse weakens it.
      es: Lo que se aprende primero, de forma vívida o más recientemente se conserva mejor. La práctica lo fortalece y el desuso lo debilita.
    source:
      doc: FAA-H-8083-9B
      locator: '3-13'
      keyTerms: [Primacy, Intensity, Recency]
  - heading:
      en: Three domains
      es: Tres dominios
    text:
      en: The cognitive domain is thinking, the affective is feeling, and the psychomotor is doing.
      es: El dominio cognitivo es pensar, el afectivo es sentir y el psicomotor es hacer.
    source:
      doc: FAA-H-8083-9B
      locator: '3-13'
      keyTerms: [Cognitive, Affective, Psychomotor]
  - heading:
      en: Four levels
      es: Cuatro niveles
    text:
      en: Learning rises from rote through understanding and application to correlation, where one skill connects with others. Aim for correlation.
      es: El aprendizaje sube de la memorización a la comprensión, la aplicación y la correlación, donde una habilidad se conecta con otras. Apunta a la correlación.
    source:
      doc: FAA-H-8083-9B
      locator: '3-14'
      keyTerms: [correlation]
