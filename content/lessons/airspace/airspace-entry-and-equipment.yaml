title:
  en: Entry and equipment
  es: Ingreso y equipo
notes:
  - heading:
      en: Class B needs a clearance
      es: La Clase B exige autorización
    text:
      en: Talking to the controller is not enough. You must be cleared before you enter, with a radio, an altitude-reporting transponder and ADS-B Out.
      es: Hablar con el controlador no basta. Debes recibir autorización antes de entrar y llevar radio, transpondedor con reporte de altitud y ADS-B Out.
    source:
      doc: 14 CFR 91
      locator: '91.131'
      keyTerms: [ATC clearance]
    figure:
      type: airspace-profile
      marked: B
  - heading:
      en: Listen for your call sign
      es: Escucha tu distintivo
    text:
      en: Class C needs two-way radio contact. You have it once the controller answers with your call sign, unless you are told to remain outside.
      es: La Clase C exige contacto bidireccional. Lo tienes cuando el controlador responde con tu distintivo, salvo que te indique permanecer fuera.
    source:
      doc: AIM
      locator: '3-2-4'
      keyTerms: [standby, aircraft identification]
  - heading:
      en: Where you need a transponder
      es: Dónde necesitas transpondedor
    text:
      en: Carry Mode C in Classes A, B and C, above B and C, and within 30 NM of the listed major airports. It is also needed from 10,000 feet MSL up, unless within 2,500 feet of the ground.
      es: Lleva Modo C en las clases A, B y C, sobre B y C, y a 30 NM o menos de los grandes aeropuertos listados. También desde 10,000 pies MSL, salvo a 2,500 pies o menos del suelo.
    source:
      doc: 14 CFR 91
      locator: '91.215'
      keyTerms: [30 nautical miles, '10,000 feet MSL']
