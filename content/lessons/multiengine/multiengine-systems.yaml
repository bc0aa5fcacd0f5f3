title:
  en: Twin systems
  es: Sistemas del bimotor
notes:
  - heading:
      en: Crossfeed
      es: Alimentación cruzada
    text:
      en: Crossfeed lets an engine use fuel from the opposite wing. In most twins it is for long flights on one engine, never for takeoff.
      es: La alimentación cruzada deja que un motor use combustible del ala opuesta. En la mayoría de los bimotores es para vuelos largos con un motor, nunca para despegar.
    source:
      doc: FAA-H-8083-3C
      locator: '13-7'
      keyTerms: [crossfeed]
  - heading:
      en: Two alternators
      es: Dos alternadores
    text:
      en: The alternators share the load. With one lost, the other can power everything, though you may need to switch some items off.
      es: Los alternadores comparten la carga. Si falla uno, el otro puede alimentar todo, aunque quizá debas apagar algunos equipos.
    source:
      doc: FAA-H-8083-3C
      locator: '13-9'
      keyTerms: [load shedding]
  - heading:
      en: Boots are not approval
      es: Las botas no son una aprobación
    text:
      en: Ice protection alone does not mean that the airplane may enter icing. Check the flight manual and placards.
      es: Tener protección contra hielo no significa que el avión pueda entrar en engelamiento. Revisa el manual de vuelo y los letreros.
    source:
      doc: FAA-H-8083-3C
      locator: '13-9'
      keyTerms: [approved for flight in icing conditions]
