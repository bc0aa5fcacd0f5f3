title:
  en: Turboprops and engine starts
  es: Turbohélices y arranques
notes:
  - heading:
      en: Two limits
      es: Dos límites
    text:
      en: A turboprop tends to reach its torque limit first in cold air and its temperature limit first in hot air, usually before the lever is fully forward.
      es: Un turbohélice suele alcanzar primero el límite de torque en aire frío y el de temperatura en aire caliente, casi siempre antes del tope de la palanca.
    source:
      doc: FAA-H-8083-3C
      locator: '15-2'
      keyTerms: [torque limits]
  - heading:
      en: Beta range
      es: Rango beta
    text:
      en: Aft of flight idle, the power lever sets blade angle directly, down to full reverse. The propeller keeps turning the same way.
      es: Detrás del ralentí de vuelo, la palanca de potencia fija directamente el paso, hasta reversa máxima. La hélice sigue girando en el mismo sentido.
    source:
      doc: FAA-H-8083-3C
      locator: '15-8'
      keyTerms: [beta]
  - heading:
      en: Bad starts
      es: Arranques anormales
    text:
      en: In a hot start, temperature heads past its limit. In a hung start, rpm stalls below idle. Be ready to cut off the fuel.
      es: En un arranque caliente, la temperatura tiende a pasar su límite. En uno colgado, las rpm se estancan bajo ralentí. Prepárate para cortar el combustible.
    source:
      doc: FAA-H-8083-3C
      locator: '15-11'
      keyTerms: [hot start, hung start]
