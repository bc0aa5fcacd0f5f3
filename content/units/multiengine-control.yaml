title:
  en: Control on one engine
  es: Control con un motor
topic: multiengine
courses:
  multiengine: 20
lessons:
  - multiengine-minimum-control-speed
  - multiengine-vmc-demonstration
  - multiengine-zero-sideslip
