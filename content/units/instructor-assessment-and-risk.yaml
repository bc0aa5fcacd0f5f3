title:
  en: Assessment, professionalism and risk
  es: Evaluación, profesionalismo y riesgo
topic: instructing
courses:
  instructor-airplane: 4
  instructor-helicopter: 4
lessons:
  - instructor-assessment
  - instructor-critiques-and-questions
  - instructor-professionalism
  - instructor-teaching-risk-management
