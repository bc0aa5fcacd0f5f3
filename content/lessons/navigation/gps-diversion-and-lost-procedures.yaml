title:
  en: GPS, diversion and lost procedures
  es: GPS, desvíos y qué hacer si te pierdes
notes:
  - heading:
      en: Cross-check the GPS
      es: Verifica el GPS
    text:
      en: Many VFR receivers cannot warn you of a bad position, and an old database can misplace airspace. Back the GPS up with pilotage and dead reckoning.
      es: Muchos receptores VFR no avisan de una posición errónea, y una base de datos vieja puede ubicar mal el espacio aéreo. Respalda el GPS con navegación observada y a estima.
    source:
      doc: FAA-H-8083-25C
      locator: '16-32'
      keyTerms:
        - RAIM
        - database
  - heading:
      en: Turn first, calculate later
      es: Primero vira, luego calcula
    text:
      en: In an emergency, turn toward the alternate on an estimated course. Note the time, then work out groundspeed, arrival time and fuel.
      es: En una emergencia, vira hacia el alterno con un curso estimado. Anota la hora y luego calcula velocidad, hora de llegada y combustible.
    source:
      doc: FAA-H-8083-25C
      locator: '16-35'
      keyTerms:
        - divert promptly
  - heading:
      en: If you are lost
      es: Si te pierdes
    text:
      en: Climb if weather allows, fix your position and ask any facility for help. If the situation becomes threatening, use 121.5 MHz and squawk 7700.
      es: Asciende si el tiempo lo permite, determina tu posición y pide ayuda a cualquier dependencia. Si hay peligro, usa 121.5 MHz y el código 7700.
    source:
      doc: FAA-H-8083-25C
      locator: '16-34'
      keyTerms:
        - Lost Procedures
        - '121.5'
