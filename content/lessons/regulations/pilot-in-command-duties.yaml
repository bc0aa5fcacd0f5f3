title:
  en: The pilot in command
  es: El piloto al mando
notes:
- heading:
    en: Final authority
    es: Autoridad final
  text:
    en: You answer for the flight. In an emergency that needs immediate action, you may break a part 91 rule as far as needed to handle it.
    es: Tú respondes por el vuelo. En una emergencia que exige acción inmediata, puedes apartarte de una regla de la parte 91 en lo necesario para resolverla.
  source:
    doc: 14 CFR 91
    locator: '91.3'
    keyTerms:
    - final authority
- heading:
    en: Before you go
    es: Antes de salir
  text:
    en: Always check runway lengths and takeoff and landing performance. Away from the airport, add weather, fuel, alternatives and known delays.
    es: Revisa siempre longitudes de pista y rendimiento de despegue y aterrizaje. Si te alejas del aeropuerto, añade tiempo, combustible, alternativas y demoras conocidas.
  source:
    doc: 14 CFR 91
    locator: '91.103'
    keyTerms:
    - all available information
- heading:
    en: Belts
    es: Cinturones
  text:
    en: Make sure that everyone knows how to use the belts, and tell them to buckle up for taxi, takeoff and landing.
    es: Asegúrate de que todos sepan usar los cinturones e indícales abrocharlos para rodar, despegar y aterrizar.
  source:
    doc: 14 CFR 91
    locator: '91.107'
    keyTerms:
    - fasten and unfasten
