title:
  en: Forces in a hover
  es: Fuerzas en vuelo estacionario
notes:
  - heading:
      en: Torque turns the fuselage
      es: El torque gira el fuselaje
    text:
      en: The engine turns the rotor one way, so the fuselage tries to turn the other. More power means more torque and more tail rotor thrust.
      es: El motor gira el rotor en un sentido y el fuselaje tiende a girar al contrario. Más potencia implica más torque y más empuje del rotor de cola.
    source:
      doc: FAA-H-8083-21B
      locator: '2-14'
      keyTerms:
        - Third Law
        - antitorque rotor
  - heading:
      en: The tail rotor pushes sideways
      es: El rotor de cola empuja de lado
    text:
      en: With a counterclockwise rotor, tail rotor thrust drifts you right. Tilting the disk left stops this translating tendency, so you hover left skid low.
      es: Con rotor antihorario, el rotor de cola te desplaza a la derecha. Inclinar el disco a la izquierda lo corrige y el patín izquierdo queda más bajo.
    source:
      doc: FAA-H-8083-21B
      locator: '2-15'
      keyTerms:
        - translating tendency
        - left skid low
  - heading:
      en: Ground effect
      es: Efecto suelo
    text:
      en: Within about one rotor diameter of the surface, the ground slows the downwash and you need less power. Smooth, hard ground helps most.
      es: A menos de un diámetro de rotor de la superficie, el suelo frena el flujo descendente y necesitas menos potencia. Un suelo liso y duro ayuda más.
    source:
      doc: FAA-H-8083-21B
      locator: '2-11'
      keyTerms:
        - one rotor diameter
        - smooth hard surfaces
