title:
  en: Helicopters at night
  es: Helicópteros de noche
notes:
  - heading:
      en: Light matters as much as visibility
      es: La luz importa tanto como la visibilidad
    text:
      en: Legal VFR can still be too dark to see terrain. You need a bright moon under a mostly clear sky, or good lighting on the surface.
      es: Un VFR legal puede ser demasiado oscuro para ver el terreno. Necesitas luna brillante con cielo casi despejado o buena iluminación en la superficie.
    source:
      doc: AIM
      locator: '10-2-2'
      keyTerms:
        - high lighting conditions
        - Low lighting
  - heading:
      en: Climb first
      es: Primero asciende
    text:
      en: A night takeoff favors height over speed, to clear what you cannot see. Back up the first 500 feet with the instruments.
      es: El despegue nocturno prioriza la altura sobre la velocidad, para librar lo que no ves. Apóyate en los instrumentos en los primeros 500 pies.
    source:
      doc: FAA-H-8083-21B
      locator: '12-8'
      keyTerms:
        - altitude over airspeed
        - first 500 feet
  - heading:
      en: Approach steeper
      es: Aproxímate con más ángulo
    text:
      en: Pilots tend to come in low and slow at night. Fly a steeper path and keep checking your airspeed.
      es: De noche se tiende a llegar bajo y lento. Vuela con más ángulo y vigila la velocidad.
    source:
      doc: FAA-H-8083-21B
      locator: '12-9'
      keyTerms:
        - steeper approaches at night
        - airspeed indicator
