flightControl: collective
airspeed:
  unit: KIAS
  arcs:
    - {color: yellow, range: [0, 45]}
    - {color: green, range: [45, 130]}
  redline: 130
  target: 50
rotor: {unit: RPM, governed: 530, powerOffRange: [450, 610]}

sources:
  A:
    grade: handbook
    title: Guimbal Cabri G2 Flight Manual, J40-001, issue 10.1 (EASA pages)
memoryItemNote: The source marks no memory items.
limitations: FAA-certified aircraft use replacement pages for warning lights and fuel limits, which are not included. The rotor turns clockwise, so pedal inputs are the opposite of a Robinson.

knowledge:
  grade: handbook
  speeds:
    - {label: 'Never exceed (Vne), power on, at sea level', value: 130, unit: KIAS}
    - {label: 'Never exceed (Vne), power off, at sea level', value: 110, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 50, unit: KIAS}
    - {label: Recommended autorotation, value: 50, unit: KIAS}
    - {label: Best range, value: 80, unit: KIAS}
  limits:
    - {label: Maximum gross weight, value: 1543, unit: lb}
    - {label: Maximum in the main luggage compartment, value: 88, unit: lb}
    - {label: Continuous power, value: 145, unit: hp}
    - {label: Nominal rotor speed, value: 530, unit: RPM}
    - {label: Low-RPM horn threshold, value: 466, unit: RPM}
    - {label: High-RPM horn threshold, value: 594, unit: RPM}
    - {label: Maximum pressure altitude, value: 13000, unit: ft}
    - {label: Minimum oil, value: 4, unit: qt}
  fuel:
    - {label: Total fuel capacity, value: 45, unit: US gal}
  systems:
    - label: Drive
      text: One poly-V belt and a freewheel.
    - label: Clutch
      text: Belt tensioned by engine oil pressure; a non-return valve holds it if the engine stops.
    - label: Ignition
      text: One magneto plus one electronic (Plasma) system fed straight from the battery.
    - label: Carburetor heat
      text: Automatic on AUTO, manual on HOT or COLD.
    - label: Fuel feed
      text: One crash-resistant tank, electric boost pump, engine-driven pump.
    - label: Electrical
      text: 12 V 25 Ah battery, 13.7 V 60 A alternator.
    - label: Rotor and fuel alarm unit (BARC)
      text: Backs up the EPM and can run straight from the battery.
    - label: Cyclic
      text: Two-axis electric trim, no friction control.
    - label: Rotor brake
      text: Clutching is blocked while it is applied.
    - label: Prohibited
      text: Aerobatics, known icing, deliberate engine shutdown or declutching in flight.

controls:
  - id: magnetos
    name: Ignition switches
    label: IGN
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: master
    name: Master
    label: MASTER
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: alternator
    name: Alternator
    label: ALT
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: fuelPump
    name: Boost pump
    label: PUMP
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: governor
    name: Governor
    label: GOV
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: nrSwitch
    name: NR switch
    label: NR
    type: switch
    positions: [NORMAL, BACKUP]
    initialPosition: NORMAL
  - id: starter
    name: Starter
    label: START
    type: button
    positions: [PRESS, RELEASE]
    initialPosition: RELEASE
    isPrimary: true
  - id: carbHeat
    name: Carburetor heat
    label: CARB
    type: knob
    positions: [COLD, AUTO, HOT]
    initialPosition: AUTO
    isPrimary: true
  - id: throttle
    name: Throttle
    label: THROT
    type: rotary
    positions: [CLOSED, REDUCE, HALF, MANUAL, OPEN]
    initialPosition: OPEN
    isPrimary: true
  - id: mixture
    name: Mixture
    label: MIXT
    type: knob
    color: red
    positions: [RICH, 'OFF']
    initialPosition: RICH
    isPrimary: true
  - id: fuelValve
    name: Fuel valve
    label: FUEL
    type: knob
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: cyclic
    name: Cyclic
    label: CYCLIC
    type: lever
    positions: [FORWARD, CENTER, LATERAL, AFT]
    initialPosition: CENTER
    isPrimary: true
  - id: pedals
    name: Pedals
    label: PEDALS
    type: pedals
    positions: [LEFT, NEUTRAL, RIGHT]
    initialPosition: NEUTRAL
    isPrimary: true
  - id: rotorBrake
    name: Rotor brake
    label: BRAKE
    type: lever
    color: red
    positions: [RELEASE, APPLY]
    initialPosition: RELEASE
  - id: cabinHeat
    name: Cabin heat
    label: HEAT
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'ON'
  - id: door
    name: Doors
    label: DOORS
    type: lever
    positions: [LATCHED, OPEN]
    initialPosition: LATCHED

