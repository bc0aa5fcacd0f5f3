title:
  en: Spins and spirals
  es: Barrenas y espirales
notes:
  - heading:
      en: Stall plus yaw
      es: Pérdida más guiñada
    text:
      en: A spin needs a stall and yaw at the same time. Prevent either one and you prevent the spin.
      es: Una barrena necesita pérdida y guiñada a la vez. Si evitas cualquiera de las dos, evitas la barrena.
    source:
      doc: FAA-H-8083-3C
      locator: '5-22'
      keyTerms:
        - critical AOA
        - yaw
  - heading:
      en: Recovery
      es: Recuperación
    text:
      en: 'Follow your handbook. Without one: power idle, ailerons neutral, full rudder against the rotation, elevator briskly forward. When rotation stops, neutralize the rudder and ease out of the dive.'
      es: 'Sigue tu manual. Si no lo indica: potencia en ralentí, alerones neutros, todo el timón contra el giro y elevador adelante con decisión. Al cesar el giro, centra el timón y sal suavemente del picado.'
    source:
      doc: FAA-H-8083-3C
      locator: '5-24'
      keyTerms:
        - full opposite rudder
        - ailerons to neutral
  - heading:
      en: A spiral is different
      es: La espiral es distinta
    text:
      en: In a spiral dive the wing is flying and speed builds fast. Close the throttle, unload, level the wings, and only then raise the nose.
      es: En una espiral el ala vuela y la velocidad crece rápido. Cierra el acelerador, descarga, nivela las alas y solo entonces sube la nariz.
    source:
      doc: FAA-H-8083-3C
      locator: '5-26'
      keyTerms:
        - spiral dive
        - no longer stalled
