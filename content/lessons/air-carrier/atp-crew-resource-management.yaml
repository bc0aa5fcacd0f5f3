title:
  en: Crew resource management
  es: Gestión de recursos de la tripulación
notes:
  - heading:
      en: The sterile flight deck
      es: La cabina estéril
    text:
      en: During taxi, takeoff, landing and all flight below 10,000 feet except cruise, do only what the safe operation of the airplane requires.
      es: Durante el rodaje, el despegue, el aterrizaje y todo vuelo bajo 10,000 pies salvo el crucero, haz solo lo que exige la operación segura del avión.
    source:
      doc: 14 CFR 121
      locator: '121.542'
      keyTerms: [critical phases of flight]
  - heading:
      en: Threats and errors
      es: Amenazas y errores
    text:
      en: A threat comes from outside the crew and makes the flight more complex. An error is the crew's own inappropriate response.
      es: Una amenaza viene de fuera de la tripulación y complica el vuelo. Un error es una respuesta inadecuada de la propia tripulación.
    source:
      doc: FAA-H-8083-2A
      locator: '6-1'
      keyTerms: [Threats]
  - heading:
      en: One flies, one monitors
      es: Uno vuela y otro monitorea
    text:
      en: One pilot manages the flight path while the other monitors and does other tasks. Both say what they intend, and question anything inconsistent.
      es: Un piloto gestiona la trayectoria mientras el otro monitorea y hace otras tareas. Ambos dicen qué pretenden y cuestionan toda incoherencia.
    source:
      doc: FAA-H-8083-2A
      locator: '6-4'
      keyTerms: [crew resource management]
