title:
  en: Meet the twin
  es: Conoce el bimotor
topic: multiengine
courses:
  multiengine: 10
lessons:
  - multiengine-speeds-and-rating
  - multiengine-feathering-propellers
  - multiengine-systems
  - multiengine-takeoff-planning
