title:
  en: Point-in-space approaches and IFR emergencies
  es: Aproximaciones a un punto en el espacio y emergencias IFR
notes:
  - heading:
      en: Proceed visually
      es: Proceed visually
    text:
      en: This note means that you must see the landing area by the missed approach point and keep it in sight.
      es: Esta nota significa que debes ver el área de aterrizaje a más tardar en el punto de frustrada y mantenerla a la vista.
    source:
      doc: AIM
      locator: '10-1-3'
      keyTerms:
        - Proceed Visually
        - visual contact with the landing area
  - heading:
      en: Proceed VFR
      es: Proceed VFR
    text:
      en: You need not see the heliport, but you need VFR weather from the missed approach point on. Avoiding obstacles is up to you.
      es: No necesitas ver el helipuerto, pero sí condiciones VFR desde el punto de frustrada. Evitar los obstáculos te corresponde a ti.
    source:
      doc: AIM
      locator: '10-1-3'
      keyTerms:
        - Visual contact with the landing site is not required
  - heading:
      en: Fly first
      es: Primero vuela
    text:
      en: In any emergency, control the helicopter, do the memory items and the checklist, and then tell ATC.
      es: En toda emergencia, controla el helicóptero, cumple los puntos de memoria y la lista, y después avisa al ATC.
    source:
      doc: FAA-H-8083-15B
      locator: '8-16'
      keyTerms:
        - first fly the aircraft
