title:
  en: Helicopter controls and systems
  es: Mandos y sistemas del helicóptero
topic: helicopter
courses:
  private-helicopter: 20
  commercial-helicopter: 20
  instructor-helicopter: 20
  atp-helicopter: 20
lessons:
  - helicopter-flight-controls
  - helicopter-rotors-and-drive-train
  - helicopter-engines-and-systems
