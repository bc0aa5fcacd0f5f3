title:
  en: Circling and landing
  es: Circuito y aterrizaje
notes:
  - heading:
      en: Three conditions
      es: Tres condiciones
    text:
      en: To go below minimums you need a position for a normal landing, the required flight visibility, and a listed runway reference in sight.
      es: Para bajar de mínimos necesitas posición para un aterrizaje normal, la visibilidad de vuelo exigida y una referencia de pista válida a la vista.
    source:
      doc: 14 CFR 91
      locator: '91.175'
      keyTerms:
        - normal rate of descent
        - flight visibility
  - heading:
      en: Speed sets the category
      es: La velocidad fija la categoría
    text:
      en: If you fly faster than your approach category allows, use the minimums of the higher category.
      es: Si vuelas más rápido de lo que permite tu categoría, usa los mínimos de la categoría superior.
    source:
      doc: AIM
      locator: '5-4-7'
      keyTerms:
        - higher category
  - heading:
      en: Circling protection
      es: Protección en circuito
    text:
      en: Obstacles are cleared only at or above the MDA and inside the circling area. Below the MDA you must see and avoid them.
      es: Solo libras los obstáculos en la MDA o más alto y dentro del área de circuito. Bajo la MDA debes verlos y evitarlos.
    source:
      doc: AIM
      locator: '5-4-20'
      keyTerms:
        - circling area
