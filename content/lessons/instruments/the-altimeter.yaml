title:
  en: The altimeter
  es: El altímetro
notes:
  - heading:
      en: Three pointers
      es: Tres agujas
    text:
      en: Read the thin pointer with the triangle for ten-thousands, the short, wide one for thousands and the long one for hundreds of feet.
      es: Lee la aguja fina con triángulo para las decenas de miles, la corta y ancha para los miles y la larga para los cientos de pies.
    source:
      doc: FAA-H-8083-25C
      locator: '8-3'
      keyTerms: [hundreds of feet]
    figure:
      type: altimeter
      altitudeFt: 4500
      settingInHg: 29.92
  - heading:
      en: Keep the setting current
      es: Mantén el ajuste al día
    text:
      en: One inch of mercury is about 1,000 feet. Fly toward lower pressure without resetting and you are lower than the altimeter says.
      es: Una pulgada de mercurio equivale a unos 1,000 pies. Si vuelas hacia menor presión sin reajustar, estás más bajo de lo que marca el altímetro.
    source:
      doc: FAA-H-8083-25C
      locator: '8-5'
      keyTerms: [1 inch of pressure]
  - heading:
      en: Kinds of altitude
      es: Tipos de altitud
    text:
      en: Absolute altitude is height above the ground. Pressure altitude is the reading with 29.92 set; correct it for temperature to get density altitude.
      es: La altitud absoluta es la altura sobre el terreno. La de presión es la lectura con 29.92; corregida por temperatura da la altitud de densidad.
    source:
      doc: FAA-H-8083-25C
      locator: '8-7'
      keyTerms: [Absolute altitude, Pressure altitude, Density altitude]
