title:
  en: Rotor lift and drag
  es: Sustentación y resistencia del rotor
notes:
  - heading:
      en: Pitch is not angle of attack
      es: El paso no es el ángulo de ataque
    text:
      en: Blade pitch is a mechanical angle that you set with the controls. Angle of attack also depends on the air flowing through the rotor.
      es: El paso de la pala es un ángulo mecánico que fijas con los mandos. El ángulo de ataque depende además del aire que atraviesa el rotor.
    source:
      doc: FAA-H-8083-21B
      locator: '2-12'
      keyTerms:
        - mechanical angle
        - induced flow
  - heading:
      en: Three kinds of drag
      es: Tres tipos de resistencia
    text:
      en: Induced drag dominates at low speed and parasite drag at high speed. Profile drag changes little. Their sum is lowest in between.
      es: La resistencia inducida domina a baja velocidad y la parásita a alta. La de perfil cambia poco. Su suma es mínima a una velocidad intermedia.
    source:
      doc: FAA-H-8083-21B
      locator: '2-7'
      keyTerms:
        - total drag curve
    figure:
      type: drag-curve
      marked: total
  - heading:
      en: RPM holds the blades out
      es: Las rpm mantienen extendidas las palas
    text:
      en: Centrifugal force pulls the blades outward while lift bends them up into a cone. With too little rpm the cone keeps growing.
      es: La fuerza centrífuga tira de las palas hacia afuera y la sustentación las eleva en un cono. Con muy pocas rpm, el cono sigue creciendo.
    source:
      doc: FAA-H-8083-21B
      locator: '2-16'
      keyTerms:
        - centrifugal force
        - coning angle
