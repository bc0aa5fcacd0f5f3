title:
  en: Helicopter approach minimums
  es: Mínimos de aproximación en helicóptero
notes:
  - heading:
      en: Half the visibility
      es: La mitad de la visibilidad
    text:
      en: On a conventional approach you may halve the Category A visibility, but not below 1/4 mile or RVR 1200, unless the chart forbids it. Be at 90 knots or less by the missed approach point. The MDA or DA never changes.
      es: En una aproximación convencional puedes reducir a la mitad la visibilidad de Categoría A, sin bajar de 1/4 de milla o RVR 1200, salvo que la carta lo prohíba. Llega al punto de frustrada a 90 nudos o menos. La MDA o DA nunca cambia.
    source:
      doc: AIM
      locator: '10-1-2'
      keyTerms:
        - one-half the published Category A
        - No reduction in MDA/DA
  - heading:
      en: Copter procedures
      es: Procedimientos Copter
    text:
      en: Use Copter minimums as published, at 90 knots or less. On RNAV Copter procedures, fly the final and missed approach at 70 or less unless charted otherwise.
      es: Usa los mínimos Copter tal como se publican, a 90 nudos o menos. En las RNAV Copter, vuela la final y la frustrada a 70 o menos, salvo que la carta indique otra cosa.
    source:
      doc: AIM
      locator: '10-1-2'
      keyTerms:
        - no reductions allowed
        - 70 KIAS
  - heading:
      en: Be ready to miss
      es: Prepárate para frustrar
    text:
      en: A high MDA with low visibility can hide the runway below your panel, even when the weather is legal.
      es: Una MDA alta con poca visibilidad puede ocultar la pista bajo el panel, aunque el tiempo sea legal.
    source:
      doc: AIM
      locator: '10-1-2'
      keyTerms:
        - cockpit cutoff angle
