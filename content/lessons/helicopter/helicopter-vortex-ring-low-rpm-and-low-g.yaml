title:
  en: Vortex ring, low rpm and low G
  es: Anillo de vórtice, bajas rpm y baja G
notes:
  - heading:
      en: Vortex ring state
      es: Estado de anillo de vórtice
    text:
      en: Descend at 300 fpm or more, under power and below ETL, and you can sink into your own downwash. Collective alone only makes it worse.
      es: Si desciendes a 300 fpm o más, con potencia y bajo ETL, puedes caer en tu propia estela. El colectivo por sí solo lo empeora.
    source:
      doc: FAA-H-8083-21B
      locator: '11-9'
      keyTerms:
        - own downwash
        - 300 fpm
  - heading:
      en: Low rotor rpm
      es: Bajas rpm del rotor
    text:
      en: Lower the collective and add throttle immediately. If rpm falls far enough, the rotor stalls and cannot be recovered.
      es: Baja el colectivo y añade acelerador de inmediato. Si las rpm caen lo suficiente, el rotor entra en una pérdida irrecuperable.
    source:
      doc: FAA-H-8083-21B
      locator: '11-15'
      keyTerms:
        - not recoverable
        - lower the collective
  - heading:
      en: Low G
      es: Baja G
    text:
      en: Never push over in a two-bladed helicopter. If you feel weightless, reload the rotor with gentle aft cyclic before correcting any roll.
      es: Nunca piques bruscamente en un helicóptero bipala. Si sientes ingravidez, carga el rotor con cíclico atrás suave antes de corregir el alabeo.
    source:
      doc: FAA-H-8083-21B
      locator: '11-14'
      keyTerms:
        - mast bumping
        - gently applying aft cyclic
