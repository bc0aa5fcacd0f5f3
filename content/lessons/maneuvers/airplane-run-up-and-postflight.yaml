title:
  en: Run-up and postflight
  es: Prueba de motor y posvuelo
notes:
  - heading:
      en: Pick the spot
      es: Elige el lugar
    text:
      en: Run up on firm, clean ground, facing the wind, with nothing behind you. Look outside between items in case the airplane creeps.
      es: Haz la prueba en suelo firme y limpio, frente al viento y sin nada detrás. Mira afuera entre pasos por si el avión avanza.
    source:
      doc: FAA-H-8083-3C
      locator: '2-18'
      keyTerms:
        - run-up
        - into the wind
  - heading:
      en: The magneto check
      es: La prueba de magnetos
    text:
      en: A small RPM drop on each magneto is normal. If the engine quits or the drop exceeds the handbook limit, do not fly.
      es: Una pequeña caída de RPM con cada magneto es normal. Si el motor se apaga o la caída supera el límite del manual, no vueles.
    source:
      doc: FAA-H-8083-25C
      locator: '7-15'
      keyTerms:
        - decrease in rpm
  - heading:
      en: Finish the flight
      es: Termina el vuelo
    text:
      en: Shut down by the checklist, lock the controls and tie the airplane down. Walk around it once more for leaks and damage.
      es: Apaga según la lista, traba los mandos y amarra el avión. Revísalo una vez más en busca de fugas y daños.
    source:
      doc: FAA-H-8083-3C
      locator: '2-23'
      keyTerms:
        - post-flight inspection
        - control locks
