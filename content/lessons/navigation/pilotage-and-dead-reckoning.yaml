title:
  en: Pilotage and dead reckoning
  es: Navegación observada y a estima
notes:
  - heading:
      en: Two methods together
      es: Dos métodos juntos
    text:
      en: Dead reckoning predicts a heading and a time from speed, distance and wind. Pilotage checks that prediction against landmarks.
      es: La estima predice un rumbo y un tiempo a partir de velocidad, distancia y viento. La navegación observada comprueba esa predicción con referencias del terreno.
    source:
      doc: FAA-H-8083-25C
      locator: '16-13'
      keyTerms:
        - Dead reckoning
        - pilotage
  - heading:
      en: From chart to compass
      es: De la carta a la brújula
    text:
      en: Correct true course for wind, then for variation, then for deviation. Subtract a left wind correction and subtract east variation.
      es: Corrige el curso verdadero por viento, luego por variación y luego por desvío. Resta la corrección a la izquierda y la variación este.
    source:
      doc: FAA-H-8083-25C
      locator: '16-20'
      keyTerms:
        - compass heading
        - WCA
    figure:
      type: coded-text
      lines:
        - TC ± WCA = TH
        - TH ± VAR = MH
        - MH ± DEV = CH
  - heading:
      en: Time, speed and distance
      es: Tiempo, velocidad y distancia
    text:
      en: Time is distance divided by groundspeed. Multiply decimal hours by 60 to get minutes, so 0.4 hour is 24 minutes.
      es: 'El tiempo es la distancia dividida por la velocidad sobre el suelo. Multiplica las horas decimales por 60 para obtener minutos: 0.4 hora son 24 minutos.'
    source:
      doc: FAA-H-8083-25C
      locator: '16-11'
      keyTerms:
        - divide the distance
