title:
  en: Lazy eights
  es: Ochos perezosos
notes:
  - heading:
      en: Always changing
      es: Siempre cambiando
    text:
      en: A lazy eight joins two opposite 180° turns, each with a climb and a descent. Control pressures never hold still.
      es: El ocho perezoso une dos virajes opuestos de 180°, cada uno con ascenso y descenso. Las presiones de mando nunca quedan fijas.
    source:
      doc: FAA-H-8083-3C
      locator: '10-6'
      keyTerms: [constantly changing]
  - heading:
      en: Three checkpoints
      es: Tres puntos de control
    text:
      en: Pitch is highest at 45°. At 90°, bank is steepest and speed lowest. Pitch is lowest at 135°.
      es: El cabeceo es máximo a 45°. A 90°, la inclinación es máxima y la velocidad mínima. El cabeceo es mínimo a 135°.
    source:
      doc: FAA-H-8083-3C
      locator: '10-6'
      keyTerms: [reference points]
  - heading:
      en: Back where you began
      es: De vuelta al inicio
    text:
      en: Each 180° point should find you level at the entry altitude and speed. A steady gain or loss points to the power setting.
      es: En cada punto de 180° debes estar nivelado a la altitud y velocidad de entrada. Una ganancia o pérdida constante apunta al ajuste de potencia.
    source:
      doc: FAA-H-8083-3C
      locator: '10-6'
      keyTerms: [excess power]
