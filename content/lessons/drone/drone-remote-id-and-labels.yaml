title:
  en: Remote ID and compliance
  es: Identificación remota y cumplimiento
notes:
  - heading:
      en: Standard remote ID
      es: Identificación remota estándar
    text:
      en: A standard remote ID aircraft broadcasts from takeoff to shutdown. If the broadcast stops, land as soon as practicable.
      es: Una aeronave con identificación remota estándar emite del despegue al apagado. Si la emisión cesa, aterriza en cuanto sea factible.
    source:
      doc: 14 CFR 89
      locator: '89.110'
      keyTerms:
        - From takeoff to shutdown
  - heading:
      en: Two alternatives
      es: Dos alternativas
    text:
      en: Other drones need a broadcast module, or must stay in an FAA-recognized identification area. Both require you to see the aircraft.
      es: Otros drones necesitan un módulo de emisión o quedarse en un área de identificación reconocida por la FAA. Ambas opciones exigen ver la aeronave.
    source:
      doc: 14 CFR 89
      locator: '89.115'
      keyTerms:
        - broadcast module
        - FAA-recognized identification area
  - heading:
      en: Declarations
      es: Declaraciones
    text:
      en: For Category 2 flight over people, the aircraft must be labeled and listed on a declaration of compliance that the FAA accepted.
      es: Para volar sobre personas en categoría 2, la aeronave debe estar etiquetada y figurar en una declaración de cumplimiento aceptada por la FAA.
    source:
      doc: 14 CFR 107
      locator: '107.115'
      keyTerms:
        - declaration of compliance
        - labeled
