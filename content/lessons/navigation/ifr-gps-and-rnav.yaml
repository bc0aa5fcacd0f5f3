title:
  en: GPS and RNAV
  es: GPS y RNAV
notes:
  - heading:
      en: Approved equipment
      es: Equipo aprobado
    text:
      en: Handheld and VFR receivers may aid awareness, but are not approved for IFR navigation or approaches.
      es: Los receptores portátiles y VFR ayudan a orientarte, pero no están aprobados para navegación ni aproximaciones IFR.
    source:
      doc: AIM
      locator: '1-1-17'
      keyTerms:
        - not authorized for IFR navigation
  - heading:
      en: Needle scaling
      es: Escala de la aguja
    text:
      en: On a non-WAAS receiver, full scale is 5 NM en route, 1 NM within 30 NM of the airport and 0.3 NM on final.
      es: En un receptor sin WAAS, la escala completa es de 5 NM en ruta, 1 NM a menos de 30 NM del aeropuerto y 0.3 NM en final.
    source:
      doc: AIM
      locator: '1-1-17'
      keyTerms:
        - terminal sensitivity
        - approach sensitivity
  - heading:
      en: WAAS
      es: WAAS
    text:
      en: WAAS corrects GPS and makes LPV and LP minimums possible. Fly the minimums that match the service your receiver annunciates.
      es: WAAS corrige el GPS y hace posibles los mínimos LPV y LP. Vuela los mínimos del servicio que anuncie tu receptor.
    source:
      doc: AIM
      locator: '1-1-18'
      keyTerms:
        - LPV
        - level of service
