title:
  en: Zero sideslip
  es: Resbale cero
notes:
  - heading:
      en: Rudder and bank together
      es: Timón e inclinación juntos
    text:
      en: Bank about 2° toward the good engine, with the ball one-third to one-half out on that side. This gives the least drag.
      es: Inclina unos 2° hacia el motor operativo, con la bola desplazada de un tercio a la mitad hacia ese lado. Así la resistencia es mínima.
    source:
      doc: FAA-H-8083-3C
      locator: '13-27'
      keyTerms: [zero sideslip]
  - heading:
      en: The ball misleads
      es: La bola engaña
    text:
      en: With uneven thrust, wings level and a centered ball mean a sideslip. Climb suffers and VMC rises.
      es: Con empuje desigual, alas niveladas y bola centrada significan resbale. El ascenso empeora y la VMC sube.
    source:
      doc: FAA-H-8083-3C
      locator: '13-27'
      keyTerms: [centered ball]
  - heading:
      en: Zero thrust
      es: Empuje cero
    text:
      en: In training, a little power on one engine makes its drag equal to that of a feathered propeller.
      es: En instrucción, un poco de potencia en un motor iguala su resistencia a la de una hélice embanderada.
    source:
      doc: FAA-H-8083-3C
      locator: '13-27'
      keyTerms: [Zero thrust]
