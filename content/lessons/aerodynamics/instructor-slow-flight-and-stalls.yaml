title:
  en: Teaching slow flight and stalls
  es: Enseñar vuelo lento y pérdidas
notes:
  - heading:
      en: Slow flight
      es: Vuelo lento
    text:
      en: Fly about 5 to 10 knots above the stall, without the warning. The learner comes to know the feel, sound and sluggish controls.
      es: Vuela unos 5 a 10 nudos sobre la pérdida, sin la alarma. El alumno llega a conocer la sensación, el sonido y los mandos lentos.
    source:
      doc: FAA-H-8083-3C
      locator: '5-9'
      keyTerms: [5 to 10 knots]
  - heading:
      en: Demonstration stalls
      es: Pérdidas de demostración
    text:
      en: Cross-control and elevator trim stalls are yours to demonstrate. They show what a skidded turn to final or a mishandled go-around can do.
      es: Las pérdidas con mandos cruzados y por compensador las demuestras tú. Muestran lo que puede causar un viraje derrapado a final o un motor y al aire mal hecho.
    source:
      doc: FAA-H-8083-3C
      locator: '5-20'
      keyTerms: [demonstration-only]
  - heading:
      en: A second stall
      es: Una segunda pérdida
    text:
      en: Pulling up too soon, or trying to recover with power alone, can stall the wing again. The cure is once more to lower the angle of attack.
      es: Tirar demasiado pronto, o intentar recuperar solo con potencia, puede causar otra pérdida. El remedio vuelve a ser reducir el ángulo de ataque.
    source:
      doc: FAA-H-8083-3C
      locator: '5-18'
      keyTerms: [Secondary Stall]
