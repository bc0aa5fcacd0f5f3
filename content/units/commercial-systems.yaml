title:
  en: Complex and high-altitude airplanes
  es: Aviones complejos y de gran altitud
topic: systems
courses:
  commercial-airplane: 25
  instructor-airplane: 26
lessons:
  - commercial-constant-speed-propellers
  - commercial-turbocharging
  - commercial-retractable-gear
  - commercial-supplemental-oxygen
  - commercial-pressurization
