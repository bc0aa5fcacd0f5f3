title:
  en: Yaw control and autorotation energy
  es: Control de guiñada y energía en autorrotación
notes:
  - heading:
      en: Three critical winds
      es: Tres vientos críticos
    text:
      en: With a counterclockwise rotor, wind from about 10 o'clock blows main rotor vortices into the tail rotor. A left crosswind recirculates its flow. A tailwind swings the tail.
      es: Con rotor antihorario, el viento de las 10 lleva los vórtices del rotor principal al de cola. El cruzado izquierdo recircula su flujo. El de cola hace girar la cola.
    source:
      doc: FAA-H-8083-21B
      locator: '11-18'
      keyTerms:
        - Weathercock stability
        - Tail rotor vortex ring state
  - heading:
      en: Two glide speeds
      es: Dos velocidades de planeo
    text:
      en: One speed gives the slowest descent. The longest glide comes at a speed about 25 percent higher.
      es: Una velocidad da el descenso más lento. El planeo más largo se logra a una velocidad un 25 por ciento mayor.
    source:
      doc: FAA-H-8083-21B
      locator: '7-4'
      keyTerms:
        - minimum rate of descent airspeed
        - maximum range airspeed
  - heading:
      en: The Vuichard recovery
      es: La recuperación Vuichard
    text:
      en: More power, with lateral cyclic and tail rotor thrust, is the quickest way out of vortex ring state in most helicopters.
      es: Más potencia, con cíclico lateral y empuje del rotor de cola, es la salida más rápida del anillo de vórtice en la mayoría de los helicópteros.
    source:
      doc: FAA-H-8083-21B
      locator: '11-9'
      keyTerms:
        - Vuichard Recovery
        - lateral cyclic
