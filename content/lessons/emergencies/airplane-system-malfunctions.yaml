title:
  en: When systems fail
  es: Cuando fallan los sistemas
notes:
  - heading:
      en: Running on the battery
      es: Solo con la batería
    text:
      en: If the alternator fails, the battery may not last long. Turn off what you do not need, tell ATC, and land at the nearest suitable airport.
      es: Si falla el alternador, la batería puede durar poco. Apaga lo que no necesites, avisa a ATC y aterriza en el aeropuerto adecuado más cercano.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms:
        - non-essential loads
        - nearest suitable airport
  - heading:
      en: Instruments that mislead
      es: Instrumentos que engañan
    text:
      en: Low suction makes the attitude and heading indicators unreliable. Check the gauge and compare the instruments with each other.
      es: Con poca succión, los indicadores de actitud y de rumbo dejan de ser confiables. Revisa el medidor y compara los instrumentos entre sí.
    source:
      doc: FAA-H-8083-25C
      locator: '8-16'
      keyTerms:
        - vacuum pressure
        - Cross-checking
  - heading:
      en: Fly the airplane
      es: Vuela el avión
    text:
      en: An open door is loud but rarely affects control. The danger is distraction, so fly a normal pattern and close it on the ground.
      es: Una puerta abierta hace ruido, pero rara vez afecta el control. El peligro es la distracción; vuela un circuito normal y ciérrala en tierra.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms:
        - Concentrate on flying the airplane
