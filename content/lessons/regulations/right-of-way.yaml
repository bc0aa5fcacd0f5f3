title:
  en: Right-of-way
  es: Derecho de paso
notes:
- heading:
    en: Who goes first
    es: Quién pasa primero
  text:
    en: An aircraft in distress comes first. When categories converge, balloons lead, then gliders. Other powered aircraft yield to airships and to aircraft that are towing or refueling.
    es: Primero va la aeronave en peligro. Al converger categorías, van los globos y luego los planeadores. Las demás con motor ceden a dirigibles y a las que remolcan o reabastecen.
  source:
    doc: 14 CFR 91
    locator: '91.113'
    keyTerms:
    - In distress
    - Converging
- heading:
    en: Think right
    es: Piensa en la derecha
  text:
    en: Converging with your own category, yield to the one on your right. Head-on, both turn right. To overtake, pass on the right.
    es: Al converger con tu misma categoría, cede a la que está a tu derecha. De frente, ambas giran a la derecha. Para adelantar, pasa por la derecha.
  source:
    doc: 14 CFR 91
    locator: '91.113'
    keyTerms:
    - head-on
    - Overtaking
- heading:
    en: Landing
    es: Aterrizaje
  text:
    en: An aircraft on final or landing has priority. Between two arrivals the lower one leads, but it may not cut in front of one on final.
    es: La aeronave en final o aterrizando tiene prioridad. Entre dos llegadas va primero la más baja, pero no puede meterse delante de una en final.
  source:
    doc: 14 CFR 91
    locator: '91.113'
    keyTerms:
    - final approach
    - lower altitude
  figure:
    type: traffic-pattern
    pattern: left
    leg: final
