title:
  en: Preflight and ground operations
  es: Prevuelo y operaciones en tierra
topic: maneuvers
courses:
  private-airplane: 170
  commercial-airplane: 170
  instructor-airplane: 170
lessons:
  - airplane-preflight-inspection
  - airplane-start-and-taxi
  - airplane-run-up-and-postflight
