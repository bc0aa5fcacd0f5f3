title:
  en: Retractable landing gear
  es: Tren de aterrizaje retráctil
notes:
  - heading:
      en: Two gear speeds
      es: Dos velocidades del tren
    text:
      en: VLO limits the speed at which you may cycle the gear. VLE limits flight with the gear already down.
      es: VLO limita la velocidad a la que puedes operar el tren. VLE limita el vuelo con el tren ya extendido.
    source:
      doc: FAA-H-8083-3C
      locator: '12-16'
      keyTerms: [VLO, VLE]
  - heading:
      en: Safety devices
      es: Dispositivos de seguridad
    text:
      en: A squat switch blocks retraction while weight is on the wheels. A horn warns when you are set up to land with the gear up.
      es: Un interruptor de peso (squat switch) impide retraer con peso sobre las ruedas. Una bocina avisa si te configuras para aterrizar con el tren arriba.
    source:
      doc: FAA-H-8083-3C
      locator: '12-12'
      keyTerms: [squat switch]
  - heading:
      en: Same place, every time
      es: Siempre en el mismo punto
    text:
      en: Lower the gear at one standard point, confirm the indication, and check it again before landing.
      es: Baja el tren en un punto fijo, confirma la indicación y revísala otra vez antes de aterrizar.
    source:
      doc: FAA-H-8083-3C
      locator: '12-16'
      keyTerms: [standard procedure]
