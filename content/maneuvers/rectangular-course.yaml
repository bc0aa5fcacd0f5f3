title: Rectangular course
group: turns
order: 120
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Entry height
        limit: 600 to 1,000 feet
        acsCode: PA.V.B.S3a
        page: '37'
        check: {quantity: altitudeFt, from: start}
      - label: Altitude
        limit: ±100 feet
        acsCode: PA.V.B.S7
        page: '37'
        check: {quantity: altitudeFt, reference: 800, from: start, to: end}
      - label: Airspeed
        limit: ±10 knots
        acsCode: PA.V.B.S7
        page: '37'
        check: {quantity: airspeedKt, reference: 90, from: start, to: end}
steps:
  - text: Choose a rectangular field and plan a track half to three quarters of a mile outside its edges.
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [one-half to three-fourths of a mile]}
  - text: Enter on the downwind side, where the first turn needs the steepest bank.
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [accomplished downwind]}
  - text: 'In each turn, match the bank to the groundspeed: faster means steeper.'
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [the higher the groundspeed]}
  - text: Crab into the wind on the two crosswind sides so that your track stays parallel to the field.
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [angle into the wind]}
errors:
  - text: Misjudging the wind
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [assess wind direction]}
  - text: Holding the wrong crab angle
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [wind correction angle]}
  - text: Turning early or late
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [accurate timing]}
  - text: Slipping or skidding in the turns
    source: {doc: FAA-H-8083-3C, locator: 7-5, keyTerms: [slips and skids]}
flight:
  aircraft: single
  scene:
    view: top
    landmarks:
      - {kind: field, xFt: 0, yFt: 0, lengthFt: 5200, widthFt: 2000}
  wind: {windDirectionDeg: 270, windSpeedKt: 15}
  previewProgress: 0.27
  start: {xFt: -4000, yFt: -5230, courseDeg: 45, airspeedKt: 90, altitudeFt: 800, pitchDeg: 2}
  phases:
    - title: Enter downwind
      caption: Join at 45°. With the wind behind you, groundspeed is at its highest.
      keyframes:
        - {distanceFt: 1700}
        - {turnDeg: 45, radiusFt: 1460}
        - {distanceFt: 5545}
    - title: Steepest turn
      caption: Start steep and shallow out. Turn more than 90° to crab toward the field.
      keyframes:
        - {turnDeg: -90, radiusFt: 1460}
        - {distanceFt: 4280}
    - title: Turn upwind
      caption: A medium bank easing to shallow, through less than 90°.
      keyframes:
        - {turnDeg: -90, radiusFt: 1460}
        - {distanceFt: 7560}
    - title: Turn crosswind
      caption: Roll in slowly. Turn less than 90° to crab away from the field.
      keyframes:
        - {turnDeg: -90, radiusFt: 1460}
        - {distanceFt: 4280}
    - title: Back to downwind
      caption: The bank steepens as the tailwind builds, through more than 90°.
      keyframes:
        - {turnDeg: -90, radiusFt: 1460}
        - {distanceFt: 1500}
