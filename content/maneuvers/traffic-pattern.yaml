title: Traffic pattern
group: takeoffs-and-landings
order: 100
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Pattern altitude
        limit: ±100 feet
        acsCode: PA.III.B.S5
        page: '17'
        check: {quantity: altitudeFt, reference: 1000, from: level, to: abeam}
      - label: Airspeed
        limit: ±10 knots
        acsCode: PA.III.B.S5
        page: '17'
        check: {quantity: airspeedKt, reference: 90, from: level, to: abeam}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Pattern altitude
        limit: ±100 feet
        acsCode: CA.III.B.S5
        page: '17'
        check: {quantity: altitudeFt, reference: 1000, from: level, to: abeam}
      - label: Airspeed
        limit: ±10 knots
        acsCode: CA.III.B.S5
        page: '17'
        check: {quantity: airspeedKt, reference: 90, from: level, to: abeam}
steps:
  - text: Arriving, join level at pattern altitude, at 45° toward the middle of the downwind leg.
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [45° angle to the downwind leg]}
  - text: Fly downwind half a mile to a mile out and finish the landing checks.
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [before-landing checks]}
  - text: Start down abeam the approach end, and turn base when it lies about 45° behind you.
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [abeam the approach end]}
  - text: Check that final is clear before you turn onto it.
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [already established on final]}
  - text: After takeoff, turn crosswind past the runway's departure end and no more than 300 feet below pattern altitude.
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [within 300 feet]}
errors:
  - text: Descending into the pattern
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [while descending]}
  - text: Losing too much height on downwind
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [not descend too much on the downwind]}
  - text: Cutting in front of traffic on final
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [cut in front of another aircraft]}
  - text: Rushing a steep turn to final instead of going around
    source: {doc: FAA-H-8083-3C, locator: 8-1, keyTerms: [overly steep turn to final]}
flight:
  aircraft: single
  scene:
    view: top
    landmarks:
      - {kind: runway, xFt: 1700, lengthFt: 3800, widthFt: 620}
  wind: {windDirectionDeg: 90, windSpeedKt: 10}
  previewProgress: 0.5
  start: {xFt: 900, yFt: 0, courseDeg: 90, airspeedKt: 65, altitudeFt: 0, pitchDeg: 8}
  phases:
    - title: Departure
      caption: Climb straight out, past the runway's end, to within 300 feet of pattern altitude.
      keyframes:
        - {distanceFt: 600, airspeedKt: 74, altitudeFt: 60, pitchDeg: 9}
        - {distanceFt: 4500, altitudeFt: 700}
    - title: Crosswind
      caption: Turn left and crab slightly into the wind.
      keyframes:
        - {turnDeg: -90, radiusFt: 1400, altitudeFt: 860}
        - {distanceFt: 1400, airspeedKt: 80, altitudeFt: 980, pitchDeg: 6}
        - {id: level, turnDeg: -90, radiusFt: 1400, airspeedKt: 88, altitudeFt: 1000, pitchDeg: 2}
    - title: Downwind
      caption: Level at pattern altitude, half a mile to a mile out. Run the landing checklist.
      keyframes:
        - {id: abeam, distanceFt: 5800, airspeedKt: 90, pitchDeg: 1}
    - title: Descend
      caption: Abeam the approach end, reduce power and start down.
      keyframes:
        - {distanceFt: 2900, airspeedKt: 78, altitudeFt: 830, pitchDeg: -2}
    - title: Base
      caption: Turn when the threshold is 45° behind you. Look for traffic on final.
      keyframes:
        - {turnDeg: -90, radiusFt: 1400, airspeedKt: 73, altitudeFt: 660, pitchDeg: -3}
        - {distanceFt: 1400, airspeedKt: 70, altitudeFt: 530}
    - title: Final
      caption: Roll out on the centerline and hold your speed and path.
      keyframes:
        - {turnDeg: -90, radiusFt: 1400, airspeedKt: 66, altitudeFt: 300}
        - {distanceFt: 2750, airspeedKt: 65, altitudeFt: 15}
        - {distanceFt: 400, airspeedKt: 50, altitudeFt: 0, pitchDeg: 7}
