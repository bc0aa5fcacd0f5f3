title:
  en: Pressurization
  es: Presurización
notes:
  - heading:
      en: Control the way out
      es: Controlar la salida
    text:
      en: Air flows steadily into the cabin, and the outflow valve meters how much leaves. The structure limits the difference between inside and outside pressure.
      es: El aire entra de forma constante en la cabina y la válvula de salida regula cuánto sale. La estructura limita la diferencia entre la presión interior y la exterior.
    source:
      doc: FAA-H-8083-25C
      locator: '7-35'
      keyTerms: [outflow valve]
  - heading:
      en: Decompression
      es: Descompresión
    text:
      en: The main danger is hypoxia. Get on oxygen quickly and descend rapidly.
      es: El principal peligro es la hipoxia. Ponte el oxígeno enseguida y desciende con rapidez.
    source:
      doc: FAA-H-8083-25C
      locator: '7-37'
      keyTerms: [primary danger of decompression]
  - heading:
      en: Backup oxygen
      es: Oxígeno de respaldo
    text:
      en: Above FL 250, carry an extra 10 minutes of oxygen for each occupant. Above FL 350, a pilot who is alone at the controls wears a mask.
      es: Sobre FL 250, lleva 10 minutos adicionales de oxígeno por ocupante. Sobre FL 350, el piloto que esté solo en los mandos usa máscara.
    source:
      doc: 14 CFR 91
      locator: '91.211'
      keyTerms: [flight level 250]
