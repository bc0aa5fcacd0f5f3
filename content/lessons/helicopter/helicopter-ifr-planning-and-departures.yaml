title:
  en: IFR planning and departures
  es: Planificación y salidas IFR
notes:
  - heading:
      en: When you need an alternate
      es: Cuándo necesitas un alterno
    text:
      en: From your ETA to 1 hour after, you need 2 miles and a ceiling of 1,000 feet, or 400 above the lowest minimums if that is higher. Otherwise file an alternate.
      es: Desde tu ETA hasta 1 hora después necesitas 2 millas y techo de 1,000 pies, o 400 sobre los mínimos más bajos si es mayor. Si no, incluye un alterno.
    source:
      doc: 14 CFR 91
      locator: '91.169'
      keyTerms:
        - 400 feet above the lowest applicable approach minima
  - heading:
      en: Fuel
      es: Combustible
    text:
      en: Carry fuel to the destination, then to the alternate if one is required, then for 30 more minutes at normal cruise.
      es: Lleva combustible hasta el destino, luego hasta el alterno si se requiere, y 30 minutos más a crucero normal.
    source:
      doc: 14 CFR 91
      locator: '91.167'
      keyTerms:
        - for helicopters
        - 30 minutes
  - heading:
      en: Point-in-space departures
      es: Salidas de punto en el espacio
    text:
      en: You stay clear of clouds from the heliport to the initial departure fix (IDF), and cross it at or above the charted altitude.
      es: Te mantienes libre de nubes del helipuerto al punto inicial de salida (IDF) y lo cruzas a la altitud publicada o más.
    source:
      doc: AIM
      locator: '10-1-5'
      keyTerms:
        - initial departure fix
        - clear of clouds
