title:
  en: Landing on one engine
  es: Aterrizar con un motor
notes:
  - heading:
      en: Keep it normal
      es: Hazlo normal
    text:
      en: Fly the usual pattern and a 3° path, with more power on the good engine. Add gear and flaps only as performance permits.
      es: Vuela el circuito habitual y una senda de 3°, con más potencia en el motor operativo. Baja tren y flaps solo si el rendimiento lo permite.
    source:
      doc: FAA-H-8083-3C
      locator: '13-34'
      keyTerms: [essentially the same]
  - heading:
      en: Blue line until assured
      es: Línea azul hasta asegurar
    text:
      en: Stay at or above VYSE until the landing is assured, then slow to the recommended speed.
      es: Mantén VYSE o más hasta asegurar el aterrizaje y luego reduce a la velocidad recomendada.
    source:
      doc: FAA-H-8083-3C
      locator: '13-34'
      keyTerms: [landing is assured]
  - heading:
      en: One chance
      es: Una sola oportunidad
    text:
      en: Most light twins cannot climb on one engine with gear and flaps down. On final in that configuration, you are committed.
      es: La mayoría de los bimotores ligeros no asciende con un motor, tren y flaps abajo. En final con esa configuración, debes aterrizar.
    source:
      doc: FAA-H-8083-3C
      locator: '13-34'
      keyTerms: [committed to land]
