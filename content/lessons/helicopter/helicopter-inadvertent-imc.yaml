title:
  en: Inadvertent IMC
  es: IMC involuntario
notes:
  - heading:
      en: Set a decision point
      es: Fija un punto de decisión
    text:
      en: Choose a minimum height and airspeed before you leave. If weather pushes you to either one, turn back or land.
      es: Elige una altura y una velocidad mínimas antes de salir. Si el tiempo te lleva a cualquiera, regresa o aterriza.
    source:
      doc: FAA-H-8083-21B
      locator: '11-24'
      keyTerms:
        - en route decision point
        - personal minimums
  - heading:
      en: If you lose the ground
      es: Si pierdes el suelo de vista
    text:
      en: Level the bank, set a climb attitude, check airspeed, set climb power, and hold a safe heading in trim. Talk to ATC only after that.
      es: Nivela el alabeo, fija actitud de ascenso, comprueba la velocidad, pon potencia de ascenso y mantén un rumbo seguro y coordinado. Solo después habla con el ATC.
    source:
      doc: FAA-H-8083-21B
      locator: '11-24'
      keyTerms:
        - five basic steps
        - Heading and Trim
  - heading:
      en: Keep the scan moving
      es: Mantén el barrido
    text:
      en: Read each instrument only long enough to understand it. Staring at one lets the others wander.
      es: Mira cada instrumento solo lo necesario para entenderlo. Fijarte en uno deja que los demás se desvíen.
    source:
      doc: FAA-H-8083-15B
      locator: '8-2'
      keyTerms:
        - fixation
        - Cross-checking
    figure:
      type: six-pack
      airspeedKt: 80
      pitchDeg: 0
      bankDeg: 0
      altitudeFt: 2500
      turnRateDegPerSec: 0
      headingDeg: 90
      verticalSpeedFpm: 0
