title:
  en: Turbines, twins and offshore flying
  es: Turbinas, bimotores y vuelo mar adentro
topic: helicopter
courses:
  atp-helicopter: 245
lessons:
  - helicopter-turboshaft-engines
  - helicopter-engine-out-performance
  - helicopter-offshore-operations
