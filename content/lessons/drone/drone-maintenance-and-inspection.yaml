title:
  en: Maintenance and inspection
  es: Mantenimiento e inspección
notes:
  - heading:
      en: Follow a schedule
      es: Sigue un programa
    text:
      en: Use the manufacturer's maintenance schedule. If there is none, build your own.
      es: Usa el programa de mantenimiento del fabricante. Si no existe, crea el tuyo.
    source:
      doc: AC 107-2A
      locator: '7-1'
      keyTerms:
        - Scheduled Maintenance
  - heading:
      en: Inspect every time
      es: Inspecciona siempre
    text:
      en: Before each flight, the remote pilot in command checks the whole system for damage and malfunctions.
      es: Antes de cada vuelo, el piloto remoto al mando revisa todo el sistema en busca de daños y fallas.
    source:
      doc: AC 107-2A
      locator: '7-2'
      keyTerms:
        - prior to each flight
  - heading:
      en: Keep records
      es: Lleva registros
    text:
      en: Log repairs, replacements and time in service. The history shows when parts tend to wear out.
      es: Registra reparaciones, cambios y tiempo en servicio. El historial muestra cuándo suelen desgastarse las piezas.
    source:
      doc: AC 107-2A
      locator: '7-4'
      keyTerms:
        - Benefits of Recordkeeping
