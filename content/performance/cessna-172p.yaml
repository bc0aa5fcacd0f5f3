grade: transcription
usableFuelGal: 40
takeoff:
- title: 2,400 lb
  conditions: Level runway, 2,400 lb, flaps 10°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [795, 860, 925, 995, 1065]
    obstacleFt: [1460, 1570, 1685, 1810, 1945]
  - altitudeFt: 1000
    groundRollFt: [875, 940, 1015, 1090, 1170]
    obstacleFt: [1605, 1725, 1860, 2000, 2155]
  - altitudeFt: 2000
    groundRollFt: [960, 1035, 1115, 1200, 1290]
    obstacleFt: [1770, 1910, 2060, 2220, 2395]
- title: 2,200 lb
  conditions: Level runway, 2,200 lb, flaps 10°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [650, 700, 750, 805, 865]
    obstacleFt: [1195, 1280, 1375, 1470, 1575]
  - altitudeFt: 1000
    groundRollFt: [710, 765, 825, 885, 950]
    obstacleFt: [1310, 1405, 1510, 1615, 1735]
  - altitudeFt: 2000
    groundRollFt: [780, 840, 905, 975, 1045]
    obstacleFt: [1440, 1545, 1660, 1785, 1915]
- title: 2,000 lb
  conditions: Level runway, 2,000 lb, flaps 10°
  temperaturesC: [0, 10, 20, 30, 40]
  rows:
  - altitudeFt: 0
    groundRollFt: [525, 565, 605, 650, 695]
    obstacleFt: [970, 1035, 1110, 1185, 1265]
  - altitudeFt: 1000
    groundRollFt: [570, 615, 665, 710, 765]
    obstacleFt: [1060, 1135, 1215, 1295, 1385]
  - altitudeFt: 2000
    groundRollFt: [625, 675, 725, 780, 840]
    obstacleFt: [1160, 1240, 1330, 1425, 1525]
