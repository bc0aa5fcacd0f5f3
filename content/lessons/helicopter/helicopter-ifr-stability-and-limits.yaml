title:
  en: Stability systems and IFR limits
  es: Sistemas de estabilidad y límites IFR
notes:
  - heading:
      en: Hands on or hands off
      es: Con o sin manos en los mandos
    text:
      en: Trim and stability augmentation (SAS) help while you fly. Attitude retention returns to a set attitude, and an autopilot follows a path by itself.
      es: El trim y el aumento de estabilidad (SAS) ayudan mientras vuelas. La retención de actitud vuelve a una actitud fijada, y el piloto automático sigue una trayectoria por sí solo.
    source:
      doc: AIM
      locator: '10-1-1'
      keyTerms:
        - Stability Augmentation Systems
        - Attitude Retention Systems
  - heading:
      en: IFR has its own limits
      es: El IFR tiene sus propios límites
    text:
      en: The flight manual sets a minimum IFR speed (VMINI), a maximum (VNEI), a steepest approach angle and the systems that must be engaged.
      es: El manual fija una velocidad IFR mínima (VMINI), una máxima (VNEI), un ángulo máximo de aproximación y los sistemas que deben ir conectados.
    source:
      doc: AIM
      locator: '10-1-1'
      keyTerms:
        - Vmini
        - Maximum approach angle
  - heading:
      en: One pilot or two
      es: Uno o dos pilotos
    text:
      en: Single-pilot IFR usually needs more equipment. With some of it inoperative, an MEL may still allow the flight with two pilots.
      es: El IFR con un piloto suele exigir más equipo. Si parte no funciona, una MEL puede permitir el vuelo con dos pilotos.
    source:
      doc: AIM
      locator: '10-1-1'
      keyTerms:
        - additional equipment is required for single pilot operation
