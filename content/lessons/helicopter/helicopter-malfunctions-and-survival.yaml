title:
  en: Malfunctions and survival
  es: Averías y supervivencia
notes:
  - heading:
      en: What a vibration tells you
      es: Qué te dice una vibración
    text:
      en: Slow vibrations come from the main rotor. A fast buzz in the pedals points to the tail rotor. Fans and accessories fall in between.
      es: Las vibraciones lentas vienen del rotor principal. Un zumbido rápido en los pedales apunta al rotor de cola. Ventiladores y accesorios quedan en medio.
    source:
      doc: FAA-H-8083-21B
      locator: '11-23'
      keyTerms:
        - Medium-frequency vibrations
        - tail rotor pedals
  - heading:
      en: Land before the weather wins
      es: Aterriza antes de que empeore el tiempo
    text:
      en: Having to descend or slow down to keep seeing is your signal to turn back or land. A helicopter can land almost anywhere.
      es: Tener que bajar o frenar para seguir viendo es la señal para regresar o aterrizar. Un helicóptero puede aterrizar casi en cualquier lugar.
    source:
      doc: FAA-H-8083-21B
      locator: '11-24'
      keyTerms:
        - en route decision point
  - heading:
      en: Pack for the route
      es: Equípate para la ruta
    text:
      en: Choose survival gear for the weather and terrain that you will cross, and count it in the weight and balance.
      es: Elige el equipo de supervivencia según el clima y el terreno que cruzarás, e inclúyelo en el peso y balance.
    source:
      doc: FAA-H-8083-21B
      locator: '11-27'
      keyTerms:
        - weather and terrain dependent
