title:
  en: Slow flight and stalls
  es: Vuelo lento y pérdidas
notes:
  - heading:
      en: Slow flight
      es: Vuelo lento
    text:
      en: Fly just above the stall warning. The controls feel soft, pitch manages airspeed, and power manages your path.
      es: Vuela justo por encima del aviso de pérdida. Los mandos se sienten blandos, el cabeceo controla la velocidad y la potencia controla la trayectoria.
    source:
      doc: FAA-H-8083-3C
      locator: '5-9'
      keyTerms:
        - 5 to 10 knots
        - backside of the power curve
  - heading:
      en: One cause
      es: Una sola causa
    text:
      en: A wing stalls when it exceeds its critical angle of attack. That can happen at any speed, attitude or power.
      es: Un ala entra en pérdida al superar su ángulo de ataque crítico. Puede ocurrir a cualquier velocidad, actitud o potencia.
    source:
      doc: FAA-H-8083-3C
      locator: '5-12'
      keyTerms:
        - critical AOA
        - any airspeed
  - heading:
      en: One first step
      es: Un primer paso
    text:
      en: With any autopilot off, reduce the angle of attack until the warning stops. Then level the wings, stay coordinated and add power as needed.
      es: Con el piloto automático desconectado, reduce el ángulo de ataque hasta que cese el aviso. Luego nivela las alas, mantén la coordinación y da la potencia necesaria.
    source:
      doc: FAA-H-8083-3C
      locator: '5-15'
      keyTerms:
        - reduce the AOA
        - Roll wings level
