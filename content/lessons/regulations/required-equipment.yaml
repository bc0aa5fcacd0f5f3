title:
  en: Required and inoperative equipment
  es: Equipo requerido e inoperativo
notes:
- heading:
    en: VFR equipment
    es: Equipo VFR
  text:
    en: The day VFR list includes airspeed, altimeter, compass, engine and fuel gauges, and belts. Night adds position and anticollision lights, a power source and spare fuses.
    es: La lista para VFR diurno incluye velocímetro, altímetro, brújula, indicadores de motor y combustible, y cinturones. La noche añade luces de posición y anticolisión, fuente eléctrica y fusibles de repuesto.
  source:
    doc: 14 CFR 91
    locator: '91.205'
    keyTerms:
    - Visual-flight rules (day)
    - position lights
- heading:
    en: When something is broken
    es: Cuando algo falla
  text:
    en: With no MEL, check the type certification rules, equipment list, part 91 and ADs. If none requires the item and flight is safe, deactivate or remove it and placard it.
    es: Sin MEL, revisa la certificación de tipo, la lista de equipo, la parte 91 y las AD. Si nada exige el elemento y el vuelo es seguro, desactívalo o retíralo y ponle un letrero.
  source:
    doc: 14 CFR 91
    locator: '91.213'
    keyTerms:
    - Kinds of Operations Equipment List
    - Deactivated and placarded
- heading:
    en: Minimum equipment lists
    es: Listas de equipo mínimo
  text:
    en: An approved MEL says what may be inoperative on one aircraft and under what conditions. Its letter of authorization must be aboard.
    es: Una MEL aprobada indica qué puede estar inoperativo en una aeronave y en qué condiciones. Su carta de autorización debe ir a bordo.
  source:
    doc: 14 CFR 91
    locator: '91.213'
    keyTerms:
    - letter of authorization
