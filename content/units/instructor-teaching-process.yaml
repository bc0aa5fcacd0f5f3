title:
  en: Planning and teaching
  es: Planear y enseñar
topic: instructing
courses:
  instructor-airplane: 3
  instructor-helicopter: 3
lessons:
  - instructor-objectives-and-plans
  - instructor-delivery-methods
  - instructor-aids-and-flight-techniques
