title:
  en: Flight plans and alternates
  es: Planes de vuelo y alternos
notes:
  - heading:
      en: When you need an alternate
      es: Cuándo necesitas alterno
    text:
      en: File one unless the destination has an instrument approach and good enough weather. For airplanes that is 2,000 feet and 3 miles, an hour either side of arrival; helicopters have lower limits.
      es: Declara uno salvo que el destino tenga aproximación por instrumentos y tiempo suficiente. En avión son 2,000 pies y 3 millas, una hora antes y después de llegar; los helicópteros tienen límites menores.
    source:
      doc: 14 CFR 91
      locator: '91.169'
      keyTerms:
        - alternate airport
  - heading:
      en: Fuel
      es: Combustible
    text:
      en: Carry fuel to the destination, then to any required alternate, plus 45 minutes in an airplane or 30 in a helicopter.
      es: Lleva combustible al destino, luego al alterno exigido, más 45 minutos en avión o 30 en helicóptero.
    source:
      doc: 14 CFR 91
      locator: '91.167'
      keyTerms:
        - 45 minutes
        - 30 minutes
  - heading:
      en: Closing the plan
      es: Cierre del plan
    text:
      en: An operating tower closes your IFR plan when you land. Anywhere else you must cancel it yourself.
      es: Una torre en servicio cierra tu plan IFR al aterrizar. En otro lugar debes cancelarlo tú.
    source:
      doc: AIM
      locator: '5-1-15'
      keyTerms:
        - automatically closed
