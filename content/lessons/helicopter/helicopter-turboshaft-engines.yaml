title:
  en: Turboshaft engines
  es: Motores turboeje
notes:
  - heading:
      en: Two turbines
      es: Dos turbinas
    text:
      en: The gas producer (N1) drives the compressor. The power turbine (N2) drives the rotors. In a free turbine only gas flow links them.
      es: La generadora de gas (N1) mueve el compresor. La turbina de potencia (N2) mueve los rotores. En una turbina libre solo las une el flujo de gas.
    source:
      doc: FAA-H-8083-21B
      locator: '4-10'
      keyTerms:
        - gas producer
        - power turbine
  - heading:
      en: Bad starts
      es: Arranques defectuosos
    text:
      en: A hot start exceeds the temperature limit. A hung start lights off but never reaches idle.
      es: Un arranque caliente supera el límite de temperatura. Uno colgado enciende, pero no llega a ralentí.
    source:
      doc: FAA-H-8083-25C
      locator: '7-23'
      keyTerms:
        - hot start
        - hung or false start
  - heading:
      en: Compressor stall
      es: Pérdida del compresor
    text:
      en: Disturbed airflow makes the compressor surge. You feel vibration and lose power while the turbine temperature rises.
      es: Un flujo perturbado hace que el compresor entre en pérdida. Sientes vibración y pierdes potencia mientras sube la temperatura de la turbina.
    source:
      doc: FAA-H-8083-21B
      locator: '4-10'
      keyTerms:
        - compressor stall
        - increase in TOT
