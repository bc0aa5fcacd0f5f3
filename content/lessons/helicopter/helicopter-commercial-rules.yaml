title:
  en: Flying helicopters for hire
  es: Volar helicópteros por remuneración
notes:
  - heading:
      en: Experience
      es: Experiencia
    text:
      en: A commercial helicopter applicant needs 150 hours as a pilot, including 50 in helicopters and 100 as pilot in command.
      es: El solicitante comercial de helicóptero necesita 150 horas como piloto, incluidas 50 en helicóptero y 100 como piloto al mando.
    source:
      doc: 14 CFR 61
      locator: '61.129'
      keyTerms:
        - 150 hours
        - 50 hours must be in helicopters
  - heading:
      en: Work without an air carrier certificate
      es: Trabajos sin certificado de transportista
    text:
      en: Instruction, aerial photography, patrol and construction work fall outside Part 119. Carrying people from place to place for hire generally does not.
      es: La instrucción, la fotografía aérea, el patrullaje y la construcción quedan fuera de la Parte 119. Transportar personas de un lugar a otro por pago, en general, no.
    source:
      doc: 14 CFR 119
      locator: '119.1'
      keyTerms:
        - Aerial work operations
        - pipeline patrol
  - heading:
      en: External loads
      es: Cargas externas
    text:
      en: A Class A load is fixed. Class B can be jettisoned and is lifted clear. Class C can be jettisoned and stays in contact with the surface.
      es: La carga Clase A es fija. La Clase B puede soltarse y se eleva por completo. La Clase C puede soltarse y sigue en contacto con la superficie.
    source:
      doc: 14 CFR 1
      locator: '1.1'
      keyTerms:
        - Rotorcraft-load combination
        - jettisonable
