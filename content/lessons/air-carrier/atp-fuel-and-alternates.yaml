title:
  en: Fuel and alternates
  es: Combustible y alternos
notes:
  - heading:
      en: Domestic fuel
      es: Combustible nacional
    text:
      en: Carry fuel for the destination, then the most distant required alternate, then 45 minutes at normal cruise consumption.
      es: Lleva combustible para el destino, luego el alterno requerido más lejano y luego 45 minutos a consumo normal de crucero.
    source:
      doc: 14 CFR 121
      locator: '121.639'
      keyTerms: [45 minutes]
  - heading:
      en: Flag jet fuel
      es: Combustible de jets flag
    text:
      en: Outside the contiguous states, a jet adds 10 percent of trip time, the farthest alternate and 30 minutes of holding at 1,500 feet.
      es: Fuera de los estados contiguos, un jet añade 10 por ciento del tiempo de viaje, el alterno más lejano y 30 minutos de espera a 1,500 pies.
    source:
      doc: 14 CFR 121
      locator: '121.645'
      keyTerms: [10 percent]
  - heading:
      en: Takeoff alternate
      es: Alterno de despegue
    text:
      en: If the weather is too low to return, name an alternate within one hour for a twin, or two with more engines, at engine-out cruise in still air.
      es: Si el tiempo impide regresar, designa un alterno a una hora para un bimotor, o a dos con más motores, en crucero con un motor inoperativo y sin viento.
    source:
      doc: 14 CFR 121
      locator: '121.617'
      keyTerms: [one hour]
