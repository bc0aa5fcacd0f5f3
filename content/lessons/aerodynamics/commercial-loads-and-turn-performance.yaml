title:
  en: Loads and turn performance
  es: Cargas y rendimiento en viraje
notes:
  - heading:
      en: The flight envelope
      es: La envolvente de vuelo
    text:
      en: A Vg diagram plots load factor against speed. Its curved edges are the stall, and the upper one meets the limit load at maneuvering speed.
      es: El diagrama Vg representa el factor de carga frente a la velocidad. Sus bordes curvos son la pérdida, y el superior cruza la carga límite en la velocidad de maniobra.
    source:
      doc: FAA-H-8083-25C
      locator: '5-37'
      keyTerms: [Vg diagram]
  - heading:
      en: Load and stall speed
      es: Carga y velocidad de pérdida
    text:
      en: Stall speed grows with the square root of the load factor. In a level turn, the load climbs steeply past 45° of bank.
      es: La velocidad de pérdida crece con la raíz cuadrada del factor de carga. En viraje nivelado, la carga sube con rapidez pasados los 45°.
    source:
      doc: FAA-H-8083-25C
      locator: '5-34'
      keyTerms: [square root]
    figure:
      type: load-factor-graph
  - heading:
      en: Rate and radius
      es: Régimen y radio
    text:
      en: At one bank angle, doubling the speed halves the turn rate and quadruples the radius.
      es: Con la misma inclinación, duplicar la velocidad reduce a la mitad el régimen de viraje y cuadruplica el radio.
    source:
      doc: FAA-H-8083-25C
      locator: '5-39'
      keyTerms: [radius is quadrupled]
