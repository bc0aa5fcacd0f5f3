title:
  en: Light signals and radio failure
  es: Señales luminosas y falla de radio
notes:
  - heading:
      en: Green signals
      es: Señales verdes
    text:
      en: Steady green clears you to land or take off. Flashing green means return for landing in the air, and cleared to taxi on the ground.
      es: El verde fijo autoriza a aterrizar o despegar. El verde intermitente significa regresar para aterrizar en vuelo, y autorizado a rodar en tierra.
    source:
      doc: 14 CFR 91
      locator: '91.125'
      keyTerms: [Steady green, Flashing green]
    figure:
      type: light-gun
      color: green
      flashing: false
  - heading:
      en: Red signals
      es: Señales rojas
    text:
      en: Steady red means stop, or in the air give way and keep circling. Flashing red means get off the runway, or in the air do not land.
      es: El rojo fijo significa detenerse o, en vuelo, ceder el paso y seguir en circuito. El rojo intermitente, salir de la pista o, en vuelo, no aterrizar.
    source:
      doc: 14 CFR 91
      locator: '91.125'
      keyTerms: [Steady red, Flashing red]
    figure:
      type: light-gun
      color: red
      flashing: false
  - heading:
      en: Arriving without a radio
      es: Llegar sin radio
    text:
      en: Stay outside or above Class D until you see how traffic is flowing. Then join the pattern and watch the tower for light signals.
      es: Quédate fuera o por encima de la Clase D hasta ver cómo fluye el tráfico. Luego entra al circuito y mira la torre en busca de señales luminosas.
    source:
      doc: AIM
      locator: '4-2-13'
      keyTerms: [Transmitter and receiver inoperative]
