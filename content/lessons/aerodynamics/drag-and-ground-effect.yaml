title:
  en: Drag and ground effect
  es: Resistencia y efecto suelo
notes:
  - heading:
      en: Two kinds of drag
      es: Dos tipos de resistencia
    text:
      en: Induced drag is the price of lift and is largest when you fly slowly. Parasite drag grows with the square of your speed.
      es: La resistencia inducida es el precio de la sustentación y es mayor al volar lento. La parásita crece con el cuadrado de la velocidad.
    source:
      doc: FAA-H-8083-25C
      locator: '5-8'
      keyTerms: [induced drag, parasite drag]
    figure:
      type: drag-curve
      marked: induced
  - heading:
      en: The most efficient speed
      es: La velocidad más eficiente
    text:
      en: Add the two kinds and you get total drag. Its lowest point is where the lift-to-drag ratio is best.
      es: Al sumar ambas obtienes la resistencia total. Su punto más bajo da la mejor relación entre sustentación y resistencia.
    source:
      doc: FAA-H-8083-25C
      locator: '5-6'
      keyTerms: [total drag]
    figure:
      type: drag-curve
      marked: minimum
  - heading:
      en: Close to the runway
      es: Cerca de la pista
    text:
      en: Less than a wingspan above the surface, induced drag drops. You may float on landing, or lift off too slow to climb.
      es: A menos de una envergadura del suelo, la resistencia inducida baja. Puedes flotar al aterrizar o despegar sin velocidad para ascender.
    source:
      doc: FAA-H-8083-25C
      locator: '5-12'
      keyTerms: [ground effect]
