title:
  en: Pilot qualifications
  es: Requisitos del piloto
topic: regulations
courses:
  private-airplane: 70
  private-helicopter: 70
  instructor-airplane: 70
  instructor-helicopter: 70
lessons:
- certificates-and-privileges
- medical-certificates
- pilot-currency
