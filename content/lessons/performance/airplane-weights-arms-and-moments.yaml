title:
  en: Weights, arms and moments
  es: Pesos, brazos y momentos
notes:
  - heading:
      en: Weight times arm
      es: Peso por brazo
    text:
      en: 'An arm is the distance from the datum: positive aft, negative forward. Weight multiplied by arm is the moment, the item''s turning effect.'
      es: 'El brazo es la distancia desde el datum: positiva hacia atrás, negativa hacia adelante. El peso por el brazo es el momento, el efecto de giro del objeto.'
    source:
      doc: FAA-H-8083-25C
      locator: '10-6'
      keyTerms:
        - datum
        - moment
  - heading:
      en: What you can carry
      es: Lo que puedes llevar
    text:
      en: Useful load is maximum weight minus basic empty weight. It must cover people, baggage and usable fuel. Avgas weighs 6 pounds per gallon.
      es: La carga útil es el peso máximo menos el peso básico vacío. Debe cubrir personas, equipaje y combustible utilizable. La gasolina de aviación pesa 6 libras por galón.
    source:
      doc: FAA-H-8083-25C
      locator: '10-5'
      keyTerms:
        - Useful load
        - Payload
  - heading:
      en: Your airplane's numbers
      es: Los datos de tu avión
    text:
      en: The sample problem in the handbook is only an example. Use the current empty weight and moment of the airplane that you will fly.
      es: El problema de muestra del manual es solo un ejemplo. Usa el peso vacío y el momento vigentes del avión que vas a volar.
    source:
      doc: FAA-H-8083-25C
      locator: '10-6'
      keyTerms:
        - Sample loading problems
