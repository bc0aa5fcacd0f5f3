title:
  en: Logbook entries and endorsements
  es: Anotaciones y endosos en bitácora
notes:
  - heading:
      en: Every lesson
      es: Cada lección
    text:
      en: A training entry describes the lesson and its length. Sign it legibly, with your certificate number and your expiration or recent experience end date.
      es: La anotación describe la lección y su duración. Fírmala de forma legible, con tu número de certificado y tu fecha de vencimiento o de fin de experiencia reciente.
    source:
      doc: 14 CFR 61
      locator: '61.51'
      keyTerms: [Logging training time]
  - heading:
      en: Recommending an applicant
      es: Recomendar a un aspirante
    text:
      en: You certify recent preparation, readiness for the practical test, and satisfactory knowledge of the areas missed on the knowledge test.
      es: Certificas la preparación reciente, que está listo para el examen práctico y que domina las áreas falladas en el examen de conocimientos.
    source:
      doc: 14 CFR 61
      locator: '61.39'
      keyTerms: [2 calendar months]
  - heading:
      en: Use the samples
      es: Usa los modelos
    text:
      en: Appendix A of AC 61-65 gives recommended wording for each endorsement, together with the rule that requires it.
      es: El Apéndice A de la AC 61-65 da el texto recomendado de cada endoso, junto con la regla que lo exige.
    source:
      doc: AC 61-65K
      locator: A-7
      keyTerms: [SAMPLE ENDORSEMENTS]
