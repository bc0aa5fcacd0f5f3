title:
  en: Privileges and limitations
  es: Atribuciones y limitaciones
notes:
  - heading:
      en: What the certificate allows
      es: Qué permite el certificado
    text:
      en: You may be paid to act as pilot in command, and to carry people or property. You must still meet every other rule that applies to the operation.
      es: Puedes cobrar por actuar como piloto al mando y por llevar personas o carga. Aun así, debes cumplir todas las demás reglas de la operación.
    source:
      doc: 14 CFR 61
      locator: '61.133'
      keyTerms: [compensation or hire]
  - heading:
      en: The medical
      es: El certificado médico
    text:
      en: Commercial flying takes at least a second-class medical. At any age, it serves that purpose through the 12th month after the month of the exam.
      es: El vuelo comercial exige al menos un certificado médico de segunda clase. A cualquier edad, sirve para ello hasta el final del duodécimo mes posterior al del examen.
    source:
      doc: 14 CFR 61
      locator: '61.23'
      keyTerms: [second class medical certificate]
  - heading:
      en: Ratings
      es: Habilitaciones
    text:
      en: To command an aircraft for hire you need its category and class ratings. Large aircraft and turbojet airplanes also take a type rating.
      es: Para estar al mando por remuneración necesitas la categoría y la clase de la aeronave. Las aeronaves grandes y los aviones turborreactores exigen además habilitación de tipo.
    source:
      doc: 14 CFR 61
      locator: '61.31'
      keyTerms: [type rating]
