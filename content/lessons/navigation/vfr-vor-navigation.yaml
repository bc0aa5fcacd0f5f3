title:
  en: Navigating by VOR
  es: Navegación con VOR
notes:
  - heading:
      en: Radials point outward
      es: Los radiales salen de la estación
    text:
      en: A radial is a magnetic bearing from the station. The signal travels by line of sight, so you receive it farther away when you are higher.
      es: Un radial es una marcación magnética desde la estación. La señal viaja en línea de vista, así que llega más lejos cuanto más alto vuelas.
    source:
      doc: FAA-H-8083-25C
      locator: '16-22'
      keyTerms:
        - radial
        - line-of-sight
  - heading:
      en: TO and FROM
      es: TO y FROM
    text:
      en: Centered with FROM, the selected course is your radial. Centered with TO, it is the course to the station and you are on the opposite radial, here 270°.
      es: Centrada con FROM, el curso seleccionado es tu radial. Centrada con TO, es el curso a la estación y estás en el radial opuesto, aquí 270°.
    source:
      doc: FAA-H-8083-25C
      locator: '16-24'
      keyTerms:
        - reciprocal
        - centering the needle
    figure:
      type: vor-indicator
      courseDeg: 90
      deflectionDots: 0
      flag: to
  - heading:
      en: Tracking
      es: Seguimiento
    text:
      en: Identify the station and keep your heading close to the selected course. Turn toward the needle to rejoin, then hold a smaller correction into the wind.
      es: Identifica la estación y mantén un rumbo cercano al curso seleccionado. Vira hacia la aguja para volver y luego conserva una corrección menor hacia el viento.
    source:
      doc: FAA-H-8083-25C
      locator: '16-26'
      keyTerms:
        - re-intercept
        - Positively identify
