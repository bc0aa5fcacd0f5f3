title:
  en: Teaching landings
  es: Enseñar aterrizajes
notes:
  - heading:
      en: Where the eyes go
      es: Adónde mira el alumno
    text:
      en: Looking too close to the airplane leads to a high round out. Looking too far ahead leads to a low one.
      es: Mirar demasiado cerca del avión lleva a nivelar alto. Mirar demasiado lejos lleva a nivelar bajo.
    source:
      doc: FAA-H-8083-3C
      locator: '9-9'
      keyTerms: [Focusing too close]
  - heading:
      en: Find the cause
      es: Busca la causa
    text:
      en: Floating usually starts with excess speed on final. Ballooning comes from raising the nose too quickly.
      es: La flotación suele empezar con exceso de velocidad en final. El globo viene de subir la nariz demasiado rápido.
    source:
      doc: FAA-H-8083-3C
      locator: '9-32'
      keyTerms: [Floating, ballooning]
  - heading:
      en: Going around is normal
      es: El motor y al aire es normal
    text:
      en: Teach early that any approach may end in a go-around. It becomes dangerous only when delayed or badly flown.
      es: Enseña pronto que toda aproximación puede acabar en motor y al aire. Solo es peligroso si se demora o se hace mal.
    source:
      doc: FAA-H-8083-3C
      locator: '9-10'
      keyTerms: [normal maneuver]
