title:
  en: Special use airspace
  es: Espacio aéreo de uso especial
notes:
  - heading:
      en: Restricted areas
      es: Áreas restringidas
    text:
      en: They hold hazards that you may not see, such as artillery fire and missiles. Entering without authorization can be extremely dangerous.
      es: Contienen peligros que quizá no veas, como fuego de artillería y misiles. Entrar sin autorización puede ser extremadamente peligroso.
    source:
      doc: AIM
      locator: '3-4-3'
      keyTerms: [often invisible]
    figure:
      type: chart-symbol
      kind: restricted-area
      labels: [R-2501]
  - heading:
      en: Military operations areas
      es: Áreas de operaciones militares
    text:
      en: A MOA separates military training from IFR traffic. Other flights are not barred, but need extreme caution while it is active.
      es: Una MOA separa el entrenamiento militar del tráfico IFR. No se prohíben otros vuelos, pero exigen extrema precaución cuando está activa.
    source:
      doc: AIM
      locator: '3-4-5'
      keyTerms: [extreme caution]
  - heading:
      en: Alert areas
      es: Áreas de alerta
    text:
      en: Expect heavy pilot training or unusual aerial activity. Every pilot there shares the duty to avoid collisions.
      es: Espera mucho entrenamiento de pilotos o actividad aérea inusual. Todos los pilotos comparten el deber de evitar colisiones.
    source:
      doc: AIM
      locator: '3-4-6'
      keyTerms: [Alert areas]
