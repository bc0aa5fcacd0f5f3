title:
  en: Teaching basic instrument flight
  es: Enseñar vuelo básico por instrumentos
notes:
  - heading:
      en: Small and prompt
      es: Pequeñas y a tiempo
    text:
      en: Teach learners to expect deviations but not to accept them. Corrections should be prompt, small and smooth.
      es: Enseña a esperar desviaciones, pero no a aceptarlas. Las correcciones deben ser prontas, pequeñas y suaves.
    source:
      doc: FAA-H-8083-15B
      locator: '7-12'
      keyTerms: [Acceptance of deviations]
  - heading:
      en: One change at a time
      es: Un cambio a la vez
    text:
      en: After a change of pitch or power, speed up the cross-check and hold the new attitude until its effect is clear.
      es: Tras cambiar cabeceo o potencia, acelera la verificación cruzada y mantén la nueva actitud hasta ver su efecto.
    source:
      doc: FAA-H-8083-15B
      locator: '7-17'
      keyTerms: [validated]
  - heading:
      en: Nose low and fast
      es: Nariz abajo y rápido
    text:
      en: 'From a spiral dive: power to idle, unload, roll level, then ease the nose up. Pulling while rolling can overload the airframe.'
      es: 'Para salir de un picado en espiral: ralentí, descargar, nivelar alas y luego subir la nariz con suavidad. Tirar mientras se alabea puede sobrecargar la estructura.'
    source:
      doc: FAA-H-8083-3C
      locator: '5-26'
      keyTerms: [Spiral Dive]
    figure:
      type: attitude-indicator
      pitchDeg: -20
      bankDeg: 50
