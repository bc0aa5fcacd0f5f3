title:
  en: Transponders and radar services
  es: Transpondedores y servicios radar
notes:
  - heading:
      en: Codes to know
      es: Códigos que debes saber
    text:
      en: Squawk 1200 under VFR unless ATC assigns a code. When changing codes, avoid passing through 7500, 7600 or 7700, which set off alarms.
      es: Usa 1200 en VFR salvo que el ATC asigne un código. Al cambiarlo, evita pasar por 7500, 7600 o 7700, que activan alarmas.
    source:
      doc: AIM
      locator: '4-1-20'
      keyTerms: [Code 1200, '7500, 7600 or 7700']
  - heading:
      en: Traffic by the clock
      es: El tráfico según el reloj
    text:
      en: Controllers call traffic relative to your ground track, with 12 o'clock straight ahead. You must still see and avoid other aircraft.
      es: Los controladores indican el tráfico respecto a tu derrota, con las 12 al frente. Aun así debes ver y evitar a las demás aeronaves.
    source:
      doc: AIM
      locator: '4-1-15'
      keyTerms: [12 hour clock, track]
  - heading:
      en: Asking for help
      es: Pedir ayuda
    text:
      en: Start a distress call with MAYDAY and an urgency call with PAN-PAN, each said three times. Radar facilities and most towers listen on 121.5.
      es: Inicia una llamada de socorro con MAYDAY y una de urgencia con PAN-PAN, tres veces cada una. Las dependencias radar y la mayoría de las torres escuchan 121.5.
    source:
      doc: AIM
      locator: '6-3-1'
      keyTerms: [MAYDAY, PAN-PAN]
