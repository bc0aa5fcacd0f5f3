title:
  en: Supplemental oxygen
  es: Oxígeno suplementario
notes:
  - heading:
      en: Three altitudes
      es: Tres altitudes
    text:
      en: Crew use oxygen after 30 minutes above a cabin altitude of 12,500 feet, and at all times above 14,000. Above 15,000, everyone must be provided with it.
      es: La tripulación usa oxígeno tras 30 minutos sobre 12,500 pies de altitud de cabina, y siempre sobre 14,000. Sobre 15,000 debe proporcionarse a todos.
    source:
      doc: 14 CFR 91
      locator: '91.211'
      keyTerms: [supplemental oxygen]
  - heading:
      en: Delivery systems
      es: Sistemas de suministro
    text:
      en: Continuous flow usually serves passengers. Diluter-demand supplies oxygen as you inhale, up to 40,000 feet. Pressure-demand works higher still.
      es: El flujo continuo suele ser para pasajeros. El de demanda con dilución suministra al inhalar, hasta 40,000 pies. El de demanda a presión sirve aún más alto.
    source:
      doc: FAA-H-8083-25C
      locator: '7-38'
      keyTerms: [Pressure-demand]
  - heading:
      en: Fire risk
      es: Riesgo de incendio
    text:
      en: Oil and grease can ignite in oxygen. Handle the equipment with clean hands, and allow no smoking.
      es: El aceite y la grasa pueden arder en oxígeno. Maneja el equipo con las manos limpias y no permitas fumar.
    source:
      doc: FAA-H-8083-25C
      locator: '7-37'
      keyTerms: [danger of fire]
