title:
  en: Commercial maneuvers
  es: Maniobras comerciales
topic: maneuvers
courses:
  commercial-airplane: 195
  instructor-airplane: 195
lessons:
  - commercial-steep-turns-and-spirals
  - commercial-chandelles
  - commercial-lazy-eights
  - commercial-eights-on-pylons
  - commercial-power-off-180
