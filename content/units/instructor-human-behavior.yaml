title:
  en: Human behavior and communication
  es: Conducta humana y comunicación
topic: instructing
courses:
  instructor-airplane: 1
  instructor-helicopter: 1
lessons:
  - instructor-motivation-and-needs
  - instructor-defenses-and-emotions
  - instructor-effective-communication
