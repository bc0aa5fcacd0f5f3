title:
  en: Transport weight and balance
  es: Peso y balance en transporte
notes:
  - heading:
      en: Percent MAC
      es: Porcentaje de MAC
    text:
      en: Subtract the leading edge station (LEMAC) from the CG station, then divide by the mean aerodynamic chord. The result sets the takeoff trim.
      es: Resta la estación del borde de ataque (LEMAC) de la del CG y divide entre la cuerda aerodinámica media. El resultado fija el compensador de despegue.
    source:
      doc: FAA-H-8083-1B
      locator: '9-5'
      keyTerms: [percent MAC]
  - heading:
      en: Shifting cargo
      es: Mover carga
    text:
      en: The CG moves by the weight shifted times the distance, divided by total weight. Divide those inches by the MAC to get percent.
      es: El CG se mueve el peso trasladado por la distancia, entre el peso total. Divide esas pulgadas entre la MAC para obtener el porcentaje.
    source:
      doc: FAA-H-8083-1B
      locator: '9-8'
      keyTerms: [Weight shifted]
  - heading:
      en: Payload
      es: Carga de pago
    text:
      en: Check the takeoff, landing and zero fuel limits. The lowest resulting zero fuel weight, minus basic operating weight (BOW), is your payload.
      es: Revisa los límites de despegue, aterrizaje y cero combustible. El menor peso sin combustible resultante, menos el peso básico operativo (BOW), es tu carga de pago.
    source:
      doc: FAA-H-8083-1B
      locator: '9-10'
      keyTerms: [maximum amount of payload]
