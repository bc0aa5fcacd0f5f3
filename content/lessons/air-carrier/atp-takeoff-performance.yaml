title:
  en: Takeoff performance
  es: Rendimiento de despegue
notes:
  - heading:
      en: V1, VR and V2
      es: V1, VR y V2
    text:
      en: V1 divides stopping from going. You rotate at VR. V2 is the speed that gives the required climb with an engine out.
      es: V1 separa detenerse de continuar. Rotas a VR. V2 es la velocidad que da el ascenso exigido con un motor inoperativo.
    source:
      doc: FAA-H-8083-3C
      locator: '16-12'
      keyTerms: [takeoff safety speed]
  - heading:
      en: Stopway and clearway
      es: Zona de parada y zona libre
    text:
      en: A stopway counts only toward accelerate-stop distance. A clearway counts only toward takeoff distance, up to half the runway's length.
      es: La zona de parada solo cuenta para la distancia de aceleración-parada. La zona libre solo cuenta para la de despegue, hasta la mitad del largo de pista.
    source:
      doc: 14 CFR 121
      locator: '121.189'
      keyTerms: [stopway, clearway]
  - heading:
      en: Rotation
      es: Rotación
    text:
      en: Rotate at VR, at about 2.5° to 3° per second, to reach V2 by 35 feet. Both early and late rotation can use more runway.
      es: Rota a VR, a unos 2.5° a 3° por segundo, para alcanzar V2 a 35 pies. Rotar antes o después puede consumir más pista.
    source:
      doc: FAA-H-8083-3C
      locator: '16-16'
      keyTerms: [35 feet]
