title:
  en: Autorotations
  es: Autorrotaciones
notes:
  - heading:
      en: Lower the collective at once
      es: Baja el colectivo de inmediato
    text:
      en: When the engine quits in cruise, lower the collective, ease the cyclic aft and trim with pedal, all together. Air rising through the rotor then keeps it turning.
      es: Si el motor se detiene en crucero, baja el colectivo, lleva el cíclico atrás y compensa con pedal, todo a la vez. El aire que sube por el rotor lo mantiene girando.
    source:
      doc: FAA-H-8083-21B
      locator: '11-3'
      keyTerms:
        - down collective, aft cyclic
  - heading:
      en: Rpm and airspeed
      es: Rpm y velocidad
    text:
      en: Collective manages rotor rpm, and cyclic manages airspeed. The descent is slowest at a middle speed, often 50 to 60 knots.
      es: El colectivo regula las rpm y el cíclico la velocidad. El descenso es mínimo a una velocidad intermedia, a menudo de 50 a 60 nudos.
    source:
      doc: FAA-H-8083-21B
      locator: '11-2'
      keyTerms:
        - Use collective pitch control to manage rotor rpm
  - heading:
      en: Flare, level, cushion
      es: Flare, nivelar, amortiguar
    text:
      en: Flare to cut speed and sink, level the helicopter, then spend the rotor's stored energy with collective just before touchdown.
      es: Haz el flare para reducir velocidad y descenso, nivela y gasta la energía del rotor con el colectivo justo antes de tocar.
    source:
      doc: FAA-H-8083-21B
      locator: '11-4'
      keyTerms:
        - begin the flare
        - cushion
