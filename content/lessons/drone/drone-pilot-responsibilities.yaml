title:
  en: The remote pilot in command
  es: El piloto remoto al mando
notes:
  - heading:
      en: Final authority
      es: Autoridad final
    text:
      en: The remote pilot in command answers for the flight, and must make sure that a loss of control would not unduly endanger anyone.
      es: El piloto remoto al mando responde por el vuelo y debe asegurar que una pérdida de control no ponga a nadie en peligro indebido.
    source:
      doc: 14 CFR 107
      locator: '107.19'
      keyTerms:
        - final authority
  - heading:
      en: Before every flight
      es: Antes de cada vuelo
    text:
      en: Assess weather, airspace, people and hazards. Brief the crew, then check links, power and payload.
      es: Evalúa tiempo, espacio aéreo, personas y peligros. Instruye al equipo y revisa enlaces, energía y carga.
    source:
      doc: 14 CFR 107
      locator: '107.49'
      keyTerms:
        - Assess the operating environment
  - heading:
      en: Sharing the controls
      es: Compartir los controles
    text:
      en: Someone without a certificate may fly if you supervise directly and can take over at once.
      es: Alguien sin certificado puede volar si lo supervisas directamente y puedes tomar el control al instante.
    source:
      doc: 14 CFR 107
      locator: '107.12'
      keyTerms:
        - direct supervision
