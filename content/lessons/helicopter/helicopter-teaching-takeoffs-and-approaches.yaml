title:
  en: Teaching takeoffs and approaches
  es: Enseñar despegues y aproximaciones
notes:
  - heading:
      en: Speed before height
      es: Velocidad antes que altura
    text:
      en: Learners tend to pull power and rise before they have airspeed, or to dive at the ground. Teach a slow, level start.
      es: Los alumnos tienden a meter potencia y subir sin velocidad, o a picar hacia el suelo. Enseña un inicio lento y nivelado.
    source:
      doc: FAA-H-8083-21B
      locator: '9-12'
      keyTerms:
        - excessive altitude before acquiring airspeed
  - heading:
      en: Name the cue
      es: Nombra la referencia
    text:
      en: An approach is judged by a constant angle and a closure that looks like a brisk walk, not by one airspeed.
      es: La aproximación se juzga por un ángulo constante y un acercamiento que parece un paso ligero, no por una velocidad fija.
    source:
      doc: FAA-H-8083-21B
      locator: '9-19'
      keyTerms:
        - consistent angle of approach
        - brisk walk
  - heading:
      en: Simulate limited power
      es: Simula potencia limitada
    text:
      en: To practice a running takeoff, allow a little less power than a hover takes.
      es: Para practicar un despegue corrido, permite algo menos de potencia que la del estacionario.
    source:
      doc: FAA-H-8083-21B
      locator: '10-4'
      keyTerms:
        - simulate a reduced power condition
