title:
  en: Clearances and reports
  es: Autorizaciones y reportes
notes:
  - heading:
      en: Follow the clearance
      es: Cumple la autorización
    text:
      en: Deviate only with an amended clearance, in an emergency or for a TCAS resolution advisory. If in doubt, ask at once.
      es: Desvíate solo con una autorización enmendada, en emergencia o por un aviso de resolución TCAS. Si dudas, pregunta de inmediato.
    source:
      doc: 14 CFR 91
      locator: '91.123'
      keyTerms:
        - amended clearance
        - resolution advisory
  - heading:
      en: Void times
      es: Horas de anulación
    text:
      en: At a nontowered airport, be airborne before the void time. If you are not, tell ATC as soon as you can. A search begins after 30 minutes without word.
      es: En un aeropuerto sin torre, despega antes de la hora de anulación. Si no lo haces, avisa a ATC cuanto antes. Tras 30 minutos sin noticias se inicia una búsqueda.
    source:
      doc: AIM
      locator: '5-2-7'
      keyTerms:
        - Clearance Void Times
  - heading:
      en: Unprompted reports
      es: Reportes sin solicitud
    text:
      en: Report leaving an assigned altitude, entering or leaving a hold, a missed approach, and lost navigation or radio capability.
      es: Reporta al dejar una altitud asignada, entrar o salir de una espera, frustrar y perder capacidad de navegación o radio.
    source:
      doc: AIM
      locator: '5-3-3'
      keyTerms:
        - without a specific ATC request
