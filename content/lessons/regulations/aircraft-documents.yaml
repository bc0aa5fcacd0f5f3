title:
  en: Documents and responsibility
  es: Documentos y responsabilidad
notes:
- heading:
    en: Papers on board
    es: Documentos a bordo
  text:
    en: The airworthiness and registration certificates must be in the aircraft. The first must be displayed where passengers or crew can read it.
    es: Los certificados de aeronavegabilidad y matrícula deben ir a bordo. El primero debe exhibirse donde lo lean pasajeros o tripulación.
  source:
    doc: 14 CFR 91
    locator: '91.203'
    keyTerms:
    - airworthiness certificate
    - registration certificate
- heading:
    en: Operating limitations
    es: Limitaciones de operación
  text:
    en: The approved flight manual, markings and placards are binding, and they must be available in the aircraft.
    es: El manual de vuelo aprobado, las marcas y los letreros son obligatorios y deben estar disponibles a bordo.
  source:
    doc: 14 CFR 91
    locator: '91.9'
    keyTerms:
    - operating limitations
- heading:
    en: Your call
    es: Tú decides
  text:
    en: As pilot in command, you decide whether the aircraft is safe to fly. If it becomes unairworthy in flight, end the flight.
    es: Como piloto al mando, decides si la aeronave es segura para volar. Si deja de ser aeronavegable en vuelo, termina el vuelo.
  source:
    doc: 14 CFR 91
    locator: '91.7'
    keyTerms:
    - condition for safe flight
