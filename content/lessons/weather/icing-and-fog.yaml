title:
  en: Icing, fog and haze
  es: Hielo, niebla y calima
notes:
- heading:
    en: Structural ice
    es: Hielo estructural
  text:
    en: Supercooled droplets freeze on the airframe. Small ones make rough, milky rime; large ones spread and make clear ice.
    es: Las gotas subenfriadas se congelan en la estructura. Las pequeñas forman hielo opaco y rugoso (rime); las grandes se extienden y forman hielo claro.
  source:
    doc: FAA-H-8083-28B
    locator: 20-2
    keyTerms:
    - Rime ice
    - Clear ice
- heading:
    en: Frost
    es: Escarcha
  text:
    en: Frost spoils airflow, cutting lift and adding drag. Remove all of it before flight.
    es: La escarcha altera el flujo, reduce la sustentación y aumenta la resistencia. Retírala toda antes de volar.
  source:
    doc: FAA-H-8083-25C
    locator: 12-15
    keyTerms:
    - Frost disrupts
- heading:
    en: Kinds of fog
    es: Tipos de niebla
  text:
    en: Radiation fog forms on clear, calm nights and usually burns off. Advection and upslope fog need wind and can last for days.
    es: La niebla de radiación se forma en noches claras y calmas, y suele disiparse con el sol. Las de advección y ladera necesitan viento y pueden durar días.
  source:
    doc: FAA-H-8083-25C
    locator: 12-15
    keyTerms:
    - radiation fog
    - advection fog
