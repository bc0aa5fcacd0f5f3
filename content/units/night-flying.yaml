title:
  en: Night flying
  es: Vuelo nocturno
topic: human-factors
courses:
  private-airplane: 220
  private-helicopter: 220
  commercial-helicopter: 220
  instructor-airplane: 220
  instructor-helicopter: 220
lessons:
  - night-vision-and-illusions
  - night-equipment-and-aircraft-lights
  - night-operations
