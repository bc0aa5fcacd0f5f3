title:
  en: Rotors and drive train
  es: Rotores y transmisión
notes:
  - heading:
      en: Three rotor systems
      es: Tres sistemas de rotor
    text:
      en: Rotors are classed by how the blades move at the hub. A semirigid rotor usually has two blades that flap together like a seesaw.
      es: Los rotores se clasifican por cómo se mueven las palas en el cubo. Uno semirrígido suele tener dos palas que aletean juntas como un balancín.
    source:
      doc: FAA-H-8083-21B
      locator: '4-2'
      keyTerms:
        - semirigid, rigid, or fully articulated
  - heading:
      en: Freewheeling unit
      es: Rueda libre
    text:
      en: A one-way clutch releases the engine whenever it turns slower than the rotor drive. Both rotors then keep turning in autorotation.
      es: Un embrague unidireccional libera el motor cuando gira más lento que la transmisión. Así ambos rotores siguen girando en autorrotación.
    source:
      doc: FAA-H-8083-21B
      locator: '4-7'
      keyTerms:
        - freewheeling unit
        - sprag clutch
  - heading:
      en: Two needles
      es: Dos agujas
    text:
      en: Engine and rotor needles stay together in powered flight. They split when the engine stops driving. Rotor rpm matters most.
      es: Las agujas de motor y rotor van juntas en vuelo con potencia. Se separan si el motor deja de impulsar. Las rpm del rotor son lo más importante.
    source:
      doc: FAA-H-8083-21B
      locator: '4-11'
      keyTerms:
        - dual-needle tachometer
        - split
