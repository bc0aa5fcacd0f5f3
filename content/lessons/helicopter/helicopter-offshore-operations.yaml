title:
  en: Offshore operations
  es: Operaciones mar adentro
notes:
  - heading:
      en: Read the deck
      es: Lee la cubierta
    text:
      en: A white X closes a helideck. With NO RADIO on it, explosives are in use. A red beacon by the deck warns of gas.
      es: Una X blanca cierra la helicubierta. Con NO RADIO, hay explosivos en uso. Una baliza roja junto a la cubierta advierte de gas.
    source:
      doc: AIM
      locator: '10-2-1'
      keyTerms:
        - NO RADIO
        - red rotating beacon
  - heading:
      en: Cranes and vents
      es: Grúas y venteos
    text:
      en: Cranes should be shut down for helicopter operations. Stay out of the area downwind of a gas vent.
      es: Las grúas deben estar apagadas durante las operaciones de helicópteros. Evita la zona a sotavento de un venteo de gas.
    source:
      doc: AIM
      locator: '10-2-1'
      keyTerms:
        - cranes be shutdown
        - downwind of a gas vent
  - heading:
      en: The Gulf grid
      es: La cuadrícula del Golfo
    text:
      en: Offshore IFR routes use GPS waypoints 20 minutes of latitude and longitude apart. Each name tells its column and row.
      es: Las rutas IFR mar adentro usan puntos GPS separados 20 minutos de latitud y longitud. Cada nombre indica su columna y su fila.
    source:
      doc: AIM
      locator: '10-1-4'
      keyTerms:
        - Grid System
        - 20 minutes apart
