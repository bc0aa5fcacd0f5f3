title:
  en: Wake turbulence
  es: Estela turbulenta
notes:
  - heading:
      en: The strongest wake
      es: La estela más fuerte
    text:
      en: A wing making lift trails two vortices. They are strongest when the aircraft is heavy, slow and has its gear and flaps up.
      es: Un ala que sustenta deja dos vórtices. Son más fuertes cuando la aeronave va pesada, lenta y con tren y flaps arriba.
    source:
      doc: AIM
      locator: '7-4-3'
      keyTerms: ['HEAVY, CLEAN, and SLOW']
  - heading:
      en: Where the wake goes
      es: Adónde va la estela
    text:
      en: Vortices begin at rotation and end at touchdown. They sink several hundred feet per minute and drift with the wind.
      es: Los vórtices empiezan en la rotación y terminan en la toma de contacto. Descienden varios cientos de pies por minuto y derivan con el viento.
    source:
      doc: AIM
      locator: '7-4-4'
      keyTerms: [several hundred feet per minute]
  - heading:
      en: Stay above it
      es: Mantente por encima
    text:
      en: Behind a larger arrival, stay at or above its path and land past its touchdown point. Behind a larger departure, lift off before the point where it did.
      es: Tras una llegada más grande, mantente en su trayectoria o por encima y aterriza más allá de su punto de contacto. Tras una salida más grande, despega antes del punto donde ella lo hizo.
    source:
      doc: AIM
      locator: '7-4-6'
      keyTerms: [touchdown point, rotation point]
