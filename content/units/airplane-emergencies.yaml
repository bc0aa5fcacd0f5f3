title:
  en: Emergencies
  es: Emergencias
topic: emergencies
courses:
  private-airplane: 230
  commercial-airplane: 230
  instructor-airplane: 230
lessons:
  - airplane-engine-failure-and-forced-landings
  - airplane-fires-and-emergency-equipment
  - airplane-system-malfunctions
