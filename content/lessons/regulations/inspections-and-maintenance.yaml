title:
  en: Inspections and maintenance
  es: Inspecciones y mantenimiento
notes:
- heading:
    en: Annual and 100-hour
    es: Anual y de 100 horas
  text:
    en: An annual inspection is due every 12 calendar months. Carrying people for hire, or paid instruction in the instructor's aircraft, adds one every 100 hours.
    es: La inspección anual vence cada 12 meses calendario. Llevar personas por remuneración, o instruir por pago en aeronave del instructor, añade una cada 100 horas.
  source:
    doc: 14 CFR 91
    locator: '91.409'
    keyTerms:
    - 12 calendar months
    - 100 hours
- heading:
    en: Airworthiness directives
    es: Directivas de aeronavegabilidad
  text:
    en: An AD corrects an unsafe condition and is mandatory. You may not overfly its limit unless the AD itself allows it.
    es: Una AD corrige una condición insegura y es obligatoria. No puedes exceder su plazo salvo que la propia AD lo permita.
  source:
    doc: FAA-H-8083-25C
    locator: 9-12
    keyTerms:
    - ADs are regulatory
- heading:
    en: Work that you may do
    es: Trabajos que puedes hacer
  text:
    en: Preventive maintenance is simple work listed in part 43. Record what you did, the date, and your signature and certificate details.
    es: El mantenimiento preventivo es trabajo sencillo listado en la parte 43. Anota qué hiciste, la fecha, tu firma y los datos de tu certificado.
  source:
    doc: FAA-H-8083-25C
    locator: 9-10
    keyTerms:
    - Preventive maintenance
    - maintenance record
