title:
  en: Stability and left-turning tendencies
  es: Estabilidad y tendencias de giro a la izquierda
notes:
  - heading:
      en: Three axes
      es: Tres ejes
    text:
      en: The airplane rolls about its nose-to-tail longitudinal axis, pitches about its lateral axis and yaws about its vertical axis. All three cross at the center of gravity.
      es: El avión alabea sobre el eje longitudinal, cabecea sobre el lateral y guiña sobre el vertical. Los tres se cruzan en el centro de gravedad.
    source:
      doc: FAA-H-8083-25C
      locator: '5-12'
      keyTerms: [longitudinal axis]
  - heading:
      en: Static and dynamic stability
      es: Estabilidad estática y dinámica
    text:
      en: Static stability is the airplane's first reaction to a disturbance. Dynamic stability is what the motion does as time passes.
      es: La estabilidad estática es la primera reacción del avión a una perturbación. La dinámica es lo que hace el movimiento con el tiempo.
    source:
      doc: FAA-H-8083-25C
      locator: '5-14'
      keyTerms: [Static stability, Dynamic stability]
  - heading:
      en: Why the nose pulls left
      es: Por qué la nariz va a la izquierda
    text:
      en: Torque reaction, spiraling slipstream, gyroscopic action and P-factor all come from the propeller. With a clockwise propeller, expect to need right rudder when slow at high power.
      es: El torque, el flujo en espiral, la acción giroscópica y el factor P provienen de la hélice. Si gira en sentido horario, necesitarás timón derecho a baja velocidad y alta potencia.
    source:
      doc: FAA-H-8083-25C
      locator: '5-31'
      keyTerms: [Torque reaction, slipstream, P-factor]
