title:
  en: Rejected takeoffs
  es: Despegues abortados
notes:
  - heading:
      en: Decide before V1
      es: Decide antes de V1
    text:
      en: V1 is the last speed at which stopping can begin, so the decision must come earlier. If you are not braking by V1, you are going.
      es: V1 es la última velocidad a la que puede empezar el frenado, así que debes decidir antes. Si no estás frenando en V1, continúas.
    source:
      doc: FAA-H-8083-3C
      locator: '16-15'
      keyTerms: [made before V1]
  - heading:
      en: Two regimes
      es: Dos regímenes
    text:
      en: At 80 knots and below, reject for any abnormality. At 100 knots and above, reject only for a catastrophic or life-threatening problem.
      es: A 80 nudos o menos, aborta por cualquier anomalía. A 100 nudos o más, solo por un problema catastrófico o que amenace vidas.
    source:
      doc: FAA-H-8083-3C
      locator: '16-15'
      keyTerms: [low-speed]
  - heading:
      en: How to stop
      es: Cómo parar
    text:
      en: Brake fully as you close the thrust levers, then deploy spoilers and reversers. The data assume a clean, dry runway and maximum braking.
      es: Frena a fondo mientras cierras las palancas, y luego despliega spoilers e inversores. Los datos suponen pista limpia y seca, y frenado máximo.
    source:
      doc: FAA-H-8083-3C
      locator: '16-15'
      keyTerms: [maximum braking]
