title:
  en: Airworthiness
  es: Aeronavegabilidad
topic: regulations
courses:
  private-airplane: 80
  private-helicopter: 80
  commercial-airplane: 80
  commercial-helicopter: 80
  instructor-airplane: 80
  instructor-helicopter: 80
lessons:
- aircraft-documents
- inspections-and-maintenance
- required-equipment
