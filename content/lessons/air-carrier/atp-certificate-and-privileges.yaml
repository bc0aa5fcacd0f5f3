title:
  en: The ATP certificate
  es: El certificado ATP
notes:
  - heading:
      en: Experience
      es: Experiencia
    text:
      en: The airplane ATP takes 1,500 hours, including 500 cross-country, 100 at night, 75 on instruments and 50 in the class of airplane.
      es: El ATP de avión exige 1,500 horas, con 500 de travesía, 100 nocturnas, 75 por instrumentos y 50 en la clase de avión.
    source:
      doc: 14 CFR 61
      locator: '61.159'
      keyTerms: ['1,500 hours']
  - heading:
      en: Restricted privileges
      es: Atribuciones restringidas
    text:
      en: Military pilots may apply for a restricted multiengine ATP at 750 hours, and graduates with an approved aviation bachelor's degree at 1,000.
      es: Los pilotos militares pueden solicitar un ATP multimotor restringido con 750 horas, y los graduados de una licenciatura de aviación aprobada, con 1,000.
    source:
      doc: 14 CFR 61
      locator: '61.160'
      keyTerms: [750 hours, '1,000 hours']
  - heading:
      en: At an airline
      es: En una aerolínea
    text:
      en: Both Part 121 pilots need an ATP and a type rating. The captain's ATP must be unrestricted and backed by 1,000 hours of qualifying experience.
      es: Ambos pilotos de la Parte 121 necesitan ATP y habilitación de tipo. El capitán requiere un ATP sin restricciones y 1,000 horas de experiencia válida.
    source:
      doc: 14 CFR 121
      locator: '121.436'
      keyTerms: [type rating]
