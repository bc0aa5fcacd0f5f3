title:
  en: Air ambulance IFR, duty and scenes
  es: 'Ambulancia aérea: IFR, servicio e incidentes'
notes:
  - heading:
      en: From IFR to VFR
      es: De IFR a VFR
    text:
      en: The weather that you need after the missed approach point grows with the distance left. Within 3 NM, the usual minimum is 600 feet, with 2 miles by day or 3 at night.
      es: El tiempo necesario tras el punto de frustrada aumenta con la distancia restante. Dentro de 3 NM, el mínimo habitual es 600 pies, con 2 millas de día o 3 de noche.
    source:
      doc: 14 CFR 135
      locator: '135.613'
      keyTerms:
        - 600-foot ceiling
        - 3 NM or less
  - heading:
      en: Hospital assignments
      es: Asignaciones en hospital
    text:
      en: A hospital-based (HEMES) assignment lasts at most 72 hours. In any 24 hours you may fly 8 and must rest 8 in a row.
      es: Una asignación en hospital (HEMES) dura 72 horas como máximo. En cada 24 horas puedes volar 8 y debes descansar 8 seguidas.
    source:
      doc: 14 CFR 135
      locator: '135.271'
      keyTerms:
        - 72 consecutive hours
        - 8 hours of flight time
  - heading:
      en: Several helicopters
      es: Varios helicópteros
    text:
      en: Call other helicopters on 123.025 from at least 10 NM out, and orbit 500 feet apart.
      es: Llama a los otros helicópteros en 123.025 desde al menos 10 NM y orbita con 500 pies de separación.
    source:
      doc: AIM
      locator: '10-2-4'
      keyTerms:
        - '123.025'
        - 500 feet
