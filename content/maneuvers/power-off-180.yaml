title: Power-off 180
group: commercial
order: 250
standards:
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Touchdown point
        limit: within 200 feet beyond
        acsCode: CA.IV.M.S8
        page: '34'
        check: {quantity: xFt, reference: 500, from: touchdown}
      - label: Alignment
        limit: no side drift
        acsCode: CA.IV.M.S8
        page: '34'
        check: {quantity: yFt, from: touchdown}
steps:
  - text: Fly downwind parallel to the runway, usually no more than 1,000 feet up.
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: ['not exceed 1,000 feet']}
  - text: Abeam the spot, close the throttle and slow to the handbook glide speed, or 1.4 Vso.
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: [1.4 VSO]}
  - text: Place the base leg to save or spend height, allowing for the wind.
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: [conserve or dissipate altitude]}
  - text: From the base key position, keep judging the glide to your spot as you add flaps and turn final.
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: [base key position]}
errors:
  - text: Flying downwind too wide
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: [too far from the runway]}
  - text: Letting the tailwind carry you too far
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: [Overextension of downwind]}
  - text: Skidding a turn to stretch the glide
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: [Skidding turns]}
  - text: Forcing the airplane down to make the spot
    source: {doc: FAA-H-8083-3C, locator: 9-26, keyTerms: [Forcing the airplane onto the runway]}
flight:
  aircraft: single
  scene:
    view: top
    landmarks:
      - {kind: runway, xFt: 1400, lengthFt: 3000, widthFt: 260}
      - {kind: marker, xFt: 500}
  wind: {windDirectionDeg: 90, windSpeedKt: 10}
  previewProgress: 0.48
  start: {xFt: 2300, yFt: 2500, courseDeg: 270, airspeedKt: 90, altitudeFt: 1000, pitchDeg: 1}
  phases:
    - title: Downwind key
      caption: Abeam your spot, close the throttle and hold altitude until gliding speed.
      keyframes:
        - {distanceFt: 1800}
        - {distanceFt: 800, airspeedKt: 72, altitudeFt: 980, pitchDeg: -2}
    - title: Turn base
      caption: A medium bank. Turn sooner if you are low or the wind is strong.
      keyframes:
        - {distanceFt: 600, altitudeFt: 900}
        - {turnDeg: -90, radiusFt: 850, altitudeFt: 690, pitchDeg: -3}
    - title: Base key
      caption: Judge the glide. Move the base leg in or out, and add flaps only when you are sure.
      keyframes:
        - {distanceFt: 800, airspeedKt: 70, altitudeFt: 550}
    - title: Final
      caption: Use flaps or a slip to lose height. Do not stretch the glide.
      keyframes:
        - {turnDeg: -90, radiusFt: 850, airspeedKt: 67, altitudeFt: 260, pitchDeg: -5}
        - {distanceFt: 1080, airspeedKt: 65, altitudeFt: 15}
    - title: On the spot
      caption: Touch down on the point or just past it, without forcing it on.
      keyframes:
        - {id: touchdown, distanceFt: 400, airspeedKt: 50, altitudeFt: 0, pitchDeg: 7}
        - {durationSec: 5, airspeedKt: 30, pitchDeg: 0}
