title:
  en: Certification, duty and Part 135
  es: Certificación, servicio y Parte 135
topic: air-carrier
courses:
  atp-airplane: 10
lessons:
  - atp-certificate-and-privileges
  - atp-flight-duty-and-rest
  - atp-part-135-pilots
  - atp-part-135-operations
