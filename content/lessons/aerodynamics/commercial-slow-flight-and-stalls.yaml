title:
  en: Slow flight and stalls
  es: Vuelo lento y pérdidas
notes:
  - heading:
      en: Behind the power curve
      es: Detrás de la curva de potencia
    text:
      en: Well below minimum drag speed, flying slower takes more power. Use pitch for speed and power for the flight path.
      es: Muy por debajo de la velocidad de mínima resistencia, volar más lento exige más potencia. Usa el cabeceo para la velocidad y la potencia para la trayectoria.
    source:
      doc: FAA-H-8083-3C
      locator: '5-9'
      keyTerms: [backside of the power curve]
    figure:
      type: drag-curve
      marked: total
  - heading:
      en: Recovery order
      es: Orden de recuperación
    text:
      en: Disconnect the autopilot and lower the angle of attack until the warning stops. Then level the wings and add power as needed.
      es: Desconecta el piloto automático y reduce el ángulo de ataque hasta que cese el aviso. Luego nivela las alas y añade la potencia necesaria.
    source:
      doc: FAA-H-8083-3C
      locator: '5-15'
      keyTerms: [reduce the AOA]
  - heading:
      en: The go-around trap
      es: La trampa del motor y al aire
    text:
      en: Full power with landing trim pitches the nose up and left. Push to hold a climb attitude, then retrim.
      es: La potencia máxima con el compensador de aterrizaje lleva la nariz arriba y a la izquierda. Empuja para mantener la actitud de ascenso y luego compensa.
    source:
      doc: FAA-H-8083-3C
      locator: '5-20'
      keyTerms: [elevator trim stall]
