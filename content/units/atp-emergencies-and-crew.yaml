title:
  en: Emergencies and the crew
  es: Emergencias y tripulación
topic: air-carrier
courses:
  atp-airplane: 230
lessons:
  - atp-engine-failures
  - atp-abnormal-situations
  - atp-crew-resource-management
