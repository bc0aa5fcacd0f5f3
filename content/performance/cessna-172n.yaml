grade: handbook
usableFuelGal: 40
loading:
  fuelArmIn: 47.9
  fuelLbPerGal: 6
  stations:
  - {label: Front seats, armIn: 37}
  - {label: Rear seats, armIn: 73}
  - {label: Baggage, armIn: 95}
  envelope:
  - {weightLb: 1950, forwardIn: 35, aftIn: 47.3}
  - {weightLb: 2300, forwardIn: 38.5, aftIn: 47.3}
takeoff:
- title: Short field
  conditions: Paved, level, dry runway, 2,300 lb, flaps up
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [720, 775, 835, 895, 960]
    obstacleFt: [1300, 1390, 1490, 1590, 1700]
  - altitudeFt: 1000
    groundRollFt: [790, 850, 915, 980, 1050]
    obstacleFt: [1420, 1525, 1630, 1745, 1865]
  - altitudeFt: 2000
    groundRollFt: [865, 930, 1000, 1075, 1155]
    obstacleFt: [1555, 1670, 1790, 1915, 2055]
  - altitudeFt: 3000
    groundRollFt: [950, 1025, 1100, 1185, 1270]
    obstacleFt: [1710, 1835, 1970, 2115, 2265]
  - altitudeFt: 4000
    groundRollFt: [1045, 1125, 1210, 1300, 1400]
    obstacleFt: [1880, 2025, 2175, 2335, 2510]
  - altitudeFt: 5000
    groundRollFt: [1150, 1240, 1335, 1435, 1540]
    obstacleFt: [2075, 2240, 2410, 2595, 2795]
  - altitudeFt: 6000
    groundRollFt: [1265, 1365, 1475, 1585, 1705]
    obstacleFt: [2305, 2485, 2680, 2895, 3125]
  - altitudeFt: 7000
    groundRollFt: [1400, 1510, 1630, 1755, 1890]
    obstacleFt: [2565, 2770, 3000, 3245, 3515]
  - altitudeFt: 8000
    groundRollFt: [1550, 1675, 1805, 1945, 2095]
    obstacleFt: [2870, 3110, 3375, 3670, 3990]
  wind: {headwindKtPer10Percent: 9, tailwindKtPer10Percent: 2}
  grassPercent: 15
landing:
- title: Short field
  conditions: Paved, level, dry runway, 2,300 lb, flaps 40°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [495, 510, 530, 545, 565]
    obstacleFt: [1205, 1235, 1265, 1295, 1330]
  - altitudeFt: 1000
    groundRollFt: [510, 530, 550, 565, 585]
    obstacleFt: [1235, 1265, 1300, 1330, 1365]
  - altitudeFt: 2000
    groundRollFt: [530, 550, 570, 590, 610]
    obstacleFt: [1265, 1300, 1335, 1370, 1405]
  - altitudeFt: 3000
    groundRollFt: [550, 570, 590, 610, 630]
    obstacleFt: [1300, 1335, 1370, 1405, 1440]
  - altitudeFt: 4000
    groundRollFt: [570, 590, 615, 635, 655]
    obstacleFt: [1335, 1370, 1410, 1445, 1480]
  - altitudeFt: 5000
    groundRollFt: [590, 615, 635, 655, 680]
    obstacleFt: [1370, 1415, 1450, 1485, 1525]
  - altitudeFt: 6000
    groundRollFt: [615, 640, 660, 685, 705]
    obstacleFt: [1415, 1455, 1490, 1535, 1570]
  - altitudeFt: 7000
    groundRollFt: [640, 660, 685, 710, 730]
    obstacleFt: [1455, 1495, 1535, 1575, 1615]
  - altitudeFt: 8000
    groundRollFt: [665, 690, 710, 735, 760]
    obstacleFt: [1500, 1540, 1580, 1620, 1665]
  wind: {headwindKtPer10Percent: 9, tailwindKtPer10Percent: 2}
  grassPercent: 45
