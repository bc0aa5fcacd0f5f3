title:
  en: Helicopters under Part 135
  es: Helicópteros bajo la Parte 135
topic: helicopter
courses:
  atp-helicopter: 250
lessons:
  - helicopter-part-135-vfr-and-equipment
  - helicopter-part-135-crews-and-ifr
  - helicopter-air-ambulance-planning
  - helicopter-air-ambulance-operations
