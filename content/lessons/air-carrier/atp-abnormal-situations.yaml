title:
  en: Decompression, fire and flap failures
  es: Descompresión, fuego y fallas de flaps
notes:
  - heading:
      en: Decompression
      es: Descompresión
    text:
      en: The main danger of a decompression is hypoxia. Get your oxygen mask on at once, before you can lose consciousness.
      es: El principal peligro de una descompresión es la hipoxia. Ponte la máscara de oxígeno de inmediato, antes de perder el conocimiento.
    source:
      doc: FAA-H-8083-25C
      locator: '7-37'
      keyTerms: [hypoxia]
  - heading:
      en: Emergency descent
      es: Descenso de emergencia
    text:
      en: For a fire or lost cabin pressure, descend as fast as the airplane's limits allow, in the configuration that its manufacturer gives.
      es: Ante un incendio o pérdida de presión, desciende tan rápido como permitan los límites del avión, en la configuración que indique su fabricante.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms: [Emergency Descents]
  - heading:
      en: Without flaps
      es: Sin flaps
    text:
      en: Expect a nose-high approach, a long float and much more runway. Do not overflare, or the tail may strike.
      es: Espera una aproximación con nariz alta, mucha flotación y mucha más pista. No redondees de más, o la cola puede golpear.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms: [no-flap]
