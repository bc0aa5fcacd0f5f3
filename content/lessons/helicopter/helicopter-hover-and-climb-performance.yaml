title:
  en: Hover and climb performance
  es: Rendimiento en estacionario y ascenso
notes:
  - heading:
      en: Air, weight and wind
      es: Aire, peso y viento
    text:
      en: Thin air and high weight reduce performance, and a headwind improves it. Weight is the factor you control.
      es: El aire poco denso y el peso alto reducen el rendimiento; el viento de frente lo mejora. El peso es el factor que tú controlas.
    source:
      doc: FAA-H-8083-21B
      locator: '7-2'
      keyTerms:
        - density altitude, weight, and wind
  - heading:
      en: Hover ceiling
      es: Techo de vuelo estacionario
    text:
      en: At the hover ceiling, power required equals power available. It is lower out of ground effect (OGE) than in it (IGE). Plan for OGE at unknown sites.
      es: En el techo de estacionario, la potencia requerida iguala a la disponible. Es más bajo fuera del efecto suelo (OGE) que dentro (IGE). Planea para OGE en sitios desconocidos.
    source:
      doc: FAA-H-8083-21B
      locator: '7-4'
      keyTerms:
        - hovering ceiling
        - plan an OGE hover
  - heading:
      en: Check the destination too
      es: Revisa también el destino
    text:
      en: Hovering at departure proves nothing about a higher or hotter destination. Check the charts with the weight you will have on arrival.
      es: Poder hacer estacionario al salir no garantiza nada en un destino más alto o caluroso. Consulta las gráficas con el peso de llegada.
    source:
      doc: FAA-H-8083-21B
      locator: '7-5'
      keyTerms:
        - landing point
        - higher density altitude
