title:
  en: Radio procedures
  es: Procedimientos de radio
notes:
  - heading:
      en: Your first call
      es: Tu primera llamada
    text:
      en: Say whom you are calling, then your full call sign. Add your position if you are on the ground, and your request if it is short.
      es: Di a quién llamas y luego tu distintivo completo. Añade tu posición si estás en tierra y tu solicitud si es breve.
    source:
      doc: AIM
      locator: '4-2-3'
      keyTerms: [initial contact]
    figure:
      type: coded-text
      lines: ['METRO GROUND,', 'NOVEMBER 4152R,', 'SOUTH RAMP, READY TO TAXI']
  - heading:
      en: Without a tower
      es: Sin torre
    text:
      en: Pilots announce their own positions on the common traffic advisory frequency, or CTAF. Listen and report from 10 miles out.
      es: Los pilotos anuncian su posición en la frecuencia común de avisos de tránsito, o CTAF. Escucha y reporta desde 10 millas.
    source:
      doc: AIM
      locator: '4-1-9'
      keyTerms: [CTAF, 10 miles]
  - heading:
      en: Listen to the ATIS first
      es: Escucha primero el ATIS
    text:
      en: The ATIS is a recording of the weather and runways in use. Give its code letter on your first call.
      es: El ATIS es una grabación del tiempo y las pistas en uso. Menciona su letra de código en tu primera llamada.
    source:
      doc: AIM
      locator: '4-1-13'
      keyTerms: [ATIS]
