title:
  en: Lost communications
  es: Falla de comunicaciones
notes:
  - heading:
      en: In visual conditions
      es: En condiciones visuales
    text:
      en: If the radio fails in VFR conditions, or you reach them later, stay VFR and land as soon as practicable.
      es: Si la radio falla en condiciones VFR, o las encuentras después, sigue VFR y aterriza en cuanto sea factible.
    source:
      doc: 14 CFR 91
      locator: '91.185'
      keyTerms:
        - land as soon as practicable
  - heading:
      en: Route
      es: Ruta
    text:
      en: In cloud, fly the assigned route, or go direct to the fix named in a vector. Lacking those, fly the expected route, then the filed one.
      es: En nubes, vuela la ruta asignada o ve directo al fijo indicado en el vector. Si no hay, vuela la ruta prevista y, en último caso, la declarada.
    source:
      doc: 14 CFR 91
      locator: '91.185'
      keyTerms:
        - route assigned
        - radar vectored
  - heading:
      en: Altitude
      es: Altitud
    text:
      en: On each segment fly the highest of the assigned altitude, the minimum IFR altitude and the altitude that ATC said to expect.
      es: En cada tramo vuela la más alta entre la altitud asignada, la mínima IFR y la que ATC te dijo que previeras.
    source:
      doc: 14 CFR 91
      locator: '91.185'
      keyTerms:
        - highest of the following altitudes
