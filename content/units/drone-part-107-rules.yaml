title:
  en: Part 107 rules
  es: Reglas de la Parte 107
topic: drone
courses:
  drone: 10
lessons:
  - drone-certificates-and-waivers
  - drone-operating-limits
  - drone-pilot-responsibilities
