title:
  en: Engines and other systems
  es: Motores y otros sistemas
notes:
  - heading:
      en: Carburetor ice can hide
      es: El hielo del carburador puede ocultarse
    text:
      en: A governor can hide the power loss from carburetor ice. Watch the carburetor air temperature and use heat as the flight manual says.
      es: El gobernador puede ocultar la pérdida de potencia por hielo. Vigila la temperatura del carburador y usa la calefacción según el manual.
    source:
      doc: FAA-H-8083-21B
      locator: '4-14'
      keyTerms:
        - governor may mask
        - yellow arc
  - heading:
      en: Hydraulic boost
      es: Asistencia hidráulica
    text:
      en: Servos lighten the controls. Their pump usually runs off the main transmission. Without pressure, the controls become very heavy.
      es: Los servos aligeran los mandos. Su bomba suele moverse con la transmisión principal. Sin presión, los mandos se vuelven muy pesados.
    source:
      doc: FAA-H-8083-21B
      locator: '4-16'
      keyTerms:
        - servos
        - main rotor transmission
  - heading:
      en: Comfort costs power
      es: La comodidad cuesta potencia
    text:
      en: Bleed air for the cabin comes from the engine's compressor. Some systems must be off for takeoff and landing.
      es: El aire de sangrado para la cabina sale del compresor del motor. Algunos sistemas deben apagarse para despegar y aterrizar.
    source:
      doc: FAA-H-8083-21B
      locator: '4-18'
      keyTerms:
        - bleed air
        - restricted from use
