title:
  en: Teaching autorotations and emergencies
  es: Enseñar autorrotaciones y emergencias
notes:
  - heading:
      en: The 200-foot gate
      es: El control de los 200 pies
    text:
      en: 'By 200 feet, a turning autorotation must be aligned, with rpm and airspeed in limits. If not, recover with power and go around. The ACS is stricter on the turn: roll out by 300 feet.'
      es: 'A 200 pies, una autorrotación con viraje debe estar alineada, con rpm y velocidad en límites. Si no, recupera con potencia y haz motor y al aire. El ACS es más estricto con el viraje: termínalo a 300 pies o más.'
    source:
      doc: FAA-H-8083-21B
      locator: '11-6'
      keyTerms:
        - 200 feet AGL
        - go-around is a far safer option
  - heading:
      en: Power recovery
      es: Recuperación con potencia
    text:
      en: Throttle and collective must rise together. Too much throttle overspeeds the engine, and too little lets the rotor slow.
      es: Acelerador y colectivo deben subir juntos. Demasiado acelerador sobrerrevoluciona el motor; muy poco deja caer las rpm.
    source:
      doc: FAA-H-8083-21B
      locator: '11-7'
      keyTerms:
        - join the needles
        - engine overspeed
  - heading:
      en: Leave room to recover
      es: Deja margen para recuperar
    text:
      en: Start vortex ring training high enough to recover by 1,000 feet AGL, or higher if the manufacturer says so.
      es: Inicia la práctica del anillo de vórtice con altura para recuperar a 1,000 pies AGL, o más si lo indica el fabricante.
    source:
      doc: FAA-H-8083-21B
      locator: '11-9'
      keyTerms:
        - no less than 1000 feet AGL
