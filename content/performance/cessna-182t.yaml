# Two landing cells that the source misprints are null.
grade: transcription
usableFuelGal: 87
loading:
  fuelArmIn: 46.5
  fuelLbPerGal: 6
  stations:
  - {label: Front seats, armIn: 37}
  - {label: Rear seats, armIn: 74}
  - {label: Baggage A, armIn: 97}
  envelope:
  - {weightLb: 2250, forwardIn: 33, aftIn: 46}
  - {weightLb: 2700, forwardIn: 35.5, aftIn: 46}
  - {weightLb: 3100, forwardIn: 40.9, aftIn: 46}
takeoff:
- title: Short field
  conditions: Paved, level, dry runway, 3,100 lb, flaps 20°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [715, 765, 825, 885, 945]
    obstacleFt: [1365, 1460, 1570, 1680, 1800]
  - altitudeFt: 1000
    groundRollFt: [775, 835, 900, 965, 1030]
    obstacleFt: [1490, 1600, 1720, 1845, 1980]
  - altitudeFt: 2000
    groundRollFt: [850, 915, 980, 1055, 1130]
    obstacleFt: [1635, 1760, 1890, 2035, 2190]
  - altitudeFt: 3000
    groundRollFt: [925, 995, 1070, 1150, 1235]
    obstacleFt: [1800, 1940, 2090, 2255, 2435]
  - altitudeFt: 4000
    groundRollFt: [1015, 1090, 1175, 1260, 1355]
    obstacleFt: [1990, 2150, 2325, 2515, 2720]
  - altitudeFt: 5000
    groundRollFt: [1110, 1195, 1290, 1385, 1485]
    obstacleFt: [2210, 2395, 2595, 2820, 3070]
  - altitudeFt: 6000
    groundRollFt: [1220, 1315, 1415, 1520, 1635]
    obstacleFt: [2470, 2690, 2930, 3200, 3510]
  - altitudeFt: 7000
    groundRollFt: [1340, 1445, 1560, 1675, null]
    obstacleFt: [2785, 3045, 3345, 3685, null]
  - altitudeFt: 8000
    groundRollFt: [1480, 1595, 1720, null, null]
    obstacleFt: [3175, 3500, 3880, null, null]
  wind: {headwindKtPer10Percent: 9, tailwindKtPer10Percent: 2}
  grassPercent: 15
landing:
- title: Short field
  conditions: Paved, level, dry runway, 2,950 lb, full flaps
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [560, 580, 600, 620, 640]
    obstacleFt: [1300, 1335, 1365, 1400, 1435]
  - altitudeFt: 1000
    groundRollFt: [580, 600, 620, 645, 665]
    obstacleFt: [null, 1365, 1400, 1440, 1475]
  - altitudeFt: 2000
    groundRollFt: [600, 625, 645, 670, 690]
    obstacleFt: [1370, 1405, 1440, 1480, 1515]
  - altitudeFt: 3000
    groundRollFt: [625, 645, 670, 695, 715]
    obstacleFt: [1410, 1445, 1485, 1525, 1560]
  - altitudeFt: 4000
    groundRollFt: [650, 670, 695, 720, 740]
    obstacleFt: [1450, 1485, 1525, 1565, 1600]
  - altitudeFt: 5000
    groundRollFt: [670, 695, 720, 745, 770]
    obstacleFt: [1485, 1525, 1565, 1610, 1650]
  - altitudeFt: 6000
    groundRollFt: [700, 725, 750, 775, 800]
    obstacleFt: [1530, 1575, 1615, 1660, 1700]
  - altitudeFt: 7000
    groundRollFt: [725, 750, 780, 805, 830]
    obstacleFt: [1575, 1615, 1665, 1710, 1750]
  - altitudeFt: 8000
    groundRollFt: [755, 780, 810, 835, 865]
    obstacleFt: [1625, null, 1715, 1760, 1805]
  wind: {headwindKtPer10Percent: 9, tailwindKtPer10Percent: 2}
  grassPercent: 45
cruise:
  conditions: 2,300 RPM, maximum weight, standard temperature, leaned. Settings above 80% power are for interpolation only
  settingUnit: inHg
  defaultSetting: 21
  rows:
  - {altitudeFt: 2000, setting: 25, trueAirspeedKt: 139, fuelFlowGph: 13.9}
  - {altitudeFt: 2000, setting: 24, trueAirspeedKt: 136, fuelFlowGph: 13.1}
  - {altitudeFt: 2000, setting: 23, trueAirspeedKt: 133, fuelFlowGph: 12.4}
  - {altitudeFt: 2000, setting: 22, trueAirspeedKt: 128, fuelFlowGph: 11.7}
  - {altitudeFt: 2000, setting: 21, trueAirspeedKt: 124, fuelFlowGph: 11.1}
  - {altitudeFt: 2000, setting: 20, trueAirspeedKt: 120, fuelFlowGph: 10.5}
  - {altitudeFt: 4000, setting: 25, trueAirspeedKt: 143, fuelFlowGph: 14.3}
  - {altitudeFt: 4000, setting: 24, trueAirspeedKt: 140, fuelFlowGph: 13.5}
  - {altitudeFt: 4000, setting: 23, trueAirspeedKt: 137, fuelFlowGph: 12.8}
  - {altitudeFt: 4000, setting: 22, trueAirspeedKt: 133, fuelFlowGph: 12.1}
  - {altitudeFt: 4000, setting: 21, trueAirspeedKt: 128, fuelFlowGph: 11.4}
  - {altitudeFt: 4000, setting: 20, trueAirspeedKt: 124, fuelFlowGph: 10.7}
  - {altitudeFt: 6000, setting: 23, trueAirspeedKt: 141, fuelFlowGph: 13.1}
  - {altitudeFt: 6000, setting: 22, trueAirspeedKt: 137, fuelFlowGph: 12.4}
  - {altitudeFt: 6000, setting: 21, trueAirspeedKt: 133, fuelFlowGph: 11.7}
  - {altitudeFt: 6000, setting: 20, trueAirspeedKt: 128, fuelFlowGph: 11}
  - {altitudeFt: 6000, setting: 19, trueAirspeedKt: 123, fuelFlowGph: 10.4}
  - {altitudeFt: 8000, setting: 21, trueAirspeedKt: 137, fuelFlowGph: 12}
  - {altitudeFt: 8000, setting: 20, trueAirspeedKt: 132, fuelFlowGph: 11.3}
  - {altitudeFt: 8000, setting: 19, trueAirspeedKt: 127, fuelFlowGph: 10.7}
  - {altitudeFt: 8000, setting: 18, trueAirspeedKt: 122, fuelFlowGph: 10.1}
  - {altitudeFt: 10000, setting: 21, trueAirspeedKt: 141, fuelFlowGph: 12.4}
  - {altitudeFt: 10000, setting: 20, trueAirspeedKt: 137, fuelFlowGph: 11.7}
  - {altitudeFt: 10000, setting: 19, trueAirspeedKt: 132, fuelFlowGph: 11}
  - {altitudeFt: 10000, setting: 18, trueAirspeedKt: 126, fuelFlowGph: 10.3}
