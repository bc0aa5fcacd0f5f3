title:
  en: Lighting and wind indicators
  es: Luces e indicadores de viento
notes:
  - heading:
      en: Beacon colors
      es: Colores del faro
    text:
      en: White and green marks a land airport, and white and yellow a water airport. A heliport shows green, yellow and white.
      es: Blanco y verde indica un aeropuerto terrestre; blanco y amarillo, uno acuático. Un helipuerto muestra verde, amarillo y blanco.
    source:
      doc: AIM
      locator: '2-1-9'
      keyTerms: [White and Green]
  - heading:
      en: Glidepath lights
      es: Luces de senda de planeo
    text:
      en: A four-light PAPI shows two white and two red on the glidepath. More white means high; more red means low.
      es: Un PAPI de cuatro luces muestra dos blancas y dos rojas en la senda. Más blanco significa alto; más rojo, bajo.
    source:
      doc: FAA-H-8083-25C
      locator: '14-17'
      keyTerms: [On Glidepath]
    figure:
      type: papi
      whiteLightCount: 2
  - heading:
      en: The segmented circle
      es: El círculo segmentado
    text:
      en: The wide end of the wind cone points into the wind. The L-shaped indicators show which way aircraft turn for each runway.
      es: El extremo ancho de la manga apunta hacia el viento. Los indicadores en L muestran hacia dónde viran las aeronaves para cada pista.
    source:
      doc: AIM
      locator: '4-3-4'
      keyTerms: [wind cone, Traffic pattern indicators]
    figure:
      type: segmented-circle
      runway: 9
      pattern: left
      windFromDeg: 90
