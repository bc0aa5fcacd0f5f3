title:
  en: Operating rules
  es: Reglas de operación
topic: regulations
courses:
  private-airplane: 90
  private-helicopter: 90
  instructor-airplane: 90
  instructor-helicopter: 90
lessons:
- pilot-in-command-duties
- right-of-way
- altitudes-and-speeds
- accident-reporting
