grade: handbook
usableFuelGal: 50
takeoff:
- title: Flaps up
  conditions: Read from graphs in metres and converted. 1,700 kg
  temperaturesC: [15, 30]
  rows:
  - altitudeFt: 0
    groundRollFt: [1148, 1280]
    obstacleFt: [1739, 2001]
  - altitudeFt: 2000
    groundRollFt: [1214, 1411]
    obstacleFt: [1870, 2133]
  - altitudeFt: 4000
    groundRollFt: [1378, 1640]
    obstacleFt: [2100, 2526]
  - altitudeFt: 6000
    groundRollFt: [1608, 1903]
    obstacleFt: [2461, 2953]
landing:
- title: 1,700 kg
  conditions: Paved, sea level on a standard day only
  temperaturesC: [15]
  rows:
  - altitudeFt: 0
    groundRollFt: [1060]
    obstacleFt: [1877]
cruise:
  conditions: Standard temperature, fuel flow of both engines
  settingUnit: '% load'
  defaultSetting: 70
  rows:
  - {altitudeFt: 2000, setting: 50, trueAirspeedKt: 119, fuelFlowGph: 7.2}
  - {altitudeFt: 2000, setting: 60, trueAirspeedKt: 128, fuelFlowGph: 8.8}
  - {altitudeFt: 2000, setting: 70, trueAirspeedKt: 138, fuelFlowGph: 10.4}
  - {altitudeFt: 2000, setting: 80, trueAirspeedKt: 144, fuelFlowGph: 12.4}
  - {altitudeFt: 6000, setting: 50, trueAirspeedKt: 123, fuelFlowGph: 7.2}
  - {altitudeFt: 6000, setting: 60, trueAirspeedKt: 133, fuelFlowGph: 8.8}
  - {altitudeFt: 6000, setting: 70, trueAirspeedKt: 143, fuelFlowGph: 10.4}
  - {altitudeFt: 6000, setting: 80, trueAirspeedKt: 150, fuelFlowGph: 12.4}
  - {altitudeFt: 10000, setting: 50, trueAirspeedKt: 127, fuelFlowGph: 7.2}
  - {altitudeFt: 10000, setting: 60, trueAirspeedKt: 138, fuelFlowGph: 8.8}
  - {altitudeFt: 10000, setting: 70, trueAirspeedKt: 148, fuelFlowGph: 10.4}
  - {altitudeFt: 10000, setting: 80, trueAirspeedKt: 156, fuelFlowGph: 12.4}
