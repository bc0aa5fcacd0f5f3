grade: transcription
usableFuelGal: 48
loading:
  fuelArmIn: 95
  fuelLbPerGal: 6
  stations:
  - {label: Front seats, armIn: 80.5}
  - {label: Rear seats, armIn: 118.1}
  - {label: Baggage, armIn: 142.8}
  envelope:
  - {weightLb: 2050, forwardIn: 82, aftIn: 93}
  - {weightLb: 2550, forwardIn: 88.6, aftIn: 93}
takeoff:
- title: Flaps 0°
  conditions: Read from graphs. 2,550 lb
  temperaturesC: [0, 10, 20, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [null, 900, 1080, 1260]
    obstacleFt: [null, 1680, 1960, 2240]
  - altitudeFt: 2000
    groundRollFt: [1090, 1280, 1460, 1640]
    obstacleFt: [1980, 2320, 2650, 2980]
  - altitudeFt: 4000
    groundRollFt: [1460, 1660, 1860, 2060]
    obstacleFt: [2670, 3100, 3520, 3950]
- title: Flaps 25°
  conditions: Read from graphs. 2,550 lb
  temperaturesC: [0, 10, 20, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [null, null, 940, 1100]
    obstacleFt: [1250, 1490, 1740, 1980]
  - altitudeFt: 2000
    groundRollFt: [960, 1120, 1290, 1450]
    obstacleFt: [1800, 2080, 2360, 2650]
  - altitudeFt: 4000
    groundRollFt: [1290, 1460, 1620, 1790]
    obstacleFt: [2450, 2780, 3120, null]
landing:
- title: Landing
  conditions: Read from graphs. 2,550 lb
  temperaturesC: [0, 10, 20, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [860, 900, 930, 970]
    obstacleFt: [1370, 1400, 1430, 1460]
  - altitudeFt: 2000
    groundRollFt: [920, 960, 1000, 1040]
    obstacleFt: [1430, 1460, 1480, 1510]
  - altitudeFt: 4000
    groundRollFt: [990, 1030, 1070, 1120]
    obstacleFt: [1500, 1530, 1560, 1590]
  - altitudeFt: 6000
    groundRollFt: [1060, 1110, 1150, 1200]
    obstacleFt: [1570, 1610, 1650, 1690]
cruise:
  conditions: Read from graphs. Standard temperature, best power
  settingUnit: '% power'
  defaultSetting: 65
  rows:
  - {altitudeFt: 0, setting: 55, trueAirspeedKt: 95, fuelFlowGph: 7.8}
  - {altitudeFt: 0, setting: 65, trueAirspeedKt: 108, fuelFlowGph: 9}
  - {altitudeFt: 0, setting: 75, trueAirspeedKt: 116, fuelFlowGph: 10.5}
  - {altitudeFt: 2000, setting: 55, trueAirspeedKt: 97, fuelFlowGph: 7.8}
  - {altitudeFt: 2000, setting: 65, trueAirspeedKt: 110, fuelFlowGph: 9}
  - {altitudeFt: 2000, setting: 75, trueAirspeedKt: 119, fuelFlowGph: 10.5}
  - {altitudeFt: 4000, setting: 55, trueAirspeedKt: 99, fuelFlowGph: 7.8}
  - {altitudeFt: 4000, setting: 65, trueAirspeedKt: 113, fuelFlowGph: 9}
  - {altitudeFt: 4000, setting: 75, trueAirspeedKt: 121, fuelFlowGph: 10.5}
  - {altitudeFt: 6000, setting: 55, trueAirspeedKt: 102, fuelFlowGph: 7.8}
  - {altitudeFt: 6000, setting: 65, trueAirspeedKt: 116, fuelFlowGph: 9}
  - {altitudeFt: 6000, setting: 75, trueAirspeedKt: 125, fuelFlowGph: 10.5}
