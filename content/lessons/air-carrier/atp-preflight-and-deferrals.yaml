title:
  en: Airworthiness and deferrals
  es: Aeronavegabilidad y diferidos
notes:
  - heading:
      en: MEL and CDL
      es: MEL y CDL
    text:
      en: The MEL lets you depart with listed equipment inoperative. The CDL does the same for missing external parts. Each item may carry conditions.
      es: La MEL permite salir con ciertos equipos inoperativos. La CDL hace lo mismo con partes externas faltantes. Cada elemento puede tener condiciones.
    source:
      doc: FAA-H-8083-3C
      locator: '16-25'
      keyTerms: [Minimum Equipment List, Configuration Deviation List]
  - heading:
      en: The maintenance log
      es: El registro de mantenimiento
    text:
      en: The captain sees that each irregularity is logged at the end of the flight, and checks the status of earlier entries before the next.
      es: El capitán se asegura de anotar cada irregularidad al terminar el vuelo, y revisa el estado de las anteriores antes del siguiente.
    source:
      doc: 14 CFR 121
      locator: '121.563'
      keyTerms: [maintenance log]
  - heading:
      en: Checklists
      es: Listas de verificación
    text:
      en: Approved checklists cover engine start, takeoff, landing and emergencies, so that no check rests on memory. The crew must follow them.
      es: Las listas aprobadas cubren arranque, despegue, aterrizaje y emergencias, para que nada dependa de la memoria. La tripulación debe seguirlas.
    source:
      doc: 14 CFR 121
      locator: '121.315'
      keyTerms: [cockpit check procedure]
