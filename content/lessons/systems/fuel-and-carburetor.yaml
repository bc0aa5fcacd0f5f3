title:
  en: Fuel and the carburetor
  es: Combustible y carburador
notes:
  - heading:
      en: Ice on a warm day
      es: Hielo en un día cálido
    text:
      en: Evaporating fuel and falling pressure chill the carburetor. Ice is most likely below 70 °F with humidity above 80 percent, but it can form at 100 °F.
      es: La evaporación del combustible y la caída de presión enfrían el carburador. El hielo es más probable bajo 70 °F con humedad mayor del 80 por ciento, pero puede formarse a 100 °F.
    source:
      doc: FAA-H-8083-25C
      locator: "7-9"
      keyTerms: [Carburetor ice]
  - heading:
      en: Use full heat and wait
      es: Aplica calefacción total y espera
    text:
      en: If you suspect ice, apply full carburetor heat. Power falls and the engine may run rough before it recovers, so leave the heat on.
      es: "Si sospechas hielo, aplica calefacción total al carburador. La potencia baja y el motor puede vibrar antes de recuperarse: déjala puesta."
    source:
      doc: FAA-H-8083-25C
      locator: "7-10"
      keyTerms: [full carburetor heat]
  - heading:
      en: Check your fuel
      es: Revisa tu combustible
    text:
      en: 100LL is blue; jet fuel is clear or straw colored. Drain every sump until no water shows, and never use a lower grade than specified.
      es: El 100LL es azul; el combustible de turbina es incoloro o pajizo. Drena cada sumidero hasta que no salga agua y nunca uses un grado inferior al indicado.
    source:
      doc: FAA-H-8083-25C
      locator: "7-27"
      keyTerms: [100LL, water]
