title:
  en: Helicopter takeoffs and landings
  es: Despegues y aterrizajes en helicóptero
topic: helicopter
courses:
  private-helicopter: 180
  commercial-helicopter: 180
  instructor-helicopter: 180
  atp-helicopter: 180
lessons:
  - helicopter-takeoffs-and-quick-stops
  - helicopter-approaches-and-go-arounds
  - helicopter-confined-areas-and-pinnacles
