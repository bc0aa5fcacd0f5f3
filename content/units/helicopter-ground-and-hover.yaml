title:
  en: On the ground and in the hover
  es: En tierra y en estacionario
topic: helicopter
courses:
  private-helicopter: 170
  commercial-helicopter: 170
  instructor-helicopter: 170
  atp-helicopter: 170
lessons:
  - helicopter-preflight-start-and-shutdown
  - helicopter-hovering-and-taxiing
  - helicopter-slopes-rollover-and-resonance
