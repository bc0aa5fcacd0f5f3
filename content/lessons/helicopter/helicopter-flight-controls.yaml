title:
  en: Cyclic, collective and pedals
  es: Cíclico, colectivo y pedales
notes:
  - heading:
      en: Collective and throttle
      es: Colectivo y acelerador
    text:
      en: The collective changes the pitch of every blade together and mainly sets manifold pressure. The throttle mainly sets rpm. Each also affects the other.
      es: El colectivo cambia a la vez el paso de todas las palas y regula sobre todo la presión de admisión. El acelerador regula sobre todo las rpm. Cada uno influye en lo otro.
    source:
      doc: FAA-H-8083-21B
      locator: '3-2'
      keyTerms:
        - primary control for manifold pressure
  - heading:
      en: Cyclic
      es: Cíclico
    text:
      en: The disk tilts the way you move the cyclic, and the helicopter follows it.
      es: El disco se inclina hacia donde mueves el cíclico y el helicóptero lo sigue.
    source:
      doc: FAA-H-8083-21B
      locator: '3-3'
      keyTerms:
        - tilts in the same direction
  - heading:
      en: Pedals
      es: Pedales
    text:
      en: The pedals change tail rotor pitch. They set heading in a hover and keep the fuselage in trim in forward flight.
      es: Los pedales cambian el paso del rotor de cola. Fijan el rumbo en estacionario y alinean el fuselaje en vuelo de avance.
    source:
      doc: FAA-H-8083-21B
      locator: '3-4'
      keyTerms:
        - longitudinal trim
        - heading
