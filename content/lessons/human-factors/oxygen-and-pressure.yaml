title:
  en: Oxygen and pressure
  es: Oxígeno y presión
notes:
- heading:
    en: Hypoxia
    es: Hipoxia
  text:
    en: Too little oxygen can feel pleasant while it ruins your judgment. Watch for euphoria, headache and blue nails. Use oxygen and descend.
    es: La falta de oxígeno puede sentirse agradable mientras arruina tu juicio. Atiende a la euforia, el dolor de cabeza y las uñas azules. Usa oxígeno y desciende.
  source:
    doc: FAA-H-8083-25C
    locator: 17-4
    keyTerms:
    - euphoria
    - supplemental oxygen
- heading:
    en: Hyperventilation
    es: Hiperventilación
  text:
    en: Stress can make you breathe too fast and lose carbon dioxide. The symptoms resemble hypoxia, so rule that out too.
    es: El estrés puede hacerte respirar muy rápido y perder dióxido de carbono. Los síntomas se parecen a la hipoxia, así que descártala también.
  source:
    doc: FAA-H-8083-25C
    locator: 17-4
    keyTerms:
    - loss of carbon dioxide
- heading:
    en: Carbon monoxide
    es: Monóxido de carbono
  text:
    en: Exhaust can leak in through the heater, and the gas has no smell. Turn the heat off, open the vents and use oxygen if you have it.
    es: El escape puede filtrarse por la calefacción, y el gas no huele. Apaga la calefacción, abre la ventilación y usa oxígeno si tienes.
  source:
    doc: FAA-H-8083-25C
    locator: 17-12
    keyTerms:
    - colorless and odorless
