title:
  en: Managing risk
  es: Gestión del riesgo
notes:
- heading:
    en: Likelihood and severity
    es: Probabilidad y gravedad
  text:
    en: Rate each hazard by how likely it is and how bad the result would be. If the risk is high, reduce it or do not fly.
    es: Evalúa cada peligro por su probabilidad y por la gravedad del resultado. Si el riesgo es alto, redúcelo o no vueles.
  source:
    doc: FAA-H-8083-25C
    locator: 2-6
    keyTerms:
    - risk matrix
- heading:
    en: PAVE and IMSAFE
    es: PAVE e IMSAFE
  text:
    en: 'PAVE sorts hazards into pilot, aircraft, environment and external pressures. IMSAFE checks you: illness, medication, stress, alcohol, fatigue and emotion.'
    es: 'PAVE clasifica los peligros en piloto, aeronave, entorno y presiones externas. IMSAFE te revisa a ti: enfermedad, medicación, estrés, alcohol, fatiga y emoción.'
  source:
    doc: FAA-H-8083-25C
    locator: 2-8
    keyTerms:
    - PAVE
    - IMSAFE
- heading:
    en: Personal minimums
    es: Mínimos personales
  text:
    en: Set your own limits when you are under no pressure. Change one at a time, and never to complete a particular flight.
    es: Fija tus propios límites cuando no tengas presión. Cambia uno a la vez y nunca para completar un vuelo concreto.
  source:
    doc: FAA-H-8083-2A
    locator: 2-5
    keyTerms:
    - personal minimums
