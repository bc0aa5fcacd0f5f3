title:
  en: Terrain and obstacles
  es: Terreno y obstáculos
notes:
  - heading:
      en: Two heights
      es: Dos alturas
    text:
      en: The upper number is the top of the obstacle above sea level. The number in parentheses is its height above the ground. Guy wires can reach well out from a tower.
      es: El número superior es la cima del obstáculo sobre el nivel del mar. El número entre paréntesis es su altura sobre el suelo. Los cables de sujeción pueden extenderse lejos de la torre.
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '11'
      keyTerms:
        - parentheses
        - Guy wires
    figure:
      type: chart-symbol
      kind: obstacle
      labels:
        - '1460'
        - (410)
  - heading:
      en: Maximum elevation figure
      es: Cifra de elevación máxima
    text:
      en: 'Each quadrant shows a figure that covers its highest terrain or obstacle. Add two zeros: this one is 3,100 feet MSL.'
      es: 'Cada cuadrante muestra una cifra que cubre su terreno u obstáculo más alto. Agrega dos ceros: esta es 3,100 pies MSL.'
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '12'
      keyTerms:
        - Maximum Elevation Figure
    figure:
      type: chart-symbol
      kind: maximum-elevation
      labels:
        - '3'
        - '1'
  - heading:
      en: The shape of the land
      es: La forma del terreno
    text:
      en: Contour lines connect places of the same elevation, normally every 500 feet. The closer together they are, the steeper the ground.
      es: Las curvas de nivel unen lugares de igual elevación, normalmente cada 500 pies. Cuanto más juntas, más empinado es el terreno.
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '10'
      keyTerms:
        - Contour lines
        - steep slopes
