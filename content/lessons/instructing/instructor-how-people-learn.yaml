title:
  en: How people learn
  es: Cómo aprenden las personas
notes:
  - heading:
      en: What learning is
      es: Qué es aprender
    text:
      en: Learning shows as a lasting change in behavior brought about by experience. The change may be physical, intellectual or one of attitude.
      es: El aprendizaje se ve como un cambio duradero de conducta producido por la experiencia. Puede ser físico, intelectual o de actitud.
    source:
      doc: FAA-H-8083-9B
      locator: '3-2'
      keyTerms: [change in the behavior]
  - heading:
      en: Two theories
      es: Dos teorías
    text:
      en: Behaviorism looks at visible responses and how they are reinforced. Cognitive theory is its counterpart, and treats learning as more than a response to stimuli.
      es: El conductismo observa las respuestas visibles y cómo se refuerzan. La teoría cognitiva es su contraparte y ve el aprendizaje como algo más que responder a estímulos.
    source:
      doc: FAA-H-8083-9B
      locator: '3-3'
      keyTerms: [behaviorism and cognitive theory]
  - heading:
      en: From perception to insight
      es: De la percepción a la comprensión
    text:
      en: Insight comes when separate perceptions join into a whole. You speed it up by pointing out relationships as they occur.
      es: La comprensión llega cuando percepciones sueltas se unen en un todo. La aceleras al señalar las relaciones cuando aparecen.
    source:
      doc: FAA-H-8083-9B
      locator: '3-9'
      keyTerms: [Insight]
