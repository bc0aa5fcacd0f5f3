flightControl: yoke
airspeed:
  unit: MPH
  arcs:
    - {color: white, range: [57, 115]}
  target: 82

sources:
  A:
    grade: handbook
    title: Piper Cherokee 180 E Owner's Handbook, 753 806
memoryItemNote: The source marks no memory items.
limitations: Speeds are in MPH. The owner's handbook is not the approved flight manual and gives no Vne, Vno or Va.

knowledge:
  grade: handbook
  speeds:
    - {label: Best glide, value: 82, unit: MPH}
    - {label: 'Stall, landing flaps (Vs0)', value: 57, unit: MPH}
    - {label: 'Stall, flaps up (Vs)', value: 67, unit: MPH}
    - {label: Best angle of climb (Vx), value: 74, unit: MPH}
    - {label: Best rate of climb (Vy), value: 85, unit: MPH}
    - {label: En-route climb, value: 100, unit: MPH}
    - {label: Maximum flaps extended (Vfe), value: 115, unit: MPH}
  limits:
    - {label: Maximum gross weight, value: 2400, unit: lb}
    - {label: Maximum baggage, value: 200, unit: lb}
    - {label: Engine power, value: 180, unit: hp}
    - {label: Oil capacity, value: 8, unit: qt}
  fuel:
    - {label: Total fuel capacity, value: 50, unit: US gal}
    - {label: Capacity of each tank, value: 25, unit: US gal}
  systems:
    - label: Engine
      text: Lycoming O-360-A4A, 180 hp at 2,700 RPM; fixed-pitch propeller.
    - label: Oil
      text: 8 qt.
    - label: Fuel
      text: Two 25 US gal wing tanks.
    - label: Electric fuel pump
      text: ON for takeoff, landing and tank changes.
    - label: Electrical
      text: 14 V, 60 A alternator; battery aft of the baggage compartment.
    - label: Flaps
      text: Manual; 10°, 25°, 40°.
    - label: Tail
      text: Stabilator with a trim tab.
    - label: Cabin heat and defrost
      text: Shroud around the mufflers.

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
  - id: fuelPump
    name: Fuel pump
    label: PUMP
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
    isPrimary: true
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
    positions: [FULL, CRUISE, REDUCE, IDLE]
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
    positions: ['OFF', LEFT, RIGHT]
    initialPosition: LEFT
    isPrimary: true
  - id: flaps
    name: Flaps
    label: FLAPS
    type: lever
    color: white
    positions: [UP, 10°, 25°, 40°]
    initialPosition: UP
    isPrimary: true
  - id: cabinHeat
    name: Cabin heat
    label: HEAT
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'ON'
  - id: defroster
    name: Defroster
    label: DEFOG
    type: lever
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: vents
    name: Vents
    label: VENTS
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED
  - id: window
    name: Storm window
    label: WINDOW
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED

