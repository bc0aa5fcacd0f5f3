title:
  en: Attitude flying in a helicopter
  es: Vuelo por actitud en helicóptero
notes:
  - heading:
      en: Pitch, bank, power and trim
      es: Cabeceo, alabeo, potencia y compensación
    text:
      en: Cyclic sets pitch and bank, and collective sets power. Every power change also needs pedal to keep the ball centered.
      es: El cíclico fija cabeceo y alabeo, y el colectivo la potencia. Todo cambio de potencia exige además pedal para centrar la bola.
    source:
      doc: FAA-H-8083-15B
      locator: '8-3'
      keyTerms:
        - Pedal trim is required during all power changes
  - heading:
      en: Primary instruments
      es: Instrumentos primarios
    text:
      en: The attitude indicator is primary while you change attitude. Once steady, the instrument that shows the value you must hold takes over.
      es: El indicador de actitud es primario mientras cambias la actitud. Ya estable, lo es el instrumento que muestra el valor que debes mantener.
    source:
      doc: FAA-H-8083-15B
      locator: '8-3'
      keyTerms:
        - primary instruments
        - supporting instruments
  - heading:
      en: Standard-rate turns
      es: Virajes estándar
    text:
      en: A standard-rate turn takes a bank of about 15 percent of your airspeed. Lead the rollout by half the bank angle.
      es: Un viraje estándar requiere un alabeo de cerca del 15 por ciento de tu velocidad. Anticipa la salida con la mitad del alabeo.
    source:
      doc: FAA-H-8083-15B
      locator: '8-13'
      keyTerms:
        - 15 percent of the airspeed
    figure:
      type: turn-coordinator
      turnRateDegPerSec: 3
      ball: center
