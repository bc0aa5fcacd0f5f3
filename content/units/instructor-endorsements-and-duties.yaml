title:
  en: Endorsements and instructor duties
  es: Endosos y deberes del instructor
topic: instructing
courses:
  instructor-airplane: 240
  instructor-helicopter: 240
lessons:
  - instructor-student-solo
  - instructor-logbook-endorsements
  - instructor-privileges-and-records
  - instructor-collisions-and-incursions
