title:
  en: Fires, descents and emergency equipment
  es: Incendios, descensos y equipo de emergencia
notes:
  - heading:
      en: Starve the fire
      es: Corta lo que alimenta el fuego
    text:
      en: For an engine fire, shut off the fuel. For an electrical fire that you cannot isolate, turn off the master. Your airplane's checklist always takes precedence.
      es: En un incendio de motor, corta el combustible. En uno eléctrico que no puedas aislar, apaga el maestro. La lista de tu avión siempre tiene prioridad.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms:
        - shut off the fuel supply
        - burning insulation
  - heading:
      en: Getting down fast
      es: Cómo bajar rápido
    text:
      en: Close the throttle, bank 30° to 45°, and descend at the highest speed allowed for your configuration and the air that you are in.
      es: Cierra el acelerador, inclina de 30° a 45° y desciende a la mayor velocidad permitida para tu configuración y el estado del aire.
    source:
      doc: FAA-H-8083-3C
      locator: '18-1'
      keyTerms:
        - emergency descent
        - 30 to 45°
  - heading:
      en: Being found
      es: Para que te encuentren
    text:
      en: An ELT is inspected every 12 calendar months. Replace or recharge its battery after more than an hour of total use, or at half its useful life.
      es: El ELT se inspecciona cada 12 meses calendario. Cambia o recarga su batería tras más de una hora de uso total, o a la mitad de su vida útil.
    source:
      doc: 14 CFR 91
      locator: '91.207'
      keyTerms:
        - 1 cumulative hour
        - 12 calendar months
