title:
  en: Cruise and descent
  es: Crucero y descenso
notes:
  - heading:
      en: Specific range
      es: Alcance específico
    text:
      en: Specific range is miles per pound of fuel. Long-range cruise gives up 1 percent of the best value for 3 to 5 percent more speed.
      es: El alcance específico son las millas por libra de combustible. El crucero de largo alcance cede 1 por ciento del máximo por 3 a 5 por ciento más de velocidad.
    source:
      doc: FAA-H-8083-25C
      locator: '11-10'
      keyTerms: [specific range]
  - heading:
      en: Top of descent
      es: Inicio del descenso
    text:
      en: Allow 3 miles per 1,000 feet, 1 mile per 10 knots to lose, and 1 mile per 10 knots of wind.
      es: Calcula 3 millas por cada 1,000 pies, 1 milla por cada 10 nudos que debas perder y 1 milla por cada 10 nudos de viento.
    source:
      doc: FAA-H-8083-3C
      locator: '16-17'
      keyTerms: [top of descent]
  - heading:
      en: Managing energy
      es: Gestión de energía
    text:
      en: At idle and above L/D max, more speed steepens the descent and less speed flattens it. Use thrust or speed brakes when speed cannot change.
      es: En ralentí y sobre L/D máx., más velocidad hace más pronunciado el descenso y menos lo aplana. Usa empuje o aerofrenos si no puedes cambiar la velocidad.
    source:
      doc: FAA-H-8083-3C
      locator: '16-18'
      keyTerms: [potential energy]
