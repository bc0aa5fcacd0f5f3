title:
  en: Landing zones and ground crews
  es: Zonas de aterrizaje y personal de tierra
notes:
  - heading:
      en: A safe landing zone
      es: Una zona de aterrizaje segura
    text:
      en: The site should be level, firm and free of debris and wires. Spectators stay 200 feet back and vehicles 100 feet.
      es: El sitio debe ser plano, firme y sin residuos ni cables. Los espectadores quedan a 200 pies y los vehículos a 100.
    source:
      doc: AIM
      locator: '10-2-3'
      keyTerms:
        - level, firm and free of loose debris
        - 200 feet
  - heading:
      en: Hot refueling
      es: Recarga con rotores girando
    text:
      en: Refuel with the engine running only in a turbine helicopter, with a pilot at the controls and a trained person at the nozzle.
      es: Recarga con el motor en marcha solo en helicópteros de turbina, con un piloto en los mandos y una persona capacitada en la boquilla.
    source:
      doc: AIM
      locator: '10-2-1'
      keyTerms:
        - Rapid Refueling
        - JET A
  - heading:
      en: Brownout and whiteout
      es: Brownout y whiteout
    text:
      en: Dust or snow raised by your downwash can erase the horizon in seconds. Consider the surface before you commit.
      es: El polvo o la nieve que levanta el rotor pueden borrar el horizonte en segundos. Evalúa la superficie antes de comprometerte.
    source:
      doc: FAA-H-8083-21B
      locator: '10-2'
      keyTerms:
        - brownout or whiteout
