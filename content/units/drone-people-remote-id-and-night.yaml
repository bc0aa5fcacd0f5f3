title:
  en: People, remote ID and night
  es: Personas, identificación remota y noche
topic: drone
courses:
  drone: 20
lessons:
  - drone-operations-over-people
  - drone-remote-id-and-labels
  - drone-night-operations
