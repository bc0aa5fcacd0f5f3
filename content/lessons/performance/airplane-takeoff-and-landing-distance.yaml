title:
  en: Takeoff and landing distance
  es: Distancias de despegue y aterrizaje
notes:
  - heading:
      en: Read the conditions
      es: Lee las condiciones
    text:
      en: Each chart assumes a configuration and a runway, and its notes adjust for anything else. Read them first, and check whether you need ground roll or distance over an obstacle.
      es: Cada tabla supone una configuración y una pista, y sus notas ajustan lo demás. Léelas primero y comprueba si necesitas la carrera en tierra o la distancia sobre un obstáculo.
    source:
      doc: FAA-H-8083-25C
      locator: '11-19'
      keyTerms:
        - certain conditions
        - notes
  - heading:
      en: Small changes, big distances
      es: Cambios pequeños, distancias grandes
    text:
      en: Ten percent more weight adds at least 21 percent to takeoff distance. A tailwind of a tenth of your liftoff speed adds about as much.
      es: Un diez por ciento más de peso añade al menos 21 por ciento a la distancia de despegue. Un viento de cola de un décimo de la velocidad de despegue añade casi lo mismo.
    source:
      doc: FAA-H-8083-25C
      locator: '11-15'
      keyTerms:
        - 21 percent
        - tailwind
  - heading:
      en: Slope and water
      es: Pendiente y agua
    text:
      en: Uphill lengthens a takeoff and shortens a landing. Water weakens braking, and hydroplaning can remove it entirely.
      es: La pendiente ascendente alarga el despegue y acorta el aterrizaje. El agua reduce el frenado, y el hidroplaneo puede anularlo.
    source:
      doc: FAA-H-8083-25C
      locator: '11-13'
      keyTerms:
        - upsloping runway
        - hydroplaning
