title:
  en: Landing performance
  es: Rendimiento de aterrizaje
notes:
  - heading:
      en: The dispatch margin
      es: El margen de despacho
    text:
      en: A jet must be planned to stop within 60 percent of the destination runway. If it may be wet, the required length grows by 15 percent.
      es: Un jet debe planificarse para detenerse en el 60 por ciento de la pista de destino. Si puede estar mojada, el largo exigido crece 15 por ciento.
    source:
      doc: 14 CFR 121
      locator: '121.195'
      keyTerms: [60 percent, 115 percent]
  - heading:
      en: Fast or high costs runway
      es: Rápido o alto cuesta pista
    text:
      en: Each extra knot adds 20 to 30 feet of dry stopping distance, or about 250 if floated off. An extra 50 feet at the threshold adds about 1,000.
      es: Cada nudo de más añade 20 a 30 pies de frenado en seco, o unos 250 si flotas. Cruzar el umbral 50 pies más alto añade unos 1,000.
    source:
      doc: FAA-H-8083-3C
      locator: '16-22'
      keyTerms: [Excess approach speed]
  - heading:
      en: Runway condition codes
      es: Códigos de estado de pista
    text:
      en: Each third of the runway gets a code, from 6 for dry down to 1 for poor, in the order touchdown, midpoint, rollout.
      es: Cada tercio de pista recibe un código, de 6 para seca a 1 para mala, en el orden contacto, punto medio y final.
    source:
      doc: AIM
      locator: '4-3-9'
      keyTerms: [Runway condition code]
