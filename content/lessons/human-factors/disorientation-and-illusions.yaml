title:
  en: Disorientation and illusions
  es: Desorientación e ilusiones
notes:
- heading:
    en: Your senses need a horizon
    es: Tus sentidos necesitan un horizonte
  text:
    en: Without an outside view, the inner ear and the seat of your pants give convincing but false signals. Rely on the instruments.
    es: Sin vista exterior, el oído interno y el cuerpo dan señales convincentes pero falsas. Confía en los instrumentos.
  source:
    doc: FAA-H-8083-25C
    locator: 17-6
    keyTerms:
    - vestibular system becomes unreliable
- heading:
    en: Turns fool the ear
    es: Los virajes engañan al oído
  text:
    en: A long, steady turn stops feeling like a turn. Rolling level then feels like banking the other way.
    es: Un viraje largo y constante deja de sentirse. Al nivelar, parece que te inclinas al otro lado.
  source:
    doc: FAA-H-8083-25C
    locator: 17-7
    keyTerms:
    - leans
    - graveyard spiral
- heading:
    en: Landing illusions
    es: Ilusiones al aterrizar
  text:
    en: A narrow or upsloping runway, or dark terrain, makes you feel high, so you fly low. A wide or downsloping runway does the opposite.
    es: Una pista estrecha o ascendente, o un terreno oscuro, te hace sentir alto y vuelas bajo. Una pista ancha o descendente hace lo contrario.
  source:
    doc: FAA-H-8083-25C
    locator: 17-10
    keyTerms:
    - narrower-than-usual runway
    - upsloping runway
