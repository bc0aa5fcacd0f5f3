title:
  en: Accelerated stalls and spins
  es: Pérdidas aceleradas y barrenas
notes:
  - heading:
      en: Stalling under load
      es: Pérdida bajo carga
    text:
      en: Above 1 G the wing stalls at a higher speed, and more sharply. Practice at about 45° of bank, flaps up, no faster than maneuvering speed.
      es: Con más de 1 G el ala entra en pérdida a mayor velocidad y con más brusquedad. Practica a unos 45°, con flaps arriba y sin superar la velocidad de maniobra.
    source:
      doc: FAA-H-8083-3C
      locator: '5-19'
      keyTerms: [Accelerated stalls]
  - heading:
      en: Spin recovery
      es: Recuperación de barrena
    text:
      en: 'If the maker gives no procedure: power idle, ailerons neutral, full opposite rudder, elevator briskly forward. When rotation stops, neutralize the rudder and ease out.'
      es: 'Si el fabricante no da un procedimiento: ralentí, alerones neutros, timón contrario a fondo y elevador adelante con decisión. Al cesar el giro, centra el timón y sal con suavidad.'
    source:
      doc: FAA-H-8083-3C
      locator: '5-24'
      keyTerms: [full opposite rudder]
  - heading:
      en: Spin or spiral?
      es: ¿Barrena o espiral?
    text:
      en: In a spiral dive the wing is flying, and speed and G build quickly. Close the throttle, unload, level the wings, then raise the nose gently.
      es: En una espiral en picada el ala vuela, y la velocidad y las G suben rápido. Cierra el acelerador, descarga el ala, nivela y luego sube la nariz con suavidad.
    source:
      doc: FAA-H-8083-3C
      locator: '5-26'
      keyTerms: [spiral dive]
