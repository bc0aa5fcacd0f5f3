title:
  en: High altitude, stalls and upsets
  es: Gran altitud, pérdidas y actitudes anormales
topic: air-carrier
courses:
  atp-airplane: 30
lessons:
  - atp-mach-and-buffet
  - atp-stall-prevention
  - atp-upsets-and-steep-turns
