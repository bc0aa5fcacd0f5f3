title:
  en: Airports on the chart
  es: Aeropuertos en la carta
notes:
  - heading:
      en: Color and shape
      es: Color y forma
    text:
      en: Blue airports have a control tower. Magenta airports do not.
      es: Los aeropuertos azules tienen torre de control. Los magenta no.
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '15'
      keyTerms:
        - shown in blue
        - magenta
    figure:
      type: chart-symbol
      kind: towered-airport
  - heading:
      en: The data block
      es: El bloque de datos
    text:
      en: The last line gives elevation in feet, lighting, the longest runway in hundreds of feet, and a frequency. This field is at 840 feet and has a 5,200-foot runway. A circled C follows the CTAF.
      es: La última línea da la elevación en pies, la iluminación, la pista más larga en cientos de pies y una frecuencia. Este campo está a 840 pies y tiene una pista de 5,200 pies. Una C en un círculo sigue a la CTAF.
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '15'
      keyTerms:
        - Elevation in feet
        - hundreds of feet
    figure:
      type: coded-text
      lines:
        - AWOS-3 119.275
        - 840 L 52 122.8
  - heading:
      en: The full story
      es: La información completa
    text:
      en: The Chart Supplement adds runway details, frequencies, services and remarks. NOTAMs tell you what has changed since it was published.
      es: El Chart Supplement añade detalles de pistas, frecuencias, servicios y observaciones. Los NOTAM indican qué cambió desde su publicación.
    source:
      doc: FAA-H-8083-25C
      locator: '16-17'
      keyTerms:
        - Chart Supplement
        - NOTAMs
