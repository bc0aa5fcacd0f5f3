title:
  en: Flying at night
  es: Vuelo nocturno
notes:
  - heading:
      en: Lights and training
      es: Luces y capacitación
    text:
      en: Night flight needs an anti-collision light visible for 3 statute miles, and a test or training completed after April 6, 2021.
      es: El vuelo nocturno exige una luz anticolisión visible a 3 millas terrestres y un examen o capacitación posterior al 6 de abril de 2021.
    source:
      doc: 14 CFR 107
      locator: '107.29'
      keyTerms:
        - anti-collision lighting
        - 3 statute miles
  - heading:
      en: Dark adaptation
      es: Adaptación a la oscuridad
    text:
      en: Your eyes need about 30 minutes to adapt, and one bright light undoes it. Look slightly beside dim objects.
      es: Tus ojos tardan unos 30 minutos en adaptarse y una luz intensa lo anula. Mira un poco al lado de los objetos tenues.
    source:
      doc: FAA-H-8083-25C
      locator: '17-23'
      keyTerms:
        - 30 minutes
        - Off-center viewing
  - heading:
      en: Lights that seem to move
      es: Luces que parecen moverse
    text:
      en: A single light appears to wander if you stare at it in the dark. Keep your eyes scanning.
      es: Una luz aislada parece moverse si la miras fijo en la oscuridad. Mantén la vista en movimiento.
    source:
      doc: FAA-H-8083-25C
      locator: '17-26'
      keyTerms:
        - Autokinesis
