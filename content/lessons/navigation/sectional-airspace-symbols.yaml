title:
  en: Airspace on the chart
  es: El espacio aéreo en la carta
notes:
  - heading:
      en: Solid lines
      es: Líneas continuas
    text:
      en: Class B is blue and Class C is magenta. Each sector shows ceiling over floor in hundreds of feet MSL, and SFC means the surface.
      es: La Clase B es azul y la Clase C es magenta. Cada sector muestra techo sobre piso en cientos de pies MSL, y SFC significa la superficie.
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '16'
      keyTerms:
        - Class B
        - last two zeros
    figure:
      type: chart-symbol
      kind: class-c
      labels:
        - '48'
        - '21'
  - heading:
      en: Dashes and shading
      es: Trazos y sombreado
    text:
      en: A dashed magenta line brings Class E down to the surface. Magenta shading starts it at 700 feet AGL. Elsewhere it usually starts at 1,200 feet AGL.
      es: Una línea magenta discontinua baja la Clase E hasta la superficie. El sombreado magenta la inicia a 700 pies AGL. En otros lugares suele empezar a 1,200 pies AGL.
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '17'
      keyTerms:
        - magenta dashed line
        - magenta vignette
    figure:
      type: chart-symbol
      kind: class-e-700
  - heading:
      en: Military routes
      es: Rutas militares
    text:
      en: Routes marked IR or VR carry military training flights. Four digits mean the whole route stays at or below 1,500 feet AGL. With fewer digits, some part is higher.
      es: Las rutas IR o VR son de entrenamiento militar. Cuatro dígitos indican que toda la ruta queda a 1,500 pies AGL o menos. Con menos dígitos, algún tramo es más alto.
    source:
      doc: Aeronautical Chart Users Guide 2026-01-22
      locator: '18'
      keyTerms:
        - Military Training Routes
        - four-digit
