title:
  en: Short, soft, slips and go-arounds
  es: Pista corta, pista blanda, resbales y motor y al aire
notes:
  - heading:
      en: Short or soft
      es: Corta o blanda
    text:
      en: Both use the same slow final approach speed. On a soft field, touch down gently with a little power and keep the nosewheel up.
      es: Ambas usan la misma velocidad baja en final. En pista blanda, toca suavemente con algo de potencia y mantén arriba la rueda de nariz.
    source:
      doc: FAA-H-8083-3C
      locator: '9-23'
      keyTerms:
        - short-field landings
        - back-elevator pressure
  - heading:
      en: The forward slip
      es: El resbale frontal
    text:
      en: Lower one wing and hold opposite rudder with the power at idle. The drag loses height without adding speed.
      es: Baja un ala y aplica timón opuesto con la potencia en ralentí. La resistencia hace perder altura sin ganar velocidad.
    source:
      doc: FAA-H-8083-3C
      locator: '9-12'
      keyTerms:
        - forward slip
        - without increasing airspeed
  - heading:
      en: Going around
      es: El motor y al aire
    text:
      en: A go-around is a normal maneuver, and it is safest when started early. The order is power, attitude, configuration.
      es: El motor y al aire es una maniobra normal, y es más seguro si se inicia pronto. El orden es potencia, actitud y configuración.
    source:
      doc: FAA-H-8083-3C
      locator: '9-10'
      keyTerms:
        - Power
        - Attitude
        - Configuration
