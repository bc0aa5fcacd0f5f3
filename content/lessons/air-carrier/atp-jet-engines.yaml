title:
  en: Jet engines
  es: Motores a reacción
notes:
  - heading:
      en: The turbofan
      es: El turbofán
    text:
      en: A turbofan sends part of its air around the core. That cooler bypass air adds thrust, above all at low speed and altitude.
      es: Un turbofán envía parte del aire alrededor del núcleo. Ese aire de derivación, más frío, añade empuje, sobre todo a baja velocidad y altitud.
    source:
      doc: FAA-H-8083-3C
      locator: '16-1'
      keyTerms: [bypass ratio]
  - heading:
      en: Spool-up
      es: Aceleración del motor
    text:
      en: Most thrust comes from the top of the rpm range, and going from idle to full power can take 10 seconds. Ask for thrust early.
      es: La mayor parte del empuje se obtiene a rpm altas, y pasar de ralentí a plena potencia puede tardar 10 segundos. Pide empuje con anticipación.
    source:
      doc: FAA-H-8083-3C
      locator: '16-3'
      keyTerms: [10 seconds]
  - heading:
      en: Compressor stall
      es: Pérdida del compresor
    text:
      en: Bangs, fluctuating rpm and rising exhaust temperature signal a compressor stall. Reduce power and angle of attack, and gain airspeed.
      es: Estallidos, rpm fluctuantes y temperatura de escape en aumento indican pérdida del compresor. Reduce potencia y ángulo de ataque, y gana velocidad.
    source:
      doc: FAA-H-8083-25C
      locator: '7-24'
      keyTerms: [Compressor stalls]
