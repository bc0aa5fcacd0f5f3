title:
  en: Communications
  es: Comunicaciones
topic: communications
courses:
  private-airplane: 60
  private-helicopter: 60
  commercial-airplane: 60
  commercial-helicopter: 60
  instructor-airplane: 60
  instructor-helicopter: 60
lessons:
  - radio-procedures
  - light-signals-and-radio-failure
  - transponders-and-radar-services
  - wake-turbulence
