title:
  en: How loading changes the airplane
  es: Cómo la carga cambia el avión
notes:
  - heading:
      en: Too heavy
      es: Demasiado peso
    text:
      en: Extra weight lengthens takeoff and landing, weakens the climb and raises stall speed. It hurts most when other conditions are already poor.
      es: El peso extra alarga el despegue y el aterrizaje, reduce el ascenso y eleva la velocidad de pérdida. Perjudica más cuando las otras condiciones ya son malas.
    source:
      doc: FAA-H-8083-25C
      locator: '10-2'
      keyTerms:
        - Higher stalling speed
        - Longer takeoff run
  - heading:
      en: Nose heavy
      es: Pesado de nariz
    text:
      en: With a forward CG the tail pushes down harder and the wing carries that extra load. The airplane cruises slower and stalls at a higher speed.
      es: Con el CG adelantado, la cola empuja más hacia abajo y el ala soporta esa carga extra. El avión vuela más lento en crucero y entra en pérdida a mayor velocidad.
    source:
      doc: FAA-H-8083-25C
      locator: '5-43'
      keyTerms:
        - forward loading
        - higher stalling speed
  - heading:
      en: Tail heavy
      es: Pesado de cola
    text:
      en: An aft CG reduces stability and lightens the controls. Beyond the limit, you may be unable to recover from a stall or spin.
      es: Un CG atrasado reduce la estabilidad y aligera los mandos. Más allá del límite, quizá no puedas recuperar una pérdida o barrena.
    source:
      doc: FAA-H-8083-25C
      locator: '10-3'
      keyTerms:
        - stalls and spins
        - very light control forces
