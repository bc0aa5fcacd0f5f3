title:
  en: Accidents and incidents
  es: Accidentes e incidentes
notes:
- heading:
    en: What counts as an accident
    es: Qué cuenta como accidente
  text:
    en: An accident involves death, serious injury or substantial damage. Dents, a single engine failure and damage to landing gear are not substantial.
    es: Un accidente implica muerte, lesión grave o daño sustancial. Las abolladuras, la falla de un solo motor y el daño al tren no son sustanciales.
  source:
    doc: 49 CFR 830
    locator: '830.2'
    keyTerms:
    - Aircraft accident
    - Substantial damage
- heading:
    en: Notify at once
    es: Avisa de inmediato
  text:
    en: The operator tells the NTSB immediately of an accident or a listed serious incident, such as a fire in flight or a flight control failure.
    es: El operador avisa de inmediato a la NTSB de un accidente o un incidente grave listado, como fuego en vuelo o falla de los mandos.
  source:
    doc: 49 CFR 830
    locator: '830.5'
    keyTerms:
    - immediately
    - In-flight fire
- heading:
    en: Written reports
    es: Reportes escritos
  text:
    en: File within 10 days of an accident, or after 7 days if an aircraft is still missing. For an incident, file only when asked.
    es: Presenta el reporte en 10 días tras un accidente, o a los 7 días si la aeronave sigue desaparecida. Por un incidente, solo si lo piden.
  source:
    doc: 49 CFR 830
    locator: '830.15'
    keyTerms:
    - within 10 days
