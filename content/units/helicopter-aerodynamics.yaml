title:
  en: How helicopters fly
  es: Cómo vuelan los helicópteros
topic: helicopter
courses:
  private-helicopter: 10
  commercial-helicopter: 10
  instructor-helicopter: 10
  atp-helicopter: 10
lessons:
  - helicopter-rotor-lift-and-drag
  - helicopter-forces-in-a-hover
  - helicopter-forward-flight
