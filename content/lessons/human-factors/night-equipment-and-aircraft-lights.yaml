title:
  en: Equipment and aircraft lights
  es: Equipo y luces de la aeronave
notes:
  - heading:
      en: Reading position lights
      es: Leer las luces de posición
    text:
      en: Red is on the left, green on the right and white on the tail. If you see red to the right of green, the aircraft is coming toward you.
      es: La roja va a la izquierda, la verde a la derecha y la blanca en la cola. Si ves la roja a la derecha de la verde, la aeronave viene hacia ti.
    source:
      doc: FAA-H-8083-21B
      locator: '12-6'
      keyTerms: [Position lights]
  - heading:
      en: Night VFR equipment
      es: Equipo para VFR nocturno
    text:
      en: Add position lights, anticollision lights, an adequate electrical source and spare fuses to the day equipment. A landing light is required when flying for hire.
      es: Añade al equipo diurno luces de posición y anticolisión, una fuente eléctrica adecuada y fusibles de repuesto. La luz de aterrizaje se exige en vuelos remunerados.
    source:
      doc: 14 CFR 91
      locator: '91.205'
      keyTerms: [Approved position lights, spare set of fuses]
  - heading:
      en: Carrying people at night
      es: Llevar personas de noche
    text:
      en: To carry people from 1 hour after sunset to 1 hour before sunrise, you need three takeoffs and three full-stop landings made in that period within the last 90 days.
      es: Para llevar personas desde 1 hora tras la puesta del sol hasta 1 hora antes de su salida, necesitas tres despegues y tres aterrizajes completos hechos en ese período en los últimos 90 días.
    source:
      doc: 14 CFR 61
      locator: '61.57'
      keyTerms: [1 hour after sunset]
