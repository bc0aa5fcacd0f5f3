title:
  en: Slopes, rollover and ground resonance
  es: Pendientes, vuelco y resonancia en tierra
notes:
  - heading:
      en: Landing on a slope
      es: Aterrizar en pendiente
    text:
      en: Land across the slope. When the upslope skid touches, hold cyclic toward the hill and lower the other skid gently. Never swing the tail uphill.
      es: Aterriza de lado a la pendiente. Al tocar el patín de arriba, lleva el cíclico hacia la ladera y baja el otro con suavidad. Nunca gires la cola cuesta arriba.
    source:
      doc: FAA-H-8083-21B
      locator: '10-8'
      keyTerms:
        - across the slope
        - upslope skid
  - heading:
      en: Dynamic rollover
      es: Vuelco dinámico
    text:
      en: 'If a skid becomes a pivot, rotor thrust can pull the helicopter over. Cyclic alone cannot stop it: lower the collective.'
      es: 'Si un patín actúa como pivote, el empuje del rotor puede volcar el helicóptero. El cíclico solo no lo detiene: baja el colectivo.'
    source:
      doc: FAA-H-8083-21B
      locator: '11-11'
      keyTerms:
        - pivot point
        - critical rollover angle
  - heading:
      en: Ground resonance
      es: Resonancia en tierra
    text:
      en: A jolt can bunch the blades of an articulated rotor and start a destructive shaking. With normal rpm, lift off. With low rpm, close the throttle and lower the collective.
      es: Un golpe puede desfasar las palas de un rotor articulado e iniciar una sacudida destructiva. Con rpm normales, despega. Con rpm bajas, cierra el acelerador y baja el colectivo.
    source:
      doc: FAA-H-8083-21B
      locator: '11-11'
      keyTerms:
        - ground resonance
        - drag hinge
