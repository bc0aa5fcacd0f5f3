flightControl: yoke
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [33, 85]}
    - {color: green, range: [44, 127]}
    - {color: yellow, range: [127, 158]}
  redline: 158
  target: 65

sources:
  A:
    grade: transcription
    title: A flying club's copy of the Cessna 172P handbook checklists, issue of 20 August 1984
memoryItemNote: Memory items are a flight school's, not the handbook's.
limitations: The handbook itself was not available. Systems, CG limits, ditching and icing are not included.

knowledge:
  grade: school checklist
  speeds:
    - {label: Best glide, value: 65, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 33, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 44, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 60, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 76, unit: KIAS}
    - {label: Maximum with flaps beyond 10° (Vfe), value: 85, unit: KIAS}
    - {label: 'Maneuvering (Va) at 2,400 lb', value: 99, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 127, unit: KIAS}
    - {label: Never exceed (Vne), value: 158, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 2400, unit: lb}
    - {label: Maximum ramp weight, value: 2407, unit: lb}
    - {label: Maximum baggage, value: 120, unit: lb}
    - {label: Demonstrated crosswind, value: 15, unit: kt}
  fuel:
    - {label: 'Usable fuel, from one club''s loading form', value: 40, unit: US gal}
  systems: []

controls:
  - id: magnetos
    name: Ignition
    label: MAGS
    type: rotary
    positions: ['OFF', R, L, BOTH, START]
    initialPosition: BOTH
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
  - id: avionics
    name: Avionics
    label: AVION
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: pitotHeat
    name: Pitot heat
    label: PITOT
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: landingLight
    name: Landing light
    label: LAND
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: taxiLight
    name: Taxi light
    label: TAXI
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: navLights
    name: Navigation lights
    label: NAV
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: strobes
    name: Strobes
    label: STROBE
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: alternatorBreaker
    name: Alternator breaker
    label: ALT CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
  - id: carbHeat
    name: Carburetor heat
    label: CARB
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'OFF'
    isPrimary: true
  - id: primer
    name: Primer
    label: PRIMER
    type: knob
    color: white
    positions: [LOCKED, OUT]
    initialPosition: LOCKED
  - id: throttle
    name: Throttle
    label: THROT
    type: knob
    positions: [FULL, CRUISE, '1,700', REDUCE, IDLE]
    initialPosition: CRUISE
    isPrimary: true
  - id: mixture
    name: Mixture
    label: MIXT
    type: knob
    color: red
    positions: [RICH, LEAN, CUTOFF]
    initialPosition: LEAN
    isPrimary: true
  - id: fuelSelector
    name: Fuel selector
    label: FUEL
    type: rotary
    color: white
    positions: ['OFF', LEFT, BOTH, RIGHT]
    initialPosition: LEFT
    isPrimary: true
  - id: flaps
    name: Flaps
    label: FLAPS
    type: lever
    color: white
    positions: [UP, 10°, 20°, 30°]
    initialPosition: UP
    isPrimary: true
  - id: brakes
    name: Brakes
    label: BRAKES
    type: pedals
    positions: [RELEASE, APPLY]
    initialPosition: RELEASE
  - id: cabinHeat
    name: Cabin heat and air
    label: HEAT
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'ON'
  - id: vents
    name: Vents
    label: VENTS
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: OPEN
  - id: staticValve
    name: Alternate static valve
    label: STATIC
    type: knob
    color: red
    positions: ['OFF', 'ON']
    initialPosition: 'OFF'
  - id: door
    name: Doors
    label: DOORS
    type: lever
    positions: [LATCHED, OPEN]
    initialPosition: LATCHED

