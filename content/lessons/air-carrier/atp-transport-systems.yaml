title:
  en: Transport systems
  es: Sistemas del avión de transporte
notes:
  - heading:
      en: Pressurization
      es: Presurización
    text:
      en: Air flows in steadily and the outflow valve meters its exit. At maximum differential pressure, any further climb raises the cabin too.
      es: El aire entra de forma constante y la válvula de salida regula su escape. Con el diferencial máximo, seguir ascendiendo también eleva la cabina.
    source:
      doc: FAA-H-8083-25C
      locator: '7-35'
      keyTerms: [outflow valve]
  - heading:
      en: Electrical buses
      es: Barras eléctricas
    text:
      en: Generators and batteries feed buses grouped by priority. Essential buses supply the most important equipment, and inverters make AC from DC.
      es: Los generadores y las baterías alimentan barras agrupadas por prioridad. Las esenciales alimentan el equipo más importante, y los inversores convierten DC en AC.
    source:
      doc: FAA-H-8083-3C
      locator: '15-10'
      keyTerms: [Essential buses]
  - heading:
      en: Roll control
      es: Control de alabeo
    text:
      en: Jet ailerons are small, so spoilers help with roll. On some jets the outboard ailerons lock out once the flaps are up.
      es: Los alerones de un jet son pequeños, así que los spoilers ayudan al alabeo. En algunos, los alerones exteriores se bloquean al subir los flaps.
    source:
      doc: FAA-H-8083-25C
      locator: '5-49'
      keyTerms: [outboard ailerons]
