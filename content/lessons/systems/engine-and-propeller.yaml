title:
  en: Engine and propeller
  es: Motor y hélice
notes:
  - heading:
      en: Two independent sparks
      es: Dos chispas independientes
    text:
      en: Two magnetos each fire one spark plug in every cylinder. They make their own current, so the engine runs without the battery or alternator.
      es: "Dos magnetos encienden cada uno una bujía de cada cilindro. Generan su propia corriente: el motor funciona sin batería ni alternador."
    source:
      doc: FAA-H-8083-25C
      locator: "7-15"
      keyTerms: [magneto, dual ignition]
  - heading:
      en: Detonation and preignition
      es: Detonación y preencendido
    text:
      en: In detonation the charge explodes instead of burning smoothly. In preignition a hot spot lights it early. Both overheat the engine and cost power.
      es: En la detonación la mezcla explota en vez de arder de forma pareja. En el preencendido un punto caliente la enciende antes. Ambos recalientan el motor y restan potencia.
    source:
      doc: FAA-H-8083-25C
      locator: "7-19"
      keyTerms: [Detonation, Preignition]
  - heading:
      en: Constant-speed propellers
      es: Hélices de velocidad constante
    text:
      en: To add power, raise rpm before manifold pressure. To reduce power, lower manifold pressure before rpm.
      es: Para aumentar la potencia, sube las rpm antes que la presión de admisión. Para reducirla, baja la presión de admisión antes que las rpm.
    source:
      doc: FAA-H-8083-25C
      locator: "7-7"
      keyTerms: [manifold pressure]
