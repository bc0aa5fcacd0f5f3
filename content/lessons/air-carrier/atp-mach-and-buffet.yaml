title:
  en: Mach number and buffet
  es: Número de Mach y bataneo
notes:
  - heading:
      en: Critical Mach
      es: Mach crítico
    text:
      en: Air over the wing reaches Mach 1 before the airplane does. Beyond that critical Mach number come shock waves, buffet and a nose-down tuck.
      es: El aire sobre el ala llega a Mach 1 antes que el avión. Pasado ese Mach crítico aparecen ondas de choque, bataneo y tendencia a picar.
    source:
      doc: FAA-H-8083-3C
      locator: '16-4'
      keyTerms: [critical Mach number]
  - heading:
      en: Two speed limits
      es: Dos límites de velocidad
    text:
      en: VMO, in knots, protects the structure at low altitude. MMO, a Mach number, takes over higher up and allows less airspeed as you climb.
      es: VMO, en nudos, protege la estructura a baja altitud. MMO, un número de Mach, rige más arriba y permite menos velocidad indicada al ascender.
    source:
      doc: FAA-H-8083-25C
      locator: '5-45'
      keyTerms: [VMO]
  - heading:
      en: Buffet margins
      es: Márgenes de bataneo
    text:
      en: Altitude, weight and G load all raise the angle of attack, which narrows the range between low-speed and high-speed buffet.
      es: La altitud, el peso y la carga G aumentan el ángulo de ataque, lo que estrecha el margen entre el bataneo de baja y de alta velocidad.
    source:
      doc: FAA-H-8083-25C
      locator: '5-49'
      keyTerms: [Mach buffet]
