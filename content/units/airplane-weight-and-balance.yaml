title:
  en: Weight and balance
  es: Peso y balance
topic: performance
courses:
  private-airplane: 160
  instructor-airplane: 160
lessons:
  - airplane-weights-arms-and-moments
  - airplane-loading-calculations
  - airplane-loading-effects
