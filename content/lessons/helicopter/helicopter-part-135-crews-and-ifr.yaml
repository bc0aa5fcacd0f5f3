title:
  en: Part 135 crews and IFR
  es: Tripulaciones e IFR en la Parte 135
notes:
  - heading:
      en: The helicopter ATP
      es: El ATP de helicóptero
    text:
      en: You need 1,200 hours, including 500 cross-country, 100 at night, 200 in helicopters and 75 on instruments.
      es: Necesitas 1,200 horas, incluidas 500 de travesía, 100 nocturnas, 200 en helicóptero y 75 por instrumentos.
    source:
      doc: 14 CFR 61
      locator: '61.161'
      keyTerms:
        - 1,200 hours of total time
  - heading:
      en: Stricter alternate rules
      es: Reglas de alterno más estrictas
    text:
      en: Part 135 does not use the Part 91 helicopter test for omitting an alternate. It looks an hour either side of your ETA and wants a much higher ceiling.
      es: La Parte 135 no usa el criterio de helicópteros de la Parte 91 para omitir el alterno. Considera una hora antes y después de tu ETA y exige un techo mucho más alto.
    source:
      doc: 14 CFR 135
      locator: '135.223'
      keyTerms:
        - 1,500 feet above the lowest circling approach MDA
  - heading:
      en: A yearly check in type
      es: Verificación anual en el tipo
    text:
      en: Every 12 calendar months you pass a competency check in the helicopter type, including recovery from inadvertent IMC.
      es: Cada 12 meses calendario apruebas una verificación de competencia en el tipo de helicóptero, que incluye salir de un IMC involuntario.
    source:
      doc: 14 CFR 135
      locator: '135.293'
      keyTerms:
        - competency check
        - inadvertent encounter
