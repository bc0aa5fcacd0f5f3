title:
  en: The learning process
  es: El proceso de aprendizaje
topic: instructing
courses:
  instructor-airplane: 2
  instructor-helicopter: 2
lessons:
  - instructor-how-people-learn
  - instructor-laws-and-domains
  - instructor-building-skills
  - instructor-memory-and-transfer
