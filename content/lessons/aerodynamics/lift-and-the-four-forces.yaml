title:
  en: Lift and the four forces
  es: La sustentación y las cuatro fuerzas
notes:
  - heading:
      en: Forces in balance
      es: Fuerzas en equilibrio
    text:
      en: In steady, level flight, lift matches weight and thrust matches drag. Add thrust and the airplane speeds up until drag catches up with it.
      es: En vuelo nivelado y estable, la sustentación iguala al peso y el empuje a la resistencia. Si agregas empuje, el avión acelera hasta que la resistencia lo iguala.
    source:
      doc: FAA-H-8083-25C
      locator: '5-3'
      keyTerms: [thrust and drag must remain equal]
  - heading:
      en: Trading speed for angle
      es: Velocidad o ángulo
    text:
      en: A wing makes the same lift flying fast at a small angle of attack or slowly at a large one. The slower you fly level, the closer you are to the critical angle.
      es: Un ala da la misma sustentación volando rápido con poco ángulo de ataque que despacio con mucho. Cuanto más lento vueles nivelado, más cerca estarás del ángulo crítico.
    source:
      doc: FAA-H-8083-25C
      locator: '5-3'
      keyTerms: [lift varies with the AOA and airspeed]
  - heading:
      en: A stall is about angle
      es: La pérdida depende del ángulo
    text:
      en: Past the critical angle of attack, the airflow separates and lift drops sharply. That can happen at any airspeed and in any attitude.
      es: Pasado el ángulo de ataque crítico, el flujo se separa y la sustentación cae bruscamente. Puede ocurrir a cualquier velocidad y en cualquier actitud.
    source:
      doc: FAA-H-8083-25C
      locator: '5-25'
      keyTerms: [critical AOA]
