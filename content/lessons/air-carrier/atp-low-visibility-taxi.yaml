title:
  en: Surface operations
  es: Operaciones en superficie
notes:
  - heading:
      en: Low visibility
      es: Baja visibilidad
    text:
      en: Below RVR 1,200, airports use a low-visibility taxi plan. The tower may not see you, so speak up at the first doubt about your position.
      es: Bajo RVR 1,200, los aeropuertos usan un plan de rodaje con baja visibilidad. La torre puede no verte, así que avisa ante la primera duda sobre tu posición.
    source:
      doc: AIM
      locator: '4-3-19'
      keyTerms: ['1,200 feet']
  - heading:
      en: Red means stop
      es: Rojo significa alto
    text:
      en: Never cross a lit red stop bar, even with a clearance. Yellow guard lights mark a runway ahead, and green lights mark the taxiway centerline.
      es: Nunca cruces una barra de parada roja encendida, ni con autorización. Las luces amarillas de protección anuncian una pista, y las verdes marcan el eje de la calle.
    source:
      doc: AIM
      locator: '2-1-10'
      keyTerms: [Stop Bar Lights]
  - heading:
      en: Runway crossings
      es: Cruces de pista
    text:
      en: Every runway crossing needs an explicit clearance. Read back runway assignments, clearances onto a runway and all hold short instructions.
      es: Cada cruce de pista exige autorización explícita. Repite las asignaciones de pista, las autorizaciones de ingreso y toda instrucción de mantener fuera.
    source:
      doc: AIM
      locator: '4-3-18'
      keyTerms: [explicit clearance]
    figure:
      type: runway-marking
      kind: holding-position-solid-side
