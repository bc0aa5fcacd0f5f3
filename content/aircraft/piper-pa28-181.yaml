flightControl: yoke
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [49, 102]}
    - {color: green, range: [55, 125]}
    - {color: yellow, range: [125, 154]}
  redline: 154
  target: 76

sources:
  A:
    grade: transcription
    title: A retyped and abridged Piper Archer II handbook, 761 624 (April 1979)
memoryItemNote: The source marks no memory items.
limitations: Piper's own pages were not available. Page numbers are those of the retyped edition.

knowledge:
  grade: transcription
  speeds:
    - {label: Best glide, value: 76, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 49, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 55, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 64, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 76, unit: KIAS}
    - {label: Maximum flaps extended (Vfe), value: 102, unit: KIAS}
    - {label: 'Maneuvering (Va) at 2,550 lb', value: 113, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 125, unit: KIAS}
    - {label: Never exceed (Vne), value: 154, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 2550, unit: lb}
    - {label: Maximum baggage, value: 200, unit: lb}
    - {label: Aft CG limit, value: 93, unit: in}
    - {label: Demonstrated crosswind, value: 17, unit: kt}
    - {label: Engine power, value: 180, unit: hp}
    - {label: Maximum oil temperature, value: 245, unit: °F}
  fuel:
    - {label: Usable fuel, value: 48, unit: US gal}
    - {label: Usable fuel in each tank, value: 24, unit: US gal}
  systems:
    - label: Engine
      text: Lycoming O-360-A4A, 180 hp at 2,700 RPM.
    - label: Propeller
      text: Two blades, fixed pitch, 76 in; static 2,325-2,425 RPM.
    - label: Oil
      text: 8 qt; 25-90 psi; 245 °F maximum.
    - label: Fuel
      text: Two 25 US gal tanks, 24 usable each; pressure 0.5-8 psi.
    - label: Electrical
      text: 14 V, 60 A alternator, 12 V battery aft of the baggage compartment.
    - label: Flaps
      text: Manual; 10°, 25°, 40°.
    - label: Vacuum
      text: Normally 5.0 inHg.
    - label: Stall warning
      text: Horn; needs the master ON.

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
    type: lever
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
    type: lever
    positions: [FULL, CRUISE, REDUCE, IDLE]
    initialPosition: CRUISE
    isPrimary: true
  - id: mixture
    name: Mixture
    label: MIXT
    type: lever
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
  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A, locator: page 12}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
    steps:
      - action: Starter
        response: CRANK
        inputs:
          - {control: magnetos, positions: [START]}
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Throttle
        response: OPEN
        inputs:
          - {control: throttle, positions: [FULL]}
      - action: Electric fuel pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Airplane
        response: ABANDON
        detail: if fire continues

  - id: power-loss-on-takeoff
    title: Power loss on takeoff
    kind: engineFailure
    source: {key: A, locator: page 12}
    run:
      scene: flight
      band: [71, 81]
      initialPositions: {throttle: FULL}
      setup: You are on the left tank. The right tank has fuel.
      scenarios:
        - title: High enough to restart
          stepNumbers: [5, 6, 7, 8, 9, 10, 11]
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
        hold: [71, 81]
      - action: Turns
        response: SHALLOW
        detail: only to avoid obstacles
      - action: Flaps
        response: AS REQUIRED
        inputs:
          - {control: flaps, positions: [UP, 10°, 25°, 40°]}
      - condition: High enough to restart
        action: Airspeed
        response: SAFE
        hold: [71, 81]
      - action: Fuel selector
        response: TANK WITH FUEL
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
      - action: Primer
        response: LOCKED
        inputs:
          - {control: primer, positions: [LOCKED]}
      - condition: No restart
        action: Power-off landing
        response: EXECUTE

  - id: power-loss-in-flight
    title: Power loss in flight
    kind: engineFailure
    source: {key: A, locator: page 12}
    run:
      scene: flight
      band: [71, 81]
      setup: You are on the left tank. The right tank has fuel.
      scenarios:
        - title: Power not restored
          stepNumbers: [1, 2, 3, 4, 5, 6, 7, 10, 11]
        - title: Power restored
          stepNumbers: [1, 2, 3, 4, 5, 6, 8, 9]
    steps:
      - action: Fuel selector
        response: TANK WITH FUEL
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
      - condition: Power not restored
        action: Power-off landing
        response: PREPARE
      - action: Trim
        response: 76 KIAS
        hold: [71, 81]

  - id: power-off-landing
    title: Power-off landing
    kind: landing
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Field
        response: SELECT
      - action: Pattern
        response: SPIRAL, 1,000 FT AGL ON DOWNWIND
      - action: Airspeed
        response: 66 KIAS
        detail: once field is assured
        hold: [61, 71]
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

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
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
      - action: Electric fuel pump
        response: CHECK OFF
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Heater and defroster
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
          - {control: defroster, positions: ['OFF']}
      - action: Power-off landing
        response: EXECUTE

  - id: electrical-fire
    title: Electrical fire
    kind: fire
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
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
        response: AS SOON AS PRACTICABLE

  - id: oil-pressure-loss
    title: Oil pressure loss
    kind: system
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Land
        response: AS SOON AS POSSIBLE
      - action: Power-off landing
        response: PREPARE

  - id: fuel-pressure-loss
    title: Fuel pressure loss
    kind: system
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Electric fuel pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Fuel selector
        response: CHECK ON FULL TANK
        inputs:
          - {control: fuelSelector, positions: [LEFT, RIGHT]}

  - id: high-oil-temperature
    title: High oil temperature
    kind: system
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Land
        response: NEAREST AIRPORT
      - action: Power-off landing
        response: PREPARE

  - id: alternator-failure
    title: Alternator failure
    kind: electrical
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Failure
        response: VERIFY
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
        response: REDUCE
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: spin-recovery
    title: Spin recovery
    kind: upset
    source: {key: A, locator: page 13}
    steps:
      - action: Throttle
        response: IDLE
      - action: Ailerons
        response: NEUTRAL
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
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [82, 92]
      initialPositions: {vents: OPEN}
    steps:
      - action: Airspeed
        response: 87 KIAS
        hold: [82, 92]
      - action: Cabin vents
        response: CLOSE
        inputs:
          - {control: vents, positions: [CLOSED]}
      - action: Storm window
        response: OPEN
        inputs:
          - {control: window, positions: [OPEN]}
      - action: Open latches
        response: LATCH
        detail: (side, then top)

  - id: engine-roughness
    title: Engine roughness
    kind: system
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
      setup: You are on the left tank. The right tank has fuel.
    steps:
      - action: Carburetor heat
        response: 'ON'
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - condition: Still rough after 1 minute
        action: Carburetor heat
        response: 'OFF'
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
      - condition: Runs well on one magneto
        action: Flight
        response: THAT MAGNETO, REDUCED POWER, FULL RICH, TO FIRST AIRPORT
      - action: Power-off landing
        response: PREPARE

  - id: carburetor-icing
    title: Carburetor icing
    kind: system
    source: {key: A, locator: page 13}
    run:
      scene: flight
      band: [71, 81]
    steps:
      - action: Carburetor heat
        response: 'ON'
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - action: Mixture
        response: ADJUST FOR SMOOTHNESS
        inputs:
          - {control: mixture, positions: [LEAN, RICH]}
