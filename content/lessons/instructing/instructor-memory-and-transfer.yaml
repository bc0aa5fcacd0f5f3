title:
  en: Memory and transfer
  es: Memoria y transferencia
notes:
  - heading:
      en: Three stores
      es: Tres almacenes
    text:
      en: Sensory memory filters input. Short-term memory holds about seven chunks for roughly 30 seconds, and long-term memory keeps what has meaning.
      es: La memoria sensorial filtra lo que llega. La de corto plazo guarda unos siete bloques por unos 30 segundos, y la de largo plazo conserva lo que tiene significado.
    source:
      doc: FAA-H-8083-9B
      locator: '3-36'
      keyTerms: [Short-Term Memory]
  - heading:
      en: Why we forget
      es: Por qué olvidamos
    text:
      en: Memories fade with disuse, are crowded out by similar ones, are pushed away as unpleasant, or simply cannot be retrieved.
      es: Los recuerdos se desvanecen por desuso, son desplazados por otros parecidos, se apartan por desagradables o simplemente no se recuperan.
    source:
      doc: FAA-H-8083-9B
      locator: '3-38'
      keyTerms: [Fading, Interference]
  - heading:
      en: Transfer
      es: Transferencia
    text:
      en: An earlier skill can help a new one or hinder it. Learn each person's background and order lessons so that each prepares the next.
      es: Una habilidad previa puede ayudar a una nueva o estorbarla. Conoce los antecedentes de cada persona y ordena las lecciones para que cada una prepare la siguiente.
    source:
      doc: FAA-H-8083-9B
      locator: '3-40'
      keyTerms: [positive transfer]
