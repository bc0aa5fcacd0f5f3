title:
  en: Failure on takeoff
  es: Falla en el despegue
notes:
  - heading:
      en: 'Gear down: land'
      es: 'Tren abajo: aterriza'
    text:
      en: If an engine fails before you select gear up, close both throttles, keep straight and land on what lies ahead.
      es: Si un motor falla antes de seleccionar tren arriba, cierra ambos aceleradores, mantén la dirección y aterriza al frente.
    source:
      doc: FAA-H-8083-3C
      locator: '13-30'
      keyTerms: [close both throttles]
  - heading:
      en: Gear up, with climb available
      es: Tren arriba y con ascenso
    text:
      en: Stop the yaw with rudder and pitch for VYSE. Set takeoff power, clean up, then identify, verify and feather.
      es: Frena la guiñada con el timón y ajusta el cabeceo para VYSE. Da potencia de despegue, limpia el avión y luego identifica, verifica y embandera.
    source:
      doc: FAA-H-8083-3C
      locator: '13-31'
      keyTerms: ['control, configuration, climb, and checklist']
  - heading:
      en: If it will not climb
      es: Si no asciende
    text:
      en: Accept a controlled landing ahead. Trading away speed to stay up leads to a stall or loss of control.
      es: Acepta un aterrizaje controlado al frente. Ceder velocidad para seguir en el aire lleva a la pérdida o a perder el control.
    source:
      doc: FAA-H-8083-3C
      locator: '13-30'
      keyTerms: [Landing under control]
