grade: handbook
usableFuelGal: 28
loading:
  fuelArmIn: 103.5
  fuelLbPerGal: 7.01
  stations:
  - {label: Front seats, armIn: 90.6}
  - {label: Rear seats, armIn: 128}
  - {label: Baggage, armIn: 143.7}
  envelope:
  - {weightLb: 1720, forwardIn: 94.5, aftIn: 102}
  - {weightLb: 2161, forwardIn: 94.5, aftIn: 102}
  - {weightLb: 2535, forwardIn: 96.9, aftIn: 102}
takeoff:
- title: Flaps T/O
  conditions: Read from graphs in metres and converted. Asphalt, 1,150 kg
  temperaturesC: [0, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [1017, 1247]
    obstacleFt: [1936, 2362]
  - altitudeFt: 2000
    groundRollFt: [1115, 1378]
    obstacleFt: [2133, 2625]
  - altitudeFt: 4000
    groundRollFt: [1247, 1575]
    obstacleFt: [2362, 3084]
  - altitudeFt: 6000
    groundRollFt: [1378, 1903]
    obstacleFt: [2592, 3839]
landing:
- title: Flaps LDG
  conditions: Sea level on a standard day only, 1,150 kg
  temperaturesC: [15]
  rows:
  - altitudeFt: 0
    groundRollFt: [942]
    obstacleFt: [2441]
cruise:
  conditions: Standard temperature
  settingUnit: '% load'
  defaultSetting: 70
  rows:
  - {altitudeFt: 2000, setting: 60, trueAirspeedKt: 108, fuelFlowGph: 4}
  - {altitudeFt: 2000, setting: 70, trueAirspeedKt: 117, fuelFlowGph: 4.8}
  - {altitudeFt: 2000, setting: 80, trueAirspeedKt: 124, fuelFlowGph: 5.7}
  - {altitudeFt: 6000, setting: 60, trueAirspeedKt: 111, fuelFlowGph: 4}
  - {altitudeFt: 6000, setting: 70, trueAirspeedKt: 121, fuelFlowGph: 4.8}
  - {altitudeFt: 6000, setting: 80, trueAirspeedKt: 128, fuelFlowGph: 5.7}
  - {altitudeFt: 10000, setting: 60, trueAirspeedKt: 114, fuelFlowGph: 4}
  - {altitudeFt: 10000, setting: 70, trueAirspeedKt: 125, fuelFlowGph: 4.8}
  - {altitudeFt: 10000, setting: 80, trueAirspeedKt: 132, fuelFlowGph: 5.7}
