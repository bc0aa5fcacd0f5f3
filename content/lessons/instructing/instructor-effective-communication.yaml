title:
  en: Effective communication
  es: Comunicación eficaz
notes:
  - heading:
      en: Three elements
      es: Tres elementos
    text:
      en: A source sends symbols to a receiver. Success is measured by how closely the idea received matches the idea sent.
      es: Una fuente envía símbolos a un receptor. El éxito se mide por cuánto se parece la idea recibida a la enviada.
    source:
      doc: FAA-H-8083-9B
      locator: '4-2'
      keyTerms: [Source, Symbols, Receiver]
  - heading:
      en: Four barriers
      es: Cuatro barreras
    text:
      en: Messages fail through a lack of common experience, confusing a word with its object, too many abstractions, or external factors.
      es: Los mensajes fallan por falta de experiencia común, por confundir una palabra con su objeto, por exceso de abstracciones o por factores externos.
    source:
      doc: FAA-H-8083-9B
      locator: '4-4'
      keyTerms: [common experience]
  - heading:
      en: Check and adjust
      es: Comprobar y ajustar
    text:
      en: Have the learner explain new ideas back to you. Give negative feedback in private, describing the performance and not the person.
      es: Pide al alumno que te explique las ideas nuevas. Da la crítica negativa en privado y describe el desempeño, no a la persona.
    source:
      doc: FAA-H-8083-9B
      locator: '4-3'
      keyTerms: [feedback]
