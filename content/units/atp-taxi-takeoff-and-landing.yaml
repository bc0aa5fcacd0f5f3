title:
  en: Taxi, takeoff and landing
  es: Rodaje, despegue y aterrizaje
topic: air-carrier
courses:
  atp-airplane: 180
lessons:
  - atp-low-visibility-taxi
  - atp-rejected-takeoffs
  - atp-stabilized-approaches
