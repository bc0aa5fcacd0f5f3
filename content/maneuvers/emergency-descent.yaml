title: Emergency descent
group: emergencies
order: 180
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Bank
        limit: between 30° and 45°
        acsCode: PA.IX.A.S4
        page: '51'
        check: {quantity: bankDeg, from: established, to: steady}
      - label: Airspeed
        limit: +0/-10 knots
        acsCode: PA.IX.A.S5
        page: '51'
        check: {quantity: airspeedKt, reference: 125, from: established, to: steady}
      - label: Level-off altitude
        limit: ±100 feet
        acsCode: PA.IX.A.S5
        page: '51'
        check: {quantity: altitudeFt, reference: 2500, from: level, to: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Bank
        limit: between 30° and 45°
        acsCode: CA.IX.A.S4
        page: '52'
        check: {quantity: bankDeg, from: established, to: steady}
      - label: Airspeed
        limit: +0/-10 knots
        acsCode: CA.IX.A.S5
        page: '52'
        check: {quantity: airspeedKt, reference: 125, from: established, to: steady}
      - label: Level-off altitude
        limit: ±100 feet
        acsCode: CA.IX.A.S5
        page: '52'
        check: {quantity: altitudeFt, reference: 2500, from: level, to: end}
steps:
  - text: Unless the handbook says otherwise, go to idle, set the propeller to high rpm and add the drag that it recommends.
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [aerodynamic brake]}
  - text: Bank 30° to 45°, which keeps the load positive and lets you look for traffic and a field.
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [positive load factors]}
  - text: Descend at the highest speed that the procedure allows.
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [maximum allowable airspeed]}
  - text: Begin to level off high enough for a smooth recovery or a precautionary landing.
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [recovery from an emergency descent]}
errors:
  - text: Overspeeding the airframe, gear or flaps
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [never-exceed speed]}
  - text: Flying faster than Va in turbulence
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [turbulent conditions]}
  - text: Descending without checking below
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [other air traffic below]}
  - text: Practicing for so long that the engine cools too much
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [excessive cooling]}
flight:
  aircraft: single
  scene:
    view: aloft
  previewProgress: 0.42
  start: {xFt: 0, yFt: 0, courseDeg: 90, airspeedKt: 100, altitudeFt: 4500, pitchDeg: 1, bankDeg: 0}
  phases:
    - title: Idle and bank
      caption: Throttle closed, configure as the handbook says, and roll into a turn.
      keyframes:
        - {durationSec: 10}
        - {durationSec: 4, airspeedKt: 106, altitudeFt: 4440, pitchDeg: -10, bankDeg: 38}
    - title: Descend
      caption: Hold 30° to 45° of bank and stay just under the limit speed, here 125 knots.
      keyframes:
        - {id: established, turnDeg: 40, airspeedKt: 121, altitudeFt: 4230, pitchDeg: -13}
        - {turnDeg: 130, altitudeFt: 3500}
    - title: Look below
      caption: The turn keeps the load positive and shows you traffic and fields.
      keyframes:
        - {id: steady, turnDeg: 150, altitudeFt: 2660}
        - {turnDeg: 10, altitudeFt: 2610}
    - title: Level off
      caption: Roll out and start the recovery early enough to stop at your altitude.
      keyframes:
        - {durationSec: 4, airspeedKt: 119, altitudeFt: 2520, pitchDeg: -3, bankDeg: 0}
        - {id: level, durationSec: 3, airspeedKt: 112, altitudeFt: 2500, pitchDeg: 1}
        - {durationSec: 8, airspeedKt: 100}
