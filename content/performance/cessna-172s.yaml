grade: transcription
usableFuelGal: 53
loading:
  fuelArmIn: 48
  fuelLbPerGal: 6
  stations:
  - {label: Front seats, armIn: 37}
  - {label: Rear seats, armIn: 73}
  - {label: Baggage, armIn: 95}
  envelope:
  - {weightLb: 1950, forwardIn: 35, aftIn: 47.3}
  - {weightLb: 2550, forwardIn: 41, aftIn: 47.3}
takeoff:
- title: Short field
  conditions: Paved, level, dry runway, 2,550 lb, flaps 10°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [860, 925, 995, 1070, 1150]
    obstacleFt: [1465, 1575, 1690, 1810, 1945]
  - altitudeFt: 1000
    groundRollFt: [940, 1010, 1090, 1170, 1260]
    obstacleFt: [1600, 1720, 1850, 1990, 2135]
  - altitudeFt: 2000
    groundRollFt: [1025, 1110, 1195, 1285, 1380]
    obstacleFt: [1755, 1890, 2035, 2190, 2355]
  - altitudeFt: 3000
    groundRollFt: [1125, 1215, 1310, 1410, 1515]
    obstacleFt: [1925, 2080, 2240, 2420, 2605]
  - altitudeFt: 4000
    groundRollFt: [1235, 1335, 1440, 1550, 1660]
    obstacleFt: [2120, 2295, 2480, 2685, 2880]
  - altitudeFt: 5000
    groundRollFt: [1355, 1465, 1585, 1705, 1825]
    obstacleFt: [2345, 2545, 2755, 2975, 3205]
  - altitudeFt: 6000
    groundRollFt: [1495, 1615, 1745, 1875, 2010]
    obstacleFt: [2605, 2830, 3075, 3320, 3585]
  - altitudeFt: 7000
    groundRollFt: [1645, 1785, 1920, 2065, 2215]
    obstacleFt: [2910, 3170, 3440, 3730, 4045]
  - altitudeFt: 8000
    groundRollFt: [1820, 1970, 2120, 2280, 2450]
    obstacleFt: [3265, 3575, 3880, 4225, 4615]
  wind: {headwindKtPer10Percent: 9, tailwindKtPer10Percent: 2}
  grassPercent: 15
landing:
- title: Short field
  conditions: Paved, level, dry runway, 2,550 lb, full flaps
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [545, 565, 585, 605, 625]
    obstacleFt: [1290, 1320, 1350, 1380, 1415]
  - altitudeFt: 1000
    groundRollFt: [565, 585, 605, 625, 650]
    obstacleFt: [1320, 1350, 1385, 1420, 1450]
  - altitudeFt: 2000
    groundRollFt: [585, 610, 630, 650, 670]
    obstacleFt: [1355, 1385, 1420, 1455, 1490]
  - altitudeFt: 3000
    groundRollFt: [610, 630, 655, 675, 695]
    obstacleFt: [1385, 1425, 1460, 1495, 1530]
  - altitudeFt: 4000
    groundRollFt: [630, 655, 675, 700, 725]
    obstacleFt: [1425, 1460, 1495, 1535, 1570]
  - altitudeFt: 5000
    groundRollFt: [655, 680, 705, 725, 750]
    obstacleFt: [1460, 1500, 1535, 1575, 1615]
  - altitudeFt: 6000
    groundRollFt: [680, 705, 730, 755, 780]
    obstacleFt: [1500, 1540, 1580, 1620, 1660]
  - altitudeFt: 7000
    groundRollFt: [705, 730, 760, 785, 810]
    obstacleFt: [1545, 1585, 1625, 1665, 1705]
  - altitudeFt: 8000
    groundRollFt: [735, 760, 790, 815, 840]
    obstacleFt: [1585, 1630, 1670, 1715, 1755]
  wind: {headwindKtPer10Percent: 9, tailwindKtPer10Percent: 2}
  grassPercent: 45
