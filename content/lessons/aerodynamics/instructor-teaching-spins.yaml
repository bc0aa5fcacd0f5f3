title:
  en: Teaching spins
  es: Enseñar barrenas
notes:
  - heading:
      en: Before you spin
      es: Antes de la barrena
    text:
      en: Confirm that the airplane is approved and loaded for spins, secure loose items, and plan to be recovered by 1,500 feet AGL.
      es: Confirma que el avión está aprobado y cargado para barrenas, asegura los objetos sueltos y planea estar recuperado a 1,500 pies AGL.
    source:
      doc: FAA-H-8083-3C
      locator: '5-23'
      keyTerms: [approved for spins, '1,500 feet AGL']
  - heading:
      en: The entry
      es: La entrada
    text:
      en: Enter as for a power-off stall. Near the stall apply full rudder and full back elevator, with ailerons neutral unless the manual says otherwise.
      es: Entra como en una pérdida sin potencia. Cerca de la pérdida aplica todo el timón y todo el elevador atrás, con alerones neutros salvo que el manual diga otra cosa.
    source:
      doc: FAA-H-8083-3C
      locator: '5-24'
      keyTerms: [Entry Phase]
  - heading:
      en: Your own endorsement
      es: Tu propio endoso
    text:
      en: An airplane instructor applicant needs flight training and an endorsement of instructional proficiency in stall awareness and spins.
      es: El aspirante a instructor de avión necesita instrucción de vuelo y un endoso de competencia didáctica en reconocimiento de pérdidas y barrenas.
    source:
      doc: 14 CFR 61
      locator: '61.183'
      keyTerms: [spin entry]
