title:
  en: Aeromedical factors
  es: Factores aeromédicos
topic: human-factors
courses:
  private-airplane: 200
  private-helicopter: 200
  instrument-airplane: 200
  instrument-helicopter: 200
  commercial-airplane: 200
  commercial-helicopter: 200
  instructor-airplane: 200
  instructor-helicopter: 200
  atp-airplane: 200
lessons:
- oxygen-and-pressure
- disorientation-and-illusions
- fitness-for-flight
