title:
  en: Automation and warning systems
  es: Automatización y sistemas de alerta
notes:
  - heading:
      en: Choose the level
      es: Elige el nivel
    text:
      en: Automation should lower your workload. When it surprises you, step down a level or fly by hand, then sort it out.
      es: La automatización debe reducir tu carga de trabajo. Si te sorprende, baja un nivel o vuela a mano, y luego resuélvelo.
    source:
      doc: FAA-H-8083-2A
      locator: '7-2'
      keyTerms: [level of automation]
  - heading:
      en: TCAS advisories
      es: Avisos del TCAS
    text:
      en: 'A traffic advisory (TA) tells you to look. A resolution advisory (RA) tells you to maneuver vertically: follow it at once, then tell ATC.'
      es: 'Un aviso de tráfico (TA) te indica buscar. Un aviso de resolución (RA) te indica maniobrar en vertical: síguelo de inmediato y luego avisa a ATC.'
    source:
      doc: AIM
      locator: '4-4-16'
      keyTerms: [resolution advisories]
  - heading:
      en: RNP navigation
      es: Navegación RNP
    text:
      en: RNP is area navigation that monitors its own accuracy and alerts the crew. Eligibility for one specification does not imply another.
      es: RNP es navegación de área que vigila su propia precisión y alerta a la tripulación. Ser elegible para una especificación no implica serlo para otra.
    source:
      doc: AIM
      locator: '1-2-2'
      keyTerms: [onboard performance monitoring]
