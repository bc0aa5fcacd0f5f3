title:
  en: Lost links and battery fires
  es: Pérdida de enlace e incendios de batería
notes:
  - heading:
      en: Plan for losing control
      es: Prevé la pérdida de control
    text:
      en: Choose your site and settings so that a loss of control, for any reason, would not unduly endanger people, aircraft or property.
      es: Elige el sitio y los ajustes de modo que una pérdida de control, por cualquier causa, no ponga en peligro indebido a personas, aeronaves o bienes.
    source:
      doc: 14 CFR 107
      locator: '107.19'
      keyTerms:
        - loss of control
  - heading:
      en: Radio links
      es: Enlaces de radio
    text:
      en: Most drones use the 2.4 and 5.8 GHz bands. Wi-Fi shares them, and obstacles block them.
      es: La mayoría de los drones usa las bandas de 2.4 y 5.8 GHz. El Wi-Fi las comparte y los obstáculos las bloquean.
    source:
      doc: AC 107-2A
      locator: B-3
      keyTerms:
        - 2.4 GHz
        - line of sight
  - heading:
      en: Lithium batteries
      es: Baterías de litio
    text:
      en: Short circuits, improper charging, heat and crash damage can all start a battery fire.
      es: Los cortocircuitos, la carga incorrecta, el calor y los golpes pueden incendiar una batería.
    source:
      doc: AC 107-2A
      locator: B-3
      keyTerms:
        - Lithium-based batteries
