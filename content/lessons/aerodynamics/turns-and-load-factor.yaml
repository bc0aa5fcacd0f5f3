title:
  en: Turns and load factor
  es: Virajes y factor de carga
notes:
  - heading:
      en: Lift turns the airplane
      es: La sustentación hace virar
    text:
      en: Banking tilts lift. Its horizontal part pulls you around the turn, while its vertical part must still carry the weight.
      es: Al inclinarte, la sustentación se inclina. Su parte horizontal te hace virar y la vertical aún debe cargar el peso.
    source:
      doc: FAA-H-8083-25C
      locator: '5-22'
      keyTerms: [horizontal component of lift]
  - heading:
      en: Bank adds load
      es: La inclinación añade carga
    text:
      en: A level turn at 60° of bank pulls 2 Gs. Stall speed rises with the square root of load factor, so it is about 41 percent higher there.
      es: 'Un viraje nivelado a 60° impone 2 G. La velocidad de pérdida sube con la raíz cuadrada del factor de carga: allí es un 41 por ciento mayor.'
    source:
      doc: FAA-H-8083-25C
      locator: '5-34'
      keyTerms: [2 Gs, square root]
    figure:
      type: load-factor-graph
      bankDeg: 60
  - heading:
      en: Slow down in rough air
      es: Reduce la velocidad en turbulencia
    text:
      en: Gust loads grow with airspeed. At or below maneuvering speed, the wing stalls before it exceeds its positive limit load.
      es: Las cargas por ráfagas crecen con la velocidad. A la velocidad de maniobra o menos, el ala entra en pérdida antes de superar su carga límite positiva.
    source:
      doc: FAA-H-8083-25C
      locator: '5-37'
      keyTerms: [maneuvering speed]
