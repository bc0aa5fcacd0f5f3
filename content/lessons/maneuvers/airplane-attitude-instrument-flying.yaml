title:
  en: Attitude instrument flying
  es: Vuelo por actitud
notes:
  - heading:
      en: Primary instruments
      es: Instrumentos primarios
    text:
      en: In straight-and-level flight, the altimeter is primary for pitch, the heading indicator for bank and the airspeed indicator for power.
      es: En vuelo recto y nivelado, el altímetro es primario de cabeceo; el indicador de rumbo, de alabeo; y el velocímetro, de potencia.
    source:
      doc: FAA-H-8083-15B
      locator: '7-2'
      keyTerms:
        - Primary Pitch
        - Primary Bank
  - heading:
      en: Scan errors
      es: Errores de barrido
    text:
      en: Fixation is staring at one instrument, omission is skipping one, and emphasis is trusting one over the rest.
      es: Fijación es mirar un solo instrumento; omisión, saltarse uno; y énfasis, confiar en uno más que en el resto.
    source:
      doc: FAA-H-8083-15B
      locator: '6-10'
      keyTerms:
        - Fixation
        - Omission
        - Emphasis
  - heading:
      en: Small corrections
      es: Correcciones pequeñas
    text:
      en: For altitude errors under 100 feet, change pitch by half a bar width. For larger ones, start with a full bar.
      es: Para errores de altitud menores de 100 pies, cambia el cabeceo media barra. Para errores mayores, empieza con una barra.
    source:
      doc: FAA-H-8083-15B
      locator: '7-2'
      keyTerms:
        - half bar width
