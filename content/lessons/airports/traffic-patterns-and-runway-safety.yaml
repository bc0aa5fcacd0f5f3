title:
  en: Traffic patterns and runway safety
  es: Circuitos de tránsito y seguridad en pista
notes:
  - heading:
      en: The standard pattern
      es: El circuito estándar
    text:
      en: Unless marked otherwise, airplanes turn left, and propeller airplanes fly the pattern at 1,000 feet AGL. Helicopters may fly a closer pattern at 500 feet.
      es: Salvo otra indicación, los aviones viran a la izquierda, y los de hélice vuelan el circuito a 1,000 pies AGL. Los helicópteros pueden volar uno más cercano a 500 pies.
    source:
      doc: AIM
      locator: '4-3-3'
      keyTerms: ['1,000 feet above ground level', 500 AGL]
    figure:
      type: traffic-pattern
      pattern: left
      leg: downwind
  - heading:
      en: Every crossing needs a clearance
      es: Cada cruce exige autorización
    text:
      en: At a towered airport, a taxi instruction alone never lets an aircraft cross a runway. The controller clears each crossing explicitly.
      es: En un aeropuerto con torre, una instrucción de rodaje por sí sola nunca permite cruzar una pista. El controlador autoriza cada cruce de forma explícita.
    source:
      doc: AIM
      locator: '4-3-18'
      keyTerms: [explicit clearance]
  - heading:
      en: Know the airport first
      es: Conoce antes el aeropuerto
    text:
      en: The Chart Supplement has the fullest information on an airport and is revised every 56 days. Check NOTAMs as well.
      es: El Chart Supplement tiene la información más completa de un aeropuerto y se revisa cada 56 días. Consulta también los NOTAM.
    source:
      doc: FAA-H-8083-25C
      locator: '14-3'
      keyTerms: [Chart Supplement]
