title:
  en: Moisture and clouds
  es: Humedad y nubes
notes:
- heading:
    en: Dew point
    es: Punto de rocío
  text:
    en: Cool the air to its dew point and it is saturated. Moisture then appears as fog, dew, frost or cloud.
    es: Al enfriar el aire hasta su punto de rocío, se satura. La humedad aparece entonces como niebla, rocío, escarcha o nubes.
  source:
    doc: FAA-H-8083-25C
    locator: 12-13
    keyTerms:
    - dew point
- heading:
    en: Estimating cloud bases
    es: Estimar la base de las nubes
  text:
    en: Divide the spread between temperature and dew point in °F by 4.4. The result is the base of rising cloud in thousands of feet AGL.
    es: Divide entre 4.4 la diferencia en °F entre temperatura y punto de rocío. El resultado es la base de las nubes convectivas en miles de pies AGL.
  source:
    doc: FAA-H-8083-25C
    locator: 12-14
    keyTerms:
    - convergence rate
- heading:
    en: Reading the sky
    es: Leer el cielo
  text:
    en: Cumulus is heaped, stratus is layered and nimbus brings rain. The ceiling is the lowest broken or overcast layer, or the vertical visibility.
    es: El cúmulo es amontonado, el estrato forma capas y el nimbo trae lluvia. El techo es la capa BKN u OVC más baja, o la visibilidad vertical.
  source:
    doc: FAA-H-8083-25C
    locator: 12-17
    keyTerms:
    - Nimbus
    - ceiling
