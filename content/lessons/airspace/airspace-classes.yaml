title:
  en: Classes of airspace
  es: Clases de espacio aéreo
notes:
  - heading:
      en: Controlled or not
      es: Controlado o no
    text:
      en: Classes A, B, C, D and E are controlled airspace, where air traffic control service is provided. What is left is Class G.
      es: Las clases A, B, C, D y E son espacio aéreo controlado, donde se presta servicio de control de tránsito aéreo. El resto es Clase G.
    source:
      doc: AIM
      locator: '3-2-1'
      keyTerms: [Controlled Airspace]
    figure:
      type: airspace-profile
      marked: G
  - heading:
      en: Layers around busy airports
      es: Capas en aeropuertos con mucho tráfico
    text:
      en: A typical Class C has a 5 NM core from the surface and a 10 NM shelf starting at 1,200 feet or higher. Both end 4,000 feet above the airport.
      es: Una Clase C típica tiene un núcleo de 5 NM desde la superficie y un anillo de 10 NM desde 1,200 pies o más. Ambos terminan a 4,000 pies sobre el aeropuerto.
    source:
      doc: AIM
      locator: '3-2-4'
      keyTerms: [core surface area, shelf area]
    figure:
      type: airspace-profile
      marked: C
  - heading:
      en: Where Class E begins
      es: Dónde empieza la Clase E
    text:
      en: Soft magenta shading on a sectional puts the floor of Class E at 700 feet AGL, and blue shading at 1,200. At some airports it reaches the surface.
      es: En una carta seccional, el sombreado magenta sitúa la base de la Clase E a 700 pies AGL, y el azul, a 1,200. En algunos aeropuertos llega a la superficie.
    source:
      doc: AIM
      locator: '3-2-6'
      keyTerms: [magenta vignette, blue vignette]
    figure:
      type: chart-symbol
      kind: class-e-700
