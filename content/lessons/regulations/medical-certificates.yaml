title:
  en: Medicals and BasicMed
  es: Certificados médicos y BasicMed
notes:
- heading:
    en: How long a medical lasts
    es: Cuánto dura el certificado médico
  text:
    en: For private flying, a medical lasts 60 calendar months if you were under 40 at the exam, and 24 if you were 40 or older.
    es: Para vuelo privado, el certificado médico dura 60 meses calendario si tenías menos de 40 años en el examen, y 24 si tenías 40 o más.
  source:
    doc: 14 CFR 61
    locator: '61.23'
    keyTerms:
    - 60th month
    - 24th month
- heading:
    en: BasicMed
    es: BasicMed
  text:
    en: BasicMed takes a U.S. driver's license, a medical held after July 14, 2006, a course every 24 calendar months and a physician's exam every 48.
    es: BasicMed exige licencia de conducir de EE. UU., un certificado médico vigente después del 14 de julio de 2006, un curso cada 24 meses calendario y un examen médico cada 48.
  source:
    doc: 14 CFR 61
    locator: '61.23'
    keyTerms:
    - 48 calendar months
    - medical education course
- heading:
    en: Ground yourself
    es: No vueles si no estás apto
  text:
    en: A valid certificate is not enough. Do not fly while a condition or medicine keeps you from meeting the medical standard.
    es: Un certificado vigente no basta. No vueles mientras una afección o medicina te impida cumplir el estándar médico.
  source:
    doc: 14 CFR 61
    locator: '61.53'
    keyTerms:
    - medical condition
