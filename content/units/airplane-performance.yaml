title:
  en: Airplane performance
  es: Rendimiento del avión
topic: performance
courses:
  private-airplane: 150
  instructor-airplane: 150
lessons:
  - airplane-density-altitude-and-climb
  - airplane-takeoff-and-landing-distance
  - airplane-cruise-and-crosswind-charts
