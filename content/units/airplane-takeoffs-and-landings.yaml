title:
  en: Takeoffs and landings
  es: Despegues y aterrizajes
topic: maneuvers
courses:
  private-airplane: 180
  commercial-airplane: 180
  instructor-airplane: 180
lessons:
  - airplane-takeoffs
  - airplane-normal-and-crosswind-landings
  - airplane-special-landings-and-go-arounds
