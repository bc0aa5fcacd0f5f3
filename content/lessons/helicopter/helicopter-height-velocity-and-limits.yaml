title:
  en: Height-velocity diagram and limits
  es: Diagrama altura-velocidad y límites
notes:
  - heading:
      en: Areas to avoid
      es: Zonas que evitar
    text:
      en: In the shaded areas, an engine failure may leave too little height, speed or time to land safely. The takeoff profile passes between them.
      es: En las zonas sombreadas, una falla de motor puede dejar muy poca altura, velocidad o tiempo para aterrizar bien. El perfil de despegue pasa entre ellas.
    source:
      doc: FAA-H-8083-21B
      locator: '7-2'
      keyTerms:
        - shaded areas should be avoided
    figure:
      type: height-velocity
      marked: takeoff-profile
  - heading:
      en: Weight and air change it
      es: El peso y el aire lo modifican
    text:
      en: Entering autorotation takes more height when you are heavy or the air is thin. The diagram is valid only for its stated conditions.
      es: Entrar en autorrotación exige más altura con mucho peso o aire poco denso. El diagrama solo vale para las condiciones indicadas.
    source:
      doc: FAA-H-8083-21B
      locator: '7-3'
      keyTerms:
        - gross weight versus density altitude
  - heading:
      en: Read the markings
      es: Lee las marcas
    text:
      en: Rotor rpm has a narrow power-on range and a wider power-off range. A yellow arc on a power gauge is usually limited by time.
      es: Las rpm del rotor tienen un rango estrecho con potencia y otro más amplio sin ella. El arco amarillo de potencia suele tener límite de tiempo.
    source:
      doc: FAA-H-8083-21B
      locator: '5-3'
      keyTerms:
        - power-on and power-off
        - yellow arc
