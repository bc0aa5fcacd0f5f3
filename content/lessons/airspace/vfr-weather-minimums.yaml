title:
  en: VFR weather minimums
  es: Mínimos meteorológicos VFR
notes:
  - heading:
      en: The standard minimums
      es: Los mínimos habituales
    text:
      en: In Classes C and D, and Class E below 10,000 feet MSL, you need 3 miles of visibility. Stay 500 feet below clouds, 1,000 above and 2,000 to the side.
      es: En las clases C y D, y en la E bajo 10,000 pies MSL, necesitas 3 millas de visibilidad. Mantente 500 pies bajo las nubes, 1,000 por encima y 2,000 a los lados.
    source:
      doc: 14 CFR 91
      locator: '91.155'
      keyTerms: [3 statute miles, '2,000 feet horizontal']
  - heading:
      en: Class B and high altitude
      es: Clase B y gran altitud
    text:
      en: Class B needs 3 miles and clear of clouds. In Class E from 10,000 feet MSL up, you need 5 miles, 1,000 feet above and below clouds, and 1 mile to the side.
      es: La Clase B exige 3 millas y libre de nubes. En Clase E desde 10,000 pies MSL necesitas 5 millas, 1,000 pies por encima y por debajo de las nubes y 1 milla a los lados.
    source:
      doc: 14 CFR 91
      locator: '91.155'
      keyTerms: [5 statute miles, Clear of Clouds]
  - heading:
      en: Low in Class G
      es: A baja altura en Clase G
    text:
      en: Up to 1,200 feet AGL by day, stay clear of clouds with 1 mile in an airplane or ½ mile in a helicopter. At night airplanes need the standard minimums; helicopters need 1 mile, clear of clouds.
      es: De día, hasta 1,200 pies AGL, mantente libre de nubes con 1 milla en avión o ½ en helicóptero. De noche los aviones necesitan los mínimos habituales; los helicópteros, 1 milla y libre de nubes.
    source:
      doc: 14 CFR 91
      locator: '91.155'
      keyTerms: [For helicopters]
    figure:
      type: airspace-profile
      marked: G
