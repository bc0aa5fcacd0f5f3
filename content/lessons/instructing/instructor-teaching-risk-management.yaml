title:
  en: Teaching risk management
  es: Enseñar gestión de riesgos
notes:
  - heading:
      en: From the first day
      es: Desde el primer día
    text:
      en: Introduce risk management before the first flight and make it part of every briefing, not a separate subject.
      es: Presenta la gestión de riesgos antes del primer vuelo e inclúyela en cada reunión, no como materia aparte.
    source:
      doc: FAA-H-8083-9B
      locator: '10-2'
      keyTerms: [When to Teach Risk Management]
  - heading:
      en: Tools
      es: Herramientas
    text:
      en: 'TEAM lists the responses to a risk: transfer, eliminate, accept and mitigate. A FRAT structures the analysis, but a low score can hide one extreme risk.'
      es: 'TEAM enumera las respuestas a un riesgo: transferir, eliminar, aceptar y mitigar. Un FRAT ordena el análisis, pero un puntaje bajo puede ocultar un riesgo extremo.'
    source:
      doc: FAA-H-8083-9B
      locator: '10-4'
      keyTerms: [TEAM, FRAT]
  - heading:
      en: The lesson has risks too
      es: La lección también tiene riesgos
    text:
      en: Choose safe places and altitudes, expect the unexpected, and leave yourself time to take over.
      es: Elige lugares y altitudes seguros, espera lo inesperado y déjate tiempo para tomar el control.
    source:
      doc: FAA-H-8083-9B
      locator: '10-6'
      keyTerms: [Managing Risk during Flight Instruction]
