title:
  en: IFR navigation systems
  es: Sistemas de navegación IFR
topic: navigation
courses:
  instrument-airplane: 40
  instrument-helicopter: 40
  atp-airplane: 140
  atp-helicopter: 140
lessons:
  - ifr-vor-hsi-and-dme
  - ils-components
  - ifr-gps-and-rnav
