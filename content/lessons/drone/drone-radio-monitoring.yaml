title:
  en: Listening to the radio
  es: Escuchar la radio
notes:
  - heading:
      en: The advisory frequency
      es: La frecuencia de aviso
    text:
      en: At airports without an operating tower, pilots announce their positions on the CTAF. Listening tells you where to look.
      es: En aeropuertos sin torre en servicio, los pilotos anuncian su posición en la CTAF. Escuchar te dice dónde mirar.
    source:
      doc: FAA-G-8082-22
      locator: '40'
      keyTerms:
        - Common Traffic Advisory Frequency
  - heading:
      en: ATIS
      es: ATIS
    text:
      en: ATIS is a looped recording of weather and runways in use, normally updated every hour.
      es: El ATIS es una grabación continua del tiempo y las pistas en uso, que suele actualizarse cada hora.
    source:
      doc: FAA-G-8082-22
      locator: '67'
      keyTerms:
        - Automated Terminal Information Service
  - heading:
      en: Saying numbers
      es: Cómo se dicen los números
    text:
      en: Directions are spoken as three digits and are magnetic unless the word "true" is added.
      es: Las direcciones se dicen con tres dígitos y son magnéticas, salvo que se añada "true".
    source:
      doc: AIM
      locator: '4-2-10'
      keyTerms:
        - three digits
        - magnetic
