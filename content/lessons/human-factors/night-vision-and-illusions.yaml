title:
  en: Night vision and illusions
  es: Visión nocturna e ilusiones
notes:
  - heading:
      en: Look beside it
      es: Mira a un lado
    text:
      en: The center of your vision works poorly in the dark. Look 5° to 10° to one side of a dim object so that its image falls on the rods.
      es: El centro de tu visión funciona mal en la oscuridad. Mira de 5° a 10° a un lado de un objeto tenue para que su imagen caiga en los bastones.
    source:
      doc: FAA-H-8083-25C
      locator: '17-22'
      keyTerms: [night blind spot, rods]
  - heading:
      en: Protect your adaptation
      es: Protege tu adaptación
    text:
      en: Your eyes need about 30 minutes to adapt fully, and a bright light undoes that in seconds. Smoking and altitudes above 5,000 feet also reduce night vision.
      es: Tus ojos necesitan unos 30 minutos para adaptarse, y una luz intensa lo anula en segundos. Fumar y volar sobre 5,000 pies también reducen la visión nocturna.
    source:
      doc: AIM
      locator: '8-1-6'
      keyTerms: [dark adaptation]
  - heading:
      en: The black hole approach
      es: La aproximación de agujero negro
    text:
      en: Over water or unlit ground, you seem higher than you are. Pilots who trust that impression fly too low.
      es: Sobre agua o terreno sin luces, pareces estar más alto de lo que estás. Quien confía en esa impresión vuela demasiado bajo.
    source:
      doc: FAA-H-8083-25C
      locator: '17-10'
      keyTerms: [black hole approach]
