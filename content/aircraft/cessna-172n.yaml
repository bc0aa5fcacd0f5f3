flightControl: yoke
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [41, 85]}
    - {color: green, range: [47, 128]}
    - {color: yellow, range: [128, 160]}
  redline: 160
  target: 65

sources:
  A:
    grade: handbook
    title: 1978 Cessna 172N Pilot's Operating Handbook, D1109-1-13, Change 1
memoryItemNote: The source marks no memory items.
limitations: Icing and flat-tire procedures are not included.

knowledge:
  grade: handbook
  speeds:
    - {label: Best glide, value: 65, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 41, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 47, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 59, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 73, unit: KIAS}
    - {label: Maximum flaps extended (Vfe), value: 85, unit: KIAS}
    - {label: 'Maneuvering (Va) at 2,300 lb', value: 97, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 128, unit: KIAS}
    - {label: Never exceed (Vne), value: 160, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 2300, unit: lb}
    - {label: Maximum baggage, value: 120, unit: lb}
    - {label: Aft CG limit, value: 47.3, unit: in}
    - {label: Demonstrated crosswind, value: 15, unit: kt}
    - {label: Engine power, value: 160, unit: BHP}
    - {label: Minimum oil, value: 4, unit: qt}
  fuel:
    - {label: 'Usable fuel, standard tanks', value: 40, unit: US gal}
    - {label: 'Usable fuel, long-range tanks', value: 50, unit: US gal}
  systems:
    - label: Engine
      text: Lycoming O-320-H2AD, carbureted, 160 BHP at 2,700 RPM.
    - label: Propeller
      text: Two blades, fixed pitch, 75 in; static 2,280-2,400 RPM.
    - label: Oil
      text: 6 qt sump, 4 qt minimum; 25-100 psi; 245 °F maximum.
    - label: Fuel
      text: Gravity feed; selector BOTH, RIGHT, LEFT, OFF.
    - label: Fuel grades
      text: 100LL or 100.
    - label: Electrical
      text: 28 V, 60 A alternator, 24 V battery.
    - label: Vacuum
      text: Attitude and directional indicators; 4.6-5.4 inHg.
    - label: Stall warning
      text: Pneumatic, inlet in the left wing.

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
    positions: [UP, 10°, 20°, 40°]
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
    source: {key: A, locator: page 3-3}
    run:
      scene: ground
      initialPositions: {throttle: FULL}
    steps:
      - action: Throttle
        response: IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Brakes
        response: APPLY
        inputs:
          - {control: brakes, positions: [APPLY]}
      - action: Flaps
        response: UP
        inputs:
          - {control: flaps, positions: [UP]}
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Ignition
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-failure-after-takeoff
    title: Engine failure after takeoff
    kind: engineFailure
    source: {key: A, locator: page 3-4}
    run:
      scene: flight
      band: [60, 70]
      initialPositions: {throttle: FULL}
    steps:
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
        inputs:
          - {control: flaps, positions: [UP, 10°, 20°, 40°]}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-failure-in-flight
    title: Engine failure in flight
    kind: engineFailure
    source: {key: A, locator: page 3-4}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Airspeed
        response: 65 KIAS
        hold: [60, 70]
      - action: Carburetor heat
        response: 'ON'
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - action: Fuel selector
        response: BOTH
        inputs:
          - {control: fuelSelector, positions: [BOTH]}
      - action: Mixture
        response: RICH
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Ignition
        response: BOTH
        detail: (START if propeller stopped)
        inputs:
          - {control: magnetos, positions: [BOTH, START]}
      - action: Primer
        response: IN, LOCKED
        inputs:
          - {control: primer, positions: [LOCKED]}

  - id: forced-landing
    title: Forced landing
    kind: landing
    source: {key: A, locator: page 3-4}
    run:
      scene: flight
      band: [60, 70]
    steps:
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
        detail: (40° preferred)
        inputs:
          - {control: flaps, positions: [UP, 10°, 20°, 40°]}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Doors
        response: UNLATCH
        detail: before touchdown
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
    source: {key: A, locator: pages 3-4 to 3-5}
    run:
      scene: flight
      band: [55, 65]
    steps:
      - action: Flaps
        response: 20°
        inputs:
          - {control: flaps, positions: [20°]}
      - action: Airspeed
        response: 60 KIAS
        hold: [55, 65]
      - action: Field
        response: OVERFLY
        detail: then flaps up when safe
      - action: Avionics and electrical
        response: 'OFF'
      - action: Flaps
        response: 40°
        detail: on final
        inputs:
          - {control: flaps, positions: [40°]}
      - action: Airspeed
        response: 60 KIAS
        hold: [55, 65]
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Doors
        response: UNLATCH
        detail: before touchdown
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

  - id: ditching
    title: Ditching
    kind: landing
    source: {key: A, locator: page 3-5}
    run:
      scene: flight
      isOverWater: true
      band: [50, 60]
    steps:
      - action: Radio
        response: MAYDAY 121.5
      - action: Heavy baggage
        response: SECURE OR JETTISON
      - action: Approach
        response: INTO STRONG WIND
        detail: or PARALLEL TO SWELLS in light wind
      - action: Flaps
        response: 20°-40°
        inputs:
          - {control: flaps, positions: [20°, 40°]}
      - action: Power
        response: 300 FPM DESCENT AT 55 KIAS
        detail: '(no power: 65 KIAS flaps up, 60 KIAS flaps 10°)'
        hold: [50, 60]
      - action: Doors
        response: UNLATCH
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Touchdown
        response: LEVEL
        endsFlight: true
      - action: Face
        response: CUSHION
      - action: Airplane
        response: EVACUATE
      - action: Life vests and raft
        response: INFLATE

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A, locator: pages 3-5 to 3-6}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
      scenarios:
        - title: The engine does not start
          stepNumbers: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12]
        - title: The engine starts
          stepNumbers: [1, 2, 3]
    steps:
      - action: Starter
        response: KEEP CRANKING
        inputs:
          - {control: magnetos, positions: [START]}
      - condition: If the engine starts
        action: Throttle
        response: 1,700 RPM
        detail: a few minutes
        inputs:
          - {control: throttle, positions: ['1,700']}
      - action: Engine
        response: SHUT DOWN
      - condition: If it does not start
        action: Throttle
        response: FULL OPEN
        inputs:
          - {control: throttle, positions: [FULL]}
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Starter
        response: KEEP CRANKING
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
      - action: Damage
        response: INSPECT

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: page 3-6}
    run:
      scene: flight
      band: [95, 105]
    steps:
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Cabin heat and air
        response: 'OFF'
        detail: (overhead vents excepted)
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Airspeed
        response: 100 KIAS
        detail: faster if fire persists
        hold: [95, 105]
      - action: Forced landing
        response: EXECUTE

  - id: electrical-fire-in-flight
    title: Electrical fire in flight
    kind: fire
    source: {key: A, locator: pages 3-6 to 3-7}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Avionics
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Other switches
        response: 'OFF'
        detail: (ignition stays ON)
      - action: Vents, cabin air and heat
        response: CLOSED
        inputs:
          - {control: vents, positions: [CLOSED]}
          - {control: cabinHeat, positions: ['OFF']}
      - action: Extinguisher
        response: USE
        detail: then ventilate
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
      - action: Vents, cabin air and heat
        response: OPEN
        detail: once fire is out
        inputs:
          - {control: vents, positions: [OPEN]}
          - {control: cabinHeat, positions: ['ON']}

  - id: cabin-fire
    title: Cabin fire
    kind: fire
    source: {key: A, locator: page 3-7}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Vents, cabin air and heat
        response: CLOSED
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
    source: {key: A, locator: page 3-7}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Navigation lights
        response: 'OFF'
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Pitot heat
        response: 'OFF'
        inputs:
          - {control: pitotHeat, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Sideslip
        response: FLAMES AWAY FROM TANK AND CABIN
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: static-source-blocked
    title: Static source blocked
    kind: system
    source: {key: A, locator: page 3-8}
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

  - id: overvoltage-light
    title: Overvoltage light
    kind: electrical
    source: {key: A, locator: page 3-8}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Avionics
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        detail: (both sides)
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Overvoltage light
        response: CHECK OFF
      - action: Avionics
        response: 'ON'
        inputs:
          - {control: avionics, positions: ['ON']}
      - condition: If the light returns
        action: Land
        response: AS SOON AS POSSIBLE

  - id: ammeter-shows-discharge
    title: Ammeter shows discharge
    kind: electrical
    source: {key: A, locator: page 3-9}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Alternator
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Nonessential electrical
        response: 'OFF'
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: spin-recovery
    title: Spin recovery
    kind: upset
    source: {key: A, locator: page 3-15}
    steps:
      - action: Throttle
        response: IDLE
      - action: Ailerons
        response: NEUTRAL
      - action: Rudder
        response: FULL OPPOSITE
      - action: Control wheel
        response: BRISKLY FORWARD
      - action: Controls
        response: HOLD
        detail: until rotation stops
      - action: Rudder
        response: NEUTRAL
        detail: recover from the dive
