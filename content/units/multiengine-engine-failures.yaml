title:
  en: When an engine fails
  es: Cuando falla un motor
topic: multiengine
courses:
  multiengine: 30
lessons:
  - multiengine-failure-on-takeoff
  - multiengine-failure-in-flight
  - multiengine-approach-and-landing
