title:
  en: Helicopter emergencies
  es: Emergencias en helicóptero
topic: helicopter
courses:
  private-helicopter: 230
  commercial-helicopter: 230
  instructor-helicopter: 230
  atp-helicopter: 230
lessons:
  - helicopter-autorotations
  - helicopter-vortex-ring-low-rpm-and-low-g
  - helicopter-tail-rotor-and-drive-failures
  - helicopter-malfunctions-and-survival
