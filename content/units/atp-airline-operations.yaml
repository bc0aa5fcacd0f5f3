title:
  en: Part 121 operations
  es: Operaciones de la Parte 121
topic: air-carrier
courses:
  atp-airplane: 125
lessons:
  - atp-dispatch-and-release
  - atp-fuel-and-alternates
  - atp-preflight-and-deferrals
  - atp-cabin-and-oxygen
  - atp-deicing-and-ice-protection
