title:
  en: Weight and balance
  es: Peso y balance
notes:
  - heading:
      en: The fuselage hangs from the rotor
      es: El fuselaje cuelga del rotor
    text:
      en: A forward CG hangs the nose low, and an aft CG hangs the tail low. Outside the limits you can run out of cyclic.
      es: Con CG adelantado la nariz cuelga baja; con CG atrasado, la cola. Fuera de límites puedes quedarte sin cíclico.
    source:
      doc: FAA-H-8083-21B
      locator: '6-2'
      keyTerms:
        - pendulum
        - insufficient control travel
  - heading:
      en: Check the landing too
      es: Revisa también el aterrizaje
    text:
      en: Fuel burn moves the CG away from the tank. Work out the CG for both takeoff and landing.
      es: Al consumir combustible, el CG se aleja del tanque. Calcula el CG de despegue y el de aterrizaje.
    source:
      doc: FAA-H-8083-1B
      locator: '8-2'
      keyTerms:
        - both takeoff and landing weights
  - heading:
      en: Lateral balance
      es: Balance lateral
    text:
      en: 'Lateral arms are measured from the centerline: positive to the right and negative to the left.'
      es: 'Los brazos laterales se miden desde la línea central: positivos a la derecha y negativos a la izquierda.'
    source:
      doc: FAA-H-8083-1B
      locator: '8-3'
      keyTerms:
        - butt line zero
        - right of BL 0
