title:
  en: Stall prevention in jets
  es: Prevención de pérdidas en jets
notes:
  - heading:
      en: Swept wings
      es: Alas en flecha
    text:
      en: A plain swept wing stalls at the tips first, which pitches the nose up. A T-tail can then sink into the wing's wake and lose control authority.
      es: Un ala en flecha simple entra en pérdida primero en las puntas, lo que levanta la nariz. Una cola en T puede quedar en la estela del ala y perder eficacia.
    source:
      doc: FAA-H-8083-3C
      locator: '16-7'
      keyTerms: [wing tips first]
  - heading:
      en: Recovery
      es: Recuperación
    text:
      en: Disconnect the autopilot and lower the angle of attack until the warning stops. Then level the wings and add thrust as needed.
      es: Desconecta el piloto automático y reduce el ángulo de ataque hasta que cese la alarma. Luego nivela las alas y añade el empuje necesario.
    source:
      doc: FAA-H-8083-3C
      locator: '5-15'
      keyTerms: [reduce the AOA]
  - heading:
      en: Slow means unstable
      es: Lento es inestable
    text:
      en: Below minimum-drag speed, slowing adds drag, which slows you further. A high sink rate can build with a normal-looking attitude.
      es: Bajo la velocidad de mínima resistencia, desacelerar añade resistencia y te frena más. Puede crecer un fuerte descenso con una actitud de aspecto normal.
    source:
      doc: FAA-H-8083-3C
      locator: '16-6'
      keyTerms: [speed stability]
    figure:
      type: drag-curve
      marked: minimum
