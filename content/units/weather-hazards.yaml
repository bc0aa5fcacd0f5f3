title:
  en: Weather hazards
  es: Peligros meteorológicos
topic: weather
courses:
  private-airplane: 110
  private-helicopter: 110
  instrument-airplane: 60
  instrument-helicopter: 60
  commercial-airplane: 110
  commercial-helicopter: 110
  instructor-airplane: 110
  instructor-helicopter: 110
  atp-airplane: 110
  atp-helicopter: 110
lessons:
- thunderstorms
- wind-shear-and-turbulence
- icing-and-fog
