title:
  en: Wind and low-level hazards
  es: Viento y peligros a baja altura
notes:
  - heading:
      en: Obstacles stir the wind
      es: Los obstáculos agitan el viento
    text:
      en: Buildings, trees and terrain turn steady wind into gusts. The lee side of a ridge adds downdrafts.
      es: Edificios, árboles y terreno convierten el viento constante en ráfagas. El sotavento de una cresta añade descendentes.
    source:
      doc: AC 107-2A
      locator: B-2
      keyTerms:
        - break up the flow of the wind
  - heading:
      en: Uneven heating
      es: Calentamiento desigual
    text:
      en: Bare ground heats the air more than water or vegetation does, which creates bumpy rising and sinking currents.
      es: El suelo desnudo calienta el aire más que el agua o la vegetación y crea corrientes turbulentas que suben y bajan.
    source:
      doc: AC 107-2A
      locator: B-2
      keyTerms:
        - convective currents
  - heading:
      en: Exhaust plumes
      es: Columnas de escape
    text:
      en: Stacks and cooling towers release rising gas that can be turbulent even when you cannot see it.
      es: Chimeneas y torres de enfriamiento liberan gas ascendente que puede ser turbulento aunque no se vea.
    source:
      doc: AIM
      locator: '7-6-16'
      keyTerms:
        - Exhaust plumes
