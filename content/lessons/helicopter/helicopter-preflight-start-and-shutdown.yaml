title:
  en: Preflight, start and shutdown
  es: Prevuelo, arranque y apagado
notes:
  - heading:
      en: Use the checklist
      es: Usa la lista de verificación
    text:
      en: The pilot in command decides whether the helicopter is airworthy. Inspect it with the manufacturer's checklist, plus items for any added equipment.
      es: El piloto al mando decide si el helicóptero está aeronavegable. Inspecciónalo con la lista del fabricante y los puntos del equipo añadido.
    source:
      doc: FAA-H-8083-21B
      locator: '8-2'
      keyTerms:
        - airworthy condition
        - checklist
  - heading:
      en: People and rotors
      es: Personas y rotores
    text:
      en: Passengers approach from the side, crouched and in your view, never from the rear. Long items are carried level and below the waist.
      es: Los pasajeros se acercan por el costado, agachados y a tu vista, nunca por detrás. Los objetos largos se llevan horizontales y bajo la cintura.
    source:
      doc: FAA-H-8083-21B
      locator: '8-4'
      keyTerms:
        - Stay away from the rear
        - below waist level
  - heading:
      en: After landing
      es: Después de aterrizar
    text:
      en: Keep passengers belted until the rotors stop. Follow the shutdown checklist, inspect the helicopter and write down anything wrong.
      es: Mantén a los pasajeros con cinturón hasta que paren los rotores. Sigue la lista de apagado, inspecciona el helicóptero y anota cualquier falla.
    source:
      doc: FAA-H-8083-21B
      locator: '8-6'
      keyTerms:
        - until the rotors have stopped
        - discrepancies
