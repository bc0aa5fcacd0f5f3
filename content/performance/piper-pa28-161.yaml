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
  - {weightLb: 1950, forwardIn: 83, aftIn: 93}
  - {weightLb: 2440, forwardIn: 88.3, aftIn: 93}
takeoff:
- title: Flaps 0°
  conditions: Read from graphs. Paved, level, dry runway, 2,440 lb
  temperaturesC: [0, 10, 20, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [870, 1040, 1220, 1400]
    obstacleFt: [1670, 1900, 2130, 2360]
  - altitudeFt: 2000
    groundRollFt: [1290, 1470, 1640, 1820]
    obstacleFt: [2240, 2510, 2770, 3040]
  - altitudeFt: 4000
    groundRollFt: [1710, 1890, 2070, 2240]
    obstacleFt: [2900, 3200, 3500, 3800]
- title: Flaps 25°
  conditions: Read from graphs. Paved, level, dry runway, 2,440 lb
  temperaturesC: [0, 10, 20, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [810, 960, 1110, 1270]
    obstacleFt: [1310, 1530, 1760, 2000]
  - altitudeFt: 2000
    groundRollFt: [1190, 1340, 1490, 1640]
    obstacleFt: [1780, 2030, 2300, 2570]
  - altitudeFt: 4000
    groundRollFt: [1560, 1720, 1870, 2020]
    obstacleFt: [2340, 2640, 2940, 3250]
landing:
- title: Flaps 40°
  conditions: Read from graphs. Paved, level, dry runway, 2,440 lb
  temperaturesC: [0, 10, 20, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [590, 610, 640, 660]
    obstacleFt: [1120, 1140, 1170, 1200]
  - altitudeFt: 2000
    groundRollFt: [640, 660, 680, 700]
    obstacleFt: [1170, 1200, 1230, 1260]
  - altitudeFt: 4000
    groundRollFt: [680, 710, 730, 760]
    obstacleFt: [1240, 1270, 1300, 1330]
  - altitudeFt: 6000
    groundRollFt: [730, 760, 790, 810]
    obstacleFt: [1310, 1350, 1380, 1420]
cruise:
  conditions: Read from graphs. 2,300 lb, standard temperature, best power, wheel fairings
  settingUnit: '% power'
  defaultSetting: 65
  rows:
  - {altitudeFt: 0, setting: 55, trueAirspeedKt: 95, fuelFlowGph: 7.8}
  - {altitudeFt: 0, setting: 65, trueAirspeedKt: 105, fuelFlowGph: 8.8}
  - {altitudeFt: 0, setting: 75, trueAirspeedKt: 113, fuelFlowGph: 10}
  - {altitudeFt: 2000, setting: 55, trueAirspeedKt: 97, fuelFlowGph: 7.8}
  - {altitudeFt: 2000, setting: 65, trueAirspeedKt: 107, fuelFlowGph: 8.8}
  - {altitudeFt: 2000, setting: 75, trueAirspeedKt: 116, fuelFlowGph: 10}
  - {altitudeFt: 4000, setting: 55, trueAirspeedKt: 99, fuelFlowGph: 7.8}
  - {altitudeFt: 4000, setting: 65, trueAirspeedKt: 109, fuelFlowGph: 8.8}
  - {altitudeFt: 4000, setting: 75, trueAirspeedKt: 119, fuelFlowGph: 10}
  - {altitudeFt: 6000, setting: 55, trueAirspeedKt: 101, fuelFlowGph: 7.8}
  - {altitudeFt: 6000, setting: 65, trueAirspeedKt: 111, fuelFlowGph: 8.8}
  - {altitudeFt: 6000, setting: 75, trueAirspeedKt: 121, fuelFlowGph: 10}
  - {altitudeFt: 8000, setting: 55, trueAirspeedKt: 103, fuelFlowGph: 7.8}
  - {altitudeFt: 8000, setting: 65, trueAirspeedKt: 113, fuelFlowGph: 8.8}
  - {altitudeFt: 8000, setting: 75, trueAirspeedKt: 124, fuelFlowGph: 10}
