title:
  en: Chandelles
  es: Chandelas
notes:
  - heading:
      en: The first 90°
      es: Los primeros 90°
    text:
      en: Set about 30° of bank and hold it. Add power and raise the nose steadily, reaching the highest pitch at the 90° point.
      es: Fija unos 30° de inclinación y mantenlos. Añade potencia y sube la nariz de forma continua hasta el cabeceo máximo en el punto de 90°.
    source:
      doc: FAA-H-8083-3C
      locator: '10-4'
      keyTerms: [constant bank]
  - heading:
      en: The second 90°
      es: Los segundos 90°
    text:
      en: Hold the pitch and roll out at an even rate. The wings come level at 180°, just above stall speed.
      es: Mantén el cabeceo y nivela a ritmo uniforme. Las alas quedan niveladas a los 180°, justo sobre la velocidad de pérdida.
    source:
      doc: FAA-H-8083-3C
      locator: '10-4'
      keyTerms: [constant pitch]
  - heading:
      en: Coordination
      es: Coordinación
    text:
      en: Left-turning tendencies grow as speed falls, so right rudder increases through the climb.
      es: Las tendencias de giro a la izquierda crecen al bajar la velocidad, así que el timón derecho aumenta durante el ascenso.
    source:
      doc: FAA-H-8083-3C
      locator: '10-4'
      keyTerms: [right rudder]