procedures:
  - id: power-failure-in-flight
    title: Power failure in flight
    kind: engineFailure
    source: {key: A, locator: 'pages 3-3, 3-4'}
    notes:
      - A flare from below 50 KIAS will not stop the sink. Expect to need 200-300 m of clear ground.
    run:
      scene: flight
      band: [450, 610]
    steps:
      - action: Collective
        response: FULL DOWN
        detail: immediately
        collective: lower
      - action: Pedals
        response: CONTROL YAW
      - action: Airspeed
        response: 50 KIAS
        detail: (range 30-50; 30 for a confined site)
      - action: Landing site
        response: SELECT, INTO WIND
      - action: Collective
        response: ADJUST
        detail: rotor mid-green
        hold: [515, 540]
      - action: Restart
        response: OPTIONAL
        detail: once the landing is assured, if time permits
      - action: Cyclic
        response: FLARE
        detail: smoothly at about 60 ft AGL
        inputs:
          - {control: cyclic, positions: [AFT]}
        endsFlight: true
      - action: Cyclic
        response: FORWARD TO LEVEL
        detail: near the ground
        inputs:
          - {control: cyclic, positions: [FORWARD]}
      - action: Collective
        response: RAISE
        detail: while leveling, to stop the sink
        collective: raise
      - action: Pedals
        response: MINIMIZE DRIFT
      - action: Collective
        response: DOWN
        detail: once stopped
        collective: lower

  - id: power-failure-on-takeoff
    title: Power failure on takeoff
    kind: engineFailure
    source: {key: A, locator: page 3-3}
    run:
      scene: hover
      scenarios:
        - title: Above 30 KIAS
          stepNumbers: [1, 2, 4, 5, 6, 7, 8]
        - title: Below 30 KIAS
          stepNumbers: [1, 2, 3, 6, 7, 8]
    steps:
      - action: Pedal
        response: LEFT
        inputs:
          - {control: pedals, positions: [LEFT]}
      - action: Cyclic
        response: AFT TO LEVEL
        inputs:
          - {control: cyclic, positions: [AFT]}
      - condition: Below 30 KIAS
        action: Collective
        response: DO NOT LOWER
      - condition: Above 30 KIAS
        action: Cyclic
        response: SLIGHT PITCH UP
        inputs:
          - {control: cyclic, positions: [AFT]}
      - action: Collective
        response: LOWER SLIGHTLY
        detail: if needed to avoid a climb
        collective: lower
      - condition: Both cases
        action: Collective
        response: RAISE
        detail: to cushion
        collective: raise
        endsFlight: true
      - action: Pedals
        response: MINIMIZE DRIFT
      - action: Collective
        response: DOWN
        detail: once stopped
        collective: lower

  - id: power-failure-in-a-hover-below-8-ft-agl
    title: Power failure in a hover below 8 ft AGL
    kind: engineFailure
    source: {key: A, locator: page 3-3}
    run:
      scene: hover
    steps:
      - action: Pedal
        response: LEFT
        inputs:
          - {control: pedals, positions: [LEFT]}
      - action: Collective
        response: RAISE
        detail: to cushion, to the stop if needed
        collective: raise
        endsFlight: true
      - action: Collective
        response: DOWN
        detail: once landed
        collective: lower

  - id: primary-transmission-failure
    title: Primary transmission failure
    kind: engineFailure
    source: {key: A, locator: page 3-2}
    cue: Fast right yaw, more engine noise, split needles with the engine high, low-RPM horn.
    run:
      scene: flight
      band: [450, 610]
    steps:
      - action: Power failure procedure
        response: EXECUTE
      - action: Throttle
        response: ROLL OFF
        detail: as soon as possible
        inputs:
          - {control: throttle, positions: [CLOSED]}

  - id: maximum-glide
    title: Maximum glide (failure above 2,000 ft AGL)
    kind: engineFailure
    source: {key: A, locator: page 3-4}
    run:
      scene: flight
      band: [450, 610]
    steps:
      - action: Airspeed
        response: ABOUT 80 KIAS
        detail: more in a strong headwind
      - action: Rotor
        response: 480 RPM
        detail: (mid-yellow)
        hold: [465, 495]
      - action: Airspeed
        response: 50 KIAS
        detail: (range 30-50) at about 300 ft AGL
      - action: Rotor
        response: CHECK GREEN
        hold: [515, 540]
      - action: Power failure procedure
        response: CONTINUE

  - id: ditching
    title: Ditching
    kind: landing
    source: {key: A, locator: page 3-4}
    run:
      scene: flight
      isOverWater: true
      band: [450, 610]
    steps:
      - action: Landing procedure
        response: AS OVER LAND
      - action: Heading
        response: MIDWAY
        detail: between wind and wave directions
      - action: Doors
        response: OPEN
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Forward speed and sink
        response: MINIMUM
        detail: before contact
      - action: Collective
        response: HOLD UP
        detail: after contact

  - id: air-restart
    title: Air restart
    kind: engineFailure
    source: {key: A, locator: page 3-5}
    notes:
      - Try it only with time to spare, in a stable autorotation toward a suitable site.
      - The governor may be on or off. The nose yaws left when power returns.
    run:
      scene: flight
      band: [450, 610]
    steps:
      - action: Autorotation
        response: STABILIZE
      - action: Boost pump
        response: CHECK ON
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Fuel valve
        response: CHECK OPEN
        inputs:
          - {control: fuelValve, positions: ['ON']}
      - action: Mixture
        response: CHECK FULL RICH
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Both ignition switches
        response: CHECK ON
        inputs:
          - {control: magnetos, positions: ['ON']}
      - action: Throttle
        response: ABOUT 50%
        detail: (90° of twist)
        inputs:
          - {control: throttle, positions: [HALF]}
      - action: Starter
        response: PRESS
        inputs:
          - {control: starter, positions: [PRESS]}

  - id: engine-fire-on-the-ground
    title: Engine fire on the ground
    kind: fire
    source: {key: A, locator: page 3-6}
    run:
      scene: ground
    steps:
      - action: Cabin heater
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: All switches
        response: 'OFF'
        detail: once the engine stops
      - action: Rotor brake
        response: APPLY
        inputs:
          - {control: rotorBrake, positions: [APPLY]}
      - action: Helicopter
        response: EXIT
        detail: only after the rotor stops

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: page 3-6}
    cue: A red FIRE alarm on the EPM, and the fire is confirmed.
    run:
      scene: flight
      band: [450, 610]
    steps:
      - action: Land
        response: IMMEDIATELY
      - action: Cabin heater
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Collective
        response: LOWER
        detail: enter autorotation
        collective: lower
      - action: Fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Boost pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Airspeed
        response: 90 KIAS
        detail: if above 8,000 ft AGL
      - action: Autorotation landing
        response: EXECUTE
        endsFlight: true
      - action: Rotor brake
        response: APPLY
        inputs:
          - {control: rotorBrake, positions: [APPLY]}
      - action: Helicopter
        response: EXIT
        detail: only after the rotor stops

  - id: electrical-fire
    title: Electrical fire
    kind: fire
    source: {key: A, locator: page 3-7}
    notes:
      - With master and alternator off you lose the EPM and the governor. Both ignitions keep working, as do the NR and LOW FUEL lights on BACKUP.
    run:
      scene: flight
      scenarios:
        - title: Fire continues
          stepNumbers: [1, 2, 3, 4, 5, 6]
        - title: Fire out
          stepNumbers: [1, 2, 3, 4, 5, 7]
    steps:
      - action: Alternator
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: NR switch
        response: BACKUP
        inputs:
          - {control: nrSwitch, positions: [BACKUP]}
      - action: NR lights
        response: MONITOR
      - action: Other systems
        response: 'ON'
        detail: if the source is identified
      - condition: Fire continues
        action: Land
        response: IMMEDIATELY
      - condition: Fire out
        action: Land
        response: AS SOON AS POSSIBLE

  - id: tail-rotor-failure-in-a-hover
    title: Tail rotor failure in a hover (in ground effect)
    kind: tailRotor
    source: {key: A, locator: page 3-8}
    cue: Sudden left yaw, pedals without effect.
    run:
      scene: hover
    steps:
      - action: Land
        response: IMMEDIATELY
      - action: Throttle
        response: REDUCE
        detail: to slow the yaw
        inputs:
          - {control: throttle, positions: [REDUCE]}
      - action: Collective
        response: RAISE
        detail: to cushion, to the stop if needed
        collective: raise
        endsFlight: true

  - id: tail-rotor-failure-in-flight
    title: Tail rotor failure in flight
    kind: tailRotor
    source: {key: A, locator: page 3-8}
    run:
      scene: flight
      band: [450, 610]
    steps:
      - action: Governor
        response: 'OFF'
        inputs:
          - {control: governor, positions: ['OFF']}
      - action: Power
        response: ADJUST FOR 70-80 KIAS
      - action: Landing site
        response: SUITABLE FOR A RUNNING AUTOROTATION
      - action: Autorotation
        response: ENTER
        collective: lower
      - action: Throttle
        response: 'OFF'
        detail: to the stop
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Airspeed
        response: REDUCE AS LATE AS POSSIBLE
      - action: Touchdown
        response: AS FAST AS THE SURFACE ALLOWS
        endsFlight: true

  - id: yaw-control-failure-in-a-hover
    title: Yaw control failure in a hover (in ground effect)
    kind: tailRotor
    source: {key: A, locator: page 3-8}
    run:
      scene: hover
    steps:
      - action: Land
        response: IMMEDIATELY
      - action: Collective
        response: LOWER SLOWLY
        collective: lower
      - action: Throttle
        response: ROLL OFF
        detail: at the same time, against right yaw
        inputs:
          - {control: throttle, positions: [CLOSED]}

  - id: yaw-control-failure-in-flight
    title: Yaw control failure in flight
    kind: tailRotor
    source: {key: A, locator: page 3-8}
    run:
      scene: flight
    steps:
      - action: Land
        response: AS SOON AS POSSIBLE
      - action: Airspeed
        response: 70-80 KIAS
      - action: Power
        response: ADJUST FOR MINIMUM SIDESLIP, NOSE RIGHT
      - action: Landing site
        response: SUITABLE FOR A RUNNING LANDING
        detail: wind from the right preferred
      - action: Airspeed
        response: REDUCE AS LATE AS POSSIBLE
      - action: Touchdown
        response: AS FAST AS THE SURFACE ALLOWS
        endsFlight: true

  - id: governor-failure
    title: Governor failure
    kind: system
    source: {key: A, locator: page 3-9}
    cue: RPM wanders or leaves the green in level flight, and the GOV light blinks.
    notes:
      - Get the rotor steady in the green first.
    run:
      scene: flight
    steps:
      - action: Throttle
        response: GRIP FIRMLY, OVERRIDE
        inputs:
          - {control: throttle, positions: [MANUAL]}
      - action: Governor
        response: 'OFF'
        inputs:
          - {control: governor, positions: ['OFF']}
      - action: Throttle
        response: MANUAL CONTROL
        detail: rotor mid-green
        inputs:
          - {control: throttle, positions: [MANUAL]}
      - action: Flight
        response: CONTINUE

  - id: epm-display-lost
    title: EPM display lost
    kind: system
    source: {key: A, locator: page 3-9}
    run:
      scene: flight
    steps:
      - action: Land
        response: AS SOON AS POSSIBLE
      - action: NR switch
        response: BACKUP
        detail: check the green light
        inputs:
          - {control: nrSwitch, positions: [BACKUP]}
      - action: NR lights
        response: MONITOR
        detail: (the governor still holds RPM)
      - action: Carburetor heat
        response: COLD
        detail: at high power, HOT at low power
        inputs:
          - {control: carbHeat, positions: [COLD, HOT]}
      - action: Land
        response: IMMEDIATELY
        detail: if LOW FUEL lights

  - id: erratic-split-between-engine-and-rotor-speed
    title: Erratic split between engine and rotor speed
    kind: system
    source: {key: A, locator: page 3-9}
    run:
      scene: flight
      scenarios:
        - title: Split continues
          stepNumbers: [1, 2, 3, 4, 5]
        - title: Split stops (transmission suspect)
          stepNumbers: [1, 6, 7, 8]
    steps:
      - action: Power
        response: REDUCE
        detail: gradually
      - condition: Split continues
        action: NR lights
        response: USE
        detail: for rotor speed
      - action: Governor
        response: 'OFF'
        inputs:
          - {control: governor, positions: ['OFF']}
      - action: Rotor
        response: MONITOR
        detail: green arc
      - action: Land
        response: AS SOON AS POSSIBLE
      - condition: Split stops (transmission suspect)
        action: Power
        response: LIMIT
        detail: to avoid a split
      - action: Land
        response: AS SOON AS POSSIBLE
      - action: Landing
        response: MINIMUM POWER
        detail: applied gradually

  - id: mli-failure
    title: MLI failure
    kind: system
    source: {key: A, locator: page 3-10}
    cue: The MLI shows XXX.
    notes:
      - A yellow MLI value only means a degraded mode, and you may fly on.
    run:
      scene: flight
    steps:
      - action: Airspeed
        response: 80 KIAS MAXIMUM
        detail: in level flight below 5,500 ft pressure altitude
      - action: Flight
        response: CONTINUE
      - action: Landing power
        response: NO MORE
        detail: than the last takeoff needed

  - id: epm-overtemperature
    title: EPM overtemperature
    kind: system
    source: {key: A, locator: page 3-10}
    notes:
      - You have 30 seconds from the warning until the EPM turns off. The manual lists no step for turning the master back on.
    run:
      scene: flight
    steps:
      - action: EPM display lost procedure
        response: EXECUTE
      - condition: Optional restart (cause gone, stable flight, low workload)
        action: Alternator
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        detail: briefly
        inputs:
          - {control: master, positions: ['OFF']}
          - {control: master, positions: ['ON']}
      - action: Alternator
        response: 'ON'
        inputs:
          - {control: alternator, positions: ['ON']}

  - id: engine-speed-sensor-failure
    title: Engine speed sensor failure
    kind: system
    source: {key: A, locator: page 3-11}
    cue: XXX for engine speed; twist grip no longer moving.
    run:
      scene: flight
    steps:
      - action: Rotor tachometer
        response: USE
        detail: for engine speed
      - action: Throttle
        response: GRIP FIRMLY, OVERRIDE
        inputs:
          - {control: throttle, positions: [MANUAL]}
      - action: Governor
        response: 'OFF'
        detail: once the rotor is in the green
        inputs:
          - {control: governor, positions: ['OFF']}
      - action: Throttle
        response: MANUAL CONTROL
        inputs:
          - {control: throttle, positions: [MANUAL]}
      - action: Flight
        response: CONTINUE

  - id: rotor-speed-sensor-failure
    title: Rotor speed sensor failure
    kind: system
    source: {key: A, locator: page 3-11}
    cue: XXX for rotor speed.
    run:
      scene: flight
    steps:
      - action: Power
        response: KEEP ON
        detail: (no fast descent or practice autorotation)
      - action: Engine tachometer
        response: USE
        detail: for rotor speed
      - action: Flight
        response: CONTINUE

  - id: carburetor-temperature-in-the-yellow
    title: Carburetor temperature in the yellow
    kind: light
    source: {key: A, locator: 'pages 3-11, 3-12'}
    steps:
      - action: Heat indicator
        response: CHECK
        detail: the lit segments
      - action: Carburetor heat
        response: HOT
        detail: as needed
      - condition: Segments appear and the temperature leaves the yellow
        action: Flight
        response: CONTINUE
      - condition: Still yellow
        action: Prolonged low power
        response: AVOID
      - condition: Carburetor icing
        action: Land
        response: AS SOON AS POSSIBLE
        detail: cautiously

  - id: cylinder-head-or-oil-temperature-in-the-red
    title: Cylinder head or oil temperature in the red
    kind: light
    source: {key: A, locator: page 3-13}
    steps:
      - condition: Hovering
        action: Helicopter
        response: LAND OR FLY FORWARD
      - condition: Forward flight
        action: Power
        response: REDUCE
      - condition: Still red
        action: Land
        response: AS SOON AS POSSIBLE
      - action: Rotor
        response: NOMINAL RPM
        detail: after landing, for cooling

  - id: oil-temperature-in-the-yellow
    title: Oil temperature in the yellow
    kind: light
    source: {key: A, locator: page 3-13}
    steps:
      - action: Full power
        response: WAIT
        detail: until warm

  - id: oil-pressure-high
    title: Oil pressure high (yellow above 6.6 bar, red above 7.9 bar)
    kind: light
    source: {key: A, locator: page 3-13}
    steps:
      - condition: Cold start
        action: Engine
        response: WARM UP
      - condition: In flight
        action: Power
        response: REDUCE
      - action: Land
        response: AS SOON AS POSSIBLE
        detail: if it stays high

  - id: oil-pressure-low
    title: Oil pressure low (red below 1.7 bar)
    kind: light
    source: {key: A, locator: page 3-13}
    notes:
      - Yellow is normal at idle. In flight, the CLUTCH light is likely to follow.
    steps:
      - action: Land
        response: AS SOON AS POSSIBLE
      - action: OIL P light
        response: MONITOR
      - action: Land
        response: IMMEDIATELY
        detail: if it lights

  - id: fuel-pressure-low
    title: Fuel pressure low (below 0.03 bar)
    kind: light
    source: {key: A, locator: page 3-13}
    steps:
      - action: Boost pump
        response: CHECK ON
      - action: Power
        response: REDUCE
      - action: Airspeed
        response: 50 KIAS
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: fuel-pressure-high
    title: Fuel pressure high (above 0.55 bar)
    kind: light
    source: {key: A, locator: page 3-13}
    steps:
      - action: Boost pump
        response: 'OFF'
      - action: Fuel pressure
        response: CHECK FALLING
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: fuel-quantity-in-the-red
    title: Fuel quantity in the red (10 L, 2.6 US gal, or less)
    kind: light
    source: {key: A, locator: page 3-14}
    steps:
      - action: LOW FUEL light
        response: CHECK
      - action: Land
        response: IMMEDIATELY
        detail: if lit

  - id: batt-indicator-yellow
    title: BATT indicator yellow
    kind: light
    source: {key: A, locator: page 3-14}
    steps:
      - action: Alternator
        response: CHECK ON
      - action: Nonessential electrical equipment
        response: 'OFF'
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: co-alarm
    title: CO alarm (amber)
    kind: light
    source: {key: A, locator: page 3-14}
    steps:
      - action: Cabin heater
        response: 'OFF'
      - action: Vents
        response: OPEN
      - action: Heading
        response: CHANGE
        detail: if on the ground or hovering
      - action: Land
        response: IMMEDIATELY
        detail: with headache, drowsiness or dizziness

  - id: mgb-or-tgb-chips-alarm
    title: MGB or TGB chips alarm (amber)
    kind: light
    source: {key: A, locator: page 3-14}
    cue: Main or tail gearbox degrading.
    steps:
      - condition: With noise, vibration, the MGB T° light or another symptom
        action: Land
        response: IMMEDIATELY
      - condition: No other symptom
        action: Land
        response: AS SOON AS POSSIBLE

  - id: starter-light-after-the-button-is-released
    title: STARTER light (amber) after the button is released
    kind: light
    source: {key: A, locator: page 3-15}
    steps:
      - action: Mixture
        response: 'OFF'
        detail: immediately
      - action: Master
        response: 'OFF'

  - id: gov-off-light-steady
    title: GOV OFF light (blue), steady
    kind: light
    source: {key: A, locator: page 3-15}
    steps:
      - action: Throttle
        response: MANUAL CONTROL
      - action: Flight
        response: CONTINUE

  - id: gov-off-light-blinking
    title: GOV OFF light (blue), blinking
    kind: light
    source: {key: A, locator: page 3-15}
    steps:
      - action: Collective
        response: RAISE
        detail: to join the needles, if they are split
      - condition: Blinking stops
        action: Flight
        response: CONTINUE
        detail: needles joined
      - condition: Still blinking with the needles joined
        action: Governor
        response: 'OFF'
      - action: Throttle
        response: MANUAL CONTROL
      - action: Flight
        response: CONTINUE

  - id: brake-light
    title: BRAKE light (amber)
    kind: light
    source: {key: A, locator: page 3-15}
    steps:
      - action: Rotor brake
        response: RELEASE AND LOCK

  - id: oil-p-light
    title: OIL P light (red)
    kind: light
    source: {key: A, locator: page 3-15}
    steps:
      - action: Land
        response: IMMEDIATELY

  - id: mgb-t-light
    title: MGB T° light (amber)
    kind: light
    source: {key: A, locator: page 3-15}
    cue: Main gearbox too hot.
    steps:
      - action: Airspeed
        response: 50-80 KIAS
      - action: Land
        response: AS SOON AS POSSIBLE
        detail: if still lit and there is noise, vibration or another symptom

  - id: low-fuel-light
    title: LOW FUEL light (amber)
    kind: light
    source: {key: A, locator: page 3-15}
    cue: About 12 L (3.2 US gal) left.
    steps:
      - action: Land
        response: AS SOON AS POSSIBLE
      - action: Sideslip and sharp maneuvers
        response: AVOID
      - condition: EPM below 10 L, or automotive gasoline without its specific gauge
        action: Land
        response: IMMEDIATELY

  - id: alt-light
    title: ALT light (amber)
    kind: light
    source: {key: A, locator: page 3-16}
    steps:
      - action: BATT indicator
        response: CHECK
      - condition: Green or white
        action: Flight
        response: CONTINUE
      - condition: Yellow
        action: Nonessential electrical equipment
        response: 'OFF'
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: clutch-light-in-flight
    title: CLUTCH light (amber) in flight
    kind: light
    source: {key: A, locator: page 3-16}
    cue: Low clutch pressure or a worn belt.
    steps:
      - action: Power
        response: REDUCE
        detail: until the light is out
      - condition: Still lit
        action: Airspeed
        response: 50 KIAS
      - action: Land
        response: AS SOON AS POSSIBLE
        detail: ready to autorotate

  - id: high-nr-light
    title: High NR light (amber)
    kind: light
    source: {key: A, locator: page 3-16}
    steps:
      - action: Collective or throttle
        response: RAISE COLLECTIVE OR REDUCE THROTTLE

  - id: low-nr-light
    title: Low NR light (amber)
    kind: light
    source: {key: A, locator: page 3-16}
    steps:
      - action: Collective or throttle
        response: LOWER COLLECTIVE OR ADD THROTTLE
