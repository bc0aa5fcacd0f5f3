title:
  en: Wind shear and turbulence
  es: Cizalladura y turbulencia
notes:
- heading:
    en: Shear and microbursts
    es: Cizalladura y microrráfagas
  text:
    en: Wind shear is an abrupt change of wind over a short distance. In a microburst you meet a headwind, then a downdraft, then a tailwind.
    es: La cizalladura es un cambio brusco de viento en poca distancia. En una microrráfaga encuentras viento de frente, luego una descendente y luego viento de cola.
  source:
    doc: FAA-H-8083-25C
    locator: 12-11
    keyTerms:
    - Wind shear
    - microburst
- heading:
    en: Mountain wind
    es: Viento de montaña
  text:
    en: Air flows smoothly up the windward slope and tumbles down the lee side. The stronger the wind, the worse the downdrafts.
    es: El aire sube suave por barlovento y cae revuelto por sotavento. Cuanto más viento, peores las descendentes.
  source:
    doc: FAA-H-8083-25C
    locator: 12-10
    keyTerms:
    - leeward side
- heading:
    en: Rating turbulence
    es: Clasificar la turbulencia
  text:
    en: In moderate turbulence you always keep control. In severe turbulence you may lose it for moments, and in extreme turbulence control is nearly impossible.
    es: En turbulencia moderada siempre conservas el control. En la severa puedes perderlo por momentos y en la extrema es casi imposible controlar.
  source:
    doc: FAA-H-8083-28B
    locator: 19-1
    keyTerms:
    - Moderate
    - Severe
