title:
  en: Approaches and go-arounds
  es: Aproximaciones y motor y al aire
notes:
  - heading:
      en: Two gates
      es: Dos puntos de control
    text:
      en: Be configured and on profile by 1,000 feet, and from target speed to 10 knots above it by 500. If not stable at 500 feet, go around.
      es: Debes estar configurado y en perfil a 1,000 pies, y entre la velocidad objetivo y 10 nudos más a 500. Si no estás estable a 500 pies, haz motor y al aire.
    source:
      doc: FAA-H-8083-3C
      locator: '16-21'
      keyTerms: [Stabilized Approach]
  - heading:
      en: Fly it on
      es: Vuela hasta la pista
    text:
      en: Flare a jet only 1° to 3° and touch down on target. Holding it off uses runway and risks a tail strike.
      es: Redondea un jet solo 1° a 3° y toca en el punto previsto. Retenerlo consume pista y arriesga un golpe de cola.
    source:
      doc: FAA-H-8083-3C
      locator: '16-23'
      keyTerms: [firm landing]
  - heading:
      en: Going around
      es: Motor y al aire
    text:
      en: Power, attitude, then configuration. A go-around is a normal maneuver, dangerous only when delayed or flown badly.
      es: Potencia, actitud y luego configuración. Es una maniobra normal, peligrosa solo si se demora o se ejecuta mal.
    source:
      doc: FAA-H-8083-3C
      locator: '9-10'
      keyTerms: [three cardinal principles]
