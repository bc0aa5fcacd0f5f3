title:
  en: Engine failures
  es: Fallas de motor
notes:
  - heading:
      en: Where to land
      es: Dónde aterrizar
    text:
      en: After losing an engine, a Part 121 twin lands at the suitable airport nearest in time. With three or more engines, the captain may pick another that is as safe.
      es: Tras perder un motor, un bimotor de la Parte 121 aterriza en el aeropuerto adecuado más cercano en tiempo. Con tres o más motores, el capitán puede elegir otro igual de seguro.
    source:
      doc: 14 CFR 121
      locator: '121.565'
      keyTerms: [nearest suitable airport]
  - heading:
      en: Zero sideslip
      es: Cero derrape
    text:
      en: In a propeller twin, the best engine-out climb takes rudder plus about 2° of bank toward the working engine. The ball sits off center.
      es: En un bimotor de hélice, el mejor ascenso con un motor exige timón y unos 2° de alabeo hacia el motor operativo. La bola queda descentrada.
    source:
      doc: FAA-H-8083-3C
      locator: '13-27'
      keyTerms: [zero sideslip]
  - heading:
      en: With no power
      es: Sin potencia
    text:
      en: Best glide speed gives the most distance. Minimum sink, a little slower, gives the most time. Never try to stretch a glide.
      es: La velocidad de mejor planeo da la mayor distancia. La de mínimo descenso, algo menor, da más tiempo. Nunca intentes estirar un planeo.
    source:
      doc: FAA-H-8083-3C
      locator: '3-21'
      keyTerms: [Minimum sink speed]
