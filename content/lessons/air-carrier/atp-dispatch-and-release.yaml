title:
  en: Dispatch and operational control
  es: Despacho y control operacional
notes:
  - heading:
      en: Shared responsibility
      es: Responsabilidad compartida
    text:
      en: The airline holds operational control. Captain and dispatcher share the planning, delay and release of a domestic flight.
      es: La aerolínea ejerce el control operacional. El capitán y el despachador comparten la planificación, la demora y el despacho de un vuelo nacional.
    source:
      doc: 14 CFR 121
      locator: '121.533'
      keyTerms: [jointly responsible]
  - heading:
      en: Papers on board
      es: Documentos a bordo
    text:
      en: The captain carries the load manifest, dispatch release and flight plan to the destination. The airline keeps copies for three months.
      es: El capitán lleva al destino el manifiesto de carga, el despacho y el plan de vuelo. La aerolínea guarda copias tres meses.
    source:
      doc: 14 CFR 121
      locator: '121.695'
      keyTerms: [load manifest]
  - heading:
      en: Approach weather
      es: Tiempo para la aproximación
    text:
      en: You may not pass the final approach fix with reported visibility below minimums. Once past it, a worse report does not stop you before DA or MDA.
      es: No puedes pasar el punto de aproximación final con visibilidad informada bajo mínimos. Una vez pasado, un informe peor no te detiene antes de la DA o MDA.
    source:
      doc: 14 CFR 121
      locator: '121.651'
      keyTerms: [final approach fix]
