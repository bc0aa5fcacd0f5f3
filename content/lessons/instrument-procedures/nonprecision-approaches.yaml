title:
  en: Nonprecision approaches
  es: Aproximaciones de no precisión
notes:
  - heading:
      en: Course reversal
      es: Inversión de curso
    text:
      en: Fly a charted procedure turn unless you are on a NoPT route, on vectors to final, on a timed approach or cleared straight in.
      es: Vuela el viraje de procedimiento publicado, salvo en una ruta NoPT, con vectores a final, en aproximación cronometrada o con autorización directa.
    source:
      doc: AIM
      locator: '5-4-9'
      keyTerms:
        - procedure turn
        - NoPT
  - heading:
      en: Lines around altitudes
      es: Líneas en las altitudes
    text:
      en: A line below an altitude makes it a minimum, a line above a maximum, and both make it mandatory.
      es: Una línea debajo de la altitud indica mínima; una encima, máxima; y ambas, obligatoria.
    source:
      doc: AIM
      locator: '5-4-5'
      keyTerms:
        - underscored
        - overscored
  - heading:
      en: Visual descent point
      es: Punto de descenso visual
    text:
      en: The V on the profile marks where a stable visual descent from the MDA can start. Stay at or above the MDA until you reach it.
      es: La V del perfil marca dónde puede iniciar un descenso visual estable desde la MDA. Mantente en la MDA o más alto hasta llegar allí.
    source:
      doc: AIM
      locator: '5-4-5'
      keyTerms:
        - Visual Descent Point
