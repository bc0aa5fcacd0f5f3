grade: transcription
usableFuelGal: 24.5
loading:
  fuelArmIn: 42
  fuelLbPerGal: 6
  stations:
  - {label: Seats, armIn: 39}
  - {label: Baggage 1, armIn: 64}
  - {label: Baggage 2, armIn: 84}
  envelope:
  - {weightLb: 1350, forwardIn: 31, aftIn: 36.5}
  - {weightLb: 1670, forwardIn: 32.65, aftIn: 36.5}
takeoff:
- title: Short field
  conditions: 1,670 lb, flaps 10°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [640, 695, 755, 810, 875]
    obstacleFt: [1190, 1290, 1390, 1495, 1605]
  - altitudeFt: 1000
    groundRollFt: [705, 765, 825, 890, 960]
    obstacleFt: [1310, 1420, 1530, 1645, 1770]
  - altitudeFt: 2000
    groundRollFt: [775, 840, 910, 980, 1055]
    obstacleFt: [1445, 1565, 1690, 1820, 1960]
  - altitudeFt: 3000
    groundRollFt: [855, 925, 1000, 1080, 1165]
    obstacleFt: [1600, 1730, 1870, 2020, 2185]
  - altitudeFt: 4000
    groundRollFt: [940, 1020, 1100, 1190, 1285]
    obstacleFt: [1775, 1920, 2080, 2250, 2440]
  - altitudeFt: 5000
    groundRollFt: [1040, 1125, 1215, 1315, 1420]
    obstacleFt: [1970, 2140, 2320, 2525, 2750]
  - altitudeFt: 6000
    groundRollFt: [1145, 1245, 1345, 1455, 1570]
    obstacleFt: [2200, 2395, 2610, 2855, 3125]
  - altitudeFt: 7000
    groundRollFt: [1270, 1375, 1490, 1615, 1745]
    obstacleFt: [2470, 2705, 2960, 3255, 3590]
  - altitudeFt: 8000
    groundRollFt: [1405, 1525, 1655, 1795, 1940]
    obstacleFt: [2800, 3080, 3395, 3765, 4195]
  wind: {headwindKtPer10Percent: 9, tailwindKtPer10Percent: 2}
  grassPercent: 15
landing:
- title: Landing
  conditions: The source states no conditions
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [450, 465, 485, 500, 515]
    obstacleFt: [1160, 1186, 1215, 1240, 1265]
  - altitudeFt: 1000
    groundRollFt: [465, 485, 500, 520, 535]
    obstacleFt: [1185, 1215, 1240, 1270, 1295]
  - altitudeFt: 2000
    groundRollFt: [485, 500, 520, 535, 555]
    obstacleFt: [1215, 1240, 1270, 1300, 1330]
  - altitudeFt: 3000
    groundRollFt: [500, 520, 540, 560, 575]
    obstacleFt: [1240, 1270, 1305, 1335, 1360]
  - altitudeFt: 4000
    groundRollFt: [520, 540, 560, 580, 600]
    obstacleFt: [1275, 1305, 1335, 1370, 1400]
  - altitudeFt: 5000
    groundRollFt: [540, 560, 580, 600, 620]
    obstacleFt: [1305, 1335, 1370, 1400, 1435]
  - altitudeFt: 6000
    groundRollFt: [560, 580, 605, 625, 645]
    obstacleFt: [1340, 1370, 1410, 1440, 1475]
  - altitudeFt: 7000
    groundRollFt: [585, 605, 625, 650, 670]
    obstacleFt: [1375, 1410, 1440, 1480, 1515]
  - altitudeFt: 8000
    groundRollFt: [605, 630, 650, 675, 695]
    obstacleFt: [1410, 1450, 1480, 1520, 1555]
cruise:
  conditions: 'The one known figure: 6,000 ft, standard temperature'
  settingUnit: RPM
  defaultSetting: 2300
  rows:
  - {altitudeFt: 6000, setting: 2300, trueAirspeedKt: 96, fuelFlowGph: 5.2}
