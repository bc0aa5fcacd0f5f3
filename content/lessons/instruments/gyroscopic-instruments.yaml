title:
  en: Gyroscopic instruments
  es: Instrumentos giroscópicos
notes:
  - heading:
      en: The attitude indicator
      es: El indicador de actitud
    text:
      en: Compare the miniature aircraft with the horizon bar to read pitch and the direction of bank. Use the scale at the top for the amount of bank.
      es: Compara la aeronave en miniatura con la barra del horizonte para leer el cabeceo y el sentido de la inclinación. Usa la escala superior para su magnitud.
    source:
      doc: FAA-H-8083-25C
      locator: '8-19'
      keyTerms: [horizon bar]
    figure:
      type: attitude-indicator
      pitchDeg: 5
      bankDeg: 20
  - heading:
      en: The turn coordinator
      es: El coordinador de viraje
    text:
      en: It shows how fast you roll and turn, not your bank angle. A wing on the index is a standard-rate turn of 3° each second.
      es: Muestra qué tan rápido alabeas y viras, no tu inclinación. Un ala en la marca indica un viraje estándar de 3° por segundo.
    source:
      doc: FAA-H-8083-25C
      locator: '8-17'
      keyTerms: [3° per second]
    figure:
      type: turn-coordinator
      turnRateDegPerSec: 3
      ball: center
  - heading:
      en: The heading indicator
      es: El indicador de rumbo
    text:
      en: A basic heading gyro drifts. Compare it with the magnetic compass about every 15 minutes and reset it.
      es: Un giróscopo de rumbo básico se desvía. Compáralo con la brújula cada 15 minutos aproximadamente y reajústalo.
    source:
      doc: FAA-H-8083-25C
      locator: '8-22'
      keyTerms: [every 15 minutes]
    figure:
      type: heading-indicator
      headingDeg: 60
