title:
  en: Engine failure and forced landings
  es: Falla de motor y aterrizajes forzosos
notes:
  - heading:
      en: Best glide first
      es: Primero el mejor planeo
    text:
      en: When the engine quits, set best glide speed and trim for it. Choose a field early and plan a pattern to it.
      es: Si el motor se detiene, establece la velocidad de mejor planeo y compensa. Elige pronto un campo y planea un circuito hacia él.
    source:
      doc: FAA-H-8083-3C
      locator: '9-28'
      keyTerms:
        - best glide speed
  - heading:
      en: Never stretch a glide
      es: Nunca estires el planeo
    text:
      en: Any speed above or below best glide shortens your reach in still air. Pulling the nose up only makes you land shorter, or stalls the wing.
      es: En aire en calma, cualquier velocidad mayor o menor que la de mejor planeo acorta tu alcance. Subir la nariz solo te deja más corto o provoca una pérdida.
    source:
      doc: FAA-H-8083-3C
      locator: '3-21'
      keyTerms:
        - best glide airspeed
        - stretch
    figure:
      type: drag-curve
      marked: minimum
  - heading:
      en: Save the people
      es: Salva a las personas
    text:
      en: Touch down under control at the lowest safe speed. Let the wings and gear absorb the impact so that the cabin stays intact.
      es: Toca tierra con control y a la menor velocidad segura. Deja que las alas y el tren absorban el impacto para que la cabina quede intacta.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms:
        - lowest possible controllable airspeed
        - dispensable structure
