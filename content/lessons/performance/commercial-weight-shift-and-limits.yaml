title:
  en: Shifting weight and load limits
  es: Mover peso y límites de carga
notes:
  - heading:
      en: Moving a load
      es: Mover una carga
    text:
      en: The CG moves by the weight shifted, times the distance moved, divided by the total weight.
      es: El CG se desplaza el peso movido por la distancia recorrida, dividido entre el peso total.
    source:
      doc: FAA-H-8083-25C
      locator: '10-11'
      keyTerms: [Weight shifted]
  - heading:
      en: Adding or removing
      es: Añadir o quitar
    text:
      en: Multiply the weight by its distance from the old CG, and divide by the new total weight. Then reason out the direction.
      es: Multiplica el peso por su distancia al CG anterior y divide entre el nuevo peso total. Luego deduce el sentido.
    source:
      doc: FAA-H-8083-25C
      locator: '10-11'
      keyTerms: [New total weight]
  - heading:
      en: More than one limit
      es: Más de un límite
    text:
      en: Larger airplanes have zero fuel, ramp and landing weight limits too. A load must meet all of them.
      es: Los aviones mayores también tienen límites de peso sin combustible, de rampa y de aterrizaje. La carga debe cumplirlos todos.
    source:
      doc: FAA-H-8083-25C
      locator: '10-10'
      keyTerms: [zero fuel weight]
