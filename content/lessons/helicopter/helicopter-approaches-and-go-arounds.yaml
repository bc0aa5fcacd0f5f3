title:
  en: Approaches and go-arounds
  es: Aproximaciones y motor y al aire
notes:
  - heading:
      en: Angle and closure
      es: Ángulo y acercamiento
    text:
      en: A normal approach descends at 7° to 12°. Collective holds the angle, and cyclic keeps the apparent closure at a brisk walk.
      es: Una aproximación normal desciende entre 7° y 12°. El colectivo mantiene el ángulo y el cíclico deja el acercamiento aparente a paso ligero.
    source:
      doc: FAA-H-8083-21B
      locator: '9-19'
      keyTerms:
        - collective controls the angle
        - brisk walk
  - heading:
      en: Steep approach
      es: Aproximación pronunciada
    text:
      en: Use about 13° to 15° to clear obstacles. Once you are slow, keep the descent under 300 fpm to stay out of vortex ring state.
      es: Usa unos 13° a 15° para librar obstáculos. A baja velocidad, desciende a menos de 300 fpm para evitar el anillo de vórtice.
    source:
      doc: FAA-H-8083-21B
      locator: '10-5'
      keyTerms:
        - steep approach
        - vortex ring state
  - heading:
      en: Shallow approach
      es: Aproximación tendida
    text:
      en: Without the power to hover, descend at 3° to 5° and keep translational lift until you touch down, aligned, on a smooth surface.
      es: Sin potencia para estacionario, desciende entre 3° y 5° y conserva la sustentación traslacional hasta tocar, alineado, una superficie lisa.
    source:
      doc: FAA-H-8083-21B
      locator: '10-6'
      keyTerms:
        - shallow approach and running landing
