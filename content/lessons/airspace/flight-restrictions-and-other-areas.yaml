title:
  en: TFRs and other areas
  es: TFR y otras áreas
notes:
  - heading:
      en: Check for TFRs
      es: Revisa las TFR
    text:
      en: Temporary flight restrictions protect disaster relief, public figures and space operations. They are issued by NOTAM, so check before each flight.
      es: 'Las restricciones temporales de vuelo protegen labores de rescate, figuras públicas y operaciones espaciales. Se emiten por NOTAM: revísalas antes de cada vuelo.'
    source:
      doc: AIM
      locator: '3-5-3'
      keyTerms: [temporary flight restrictions, NOTAM]
  - heading:
      en: Military training routes
      es: Rutas de entrenamiento militar
    text:
      en: Expect low aircraft at over 250 knots. A four-digit route stays at or below 1,500 feet AGL; a three-digit route has at least one higher segment.
      es: Espera aeronaves bajas a más de 250 nudos. Una ruta de cuatro dígitos se mantiene a 1,500 pies AGL o menos; una de tres tiene algún tramo más alto.
    source:
      doc: AIM
      locator: '3-5-2'
      keyTerms: [four number characters, three number characters]
    figure:
      type: chart-symbol
      kind: military-training-route
      labels: [IR206]
  - heading:
      en: Special flight rules areas
      es: Áreas con reglas especiales de vuelo
    text:
      en: Some places have their own air traffic rules. Find them in 14 CFR part 93 before you fly there.
      es: Algunos lugares tienen sus propias reglas de tránsito aéreo. Consúltalas en 14 CFR parte 93 antes de volar allí.
    source:
      doc: AIM
      locator: '3-5-7'
      keyTerms: [part 93]
