title:
  en: Part 135 VFR rules and equipment
  es: Reglas VFR y equipo de la Parte 135
notes:
  - heading:
      en: Keep the surface in sight
      es: Mantén la superficie a la vista
    text:
      en: Under VFR you need enough surface reference, or surface lights at night, to control the helicopter. Legal visibility alone is not enough.
      es: En VFR necesitas suficiente referencia de la superficie, o luces en ella de noche, para controlar el helicóptero. La visibilidad legal no basta.
    source:
      doc: 14 CFR 135
      locator: '135.207'
      keyTerms:
        - visual surface reference
  - heading:
      en: Beyond gliding distance
      es: Más allá de la distancia de planeo
    text:
      en: Beyond autorotational distance from shore, everyone wears a life preserver and the helicopter carries a 406 MHz ELT.
      es: Más allá de la distancia de autorrotación a la costa, todos llevan puesto el chaleco y el helicóptero lleva un ELT de 406 MHz.
    source:
      doc: 14 CFR 135
      locator: '135.168'
      keyTerms:
        - autorotational distance
        - must be worn
  - heading:
      en: Radio altimeter
      es: Radioaltímetro
    text:
      en: A Part 135 rotorcraft needs a working radio altimeter, unless its MEL or an FAA deviation says otherwise.
      es: Un giroavión de la Parte 135 necesita un radioaltímetro operativo, salvo que su MEL o una desviación de la FAA indiquen otra cosa.
    source:
      doc: 14 CFR 135
      locator: '135.160'
      keyTerms:
        - radio altimeter
