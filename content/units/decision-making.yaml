title:
  en: Decision making
  es: Toma de decisiones
topic: human-factors
courses:
  private-airplane: 210
  private-helicopter: 210
  instrument-airplane: 210
  instrument-helicopter: 210
  drone: 120
  commercial-airplane: 210
  commercial-helicopter: 210
  instructor-airplane: 210
  instructor-helicopter: 210
  atp-airplane: 210
lessons:
- hazardous-attitudes
- risk-management
- resource-management
