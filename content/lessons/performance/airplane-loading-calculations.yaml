title:
  en: Finding and moving the CG
  es: Cómo calcular y mover el CG
notes:
  - heading:
      en: Find the CG
      es: Calcula el CG
    text:
      en: Add all the weights and all the moments. Total moment divided by total weight is the CG.
      es: Suma todos los pesos y todos los momentos. El momento total dividido por el peso total es el CG.
    source:
      doc: FAA-H-8083-25C
      locator: '10-7'
      keyTerms:
        - divide the total moment
  - heading:
      en: Two limits to meet
      es: Dos límites que cumplir
    text:
      en: An airplane can be light enough but out of balance, or balanced but too heavy. The point for weight and CG must fall inside the envelope.
      es: Un avión puede estar dentro del peso pero desbalanceado, o balanceado pero con sobrepeso. El punto de peso y CG debe caer dentro de la envolvente.
    source:
      doc: FAA-H-8083-25C
      locator: '10-7'
      keyTerms:
        - out of CG limits
        - overloaded
    figure:
      type: loading-envelope
      envelope:
        - - 35
          - 1500
        - - 35
          - 1950
        - - 40
          - 2400
        - - 47
          - 2400
        - - 47
          - 1500
      point:
        - 43
        - 2150
  - heading:
      en: Shifting weight
      es: Traslado de peso
    text:
      en: The CG follows the weight that you move. It shifts by that weight times the distance moved, divided by the total weight.
      es: El CG sigue al peso que mueves. Se desplaza ese peso por la distancia movida, dividido por el peso total.
    source:
      doc: FAA-H-8083-25C
      locator: '10-11'
      keyTerms:
        - Weight shifted
        - Total weight