cruise:
  conditions: Maximum weight, standard temperature, leaned, speed fairings. Settings above 75% power are for interpolation only
  settingUnit: RPM
  defaultSetting: 2500
  rows:
  - {altitudeFt: 2000, setting: 2550, trueAirspeedKt: 118, fuelFlowGph: 10.5}
  - {altitudeFt: 2000, setting: 2500, trueAirspeedKt: 115, fuelFlowGph: 9.9}
  - {altitudeFt: 2000, setting: 2400, trueAirspeedKt: 110, fuelFlowGph: 9}
  - {altitudeFt: 2000, setting: 2300, trueAirspeedKt: 104, fuelFlowGph: 8.1}
  - {altitudeFt: 2000, setting: 2200, trueAirspeedKt: 97, fuelFlowGph: 7.3}
  - {altitudeFt: 2000, setting: 2100, trueAirspeedKt: 90, fuelFlowGph: 6.6}
  - {altitudeFt: 4000, setting: 2600, trueAirspeedKt: 120, fuelFlowGph: 10.4}
  - {altitudeFt: 4000, setting: 2550, trueAirspeedKt: 117, fuelFlowGph: 9.9}
  - {altitudeFt: 4000, setting: 2500, trueAirspeedKt: 115, fuelFlowGph: 9.5}
  - {altitudeFt: 4000, setting: 2400, trueAirspeedKt: 109, fuelFlowGph: 8.5}
  - {altitudeFt: 4000, setting: 2300, trueAirspeedKt: 102, fuelFlowGph: 7.7}
  - {altitudeFt: 4000, setting: 2200, trueAirspeedKt: 96, fuelFlowGph: 7}
  - {altitudeFt: 4000, setting: 2100, trueAirspeedKt: 89, fuelFlowGph: 6.4}
  - {altitudeFt: 6000, setting: 2650, trueAirspeedKt: 122, fuelFlowGph: 10.4}
  - {altitudeFt: 6000, setting: 2600, trueAirspeedKt: 119, fuelFlowGph: 9.9}
  - {altitudeFt: 6000, setting: 2500, trueAirspeedKt: 114, fuelFlowGph: 9}
  - {altitudeFt: 6000, setting: 2400, trueAirspeedKt: 108, fuelFlowGph: 8.2}
  - {altitudeFt: 6000, setting: 2300, trueAirspeedKt: 101, fuelFlowGph: 7.4}
  - {altitudeFt: 6000, setting: 2200, trueAirspeedKt: 94, fuelFlowGph: 6.7}
  - {altitudeFt: 8000, setting: 2700, trueAirspeedKt: 124, fuelFlowGph: 10.4}
  - {altitudeFt: 8000, setting: 2650, trueAirspeedKt: 122, fuelFlowGph: 9.9}
  - {altitudeFt: 8000, setting: 2600, trueAirspeedKt: 119, fuelFlowGph: 9.4}
  - {altitudeFt: 8000, setting: 2500, trueAirspeedKt: 112, fuelFlowGph: 8.6}
  - {altitudeFt: 8000, setting: 2400, trueAirspeedKt: 106, fuelFlowGph: 7.8}
  - {altitudeFt: 8000, setting: 2300, trueAirspeedKt: 99, fuelFlowGph: 7.1}
  - {altitudeFt: 8000, setting: 2200, trueAirspeedKt: 92, fuelFlowGph: 6.5}
  - {altitudeFt: 10000, setting: 2700, trueAirspeedKt: 123, fuelFlowGph: 9.8}
  - {altitudeFt: 10000, setting: 2650, trueAirspeedKt: 120, fuelFlowGph: 9.4}
  - {altitudeFt: 10000, setting: 2600, trueAirspeedKt: 117, fuelFlowGph: 9}
  - {altitudeFt: 10000, setting: 2500, trueAirspeedKt: 111, fuelFlowGph: 8.2}
  - {altitudeFt: 10000, setting: 2400, trueAirspeedKt: 104, fuelFlowGph: 7.5}
  - {altitudeFt: 10000, setting: 2300, trueAirspeedKt: 97, fuelFlowGph: 6.8}
  - {altitudeFt: 12000, setting: 2650, trueAirspeedKt: 119, fuelFlowGph: 8.9}
  - {altitudeFt: 12000, setting: 2600, trueAirspeedKt: 116, fuelFlowGph: 8.5}
  - {altitudeFt: 12000, setting: 2500, trueAirspeedKt: 109, fuelFlowGph: 7.8}
  - {altitudeFt: 12000, setting: 2400, trueAirspeedKt: 102, fuelFlowGph: 7.1}
  - {altitudeFt: 12000, setting: 2300, trueAirspeedKt: 95, fuelFlowGph: 6.6}
