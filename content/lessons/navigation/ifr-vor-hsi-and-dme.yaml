title:
  en: VOR, HSI and DME
  es: VOR, HSI y DME
notes:
  - heading:
      en: Reading the needle
      es: Lectura de la aguja
    text:
      en: Each dot is 2° off the selected course. The flag says whether that course leads to or from the station, whatever your heading.
      es: Cada punto son 2° fuera del curso seleccionado. La bandera indica si ese curso lleva hacia la estación o desde ella, sin importar tu rumbo.
    source:
      doc: FAA-H-8083-15B
      locator: '9-10'
      keyTerms:
        - each dot
        - TO/FROM
  - heading:
      en: The HSI
      es: El HSI
    text:
      en: An HSI puts the course on a compass card, so you see your position as if from above. Turn toward the bar to intercept.
      es: El HSI pone el curso sobre una rosa de rumbos y ves tu posición como desde arriba. Vira hacia la barra para interceptar.
    source:
      doc: FAA-H-8083-15B
      locator: '5-23'
      keyTerms:
        - course deviation bar
    figure:
      type: hsi
      headingDeg: 360
      courseDeg: 30
      deflectionDots: 2
      flag: to
  - heading:
      en: Slant range
      es: Distancia oblicua
    text:
      en: DME measures the straight line to the station. The error is negligible beyond 1 mile for each 1,000 feet of height.
      es: El DME mide la línea recta a la estación. El error es despreciable a más de 1 milla por cada 1,000 pies de altura.
    source:
      doc: FAA-H-8083-15B
      locator: '9-19'
      keyTerms:
        - Slant range error
