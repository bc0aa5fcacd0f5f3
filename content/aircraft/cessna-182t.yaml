flightControl: yoke
airspeed:
  unit: KIAS
  arcs: []
  target: 76

sources:
  A:
    grade: school checklist
    title: A school's Cessna 182T NAV III checklist, machine-converted and unreviewed
memoryItemNote: The source marks no memory items.
limitations: Procedures and speeds come from a school's checklist. It gives no speed limits, stall speeds or systems, so the gauge has no arcs.

knowledge:
  grade: school checklist
  speeds:
    - {label: 'Best glide at 3,100 lb', value: 76, unit: KIAS}
    - {label: 'Best glide at 2,600 lb', value: 70, unit: KIAS}
    - {label: 'Best glide at 2,100 lb', value: 58, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 65, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 80, unit: KIAS}
    - {label: 'Maneuvering (Va) at 3,100 lb', value: 110, unit: KIAS}
    - {label: 'Maneuvering (Va) at 2,100 lb', value: 91, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 3100, unit: lb}
    - {label: Maximum ramp weight, value: 3110, unit: lb}
    - {label: Maximum landing weight, value: 2950, unit: lb}
    - {label: Maximum baggage, value: 200, unit: lb}
    - {label: Aft CG limit, value: 46, unit: in}
    - {label: Demonstrated crosswind, value: 15, unit: kt}
  fuel:
    - {label: Usable fuel, value: 87, unit: US gal}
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
  - id: standbyBattery
    name: Standby battery
    label: STBY
    type: switch
    positions: [ARM, 'OFF']
    initialPosition: ARM
  - id: avionics1
    name: Avionics bus 1
    label: AVN 1
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: avionics2
    name: Avionics bus 2
    label: AVN 2
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: fuelPump
    name: Fuel pump
    label: PUMP
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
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
  - id: breaker
    name: Circuit breakers
    label: CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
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
    positions: [UP, 10°, 20°, FULL]
    initialPosition: UP
    isPrimary: true
  - id: brakes
    name: Brakes
    label: BRAKES
    type: pedals
    positions: [RELEASE, APPLY]
    initialPosition: RELEASE
  - id: parkingBrake
    name: Parking brake
    label: PARK
    type: knob
    positions: [RELEASE, SET]
    initialPosition: SET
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
      - action: Magnetos
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Standby battery
        response: 'OFF'
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-failure-after-takeoff
    title: Engine failure after takeoff
    kind: engineFailure
    source: {key: A}
    run:
      scene: flight
      band: [70, 80]
      initialPositions: {throttle: FULL}
    steps:
      - action: Airspeed
        response: 75 KIAS
        detail: flaps up, 70 KIAS flaps down
        hold: [70, 80]
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Magnetos
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Flaps
        response: AS REQUIRED
        detail: (FULL preferred)
        inputs:
          - {control: flaps, positions: [UP, 10°, 20°, FULL]}
      - action: Standby battery
        response: 'OFF'
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Door
        response: UNLATCH
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Land
        response: STRAIGHT AHEAD

  - id: engine-failure-in-flight
    title: Engine failure in flight
    kind: engineFailure
    source: {key: A}
    notes:
      - The same checklist gives best glide as 76 KIAS at 3,100 lb.
    run:
      scene: flight
      band: [70, 80]
    steps:
      - action: Airspeed
        response: 75 KIAS
        hold: [70, 80]
      - action: Fuel selector
        response: BOTH
        inputs:
          - {control: fuelSelector, positions: [BOTH]}
      - action: Fuel pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Mixture
        response: RICH
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Magnetos
        response: BOTH
        detail: (START if propeller stopped)
        inputs:
          - {control: magnetos, positions: [BOTH, START]}
      - action: Fuel pump
        response: 'OFF'
        detail: (ON again if fuel flow drops to zero)
        inputs:
          - {control: fuelPump, positions: ['OFF']}

  - id: forced-landing
    title: Forced landing
    kind: landing
    source: {key: A}
    run:
      scene: flight
      band: [70, 80]
    steps:
      - action: Seat backs
        response: UPRIGHT
      - action: Seats and belts
        response: SECURE
      - action: Airspeed
        response: 75 KIAS
        detail: flaps up, 70 KIAS flaps down
        hold: [70, 80]
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Magnetos
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Flaps
        response: AS REQUIRED
        detail: (FULL preferred)
        inputs:
          - {control: flaps, positions: [UP, 10°, 20°, FULL]}
      - action: Standby battery
        response: 'OFF'
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        detail: once landing is assured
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

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
      scenarios:
        - title: The engine does not start
          stepNumbers: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16]
        - title: The engine starts
          stepNumbers: [1, 2, 3]
    steps:
      - action: Magnetos
        response: START
        detail: keep cranking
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
      - action: Magnetos
        response: START
        detail: keep cranking
        inputs:
          - {control: magnetos, positions: [START]}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Fuel pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Magnetos
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Standby battery
        response: 'OFF'
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Engine
        response: SECURE
      - action: Parking brake
        response: RELEASE
        inputs:
          - {control: parkingBrake, positions: [RELEASE]}
      - action: Extinguisher
        response: OBTAIN
      - action: Airplane
        response: EVACUATE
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
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Fuel pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Standby battery
        response: 'OFF'
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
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
    source: {key: A}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Standby battery
        response: 'OFF'
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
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
      - action: Avionics bus 1 and 2
        response: 'OFF'
        inputs:
          - {control: avionics1, positions: ['OFF']}
          - {control: avionics2, positions: ['OFF']}
      - action: Other switches
        response: 'OFF'
        detail: (magnetos stay ON)
      - action: Vents
        response: OPEN
        detail: once fire is out
        inputs:
          - {control: vents, positions: [OPEN]}
      - condition: Power needed
        action: Circuit breakers
        response: CHECK, DO NOT RESET
      - action: Master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Avionics bus 1
        response: 'ON'
        inputs:
          - {control: avionics1, positions: ['ON']}
      - action: Avionics bus 2
        response: 'ON'
        inputs:
          - {control: avionics2, positions: ['ON']}

  - id: cabin-fire
    title: Cabin fire
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Standby battery
        response: 'OFF'
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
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
      - action: Vents
        response: OPEN
        detail: once fire is out
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: wing-fire
    title: Wing fire
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Landing and taxi lights
        response: 'OFF'
        inputs:
          - {control: landingLight, positions: ['OFF']}
          - {control: taxiLight, positions: ['OFF']}
      - action: Navigation lights
        response: 'OFF'
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Pitot heat
        response: 'OFF'
        inputs:
          - {control: pitotHeat, positions: ['OFF']}
      - action: Sideslip
        response: FLAMES AWAY FROM TANK AND CABIN
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: battery-charge-above-40-a
    title: Battery charge above 40 A
    kind: electrical
    source: {key: A}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Alternator master
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Nonessential electrical
        response: 'OFF'
      - action: Avionics bus 1 and 2
        response: 'OFF'
        inputs:
          - {control: avionics1, positions: ['OFF']}
          - {control: avionics2, positions: ['OFF']}
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: airspeed-display-failed
    title: Airspeed display failed
    kind: system
    source: {key: A}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Breakers on ESS BUS and AVN BUS 1
        response: CHECK IN
        detail: (one reset only)
        inputs:
          - {control: breaker, positions: [IN]}
      - action: Standby airspeed indicator
        response: USE
