title:
  en: Certificates and waivers
  es: Certificados y exenciones
notes:
  - heading:
      en: What Part 107 covers
      es: Qué abarca la Parte 107
    text:
      en: A small unmanned aircraft weighs under 55 pounds at takeoff, counting everything that it carries.
      es: Una aeronave no tripulada pequeña pesa menos de 55 libras al despegar, contando todo lo que lleva.
    source:
      doc: 14 CFR 107
      locator: '107.3'
      keyTerms:
        - less than 55 pounds
  - heading:
      en: Staying current
      es: Mantenerte vigente
    text:
      en: To act as remote pilot in command, you need the knowledge test or recurrent training within the last 24 calendar months.
      es: Para ser piloto remoto al mando necesitas el examen teórico o la capacitación periódica en los últimos 24 meses calendario.
    source:
      doc: 14 CFR 107
      locator: '107.65'
      keyTerms:
        - 24 calendar months
  - heading:
      en: Waivers
      es: Exenciones
    text:
      en: The FAA can waive certain rules if you show that the operation will be safe. You must then obey the waiver's conditions.
      es: La FAA puede eximirte de ciertas reglas si demuestras que la operación será segura. Luego debes cumplir sus condiciones.
    source:
      doc: 14 CFR 107
      locator: '107.200'
      keyTerms:
        - certificate of waiver
