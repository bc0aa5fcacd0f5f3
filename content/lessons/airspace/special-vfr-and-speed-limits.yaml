title:
  en: Special VFR and speed limits
  es: VFR especial y límites de velocidad
notes:
  - heading:
      en: Below basic VFR
      es: Por debajo del VFR básico
    text:
      en: You may request special VFR to enter, leave or fly within an airport's surface area. ATC may grant it, traffic permitting, and you must stay clear of clouds.
      es: Puedes solicitar VFR especial para entrar, salir o volar dentro del área de superficie de un aeropuerto. El ATC puede darlo si el tráfico lo permite, y debes mantenerte libre de nubes.
    source:
      doc: AIM
      locator: '4-4-6'
      keyTerms: [special VFR, clear of clouds]
  - heading:
      en: Airplanes and helicopters differ
      es: Aviones y helicópteros difieren
    text:
      en: An airplane needs 1 mile of visibility, and from sunset to sunrise an instrument-qualified pilot and IFR equipment. Neither limit applies to helicopters.
      es: Un avión necesita 1 milla de visibilidad y, entre la puesta y la salida del sol, piloto y equipo aptos para IFR. Ninguno de esos límites rige para helicópteros.
    source:
      doc: 14 CFR 91
      locator: '91.157'
      keyTerms: [Except for helicopters]
  - heading:
      en: Speed limits
      es: Límites de velocidad
    text:
      en: The limit below 10,000 feet MSL is 250 knots indicated. It is 200 under Class B, in its VFR corridors, and low within 4 NM of a Class C or D primary airport.
      es: El límite bajo 10,000 pies MSL es de 250 nudos indicados. Es de 200 bajo la Clase B, en sus corredores VFR y a baja altura a 4 NM o menos de un aeropuerto principal de Clase C o D.
    source:
      doc: 14 CFR 91
      locator: '91.117'
      keyTerms: [250 knots, 200 knots]
