title:
  en: Awareness and workload
  es: Conciencia y carga de trabajo
notes:
- heading:
    en: Use every resource
    es: Usa todos los recursos
  text:
    en: Crew and single-pilot resource management mean using all the people, equipment and information available, before and during flight.
    es: La gestión de recursos de tripulación o de un solo piloto consiste en usar todas las personas, equipos e información disponibles, antes y durante el vuelo.
  source:
    doc: FAA-H-8083-25C
    locator: 2-4
    keyTerms:
    - Single-Pilot Resource Management
- heading:
    en: Keep the whole picture
    es: Conserva el panorama
  text:
    en: Situational awareness is knowing what is happening and what comes next. Fatigue, stress and overload narrow it to a single item.
    es: La conciencia situacional es saber qué pasa y qué viene. La fatiga, el estrés y la sobrecarga la reducen a un solo elemento.
  source:
    doc: FAA-H-8083-25C
    locator: 2-24
    keyTerms:
    - Situational awareness
    - fixate
- heading:
    en: Manage the workload
    es: Gestiona la carga
  text:
    en: Use quiet moments to prepare for busy ones. When overloaded, slow down and put control of the aircraft first.
    es: Usa los momentos tranquilos para preparar los intensos. Si te sobrecargas, ve más despacio y prioriza el control de la aeronave.
  source:
    doc: FAA-H-8083-25C
    locator: 2-24
    keyTerms:
    - stop, think, slow down, and prioritize
