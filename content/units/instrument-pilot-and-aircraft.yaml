title:
  en: The IFR pilot and aircraft
  es: El piloto y la aeronave IFR
topic: regulations
courses:
  instrument-airplane: 10
  instrument-helicopter: 10
lessons:
  - instrument-rating-and-currency
  - ifr-equipment-and-checks
  - ifr-failures-and-postflight
