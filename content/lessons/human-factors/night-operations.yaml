title:
  en: Night operations
  es: Operaciones nocturnas
notes:
  - heading:
      en: Turning on the runway lights
      es: Encender las luces de pista
    text:
      en: 'At many airports you key the microphone within 5 seconds: 7 times for high intensity, 5 for medium or 3 for low. The lights stay on for 15 minutes.'
      es: 'En muchos aeropuertos pulsas el micrófono en 5 segundos: 7 veces para intensidad alta, 5 para media o 3 para baja. Las luces duran 15 minutos.'
    source:
      doc: AIM
      locator: '2-1-8'
      keyTerms: [7 times, 15 minutes]
  - heading:
      en: Be seen on the ground
      es: Hazte ver en tierra
    text:
      en: Turn on position and anticollision lights before you taxi, and all exterior lights to cross a runway. Keep strobes off where they would dazzle others.
      es: Enciende las luces de posición y anticolisión antes de rodar, y todas las exteriores para cruzar una pista. Apaga las estroboscópicas donde deslumbren a otros.
    source:
      doc: AIM
      locator: '4-3-24'
      keyTerms: [all exterior lights]
  - heading:
      en: Weather that you cannot see
      es: El tiempo que no ves
    text:
      en: Clouds are hard to see at night, so watch the ground lights. If they fade, visibility is dropping; if they grow halos, suspect ground fog.
      es: 'De noche es difícil ver las nubes: observa las luces en tierra. Si se desvanecen, la visibilidad baja; si tienen halo, sospecha niebla.'
    source:
      doc: FAA-H-8083-3C
      locator: '11-9'
      keyTerms: [gradual disappearance, halo]
