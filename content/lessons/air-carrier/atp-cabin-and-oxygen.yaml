title:
  en: Cabin safety and oxygen
  es: Seguridad de cabina y oxígeno
notes:
  - heading:
      en: Flight attendants
      es: Tripulantes de cabina
    text:
      en: 'Count seats, not passengers: two attendants for 51 to 100 seats, and one more for each further 50 seats or part of 50.'
      es: 'Cuenta asientos, no pasajeros: dos tripulantes de 51 a 100 asientos, y uno más por cada 50 adicionales o fracción.'
    source:
      doc: 14 CFR 121
      locator: '121.391'
      keyTerms: [flight attendants]
  - heading:
      en: Crew masks
      es: Máscaras de la tripulación
    text:
      en: Above FL 250, one pilot wears a mask unless all have quick-donning masks. In large airliners that exception ends above FL 410.
      es: Sobre FL 250, un piloto usa máscara salvo que todos tengan las de colocación rápida. En aviones grandes, esa excepción termina sobre FL 410.
    source:
      doc: 14 CFR 121
      locator: '121.333'
      keyTerms: [quick-donning]
  - heading:
      en: Ready to evacuate
      es: Listos para evacuar
    text:
      en: With passengers aboard, automatic evacuation slides must be ready before the airplane moves on the surface.
      es: Con pasajeros a bordo, los toboganes automáticos deben estar listos antes de que el avión se mueva en la superficie.
    source:
      doc: 14 CFR 121
      locator: '121.570'
      keyTerms: [ready for evacuation]
