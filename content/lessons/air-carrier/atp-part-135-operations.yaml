title:
  en: Part 135 operations
  es: Operaciones de la Parte 135
notes:
  - heading:
      en: VFR altitudes
      es: Altitudes VFR
    text:
      en: By day, stay 500 feet above the surface and 500 feet from obstacles. At night, clear obstacles within 5 miles by 1,000 feet, or 2,000 in mountains.
      es: De día, mantente a 500 pies de la superficie y de los obstáculos. De noche, libra por 1,000 pies los obstáculos a 5 millas, o por 2,000 en montaña.
    source:
      doc: 14 CFR 135
      locator: '135.203'
      keyTerms: [500 feet]
  - heading:
      en: IFR fuel
      es: Combustible IFR
    text:
      en: Carry fuel for the destination, the alternate and 45 more minutes. Only a good forecast from an hour before to an hour after arrival removes the alternate.
      es: Lleva combustible para el destino, el alterno y 45 minutos más. Solo un buen pronóstico desde una hora antes hasta una después de llegar elimina el alterno.
    source:
      doc: 14 CFR 135
      locator: '135.223'
      keyTerms: [45 minutes]
  - heading:
      en: Single-engine IFR
      es: IFR en monomotor
    text:
      en: Passenger IFR in a single takes a second generator or a standby electrical source, and two independent ways to drive the gyros.
      es: El IFR con pasajeros en monomotor exige un segundo generador o una fuente eléctrica de reserva, y dos fuentes independientes para los giróscopos.
    source:
      doc: 14 CFR 135
      locator: '135.163'
      keyTerms: [single-engine aircraft]
