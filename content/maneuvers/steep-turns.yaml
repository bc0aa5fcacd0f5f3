title: Steep turns
group: turns
order: 110
standards:
  - certificate: private
    doc: FAA-S-ACS-6C
    tolerances:
      - label: Altitude
        limit: ±100 feet
        acsCode: PA.V.A.S5
        page: '36'
        check: {quantity: altitudeFt, reference: 3000, from: start, to: end}
      - label: Airspeed
        limit: ±10 knots
        acsCode: PA.V.A.S5
        page: '36'
        check: {quantity: airspeedKt, reference: 95, from: start, to: end}
      - label: Bank, about 45°
        limit: ±5°
        acsCode: PA.V.A.S5
        page: '36'
        check: {quantity: bankDeg, reference: 45, from: established, to: steady}
      - label: Rollout heading
        limit: ±10°
        acsCode: PA.V.A.S5
        page: '36'
        check: {quantity: headingDeg, from: end}
  - certificate: commercial
    doc: FAA-S-ACS-7B
    tolerances:
      - label: Altitude
        limit: ±100 feet
        acsCode: CA.V.A.S5
        page: '36'
        check: {quantity: altitudeFt, reference: 3000, from: start, to: end}
      - label: Airspeed
        limit: ±10 knots
        acsCode: CA.V.A.S5
        page: '36'
        check: {quantity: airspeedKt, reference: 95, from: start, to: end}
      - label: Bank, about 50°
        limit: ±5°
        acsCode: CA.V.A.S5
        page: '36'
        check: {quantity: bankDeg, reference: 50, from: established, to: steady}
      - label: Rollout heading
        limit: ±10°
        acsCode: CA.V.A.S5
        page: '36'
        check: {quantity: headingDeg, from: end}
steps:
  - text: Clear the area, choose a distant reference and settle at the entry speed, no faster than Va.
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [recommended entry speed]}
  - text: Roll in smoothly. Before 30° of bank, start adding back pressure and power.
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [prior to 30° of bank]}
  - text: Watch the nose and wings against the horizon. If you sink, shallow the bank before you pull.
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [first reducing the angle of bank]}
  - text: Start rolling out half your bank angle before the entry heading, easing off the pull and power.
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [begin the rollout]}
errors:
  - text: Skipping the clearing turns
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [Not clearing the area]}
  - text: Sinking on entry or ballooning on rollout
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [pitch control on entry or rollout]}
  - text: Letting the bank wander
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [constant bank angle]}
  - text: Flying the instruments instead of the horizon
    source: {doc: FAA-H-8083-3C, locator: 10-1, keyTerms: [rather than visual references]}
flight:
  aircraft: single
  scene:
    view: top
  previewProgress: 0.3
  start: {xFt: 0, yFt: -700, courseDeg: 0, airspeedKt: 95, altitudeFt: 3000, pitchDeg: 2, bankDeg: 0}
  phases:
    - title: Roll in
      caption: Pick a landmark and roll left. Add back pressure and power before 30° of bank.
      keyframes:
        - {durationSec: 3}
        - {durationSec: 3, bankDeg: -47, pitchDeg: 5}
        - {id: established, turnDeg: -20}
    - title: Left turn
      caption: Hold the nose steady against the horizon, with a little opposite aileron against overbanking.
      keyframes:
        - {id: steady, turnDeg: -290}
        - {turnDeg: -16.5}
    - title: Reverse
      caption: Lead the rollout by half the bank angle, relax the pull, and roll right.
      keyframes:
        - {durationSec: 3, bankDeg: 0, pitchDeg: 2}
        - {durationSec: 3, bankDeg: 47, pitchDeg: 5}
    - title: Right turn
      caption: The same bank, altitude and speed the other way. The load is about 1.5 G.
      keyframes:
        - {turnDeg: 326.5}
    - title: Roll out
      caption: Wings level on the entry heading. Take out the extra power.
      keyframes:
        - {durationSec: 3, bankDeg: 0, pitchDeg: 2}
        - {durationSec: 6}
