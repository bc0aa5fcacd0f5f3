title:
  en: Category A and engine-out flying
  es: Categoría A y vuelo con un motor inoperativo
notes:
  - heading:
      en: Category A and B
      es: Categorías A y B
    text:
      en: Category A assures the surface and performance to land or fly on after an engine failure. Category B guarantees no ability to stay up.
      es: La Categoría A asegura superficie y rendimiento para aterrizar o seguir tras fallar un motor. La B no garantiza poder mantenerse en vuelo.
    source:
      doc: 14 CFR 1
      locator: '1.1'
      keyTerms:
        - critical engine failure concept
        - stay-up ability
  - heading:
      en: Emergency power has a price
      es: La potencia de emergencia tiene un costo
    text:
      en: The 30-second and 2-minute one-engine-inoperative (OEI) ratings may each be used three times in a flight. An inspection must follow.
      es: Los regímenes de 30 segundos y 2 minutos con un motor inoperativo (OEI) pueden usarse tres veces cada uno por vuelo. Después se exige una inspección.
    source:
      doc: 14 CFR 1
      locator: '1.1'
      keyTerms:
        - Rated 30-second OEI Power
        - mandatory inspection
  - heading:
      en: Identify, then verify
      es: Identifica y luego verifica
    text:
      en: Keep control, confirm which engine failed, secure it by the checklist and keep the good one within its limits.
      es: Mantén el control, confirma qué motor falló, asegúralo con la lista y mantén el sano dentro de sus límites.
    source:
      doc: FAA-S-8081-20A
      locator: IV.B
      keyTerms:
        - identifies and verifies
        - acceptable operating limits