procedures:
  - id: engine-failure-on-the-takeoff-roll
    title: Engine failure on the takeoff roll
    kind: engineFailure
    source: {key: A}
    run:
      scene: ground
      initialPositions: {throttle: FULL}
    steps:
      - action: Throttle
        response: IDLE
        isMemoryItem: true
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Brakes
        response: APPLY
        isMemoryItem: true
        inputs:
          - {control: brakes, positions: [APPLY]}
      - action: Flaps
        response: UP
        isMemoryItem: true
        inputs:
          - {control: flaps, positions: [UP]}
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Ignition
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-failure-after-takeoff
    title: Engine failure after takeoff
    kind: engineFailure
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
      initialPositions: {throttle: FULL}
    steps:
      - action: Airspeed
        response: 65 KIAS
        detail: flaps up, 60 KIAS flaps down
        isMemoryItem: true
        hold: [60, 70]
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel selector
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Ignition
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Flaps
        response: AS REQUIRED
        isMemoryItem: true
        inputs:
          - {control: flaps, positions: [UP, 10°, 20°, 30°]}
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-failure-in-flight
    title: Engine failure in flight
    kind: engineFailure
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Airspeed
        response: 65 KIAS
        isMemoryItem: true
        hold: [60, 70]
      - action: Carburetor heat
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - action: Fuel selector
        response: BOTH
        isMemoryItem: true
        inputs:
          - {control: fuelSelector, positions: [BOTH]}
      - action: Mixture
        response: RICH
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Ignition
        response: BOTH
        detail: (START if propeller stopped)
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: [BOTH, START]}
      - action: Primer
        response: IN, LOCKED
        isMemoryItem: true
        inputs:
          - {control: primer, positions: [LOCKED]}

  - id: forced-landing
    title: Forced landing
    kind: landing
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Seats and belts
        response: SECURE
      - action: Airspeed
        response: 65 KIAS
        detail: flaps up, 60 KIAS flaps down
        hold: [60, 70]
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Ignition
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Flaps
        response: AS REQUIRED
        detail: (30° preferred)
        inputs:
          - {control: flaps, positions: [UP, 10°, 20°, 30°]}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Doors
        response: UNLATCH
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Touchdown
        response: SLIGHTLY TAIL LOW
        endsFlight: true
      - action: Brakes
        response: HEAVY
        inputs:
          - {control: brakes, positions: [APPLY]}

  - id: precautionary-landing
    title: Precautionary landing
    kind: landing
    source: {key: A}
    run:
      scene: flight
      band: [55, 65]
    steps:
      - action: Seats and belts
        response: SECURE
      - action: Flaps
        response: 20°
        inputs:
          - {control: flaps, positions: [20°]}
      - action: Airspeed
        response: 60 KIAS
        hold: [55, 65]
      - action: Field
        response: OVERFLY
      - action: Avionics and electrical
        response: 'OFF'
      - action: Flaps
        response: 30°
        detail: on final
        inputs:
          - {control: flaps, positions: [30°]}
      - action: Airspeed
        response: 60 KIAS
        hold: [55, 65]
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Doors
        response: UNLATCH
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Touchdown
        response: SLIGHTLY TAIL LOW
        endsFlight: true
      - action: Ignition
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Brakes
        response: HEAVY
        inputs:
          - {control: brakes, positions: [APPLY]}

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
      scenarios:
        - title: The engine does not start
          stepNumbers: [1, 4, 5, 6, 7, 8, 9, 10, 11]
        - title: The engine starts
          stepNumbers: [1, 2, 3]
    steps:
      - action: Starter
        response: KEEP CRANKING
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: [START]}
      - condition: If the engine starts
        action: Throttle
        response: 1,700 RPM
        detail: a few minutes
        isMemoryItem: true
        inputs:
          - {control: throttle, positions: ['1,700']}
      - action: Engine
        response: SHUT DOWN
      - condition: If it does not start
        action: Throttle
        response: FULL OPEN
        isMemoryItem: true
        inputs:
          - {control: throttle, positions: [FULL]}
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Starter
        response: KEEP CRANKING
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: [START]}
      - action: Extinguisher
        response: OBTAIN
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Ignition
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Fire
        response: EXTINGUISH

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [95, 105]
    steps:
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel selector
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Cabin heat and air
        response: 'OFF'
        detail: (overhead vents excepted)
        isMemoryItem: true
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Airspeed
        response: 100 KIAS
        detail: faster if fire persists
        isMemoryItem: true
        hold: [95, 105]
      - action: Forced landing
        response: EXECUTE
        isMemoryItem: true

  - id: electrical-fire-in-flight
    title: Electrical fire in flight
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Vents, cabin air and heat
        response: CLOSED
        inputs:
          - {control: vents, positions: [CLOSED]}
          - {control: cabinHeat, positions: ['OFF']}
      - action: Extinguisher
        response: USE
      - action: Avionics
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Other switches
        response: 'OFF'
        detail: (ignition stays ON)
        isMemoryItem: true
      - condition: Fire out and power needed
        action: Master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Circuit breakers
        response: CHECK, DO NOT RESET
      - action: Radios
        response: 'OFF'
      - action: Avionics
        response: 'ON'
        inputs:
          - {control: avionics, positions: ['ON']}
      - action: Electrical equipment
        response: ON ONE AT A TIME
      - action: Vents
        response: OPEN
        inputs:
          - {control: vents, positions: [OPEN]}

  - id: cabin-fire
    title: Cabin fire
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Vents, cabin air and heat
        response: CLOSED
        isMemoryItem: true
        inputs:
          - {control: vents, positions: [CLOSED]}
          - {control: cabinHeat, positions: ['OFF']}
      - action: Extinguisher
        response: USE
        detail: then ventilate
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: wing-fire
    title: Wing fire
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Landing and taxi lights
        response: 'OFF'
        inputs:
          - {control: landingLight, positions: ['OFF']}
          - {control: taxiLight, positions: ['OFF']}
      - action: Pitot heat
        response: 'OFF'
        inputs:
          - {control: pitotHeat, positions: ['OFF']}
      - action: Navigation lights
        response: 'OFF'
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Sideslip
        response: FLAMES AWAY FROM TANK AND CABIN
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: excessive-charge-rate
    title: Excessive charge rate
    kind: electrical
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Alternator
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Alternator breaker
        response: PULL
        inputs:
          - {control: alternatorBreaker, positions: [PULL]}
      - action: Nonessential electrical
        response: 'OFF'
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: low-voltage
    title: Low voltage
    kind: electrical
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Avionics
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Alternator breaker
        response: CHECK IN
        inputs:
          - {control: alternatorBreaker, positions: [IN]}
      - action: Master
        response: 'OFF'
        detail: (both sides)
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Low-voltage light
        response: CHECK OFF
      - action: Avionics
        response: 'ON'
        inputs:
          - {control: avionics, positions: ['ON']}
      - condition: If the light returns
        action: Alternator
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Nonessential electrical
        response: 'OFF'
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: static-source-blocked
    title: Static source blocked
    kind: system
    source: {key: A}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Alternate static valve
        response: PULL ON
        inputs:
          - {control: staticValve, positions: ['ON']}
      - action: Airspeed
        response: USE CALIBRATION TABLE
