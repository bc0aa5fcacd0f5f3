title:
  en: Starting and taxiing
  es: Arranque y rodaje
notes:
  - heading:
      en: Start safely
      es: Arranca con seguridad
    text:
      en: Turn on the anti-collision light, call "CLEAR" and hold the brakes. Once the engine runs, keep the RPM low and watch for oil pressure.
      es: Enciende la luz anticolisión, grita "CLEAR" y mantén los frenos. Con el motor en marcha, mantén pocas RPM y vigila la presión de aceite.
    source:
      doc: FAA-H-8083-3C
      locator: '2-16'
      keyTerms:
        - CLEAR
        - oil pressure
  - heading:
      en: Taxi in wind
      es: Rodaje con viento
    text:
      en: In a quartering headwind, turn the yoke into the wind. In a quartering tailwind, push it forward and turn it away from the wind.
      es: Con viento cruzado de frente, gira el mando hacia el viento. Con viento cruzado de cola, empújalo y gíralo en sentido contrario al viento.
    source:
      doc: FAA-H-8083-3C
      locator: '2-18'
      keyTerms:
        - quartering headwind
        - quartering tailwind
  - heading:
      en: Every runway needs a clearance
      es: Cada pista requiere autorización
    text:
      en: With a tower operating, cross a runway only when told to. Read back your runway assignment and every hold short instruction.
      es: Con la torre en servicio, cruza una pista solo si te lo indican. Colaciona la pista asignada y toda instrucción de mantener fuera.
    source:
      doc: AIM
      locator: '4-3-18'
      keyTerms:
        - explicit clearance
        - read back
    figure:
      type: runway-marking
      kind: holding-position-solid-side
