grade: transcription
usableFuelGal: 24
loading:
  fuelArmIn: 143.26
  fuelLbPerGal: 6
  stations:
  - {label: Seats, armIn: 142}
  - {label: Baggage, armIn: 172.5}
  envelope:
  - {weightLb: 1050, forwardIn: 132.06, aftIn: 136.86}
  - {weightLb: 1320, forwardIn: 134.46, aftIn: 136.86}
takeoff:
- title: Short field
  conditions: Paved, level, dry runway, 1,320 lb, flaps 10°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [570, 615, 665, 715, 770]
    obstacleFt: [1025, 1100, 1175, 1260, 1345]
  - altitudeFt: 1000
    groundRollFt: [620, 675, 725, 785, 845]
    obstacleFt: [1115, 1195, 1280, 1370, 1470]
  - altitudeFt: 2000
    groundRollFt: [680, 740, 795, 860, 930]
    obstacleFt: [1215, 1300, 1395, 1495, 1600]
  - altitudeFt: 3000
    groundRollFt: [750, 810, 875, 945, 1020]
    obstacleFt: [1320, 1420, 1525, 1635, 1750]
  - altitudeFt: 4000
    groundRollFt: [820, 890, 965, 1040, 1125]
    obstacleFt: [1440, 1550, 1665, 1790, 1920]
  - altitudeFt: 5000
    groundRollFt: [905, 980, 1060, 1150, 1240]
    obstacleFt: [1575, 1695, 1825, 1960, 2105]
  - altitudeFt: 6000
    groundRollFt: [995, 1080, 1170, 1265, 1370]
    obstacleFt: [1725, 1860, 2000, 2155, 2315]
  - altitudeFt: 7000
    groundRollFt: [1100, 1195, 1295, 1400, 1515]
    obstacleFt: [1895, 2040, 2200, 2370, 2550]
  - altitudeFt: 8000
    groundRollFt: [1215, 1320, 1430, 1550, 1675]
    obstacleFt: [2080, 2245, 2425, 2615, 2810]
  wind: {headwindKtPer10Percent: 7, tailwindKtPer10Percent: 1.5}
landing:
- title: Short field
  conditions: Paved, level, dry runway, 1,320 lb, full flaps
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [635, 660, 685, 705, 730]
    obstacleFt: [1325, 1355, 1385, 1415, 1445]
  - altitudeFt: 1000
    groundRollFt: [660, 685, 710, 730, 755]
    obstacleFt: [1355, 1385, 1415, 1450, 1480]
  - altitudeFt: 2000
    groundRollFt: [685, 710, 735, 760, 785]
    obstacleFt: [1385, 1420, 1450, 1485, 1515]
  - altitudeFt: 3000
    groundRollFt: [710, 735, 760, 790, 815]
    obstacleFt: [1420, 1455, 1485, 1520, 1555]
  - altitudeFt: 4000
    groundRollFt: [735, 765, 790, 815, 845]
    obstacleFt: [1455, 1490, 1525, 1560, 1595]
  - altitudeFt: 5000
    groundRollFt: [765, 795, 820, 850, 875]
    obstacleFt: [1490, 1525, 1565, 1600, 1635]
  - altitudeFt: 6000
    groundRollFt: [795, 825, 850, 880, 910]
    obstacleFt: [1530, 1565, 1605, 1640, 1680]
  - altitudeFt: 7000
    groundRollFt: [825, 855, 885, 915, 945]
    obstacleFt: [1570, 1605, 1645, 1685, 1725]
  - altitudeFt: 8000
    groundRollFt: [855, 890, 920, 950, 980]
    obstacleFt: [1610, 1650, 1690, 1730, 1770]
  wind: {headwindKtPer10Percent: 7, tailwindKtPer10Percent: 1.5}
cruise:
  conditions: Maximum weight, standard temperature, leaned, no speed fairings. Settings above 75% power are for interpolation only
  settingUnit: RPM
  defaultSetting: 2550
  rows:
  - {altitudeFt: 2000, setting: 2750, trueAirspeedKt: 113, fuelFlowGph: 7.3}
  - {altitudeFt: 2000, setting: 2550, trueAirspeedKt: 101, fuelFlowGph: 5.8}
  - {altitudeFt: 2000, setting: 2350, trueAirspeedKt: 90, fuelFlowGph: 4.7}
  - {altitudeFt: 2000, setting: 2150, trueAirspeedKt: 79, fuelFlowGph: 3.8}
  - {altitudeFt: 4000, setting: 2750, trueAirspeedKt: 111, fuelFlowGph: 6.7}
  - {altitudeFt: 4000, setting: 2550, trueAirspeedKt: 100, fuelFlowGph: 5.5}
  - {altitudeFt: 4000, setting: 2350, trueAirspeedKt: 89, fuelFlowGph: 4.5}
  - {altitudeFt: 4000, setting: 2150, trueAirspeedKt: 78, fuelFlowGph: 3.7}
  - {altitudeFt: 6000, setting: 2750, trueAirspeedKt: 109, fuelFlowGph: 6.3}
  - {altitudeFt: 6000, setting: 2550, trueAirspeedKt: 99, fuelFlowGph: 5.2}
  - {altitudeFt: 6000, setting: 2350, trueAirspeedKt: 88, fuelFlowGph: 4.3}
  - {altitudeFt: 6000, setting: 2150, trueAirspeedKt: 77, fuelFlowGph: 3.6}
  - {altitudeFt: 8000, setting: 2750, trueAirspeedKt: 108, fuelFlowGph: 6}
  - {altitudeFt: 8000, setting: 2550, trueAirspeedKt: 97, fuelFlowGph: 5}
  - {altitudeFt: 8000, setting: 2350, trueAirspeedKt: 87, fuelFlowGph: 4.2}
  - {altitudeFt: 8000, setting: 2150, trueAirspeedKt: 76, fuelFlowGph: 3.6}
  - {altitudeFt: 10000, setting: 2650, trueAirspeedKt: 101, fuelFlowGph: 5.2}
  - {altitudeFt: 10000, setting: 2450, trueAirspeedKt: 91, fuelFlowGph: 4.4}
  - {altitudeFt: 10000, setting: 2250, trueAirspeedKt: 80, fuelFlowGph: 3.7}
  - {altitudeFt: 12000, setting: 2650, trueAirspeedKt: 100, fuelFlowGph: 5}
  - {altitudeFt: 12000, setting: 2450, trueAirspeedKt: 90, fuelFlowGph: 4.2}
  - {altitudeFt: 12000, setting: 2250, trueAirspeedKt: 79, fuelFlowGph: 3.7}
