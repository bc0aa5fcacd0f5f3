title: Lazy eight
group: commercial
order: 220
standards:
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Steepest bank
        limit: approximately 30°
        acsCode: CA.V.D.S5a
        page: '39'
        check: {quantity: bankDeg, from: top}
      - label: Altitude at 180°
        limit: ±100 feet
        acsCode: CA.V.D.S5c
        page: '39'
        check: {quantity: altitudeFt, reference: 3000, from: reversal}
      - label: Airspeed at 180°
        limit: ±10 knots
        acsCode: CA.V.D.S5d
        page: '39'
        check: {quantity: airspeedKt, reference: 105, from: reversal}
      - label: Heading at 180°
        limit: ±10°
        acsCode: CA.V.D.S5e
        page: '39'
        check: {quantity: headingDeg, reference: 180, from: reversal}
      - label: Height
        limit: no lower than 1,500 feet
        acsCode: CA.V.D.S2
        page: '39'
        check: {quantity: altitudeFt, from: start, to: end}
steps:
  - text: Pick landmarks 45°, 90° and 135° from your heading.
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [prominent reference points]}
  - text: Start a slow climbing turn that reaches its highest pitch and about 15° of bank at 45°.
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [maximum pitch-up attitude]}
  - text: At 90°, be at about 30° of bank and 5 to 10 knots above the stall, with the nose passing level.
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [5 to 10 knots above stall speed]}
  - text: Reach the lowest pitch at 135° and level flight at 180°, then go straight into the opposite turn.
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [lowest pitch attitude]}
errors:
  - text: Two halves that do not match
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [not symmetrical]}
  - text: Ending each half high or low
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [Gain or loss of altitude]}
  - text: Letting the nose drop at the top
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [rapidly falling through the horizon]}
  - text: Rolling so fast that it becomes a steep turn
    source: {doc: FAA-H-8083-3C, locator: 10-6, keyTerms: [steep turn instead of a climbing]}
flight:
  aircraft: single
  scene:
    view: aloft
    depthFactor: 0
  previewProgress: 0.26
  start: {xFt: 0, yFt: 0, courseDeg: 0, airspeedKt: 105, altitudeFt: 3000, pitchDeg: 1, bankDeg: 0}
  phases:
    - title: To 45°
      caption: 'Roll slowly as the nose rises: highest pitch and about 15° of bank.'
      keyframes:
        - {turnDeg: 2, bankDeg: 8, pitchDeg: 4, altitudeFt: 3005}
        - {turnDeg: 43, airspeedKt: 80, altitudeFt: 3260, pitchDeg: 13, bankDeg: 15}
    - title: To 90°
      caption: About 30° of bank and the lowest speed, as the nose slices through the horizon.
      keyframes:
        - {turnDeg: 25, airspeedKt: 67, altitudeFt: 3370, pitchDeg: 7, bankDeg: 23}
        - {id: top, turnDeg: 20, airspeedKt: 60, altitudeFt: 3400, pitchDeg: 0, bankDeg: 30}
    - title: To 180°
      caption: Lowest pitch at 135°, then back to level at the entry altitude and speed.
      keyframes:
        - {turnDeg: 20, airspeedKt: 67, altitudeFt: 3370, pitchDeg: -6, bankDeg: 23}
        - {turnDeg: 25, airspeedKt: 80, altitudeFt: 3260, pitchDeg: -10, bankDeg: 15}
        - {turnDeg: 43, airspeedKt: 104, altitudeFt: 3005, pitchDeg: -2, bankDeg: 8}
        - {id: reversal, turnDeg: 2, airspeedKt: 105, altitudeFt: 3000, pitchDeg: 1, bankDeg: 0}
    - title: Climb the other way
      caption: No pause. Pitch, bank and speed never stop changing.
      keyframes:
        - {turnDeg: -2, bankDeg: -8, pitchDeg: 4, altitudeFt: 3005}
        - {turnDeg: -43, airspeedKt: 80, altitudeFt: 3260, pitchDeg: 13, bankDeg: -15}
        - {turnDeg: -25, airspeedKt: 67, altitudeFt: 3370, pitchDeg: 7, bankDeg: -23}
        - {turnDeg: -20, airspeedKt: 60, altitudeFt: 3400, pitchDeg: 0, bankDeg: -30}
    - title: Descend to entry
      caption: A mirror of the first half, ending on the entry heading.
      keyframes:
        - {turnDeg: -20, airspeedKt: 67, altitudeFt: 3370, pitchDeg: -6, bankDeg: -23}
        - {turnDeg: -25, airspeedKt: 80, altitudeFt: 3260, pitchDeg: -10, bankDeg: -15}
        - {turnDeg: -43, airspeedKt: 104, altitudeFt: 3005, pitchDeg: -2, bankDeg: -8}
        - {turnDeg: -2, airspeedKt: 105, altitudeFt: 3000, pitchDeg: 1, bankDeg: 0}
