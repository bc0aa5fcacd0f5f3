title:
  en: How airplanes fly
  es: Cómo vuelan los aviones
topic: aerodynamics
courses:
  private-airplane: 10
  instructor-airplane: 10
lessons:
  - lift-and-the-four-forces
  - drag-and-ground-effect
  - stability-and-turning-tendencies
  - turns-and-load-factor
