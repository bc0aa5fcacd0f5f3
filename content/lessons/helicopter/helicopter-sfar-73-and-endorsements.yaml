title:
  en: SFAR 73 and endorsements
  es: SFAR 73 y endosos
notes:
  - heading:
      en: Before touching the controls
      es: Antes de tocar los mandos
    text:
      en: Nobody may fly an R-22 or R-44 without endorsed ground training on energy management, mast bumping, low rpm, rpm decay and low G.
      es: Nadie puede pilotar un R-22 o R-44 sin instrucción en tierra endosada sobre gestión de energía, golpe de mástil, bajas rpm, caída de rpm y baja G.
    source:
      doc: 14 CFR 61
      locator: SFAR 73
      keyTerms:
        - manipulate the controls
        - Mast bumping
  - heading:
      en: The 200 and 50 rule
      es: La regla de 200 y 50
    text:
      en: A pilot with under 200 helicopter hours or 50 in the model needs 10 hours of training, an endorsement and a yearly flight review.
      es: Un piloto con menos de 200 horas de helicóptero o 50 en el modelo necesita 10 horas de instrucción, un endoso y una revisión de vuelo anual.
    source:
      doc: 14 CFR 61
      locator: SFAR 73
      keyTerms:
        - 200 flight hours in helicopters
        - 12 calendar months
  - heading:
      en: Time in make and model
      es: Tiempo en marca y modelo
    text:
      en: To train someone for a certificate or rating in any helicopter, you need 5 PIC hours in that make and model.
      es: Para instruir hacia un certificado o habilitación en cualquier helicóptero, necesitas 5 horas como PIC en esa marca y modelo.
    source:
      doc: 14 CFR 61
      locator: '61.195'
      keyTerms:
        - 5 flight hours of pilot-in-command time
