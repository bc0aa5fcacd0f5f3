title:
  en: Emergencies, fitness and maintenance
  es: Emergencias, aptitud y mantenimiento
topic: drone
courses:
  drone: 130
lessons:
  - drone-emergencies
  - drone-pilot-physiology
  - drone-maintenance-and-inspection
