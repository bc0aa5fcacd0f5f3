title:
  en: Flying over people
  es: Vuelo sobre personas
notes:
  - heading:
      en: The basic rule
      es: La regla básica
    text:
      en: Do not fly over anyone who is neither crew nor under protective cover, unless you meet one of four categories.
      es: No vueles sobre quien no sea del equipo ni esté bajo cubierta protectora, salvo que cumplas una de cuatro categorías.
    source:
      doc: 14 CFR 107
      locator: '107.39'
      keyTerms:
        - directly participating
  - heading:
      en: Category 1
      es: Categoría 1
    text:
      en: The aircraft weighs 0.55 pounds or less, with everything attached, and has no exposed rotating parts that could cut skin.
      es: La aeronave pesa 0.55 libras o menos, con todo lo que lleva, y no tiene partes giratorias expuestas que corten la piel.
    source:
      doc: 14 CFR 107
      locator: '107.110'
      keyTerms:
        - 0.55 pounds or less
  - heading:
      en: Category 3
      es: Categoría 3
    text:
      en: Never fly over open-air assemblies. Sustained flight over other people needs a restricted site where everyone has been told.
      es: Nunca vueles sobre concentraciones al aire libre. El vuelo sostenido sobre otras personas requiere un sitio restringido donde todos estén avisados.
    source:
      doc: 14 CFR 107
      locator: '107.125'
      keyTerms:
        - open-air assemblies
        - restricted-access site
