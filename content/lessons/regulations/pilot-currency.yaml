title:
  en: Staying current
  es: Mantenerse vigente
notes:
- heading:
    en: Flight review
    es: Revisión de vuelo
  text:
    en: To be pilot in command, you need a flight review within 24 calendar months. A checkride or an FAA proficiency program phase also counts.
    es: Para ser piloto al mando necesitas una revisión de vuelo en los últimos 24 meses calendario. También cuenta un examen práctico o una fase de un programa de competencia de la FAA.
  source:
    doc: 14 CFR 61
    locator: '61.56'
    keyTerms:
    - 24th calendar month
- heading:
    en: Carrying people
    es: Llevar personas
  text:
    en: To carry people, you need three takeoffs and landings in 90 days, in the same category and class, to a full stop in a tailwheel airplane. For night, make them full stops between 1 hour after sunset and 1 hour before sunrise.
    es: Para llevar personas necesitas tres despegues y aterrizajes en 90 días, en la misma categoría y clase, con parada completa en avión con rueda de cola. Para la noche, hazlos con parada completa entre 1 hora tras la puesta del sol y 1 hora antes de su salida.
  source:
    doc: 14 CFR 61
    locator: '61.57'
    keyTerms:
    - preceding 90 days
    - full stop
- heading:
    en: Current is not proficient
    es: Vigente no es competente
  text:
    en: Currency makes a flight legal. Proficiency makes it safe, so set your own limits from what you have practiced lately.
    es: La vigencia hace legal un vuelo. La competencia lo hace seguro; fija tus límites según lo que has practicado últimamente.
  source:
    doc: FAA-H-8083-25C
    locator: 2-8
    keyTerms:
    - legal
    - personal minimums
