title:
  en: Flight planning and flight plans
  es: Planificación y planes de vuelo
notes:
  - heading:
      en: Fuel is time
      es: El combustible es tiempo
    text:
      en: Find the time from groundspeed, then multiply by fuel flow. Add fuel for start, taxi and climb, and then your reserve.
      es: Calcula el tiempo con la velocidad sobre el suelo y multiplícalo por el consumo. Suma combustible para arranque, rodaje y ascenso, y luego la reserva.
    source:
      doc: FAA-H-8083-25C
      locator: '16-12'
      keyTerms:
        - rate of consumption
        - reserve
  - heading:
      en: Zulu time
      es: Hora Zulu
    text:
      en: Add these hours to local standard time to get UTC. During daylight saving time, add one hour less.
      es: Suma estas horas a la hora estándar local para obtener UTC. En horario de verano, suma una hora menos.
    source:
      doc: FAA-H-8083-25C
      locator: '16-5'
      keyTerms:
        - Zulu
        - Add 5 hours
    figure:
      type: coded-text
      lines:
        - EST +5   CST +6
        - MST +7   PST +8
  - heading:
      en: File, open, close
      es: Presentar, activar, cerrar
    text:
      en: Closing a VFR flight plan is your job, even at a towered airport. A search begins if you have not reported 30 minutes after your ETA.
      es: Cerrar el plan de vuelo VFR es tu tarea, incluso en un aeropuerto con torre. La búsqueda empieza si no informas 30 minutos después de tu ETA.
    source:
      doc: AIM
      locator: '5-1-14'
      keyTerms:
        - search and rescue
        - automatically close
