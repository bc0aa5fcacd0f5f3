title: Eights on pylons
group: commercial
order: 240
standards:
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Bank
        limit: not to exceed 40°
        acsCode: CA.V.E.S5
        page: '40'
        check: {quantity: bankDeg, from: start, to: end}
steps:
  - text: 'Estimate pivotal altitude: groundspeed in knots, squared, divided by 11.3, plus the ground elevation.'
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [divide by 11.3]}
  - text: Choose two pylons across the wind, spaced for 3 to 5 seconds of straight flight between the turns.
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [3 to 5 seconds]}
  - text: Enter diagonally between them so that your first turn is into the wind.
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [first turn can be made into the wind]}
  - text: 'Hold the reference line on the pylon with altitude: descend if the pylon moves ahead, climb if it falls behind.'
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [pylon appears to move ahead]}
errors:
  - text: Holding the pylon with rudder
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [hold the pylon with rudder]}
  - text: Choosing poor pylons
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [Poor choice of pylons]}
  - text: Drifting between the pylons
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [compensate sufficiently for drift]}
  - text: Starting at the wrong pivotal altitude
    source: {doc: FAA-H-8083-3C, locator: 7-13, keyTerms: [select pivotal altitude]}
flight:
  aircraft: single
  scene:
    view: top
    landmarks:
      - {kind: tower, xFt: 1449, yFt: 0}
      - {kind: tower, xFt: -1449, yFt: 0}
  wind: {windDirectionDeg: 360, windSpeedKt: 8}
  previewProgress: 0.2
  start: {xFt: -233, yFt: 869, courseDeg: 165, airspeedKt: 100, altitudeFt: 1027, pitchDeg: 1, headingDeg: 165}
  phases:
    - title: Enter
      caption: Fly diagonally downwind between the pylons at pivotal altitude.
      keyframes:
        - {distanceFt: 1275}
    - title: Descend upwind
      caption: Put the reference line on the pylon. As groundspeed falls, so does pivotal altitude.
      keyframes:
        - {turnDeg: -75, radiusFt: 1400, altitudeFt: 879, pitchDeg: -2, headingDeg: 90}
        - {turnDeg: -90, radiusFt: 1400, altitudeFt: 749, pitchDeg: 1, headingDeg: 0}
    - title: Climb downwind
      caption: Groundspeed builds, so climb to keep the line on the pylon.
      keyframes:
        - {turnDeg: -90, radiusFt: 1400, altitudeFt: 879, pitchDeg: 4, headingDeg: -90}
        - {turnDeg: -75, radiusFt: 1400, altitudeFt: 1027, pitchDeg: 1, headingDeg: -165}
    - title: Cross over
      caption: Three to five seconds straight and level, then lower the other wing.
      keyframes:
        - {distanceFt: 750}
        - {turnDeg: 40, radiusFt: 1400, altitudeFt: 968, pitchDeg: -1, headingDeg: -125}
    - title: Second pylon
      caption: 'Pylon moving ahead: descend. Pylon moving back: climb. Never use rudder to hold it.'
      keyframes:
        - {turnDeg: 35, radiusFt: 1400, altitudeFt: 879, pitchDeg: -2, headingDeg: -90}
        - {turnDeg: 90, radiusFt: 1400, altitudeFt: 749, pitchDeg: 1, headingDeg: 0}
        - {turnDeg: 90, radiusFt: 1400, altitudeFt: 879, pitchDeg: 4, headingDeg: 90}
        - {turnDeg: 75, radiusFt: 1400, altitudeFt: 1027, pitchDeg: 1, headingDeg: 165}
        - {distanceFt: 700}