procedures:
  - id: power-loss-on-takeoff
    title: Power loss on takeoff
    kind: engineFailure
    source: {key: A, locator: pages 27 to 28}
    run:
      scene: flight
      band: [76, 88]
      initialPositions: {throttle: FULL}
      setup: You are on the left tank. The right tank has fuel.
      scenarios:
        - title: High enough to restart
          stepNumbers: [5, 6, 7, 8, 9, 10]
        - title: Not enough runway
          stepNumbers: [2, 3, 4]
        - title: Enough runway left
          stepNumbers: [1]
    steps:
      - condition: Enough runway left
        action: Land
        response: STRAIGHT AHEAD
      - condition: Not enough runway
        action: Airspeed
        response: SAFE
        hold: [76, 88]
      - action: Turns
        response: SHALLOW
        detail: only to avoid obstacles
      - action: Flaps
        response: AS REQUIRED
        detail: (normally FULL for touchdown)
        inputs:
          - {control: flaps, positions: [UP, 10°, 25°, 40°]}
      - condition: High enough to restart
        action: Airspeed
        response: SAFE
        hold: [76, 88]
      - action: Fuel selector
        response: OTHER TANK WITH FUEL
        inputs:
          - {control: fuelSelector, positions: [RIGHT]}
      - action: Electric fuel pump
        response: CHECK ON
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Mixture
        response: CHECK RICH
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Carburetor heat
        response: 'ON'
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - condition: No restart
        action: Power-off landing
        response: EXECUTE

  - id: power-loss-in-flight
    title: Power loss in flight
    kind: engineFailure
    source: {key: A, locator: pages 28 to 29}
    run:
      scene: flight
      band: [82, 94]
      setup: You are on the left tank. The right tank has fuel.
      scenarios:
        - title: Power not restored, time permitting
          stepNumbers: [1, 2, 3, 4, 5, 6, 7, 8, 11, 12, 13, 14]
        - title: Power restored
          stepNumbers: [1, 2, 3, 4, 5, 6, 7, 9, 10]
    steps:
      - action: Airspeed
        response: 82 MPH MINIMUM
        hold: [82, 94]
      - action: Fuel selector
        response: OTHER TANK WITH FUEL
        inputs:
          - {control: fuelSelector, positions: [RIGHT]}
      - action: Electric fuel pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Mixture
        response: RICH
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Carburetor heat
        response: 'ON'
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - action: Engine gauges
        response: CHECK
      - action: Primer
        response: LOCKED
        inputs:
          - {control: primer, positions: [LOCKED]}
      - condition: No fuel pressure
        action: Fuel selector
        response: CHECK TANK HAS FUEL
        inputs:
          - {control: fuelSelector, positions: [RIGHT]}
      - condition: Power restored
        action: Carburetor heat
        response: 'OFF'
        inputs:
          - {control: carbHeat, positions: ['OFF']}
      - action: Electric fuel pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - condition: Power not restored, time permitting
        action: Ignition
        response: L, R, BOTH
        inputs:
          - {control: magnetos, positions: [L]}
          - {control: magnetos, positions: [R]}
          - {control: magnetos, positions: [BOTH]}
      - action: Throttle and mixture
        response: TRY OTHER SETTINGS
      - action: Fuel selector
        response: TRY OTHER TANK
        inputs:
          - {control: fuelSelector, positions: [LEFT, RIGHT]}
      - action: Power-off landing
        response: EXECUTE
        detail: if still no power

  - id: power-off-landing
    title: Power-off landing
    kind: landing
    source: {key: A, locator: pages 29 to 30}
    run:
      scene: flight
      band: [76, 88]
    steps:
      - action: Trim
        response: 82 MPH
        hold: [76, 88]
      - action: Field
        response: SELECT
      - action: Radio
        response: CALL
        detail: if possible
      - action: Pattern
        response: SPIRAL, 1,000 FT AGL ON DOWNWIND
      - action: Touchdown
        response: SLOWEST SPEED, FULL FLAPS
      - condition: Committed to land
        action: Ignition
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Belts
        response: TIGHT

  - id: electrical-fire
    title: Electrical fire
    kind: fire
    source: {key: A, locator: page 30}
    run:
      scene: flight
      band: [76, 88]
    steps:
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Vents
        response: OPEN
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Cabin heat
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: page 31}
    run:
      scene: flight
      band: [76, 88]
    steps:
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Throttle
        response: CLOSED
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Heater
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Defroster
        response: 'OFF'
        inputs:
          - {control: defroster, positions: ['OFF']}
      - action: Land
        response: IMMEDIATELY
        detail: if terrain permits

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A, locator: page 31}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
      scenarios:
        - title: Engine not started
          stepNumbers: [1, 2, 3, 5, 6]
        - title: Engine running
          stepNumbers: [4, 5, 6]
    steps:
      - condition: Engine not started
        action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Throttle
        response: OPEN
        inputs:
          - {control: throttle, positions: [FULL]}
      - action: Starter
        response: CRANK
        inputs:
          - {control: magnetos, positions: [START]}
      - condition: Engine running
        action: Engine
        response: KEEP RUNNING
      - condition: Fire lasts more than a few seconds, before using an extinguisher
        action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}

  - id: fuel-pressure-loss
    title: Fuel pressure loss
    kind: system
    source: {key: A, locator: page 32}
    run:
      scene: flight
      band: [76, 88]
    steps:
      - action: Electric fuel pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Fuel selector
        response: CHECK ON FULL TANK
        inputs:
          - {control: fuelSelector, positions: [LEFT, RIGHT]}
      - action: Land
        response: AS SOON AS PRACTICAL
        detail: unless the cause was an empty tank

  - id: alternator-failure
    title: Alternator failure
    kind: electrical
    source: {key: A, locator: page 33}
    run:
      scene: flight
      band: [76, 88]
    steps:
      - action: Ammeter
        response: VERIFY ZERO
        detail: with a load on
      - action: Electrical load
        response: REDUCE
      - action: Alternator breakers
        response: CHECK
        inputs:
          - {control: alternatorBreaker, positions: [IN]}
      - action: Alternator switch
        response: OFF 1 SECOND, THEN ON
        inputs:
          - {control: alternator, positions: ['OFF']}
          - {control: alternator, positions: ['ON']}
      - condition: No output
        action: Alternator switch
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Electrical load
        response: MINIMUM
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: engine-roughness
    title: Engine roughness
    kind: system
    source: {key: A, locator: pages 33 to 34}
    run:
      scene: flight
      band: [76, 88]
      setup: You are on the left tank. The right tank has fuel.
    steps:
      - action: Carburetor heat
        response: 'ON'
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - condition: No change after 1 minute
        action: Carburetor heat
        response: COLD
        inputs:
          - {control: carbHeat, positions: ['OFF']}
      - action: Mixture
        response: ADJUST FOR SMOOTHNESS
        inputs:
          - {control: mixture, positions: [LEAN, RICH]}
      - action: Electric fuel pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Fuel selector
        response: SWITCH TANKS
        inputs:
          - {control: fuelSelector, positions: [RIGHT]}
      - action: Engine gauges
        response: CHECK
      - action: Magnetos
        response: L, R, BOTH
        inputs:
          - {control: magnetos, positions: [L]}
          - {control: magnetos, positions: [R]}
          - {control: magnetos, positions: [BOTH]}

  - id: spin-recovery
    title: Spin recovery
    kind: upset
    source: {key: A, locator: page 34}
    steps:
      - action: Throttle
        response: IDLE
      - action: Rudder
        response: FULL OPPOSITE
      - action: Control wheel
        response: FULL FORWARD
      - action: Rudder
        response: NEUTRAL
        detail: when rotation stops
      - action: Control wheel
        response: RECOVER TO LEVEL

  - id: open-door
    title: Open door
    kind: system
    source: {key: A, locator: page 35}
    run:
      scene: flight
      band: [94, 106]
      initialPositions: {vents: OPEN}
      scenarios:
        - title: Upper latch open
          stepNumbers: [1, 2, 3, 4]
        - title: Lower latch open
          stepNumbers: [1, 2, 3, 5, 6, 7]
    steps:
      - action: Airspeed
        response: 100 MPH
        hold: [94, 106]
      - action: Cabin vents
        response: CLOSE
        inputs:
          - {control: vents, positions: [CLOSED]}
      - action: Storm window
        response: OPEN
        inputs:
          - {control: window, positions: [OPEN]}
      - condition: Upper latch open
        action: Upper latch
        response: LATCH
      - condition: Lower latch open
        action: Upper latch
        response: OPEN
      - action: Door
        response: PUSH OUT, CLOSE RAPIDLY
      - action: Upper latch
        response: LATCH
