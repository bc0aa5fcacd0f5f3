title:
  en: Engines and systems
  es: Motores y sistemas
topic: systems
courses:
  private-airplane: 20
  commercial-airplane: 20
  instructor-airplane: 20
lessons:
  - flight-controls-and-landing-gear
  - engine-and-propeller
  - fuel-and-carburetor
  - electrical-and-cabin-systems
