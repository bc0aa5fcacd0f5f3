title:
  en: The power-off 180
  es: La aproximación de 180° sin motor
notes:
  - heading:
      en: Start abeam
      es: Empieza a la cuadra
    text:
      en: Close the throttle opposite your landing spot, usually no higher than 1,000 feet AGL. Hold altitude while slowing to glide speed.
      es: Cierra el acelerador frente a tu punto de aterrizaje, normalmente a no más de 1,000 pies AGL. Mantén la altitud mientras reduces a la velocidad de planeo.
    source:
      doc: FAA-H-8083-3C
      locator: '9-26'
      keyTerms: [downwind key position]
  - heading:
      en: Spend energy as needed
      es: Gasta la energía según convenga
    text:
      en: Move the base leg, time the flaps, or slip. Extra height can be shed; lost height cannot be regained.
      es: Mueve el tramo base, elige cuándo bajar flaps o resbala. La altura de más se puede perder; la que ya perdiste no se recupera.
    source:
      doc: FAA-H-8083-3C
      locator: '9-24'
      keyTerms: ['S-turns, slips']
  - heading:
      en: Never stretch
      es: Nunca estires el planeo
    text:
      en: Below best glide speed, raising the nose steepens the descent. A safe landing matters more than the spot.
      es: Bajo la velocidad de mejor planeo, subir la nariz empina el descenso. Un aterrizaje seguro importa más que el punto.
    source:
      doc: FAA-H-8083-3C
      locator: '9-24'
      keyTerms: [stretch a glide]
