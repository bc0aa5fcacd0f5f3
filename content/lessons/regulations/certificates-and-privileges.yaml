title:
  en: Certificates and privileges
  es: Certificados y privilegios
notes:
- heading:
    en: What you carry
    es: Qué debes llevar
  text:
    en: Have your pilot certificate, photo ID and medical qualification with you. Show them when the FAA, NTSB, TSA or police ask.
    es: Lleva tu certificado de piloto, identificación con foto y aptitud médica. Muéstralos si los pide la FAA, la NTSB, la TSA o la policía.
  source:
    doc: 14 CFR 61
    locator: '61.3'
    keyTerms:
    - photo identification
    - medical certificate
- heading:
    en: Flying and money
    es: Volar y el dinero
  text:
    en: A private pilot may not fly for hire. You may split fuel, oil, airport and rental costs with passengers if you pay at least an equal share.
    es: Un piloto privado no puede volar por remuneración. Puedes dividir combustible, aceite, tasas y alquiler con los pasajeros si pagas al menos una parte igual.
  source:
    doc: 14 CFR 61
    locator: '61.113'
    keyTerms:
    - pro rata share
- heading:
    en: Ratings
    es: Habilitaciones
  text:
    en: To carry anyone, you need the category and class rating for the aircraft. Large aircraft and turbojet airplanes also take a type rating.
    es: Para llevar a alguien necesitas la habilitación de categoría y clase de la aeronave. Las aeronaves grandes y los aviones turborreactores exigen además habilitación de tipo.
  source:
    doc: 14 CFR 61
    locator: '61.31'
    keyTerms:
    - category, class, and type rating
