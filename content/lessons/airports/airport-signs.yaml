title:
  en: Airport signs
  es: Letreros de aeropuerto
notes:
  - heading:
      en: Red protects an area
      es: El rojo protege un área
    text:
      en: White on red marks the entrance to a runway or critical area, or a place that aircraft may not enter.
      es: El blanco sobre rojo marca la entrada a una pista o área crítica, o un lugar prohibido para aeronaves.
    source:
      doc: AIM
      locator: '2-3-8'
      keyTerms: [red background]
    figure:
      type: airport-sign
      kind: mandatory
      text: '4-22'
  - heading:
      en: Black says where you are
      es: El negro dice dónde estás
    text:
      en: Yellow letters on black name the taxiway or runway that the aircraft is on.
      es: Las letras amarillas sobre negro nombran la calle de rodaje o pista en la que está la aeronave.
    source:
      doc: AIM
      locator: '2-3-9'
      keyTerms: [black background]
    figure:
      type: airport-sign
      kind: location
      text: A
  - heading:
      en: Yellow shows the way
      es: El amarillo indica el camino
    text:
      en: Black letters on yellow, with an arrow, point to another taxiway at the intersection ahead.
      es: Las letras negras sobre amarillo, con una flecha, señalan otra calle de rodaje en la intersección siguiente.
    source:
      doc: AIM
      locator: '2-3-10'
      keyTerms: [yellow background]
    figure:
      type: airport-sign
      kind: direction
      text: C
      arrow: right
