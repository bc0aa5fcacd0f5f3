title:
  en: Explaining aerodynamics
  es: Explicar la aerodinámica
notes:
  - heading:
      en: Two drags
      es: Dos resistencias
    text:
      en: Parasite drag grows with the square of airspeed and induced drag shrinks with it. Their sum is least at one speed and rises on either side.
      es: La resistencia parásita crece con el cuadrado de la velocidad y la inducida disminuye con él. Su suma es mínima a una velocidad y sube a ambos lados.
    source:
      doc: FAA-H-8083-25C
      locator: '5-8'
      keyTerms: [square of the airspeed]
    figure:
      type: drag-curve
      marked: total
  - heading:
      en: A design compromise
      es: Un compromiso de diseño
    text:
      en: Strong directional stability with weak dihedral gives spiral instability. Designers usually prefer a little of that to Dutch roll.
      es: Una estabilidad direccional fuerte con poco diedro produce inestabilidad en espiral. Los diseñadores suelen preferir un poco de ella al balanceo del holandés.
    source:
      doc: FAA-H-8083-25C
      locator: '5-20'
      keyTerms: [Dutch Roll, spiral instability]
  - heading:
      en: The flight envelope
      es: La envolvente de vuelo
    text:
      en: A Vg diagram plots load factor against speed. The load that a wing can produce grows with the square of airspeed, so above maneuvering speed it can exceed the limit.
      es: El diagrama Vg relaciona factor de carga y velocidad. La carga que puede generar el ala crece con el cuadrado de la velocidad, así que sobre la velocidad de maniobra puede superar el límite.
    source:
      doc: FAA-H-8083-25C
      locator: '5-37'
      keyTerms: [Vg Diagram]
