title:
  en: Failure in cruise and in cloud
  es: Falla en crucero y en nubes
notes:
  - heading:
      en: Time to think
      es: Tiempo para pensar
    text:
      en: 'At altitude, keep flying the airplane and look for a cause: fuel, air, ignition. Feather if there is heavy vibration, smoke or a large oil loss.'
      es: 'En altitud, sigue volando el avión y busca la causa: combustible, aire, encendido. Embandera si hay vibración fuerte, humo o gran pérdida de aceite.'
    source:
      doc: FAA-H-8083-3C
      locator: '13-34'
      keyTerms: [orderly inventory]
  - heading:
      en: Drift down
      es: Descenso progresivo
    text:
      en: Above the single-engine ceiling you will descend. VYSE keeps the sink to a minimum.
      es: Sobre el techo con un motor descenderás. VYSE reduce el descenso al mínimo.
    source:
      doc: FAA-H-8083-3C
      locator: '13-34'
      keyTerms: [drift down]
  - heading:
      en: On instruments
      es: Por instrumentos
    text:
      en: The steps do not change in cloud. Keep control, set power, reduce drag, identify, verify and feather, then trim and plan a safe landing.
      es: Los pasos no cambian en nubes. Mantén el control, ajusta la potencia, reduce la resistencia, identifica, verifica y embandera; luego compensa y planea un aterrizaje seguro.
    source:
      doc: FAA-S-ACS-7B
      locator: '61'
      keyTerms: [positive aircraft control]
