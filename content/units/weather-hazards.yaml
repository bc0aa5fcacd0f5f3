title:
  en: Weather hazards
  es: Peligros meteorológicos
topic: weather
courses:
  private-airplane: 110
  private-helicopter: 110
  instrument-airplane: 60
  instrument-helicopter: 60
lessons:
- thunderstorms
- wind-shear-and-turbulence
- icing-and-fog
