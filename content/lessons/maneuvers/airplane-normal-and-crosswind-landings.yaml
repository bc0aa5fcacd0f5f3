title:
  en: Normal and crosswind landings
  es: Aterrizajes normales y con viento cruzado
notes:
  - heading:
      en: A stabilized approach
      es: Una aproximación estabilizada
    text:
      en: Hold a steady angle, speed and configuration. Your aiming point is the spot that stays still in the windshield.
      es: Mantén constantes el ángulo, la velocidad y la configuración. Tu punto de mira es el que queda quieto en el parabrisas.
    source:
      doc: FAA-H-8083-3C
      locator: '9-4'
      keyTerms:
        - aiming point
        - constant-angle
    figure:
      type: papi
      whiteLightCount: 2
  - heading:
      en: Wing low
      es: Ala baja
    text:
      en: In a crosswind, rudder keeps the nose lined up with the runway while bank into the wind stops the drift.
      es: Con viento cruzado, el timón alinea la nariz con la pista y la inclinación hacia el viento detiene la deriva.
    source:
      doc: FAA-H-8083-3C
      locator: '9-15'
      keyTerms:
        - wing-low
        - drift
  - heading:
      en: Gusts
      es: Ráfagas
    text:
      en: In gusty air, carry power and add half the gust factor to your approach speed, within your handbook's guidance.
      es: Con ráfagas, lleva potencia y suma la mitad del factor de ráfaga a tu velocidad de aproximación, según lo que indique tu manual.
    source:
      doc: FAA-H-8083-3C
      locator: '9-20'
      keyTerms:
        - one-half of the wind gust
