title:
  en: Takeoffs and quick stops
  es: Despegues y paradas rápidas
notes:
  - heading:
      en: Maximum performance takeoff
      es: Despegue de máximo rendimiento
    text:
      en: This steep climb clears obstacles. It needs the power to hover out of ground effect and may cross the height-velocity avoid area.
      es: Este ascenso pronunciado libra obstáculos. Exige potencia para estacionario fuera del efecto suelo y puede cruzar la zona de riesgo altura-velocidad.
    source:
      doc: FAA-H-8083-21B
      locator: '10-2'
      keyTerms:
        - maximum performance takeoff
        - hover out of ground effect
  - heading:
      en: Running takeoff
      es: Despegue corrido
    text:
      en: When you cannot sustain a hover, you can slide or roll to translational lift on a long, smooth surface. If you cannot hover even briefly, do not go.
      es: Si no puedes sostener un estacionario, puedes deslizarte o rodar hasta la sustentación traslacional en una superficie larga y lisa. Si no logras ni un estacionario breve, no salgas.
    source:
      doc: FAA-H-8083-21B
      locator: '10-3'
      keyTerms:
        - running takeoff
        - at least momentarily
  - heading:
      en: Quick stop
      es: Parada rápida
    text:
      en: Aft cyclic slows you while down collective holds the height. Fly it smoothly, into the wind, with room under the tail rotor.
      es: El cíclico atrás frena y el colectivo abajo mantiene la altura. Hazla con suavidad, contra el viento y con espacio bajo el rotor de cola.
    source:
      doc: FAA-H-8083-21B
      locator: '10-4'
      keyTerms:
        - quick stop
        - aft cyclic
