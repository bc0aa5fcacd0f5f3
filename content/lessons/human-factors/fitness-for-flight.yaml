title:
  en: Fit to fly
  es: Apto para volar
notes:
- heading:
    en: Alcohol
    es: Alcohol
  text:
    en: 'You need all three: 8 hours since your last drink, an alcohol level under 0.04, and no remaining effects.'
    es: 'Necesitas las tres cosas: 8 horas desde el último trago, un nivel de alcohol menor de 0.04 y ningún efecto restante.'
  source:
    doc: 14 CFR 91
    locator: '91.17'
    keyTerms:
    - Within 8 hours
    - '0.04'
- heading:
    en: Medicines
    es: Medicamentos
  text:
    en: After a medicine that can sedate you or make you dizzy, wait five times its longest dosing interval.
    es: Tras un medicamento que pueda sedarte o marearte, espera cinco veces su intervalo de dosis más largo.
  source:
    doc: FAA-H-8083-25C
    locator: 17-18
    keyTerms:
    - five maximal dosing intervals
- heading:
    en: Fatigue
    es: Fatiga
  text:
    en: Sleep cures acute fatigue, and no amount of skill makes up for it. Chronic fatigue does not yield to rest and needs a doctor.
    es: Dormir cura la fatiga aguda, y ninguna destreza la compensa. La fatiga crónica no cede con descanso y requiere un médico.
  source:
    doc: FAA-H-8083-25C
    locator: 17-13
    keyTerms:
    - Acute fatigue
    - Chronic fatigue
