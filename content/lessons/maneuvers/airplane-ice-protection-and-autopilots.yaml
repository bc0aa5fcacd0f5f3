title:
  en: Ice protection and autopilots
  es: Protección contra hielo y pilotos automáticos
notes:
  - heading:
      en: Removing or preventing
      es: Quitar o prevenir
    text:
      en: Boots crack off ice that has formed. Heated leading edges keep it from forming.
      es: Las botas rompen el hielo ya formado. Los bordes de ataque calentados evitan que se forme.
    source:
      doc: FAA-H-8083-25C
      locator: '7-40'
      keyTerms:
        - deicing boots
        - thermal anti-ice
  - heading:
      en: Tailplane stall
      es: Pérdida del estabilizador
    text:
      en: Elevator pulsing or a sudden nose-down pitch can mean ice on the tail. Return the flaps to their previous setting.
      es: Pulsaciones del elevador o un cabeceo súbito hacia abajo pueden indicar hielo en la cola. Regresa los flaps a su posición anterior.
    source:
      doc: FAA-H-8083-15B
      locator: '4-16'
      keyTerms:
        - Tailplane Stall Symptoms
  - heading:
      en: Autopilot axes
      es: Ejes del piloto automático
    text:
      en: A single-axis autopilot moves the ailerons. A three-axis system adds the elevator and rudder.
      es: Un piloto automático de un eje mueve los alerones. Uno de tres ejes añade el elevador y el timón.
    source:
      doc: FAA-H-8083-25C
      locator: '6-12'
      keyTerms:
        - single-axis autopilot
