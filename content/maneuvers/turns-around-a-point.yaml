title: Turns around a point
group: turns
order: 140
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Entry height
        limit: 600 to 1,000 feet
        acsCode: PA.V.B.S3c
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
  - text: Choose a small, distinct point and enter downwind at the radius that you mean to hold.
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [enter the maneuver downwind]}
  - text: Abeam the point, roll promptly to your steepest bank.
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [steepest bank is set quickly]}
  - text: Shallow the bank until you face the wind, then steepen it back to the entry point.
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [headed directly upwind]}
  - text: Point the nose inside the circle on its downwind half and outside on its upwind half.
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [toward the inside of the turn]}
errors:
  - text: Misjudging the wind
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [assess wind direction]}
  - text: Letting the wind stretch the circle
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [constant-radius turns]}
  - text: Gaining or losing height
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [maintain altitude]}
  - text: Slipping or skidding
    source: {doc: FAA-H-8083-3C, locator: 7-7, keyTerms: [slips or skids]}
flight:
  aircraft: single
  scene:
    view: top
    landmarks:
      - {kind: tower, xFt: 0, yFt: 0}
  wind: {windDirectionDeg: 270, windSpeedKt: 15}
  previewProgress: 0.2
  start: {xFt: -1900, yFt: -1300, courseDeg: 90, airspeedKt: 90, altitudeFt: 800, pitchDeg: 2}
  phases:
    - title: Enter downwind
      caption: Fly past the point with the wind behind you.
      keyframes:
        - {distanceFt: 1900}
    - title: Steepest bank
      caption: Groundspeed is highest here, so the bank is steepest. Ease it off as you turn.
      keyframes:
        - {turnDeg: -60, radiusFt: 1300}
    - title: Crab inward
      caption: On the downwind side, the nose points inside the circle.
      keyframes:
        - {turnDeg: -80, radiusFt: 1300}
    - title: Shallowest bank
      caption: Heading into the wind, groundspeed and bank are at their lowest.
      keyframes:
        - {turnDeg: -80, radiusFt: 1300}
    - title: Crab outward
      caption: On the upwind side, the nose points outside the circle.
      keyframes:
        - {turnDeg: -80, radiusFt: 1300}
    - title: Steepen again
      caption: The tailwind returns, and so does the steepest bank.
      keyframes:
        - {turnDeg: -60, radiusFt: 1300}
        - {turnDeg: -45, radiusFt: 1300}
