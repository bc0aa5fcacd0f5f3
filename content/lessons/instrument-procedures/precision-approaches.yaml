title:
  en: ILS and LPV approaches
  es: Aproximaciones ILS y LPV
notes:
  - heading:
      en: Where final begins
      es: Dónde empieza la final
    text:
      en: The lightning bolt marks the glide slope intercept altitude. The final segment begins where you meet the glide slope at that altitude.
      es: El rayo marca la altitud de intercepción de la senda. El tramo final empieza donde encuentras la senda a esa altitud.
    source:
      doc: AIM
      locator: '5-4-5'
      keyTerms:
        - lightning bolt
        - glide slope intercept altitude
  - heading:
      en: Which DA applies
      es: Qué DA aplica
    text:
      en: Use the highest of the DAs set by the procedure, for the pilot, and for the equipment in use.
      es: Usa la más alta de las DA fijadas por el procedimiento, para el piloto y para el equipo en uso.
    source:
      doc: 14 CFR 91
      locator: '91.175'
      keyTerms:
        - highest of the following
  - heading:
      en: Be stable early
      es: Estabilízate pronto
    text:
      en: Settle speed, configuration and descent rate early. Large changes on final make the decision at minimums harder.
      es: Fija pronto la velocidad, la configuración y el descenso. Los cambios grandes en final dificultan la decisión en mínimos.
    source:
      doc: FAA-H-8083-16B
      locator: '4-37'
      keyTerms:
        - Stabilized Approach
