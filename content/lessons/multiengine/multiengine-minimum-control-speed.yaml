title:
  en: What changes VMC
  es: Qué modifica la VMC
notes:
  - heading:
      en: The critical engine
      es: El motor crítico
    text:
      en: With clockwise propellers, the right engine's descending blade is farther from the CG. Losing the left engine therefore yaws the airplane most.
      es: Con hélices de giro horario, la pala descendente del motor derecho está más lejos del CG. Por eso, perder el izquierdo causa la mayor guiñada.
    source:
      doc: FAA-H-8083-3C
      locator: '13-23'
      keyTerms: [critical engine]
  - heading:
      en: The red line is one case
      es: La línea roja es un solo caso
    text:
      en: VMC rises with more power, a windmilling propeller, an aft CG, less weight and retracted gear.
      es: La VMC sube con más potencia, hélice en molinete, CG atrasado, menos peso y tren retraído.
    source:
      doc: FAA-H-8083-3C
      locator: '13-23'
      keyTerms: [not a fixed airspeed]
  - heading:
      en: Bank matters
      es: La inclinación importa
    text:
      en: Published VMC allows up to 5° of bank toward the good engine. With wings level, control may be lost almost 20 knots above that speed.
      es: La VMC publicada admite hasta 5° hacia el motor operativo. Con alas niveladas, el control puede perderse casi 20 nudos por encima de esa velocidad.
    source:
      doc: FAA-H-8083-3C
      locator: '13-23'
      keyTerms: [highly sensitive to bank angle]
