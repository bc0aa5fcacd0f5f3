title:
  en: Range and endurance
  es: Alcance y autonomía
notes:
  - heading:
      en: Time or distance
      es: Tiempo o distancia
    text:
      en: A propeller airplane stays up longest at minimum power required. It goes farthest at the best lift-to-drag ratio.
      es: Un avión de hélice permanece más tiempo en el aire con la mínima potencia requerida. Llega más lejos con la mejor relación sustentación-resistencia.
    source:
      doc: FAA-H-8083-25C
      locator: '11-10'
      keyTerms: [maximum endurance]
  - heading:
      en: Specific range
      es: Alcance específico
    text:
      en: Divide speed by fuel flow to get miles per pound. Weight, altitude and configuration all change it.
      es: Divide la velocidad entre el flujo de combustible para obtener millas por libra. El peso, la altitud y la configuración lo modifican.
    source:
      doc: FAA-H-8083-25C
      locator: '11-10'
      keyTerms: [specific range]
  - heading:
      en: Read the fine print
      es: Lee la letra pequeña
    text:
      en: Check a cruise table's units and conditions. Its range may assume no wind and no reserve.
      es: Revisa las unidades y condiciones de la tabla de crucero. Su alcance puede suponer viento cero y ninguna reserva.
    source:
      doc: FAA-H-8083-25C
      locator: '11-24'
      keyTerms: [no reserve]
