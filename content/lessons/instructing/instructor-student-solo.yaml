title:
  en: Authorizing student solo
  es: Autorizar el vuelo solo
notes:
  - heading:
      en: Before the first solo
      es: Antes del primer solo
    text:
      en: Give a knowledge test and review each miss, train the required maneuvers, and endorse the logbook for the make and model. Update that endorsement every 90 days.
      es: Aplica un examen de conocimientos y repasa cada error, entrena las maniobras exigidas y firma la bitácora para la marca y modelo. Renueva ese endoso cada 90 días.
    source:
      doc: 14 CFR 61
      locator: '61.87'
      keyTerms: [knowledge test, 90 days]
  - heading:
      en: Leaving home base
      es: Salir de la base
    text:
      en: You can endorse landing practice at an airport within 25 NM, or repeated trips within 50 NM. Other cross-countries need a planning endorsement each time.
      es: Puedes autorizar prácticas de aterrizaje en un aeropuerto a no más de 25 NM, o viajes repetidos a no más de 50 NM. Las demás travesías requieren cada vez un endoso de la planificación.
    source:
      doc: 14 CFR 61
      locator: '61.93'
      keyTerms: [25 nautical miles, 50 nautical miles]
  - heading:
      en: Class B
      es: Clase B
    text:
      en: Solo in Class B takes ground and flight training for that very area, and an endorsement no older than 90 days.
      es: Volar solo en Clase B exige instrucción en tierra y en vuelo para esa misma área, y un endoso de no más de 90 días.
    source:
      doc: 14 CFR 61
      locator: '61.95'
      keyTerms: [Class B airspace]
