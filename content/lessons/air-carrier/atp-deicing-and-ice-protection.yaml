title:
  en: Deicing and ice protection
  es: Deshielo y protección contra hielo
notes:
  - heading:
      en: A clean wing
      es: Un ala limpia
    text:
      en: Never take off with frost, ice or snow stuck to a critical surface. The FAA may authorize only frost under the wing at the fuel tanks.
      es: Nunca despegues con escarcha, hielo o nieve adheridos a una superficie crítica. La FAA solo puede autorizar escarcha bajo el ala junto a los tanques.
    source:
      doc: 14 CFR 121
      locator: '121.629'
      keyTerms: [adhering]
  - heading:
      en: Holdover time
      es: Tiempo de protección
    text:
      en: Holdover time estimates how long the fluid protects. It starts when the final application begins. Past it, check for contamination or deice again.
      es: El tiempo de protección estima cuánto protege el fluido. Empieza al iniciar la aplicación final. Vencido, revisa la contaminación o deshiela otra vez.
    source:
      doc: 14 CFR 121
      locator: '121.629'
      keyTerms: [Holdover time]
  - heading:
      en: Prevent or remove
      es: Prevenir o quitar
    text:
      en: Anti-icing equipment stops ice from forming. Deicing equipment, such as inflatable boots, removes ice that has formed.
      es: El equipo antihielo impide que se forme hielo. El de deshielo, como las botas inflables, quita el hielo ya formado.
    source:
      doc: FAA-H-8083-25C
      locator: '7-40'
      keyTerms: [Anti-icing equipment]
