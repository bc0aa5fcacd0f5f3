title: Emergency approach
group: emergencies
order: 190
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Best glide speed
        limit: ±10 knots
        acsCode: PA.IX.B.S1
        page: '52'
        check: {quantity: airspeedKt, reference: 68, from: glide, to: final}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Best glide speed
        limit: ±10 knots
        acsCode: CA.IX.B.S1
        page: '53'
        check: {quantity: airspeedKt, reference: 68, from: glide, to: final}
steps:
  - text: Pitch and trim for best glide speed straight away.
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [best glide speed]}
  - text: Choose a field, reading the wind from smoke, dust or water.
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [determine the wind direction]}
  - text: Check the fuel selector, quantity and pump, the mixture, magnetos and carburetor heat. Back it up with the checklist.
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [fuel tank selector]}
  - text: Glide or spiral to the key position at pattern altitude, then fly a power-off approach.
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [normal key position]}
errors:
  - text: Letting the glide speed wander
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [variations of gliding speed]}
  - text: Putting off the choice of field
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [delay making a decision]}
  - text: Changing fields close to the ground
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [last-minute decisions]}
  - text: Diving at the field and arriving fast
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [Eagerness to get down]}
flight:
  aircraft: single
  scene:
    view: top
    landmarks:
      - {kind: turf, xFt: 1100, yFt: 0, lengthFt: 2600, widthFt: 700}
  wind: {windDirectionDeg: 90, windSpeedKt: 10}
  previewProgress: 0.62
  start: {xFt: 7000, yFt: 2400, courseDeg: 270, airspeedKt: 100, altitudeFt: 2200, pitchDeg: 1}
  phases:
    - title: Best glide
      caption: The engine quits. Hold altitude until best glide speed, here 68 knots, then trim.
      keyframes:
        - {id: glide, distanceFt: 1700, airspeedKt: 68, altitudeFt: 2190, pitchDeg: -2}
    - title: Field and checks
      caption: Pick a field and note the wind. Check fuel, mixture, magnetos and carburetor heat.
      keyframes:
        - {distanceFt: 2900, altitudeFt: 1900}
    - title: Spiral down
      caption: Lose the extra height close to the field.
      keyframes:
        - {turnDeg: -360, radiusFt: 900, altitudeFt: 1220, pitchDeg: -3}
    - title: Key position
      caption: Abeam the touchdown point near pattern altitude, fly a normal power-off approach.
      keyframes:
        - {distanceFt: 2000, altitudeFt: 1000}
        - {distanceFt: 1400, altitudeFt: 850}
    - title: Base and final
      caption: Adjust with the turn, flaps or a slip. Never dive at the field.
      keyframes:
        - {turnDeg: -90, radiusFt: 900, altitudeFt: 620}
        - {distanceFt: 600, altitudeFt: 520}
        - {turnDeg: -90, radiusFt: 900, altitudeFt: 240, pitchDeg: -4}
        - {id: final, distanceFt: 1200, airspeedKt: 65, altitudeFt: 15}
        - {distanceFt: 400, airspeedKt: 50, altitudeFt: 0, pitchDeg: 7}
