title:
  en: The VMC demonstration
  es: La demostración de VMC
notes:
  - heading:
      en: The entry
      es: La entrada
    text:
      en: Stay at least 3,000 feet above the ground. With the critical engine idling and the other at takeoff power, slow by one knot per second.
      es: Mantente al menos a 3,000 pies sobre el terreno. Con el motor crítico en ralentí y el otro a potencia de despegue, reduce un nudo por segundo.
    source:
      doc: FAA-H-8083-3C
      locator: '13-26'
      keyTerms: [1 knot per second]
  - heading:
      en: The recovery
      es: La recuperación
    text:
      en: At the first uncontrollable yaw or stall symptom, reduce power on the good engine and lower the nose together.
      es: Ante la primera guiñada incontrolable o síntoma de pérdida, reduce la potencia del motor operativo y baja la nariz a la vez.
    source:
      doc: FAA-H-8083-3C
      locator: '13-26'
      keyTerms: [retards the throttle]
  - heading:
      en: Never stall it
      es: Nunca entres en pérdida
    text:
      en: VMC falls with altitude while stall speed does not. A stall with asymmetric power is likely to spin, and twins recover poorly.
      es: La VMC baja con la altitud y la velocidad de pérdida no. Una pérdida con potencia asimétrica suele acabar en barrena, y los bimotores se recuperan mal.
    source:
      doc: FAA-H-8083-3C
      locator: '13-26'
      keyTerms: [spin entry is likely]
