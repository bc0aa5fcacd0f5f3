title:
  en: Limits, records and recency
  es: Límites, registros y experiencia reciente
notes:
  - heading:
      en: Limits
      es: Límites
    text:
      en: You may give up to 8 hours of flight training in any 24, and only with the category and class on both your pilot and instructor certificates.
      es: Puedes dar hasta 8 horas de instrucción de vuelo en cualquier período de 24, y solo con la categoría y clase en tus certificados de piloto y de instructor.
    source:
      doc: 14 CFR 61
      locator: '61.195'
      keyTerms: [8 hours of flight training]
  - heading:
      en: Your records
      es: Tus registros
    text:
      en: Record whom you endorse for solo and for tests, with dates and test results. Keep the record at least 3 years.
      es: Registra a quién autorizas para el solo y para exámenes, con fechas y resultados. Conserva el registro al menos 3 años.
    source:
      doc: 14 CFR 61
      locator: '61.189'
      keyTerms: [3 years]
  - heading:
      en: Staying current
      es: Mantenerte vigente
    text:
      en: Every 24 calendar months, establish recent experience by a route such as a refresher course, a practical test or a good pass record.
      es: Cada 24 meses calendario, acredita experiencia reciente por una vía como un curso de actualización, un examen práctico o un buen historial de aprobados.
    source:
      doc: 14 CFR 61
      locator: '61.197'
      keyTerms: [24 calendar months]
