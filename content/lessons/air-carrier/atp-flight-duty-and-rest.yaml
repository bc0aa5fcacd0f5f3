title:
  en: Part 117 duty and rest
  es: Servicio y descanso de la Parte 117
notes:
  - heading:
      en: The flight duty period
      es: El período de servicio de vuelo
    text:
      en: A flight duty period (FDP) runs from report time until you park after the last flight. Deadheading is duty, never rest.
      es: El período de servicio de vuelo (FDP) va desde la presentación hasta estacionar tras el último vuelo. El traslado como pasajero es servicio, nunca descanso.
    source:
      doc: 14 CFR 117
      locator: '117.3'
      keyTerms: [Flight duty period]
  - heading:
      en: Cumulative limits
      es: Límites acumulados
    text:
      en: Flight time is capped at 100 hours in 672 and 1,000 in 365 days. FDP hours are capped at 60 in 168 and 190 in 672.
      es: El tope de vuelo es 100 horas en 672 y 1,000 en 365 días. El de FDP es 60 horas en 168 y 190 en 672.
    source:
      doc: 14 CFR 117
      locator: '117.23'
      keyTerms: [672 consecutive hours]
  - heading:
      en: Rest
      es: Descanso
    text:
      en: Before an FDP or reserve you need 10 hours of rest with room for 8 of unbroken sleep, and 30 hours off within the past 168.
      es: Antes de un FDP o una reserva necesitas 10 horas de descanso que permitan 8 de sueño continuo, y 30 horas libres en las últimas 168.
    source:
      doc: 14 CFR 117
      locator: '117.25'
      keyTerms: [10 consecutive hours]
