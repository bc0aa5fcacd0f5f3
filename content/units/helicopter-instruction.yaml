title:
  en: Teaching in helicopters
  es: Enseñar en helicóptero
topic: helicopter
courses:
  instructor-helicopter: 250
lessons:
  - helicopter-teaching-the-fundamentals
  - helicopter-teaching-the-hover
  - helicopter-teaching-takeoffs-and-approaches
  - helicopter-teaching-emergencies
  - helicopter-sfar-73-and-endorsements
