title:
  en: Before you climb in
  es: Antes de subir al avión
notes:
  - heading:
      en: You make the call
      es: Tú decides
    text:
      en: The owner maintains the airplane, but you decide whether it is safe to fly. Review its records, then inspect it in the order that its handbook gives.
      es: El propietario mantiene el avión, pero tú decides si es seguro volarlo. Revisa sus registros y luego inspecciónalo en el orden que indica su manual.
    source:
      doc: FAA-H-8083-3C
      locator: '2-1'
      keyTerms:
        - airworthy
        - logbooks
  - heading:
      en: Look at the fuel
      es: Mira el combustible
    text:
      en: 'See the level in each tank for yourself. Drain every sump and check color, smell and cleanliness: 100LL is blue, and water sinks to the bottom.'
      es: 'Comprueba con tus ojos el nivel de cada tanque. Drena cada sumidero y revisa color, olor y limpieza: la 100LL es azul y el agua se va al fondo.'
    source:
      doc: FAA-H-8083-3C
      locator: '2-7'
      keyTerms:
        - dyed blue
        - sump
  - heading:
      en: Brief your passengers
      es: Instruye a tus pasajeros
    text:
      en: Everyone must be shown how to fasten and release belts and harnesses, and be told to buckle up before taxi, takeoff and landing.
      es: Todos deben saber abrochar y soltar cinturones y arneses, y recibir la indicación de abrocharse antes del rodaje, el despegue y el aterrizaje.
    source:
      doc: 14 CFR 91
      locator: '91.107'
      keyTerms:
        - briefed
        - shoulder harness
