grade: handbook
takeoff:
- title: Flaps 25°
  conditions: Read from graphs. 2,400 lb
  rows:
  - altitudeFt: 0
    groundRollFt: [720]
    obstacleFt: [1625]
  - altitudeFt: 2000
    groundRollFt: [820]
    obstacleFt: [1920]
  - altitudeFt: 4000
    groundRollFt: [950]
    obstacleFt: [2230]
  - altitudeFt: 6000
    groundRollFt: [1070]
    obstacleFt: [2550]
landing:
- title: Landing
  conditions: Read from graphs. 2,400 lb
  rows:
  - altitudeFt: 0
    groundRollFt: [600]
    obstacleFt: [1150]
  - altitudeFt: 2000
    groundRollFt: [630]
    obstacleFt: [1200]
  - altitudeFt: 4000
    groundRollFt: [670]
    obstacleFt: [1260]
  - altitudeFt: 6000
    groundRollFt: [710]
    obstacleFt: [1310]