cruise:
  conditions: Standard temperature, leaned
  settingUnit: RPM
  defaultSetting: 2400
  rows:
  - {altitudeFt: 2000, setting: 2500, trueAirspeedKt: 116, fuelFlowGph: 8.4}
  - {altitudeFt: 2000, setting: 2400, trueAirspeedKt: 111, fuelFlowGph: 7.5}
  - {altitudeFt: 2000, setting: 2300, trueAirspeedKt: 105, fuelFlowGph: 6.7}
  - {altitudeFt: 2000, setting: 2200, trueAirspeedKt: 100, fuelFlowGph: 6.1}
  - {altitudeFt: 2000, setting: 2100, trueAirspeedKt: 94, fuelFlowGph: 5.6}
  - {altitudeFt: 4000, setting: 2550, trueAirspeedKt: 118, fuelFlowGph: 8.4}
  - {altitudeFt: 4000, setting: 2500, trueAirspeedKt: 115, fuelFlowGph: 8}
  - {altitudeFt: 4000, setting: 2400, trueAirspeedKt: 110, fuelFlowGph: 7.1}
  - {altitudeFt: 4000, setting: 2300, trueAirspeedKt: 105, fuelFlowGph: 6.4}
  - {altitudeFt: 4000, setting: 2200, trueAirspeedKt: 99, fuelFlowGph: 5.9}
  - {altitudeFt: 4000, setting: 2100, trueAirspeedKt: 93, fuelFlowGph: 5.5}
  - {altitudeFt: 6000, setting: 2600, trueAirspeedKt: 120, fuelFlowGph: 8.4}
  - {altitudeFt: 6000, setting: 2500, trueAirspeedKt: 115, fuelFlowGph: 7.6}
  - {altitudeFt: 6000, setting: 2400, trueAirspeedKt: 109, fuelFlowGph: 6.8}
  - {altitudeFt: 6000, setting: 2300, trueAirspeedKt: 104, fuelFlowGph: 6.2}
  - {altitudeFt: 6000, setting: 2200, trueAirspeedKt: 98, fuelFlowGph: 5.7}
  - {altitudeFt: 6000, setting: 2100, trueAirspeedKt: 92, fuelFlowGph: 5.4}
  - {altitudeFt: 8000, setting: 2650, trueAirspeedKt: 122, fuelFlowGph: 8.4}
  - {altitudeFt: 8000, setting: 2600, trueAirspeedKt: 120, fuelFlowGph: 8}
  - {altitudeFt: 8000, setting: 2500, trueAirspeedKt: 114, fuelFlowGph: 7.2}
  - {altitudeFt: 8000, setting: 2400, trueAirspeedKt: 109, fuelFlowGph: 6.5}
  - {altitudeFt: 8000, setting: 2300, trueAirspeedKt: 103, fuelFlowGph: 6}
  - {altitudeFt: 8000, setting: 2200, trueAirspeedKt: 97, fuelFlowGph: 5.5}
  - {altitudeFt: 10000, setting: 2650, trueAirspeedKt: 122, fuelFlowGph: 8}
  - {altitudeFt: 10000, setting: 2600, trueAirspeedKt: 119, fuelFlowGph: 7.6}
  - {altitudeFt: 10000, setting: 2500, trueAirspeedKt: 114, fuelFlowGph: 6.8}
  - {altitudeFt: 10000, setting: 2400, trueAirspeedKt: 108, fuelFlowGph: 6.2}
  - {altitudeFt: 10000, setting: 2300, trueAirspeedKt: 102, fuelFlowGph: 5.8}
  - {altitudeFt: 10000, setting: 2200, trueAirspeedKt: 96, fuelFlowGph: 5.4}
  - {altitudeFt: 12000, setting: 2600, trueAirspeedKt: 118, fuelFlowGph: 7.2}
  - {altitudeFt: 12000, setting: 2500, trueAirspeedKt: 113, fuelFlowGph: 6.5}
  - {altitudeFt: 12000, setting: 2400, trueAirspeedKt: 107, fuelFlowGph: 6}
  - {altitudeFt: 12000, setting: 2300, trueAirspeedKt: 101, fuelFlowGph: 5.6}
  - {altitudeFt: 12000, setting: 2200, trueAirspeedKt: 95, fuelFlowGph: 5.4}
