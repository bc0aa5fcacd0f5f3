title:
  en: Turbines and transport systems
  es: Turbinas y sistemas de transporte
topic: air-carrier
courses:
  atp-airplane: 20
lessons:
  - atp-jet-engines
  - atp-turboprops-and-starting
  - atp-transport-systems
  - atp-automation-and-warnings
