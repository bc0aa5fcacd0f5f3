flightControl: stick
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [55, 111]}
    - {color: green, range: [62, 155]}
    - {color: yellow, range: [155, 194]}
  redline: 194
  target: 82

sources:
  A:
    grade: handbook
    title: Diamond DA 42 Airplane Flight Manual, 7.01.05-E, Revision 4
memoryItemNote: The source marks no memory items.
limitations: Revision 4 dates from 2005 and later revisions exist. Not valid for the DA42 NG or -VI. G1000 failures, governor failures and icing are not included.

knowledge:
  grade: handbook
  speeds:
    - {label: Best single-engine rate of climb (Vyse), value: 82, unit: KIAS}
    - {label: Minimum control (Vmca), value: 68, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0) at 1,700 kg', value: 55, unit: KIAS}
    - {label: 'Stall, flaps up (Vs) at 1,700 kg', value: 62, unit: KIAS}
    - {label: 'Best rate of climb (Vy) up to 1,700 kg', value: 77, unit: KIAS}
    - {label: Maximum with landing flaps (Vfe), value: 111, unit: KIAS}
    - {label: 'Maneuvering (Va) above 1,542 kg', value: 126, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 155, unit: KIAS}
    - {label: Maximum for gear retraction, value: 156, unit: KIAS}
    - {label: Never exceed (Vne), value: 194, unit: KIAS}
  limits:
    - {label: 'Maximum takeoff weight, unmodified', value: 3748, unit: lb}
    - {label: Maximum zero-fuel weight, value: 3638, unit: lb}
    - {label: Maximum nose baggage, value: 66, unit: lb}
    - {label: Demonstrated crosswind, value: 20, unit: kt}
    - {label: Power of each engine, value: 135, unit: DIN-hp}
  fuel:
    - {label: 'Usable fuel, main tanks', value: 50, unit: US gal}
    - {label: Usable fuel with auxiliary tanks, value: 76.4, unit: US gal}
    - {label: Maximum imbalance, value: 5, unit: US gal}
  systems:
    - label: Engines
      text: Two Thielert TAE 125-01 turbodiesels, 99 kW (135 DIN-hp) each at 2,300 propeller RPM.
    - label: Critical engine
      text: Left.
    - label: Feathering
      text: By engine master OFF, only above 1,300 RPM.
    - label: Restart in flight
      text: Below 6,000 ft pressure altitude.
    - label: Fuel
      text: Jet A-1; 5 US gal maximum imbalance; CROSSFEED draws from the opposite main tank.
    - label: Gear
      text: Held up hydraulically; free-falls when the emergency lever is pulled.
    - label: Gear warning
      text: Gear up with a power lever below 25% or flaps LDG.
    - label: Electrical
      text: 28 V, one alternator per engine; the emergency battery runs the standby horizon for 1.5 hours.

controls:
  - id: master
    name: Electric master
    label: MASTER
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: leftMaster
    name: Left engine master
    label: L ENG
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: rightMaster
    name: Right engine master
    label: R ENG
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: leftAlternator
    name: Left alternator
    label: L ALT
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: rightAlternator
    name: Right alternator
    label: R ALT
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: avionics
    name: Avionics
    label: AVION
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: landingLight
    name: Landing light
    label: LAND
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: floodLight
    name: Flood light
    label: FLOOD
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
  - id: emergencySwitch
    name: Emergency switch
    label: EMERG
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
  - id: ecuSwap
    name: ECU swap
    label: ECU
    type: switch
    positions: [AUTO, ECU B]
    initialPosition: AUTO
  - id: starter
    name: Starter
    label: START
    type: button
    positions: [PRESS, RELEASE]
    initialPosition: RELEASE
  - id: breaker
    name: Circuit breakers
    label: CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
  - id: alternateAir
    name: Alternate air
    label: ALT AIR
    type: lever
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED
  - id: throttle
    name: Power lever
    label: POWER
    type: lever
    positions: [MAX, CRUISE, REDUCE, IDLE]
    initialPosition: CRUISE
    isPrimary: true
  - id: leftFuel
    name: Left fuel selector
    label: L FUEL
    type: lever
    color: red
    positions: ['ON', XFEED, 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: rightFuel
    name: Right fuel selector
    label: R FUEL
    type: lever
    color: red
    positions: ['ON', XFEED, 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: flaps
    name: Flaps
    label: FLAPS
    type: lever
    color: white
    positions: [UP, APP, LDG]
    initialPosition: UP
    isPrimary: true
  - id: gear
    name: Gear selector
    label: GEAR
    type: lever
    color: white
    positions: [UP, DOWN]
    initialPosition: UP
    isPrimary: true
  - id: gearHandle
    name: Manual extension handle
    label: MAN EXT
    type: knob
    color: red
    positions: [IN, PULL]
    initialPosition: IN
  - id: brakes
    name: Brakes
    label: BRAKES
    type: pedals
    positions: [RELEASE, APPLY]
    initialPosition: RELEASE
  - id: cabinHeat
    name: Cabin heat
    label: HEAT
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'ON'
  - id: window
    name: Windows
    label: WINDOW
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED
  - id: door
    name: Canopy
    label: CANOPY
    type: lever
    positions: [LATCHED, OPEN]
    initialPosition: LATCHED

procedures:
  - id: engine-troubleshooting
    title: Engine troubleshooting
    kind: engineFailure
    source: {key: A, locator: pages 3-17 to 3-19}
    run:
      scene: flight
      band: [77, 87]
      setup: The left engine is the affected one.
    steps:
      - action: Power lever
        response: IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Alternate air
        response: 'ON'
        detail: in icing
        inputs:
          - {control: alternateAir, positions: [OPEN]}
      - action: Fuel quantity
        response: CHECK
      - action: Fuel selector
        response: CHECK ON
        detail: (CROSSFEED if needed)
        inputs:
          - {control: leftFuel, positions: ['ON', XFEED]}
      - action: ECU swap
        response: ECU B
        detail: (back to AUTOMATIC if no help)
        inputs:
          - {control: ecuSwap, positions: [ECU B]}
      - action: Circuit breakers
        response: CHECK, RESET
        detail: if needed

  - id: engine-securing
    title: Engine securing (feathering)
    kind: engineFailure
    source: {key: A, locator: page 3-20}
    run:
      scene: flight
      band: [77, 87]
      setup: The left engine is the affected one.
    steps:
      - action: Inoperative engine
        response: IDENTIFY, VERIFY
      - action: Engine master (inoperative)
        response: 'OFF'
        inputs:
          - {control: leftMaster, positions: ['OFF']}
      - action: Alternator (inoperative)
        response: 'OFF'
        inputs:
          - {control: leftAlternator, positions: ['OFF']}
      - action: Fuel selector (inoperative)
        response: 'OFF'
        inputs:
          - {control: leftFuel, positions: ['OFF']}

  - id: unfeathering-and-restart
    title: Unfeathering and restart
    kind: engineFailure
    source: {key: A, locator: pages 3-21 to 3-22}
    run:
      scene: flight
      band: [80, 120]
      initialPositions: {leftMaster: 'OFF', leftAlternator: 'OFF'}
      setup: The left engine is the affected one.
    steps:
      - action: Airspeed
        response: 80-120 KIAS
        hold: [80, 120]
      - action: Power lever (affected)
        response: IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Fuel selector (affected)
        response: CHECK ON
        inputs:
          - {control: leftFuel, positions: ['ON']}
      - action: Alternate air
        response: AS REQUIRED
        inputs:
          - {control: alternateAir, positions: [CLOSED, OPEN]}
      - action: Engine master (affected)
        response: 'ON'
        inputs:
          - {control: leftMaster, positions: ['ON']}
      - action: Starter
        response: ENGAGE
        detail: only if not windmilling
        inputs:
          - {control: starter, positions: [PRESS]}
      - action: Alternator
        response: 'ON'
        detail: once power is restored
        inputs:
          - {control: leftAlternator, positions: ['ON']}

  - id: engine-failure-on-the-takeoff-roll
    title: Engine failure on the takeoff roll
    kind: engineFailure
    source: {key: A, locator: page 3-23}
    run:
      scene: ground
      initialPositions: {throttle: MAX, gear: DOWN}
    steps:
      - action: Power levers
        response: BOTH IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Rudder
        response: KEEP DIRECTION
      - action: Brakes
        response: AS REQUIRED
        inputs:
          - {control: brakes, positions: [APPLY]}
      - condition: Time permitting
        action: Engine masters
        response: BOTH OFF
        inputs:
          - {control: leftMaster, positions: ['OFF']}
          - {control: rightMaster, positions: ['OFF']}
      - action: Fuel selectors
        response: BOTH OFF
        inputs:
          - {control: leftFuel, positions: ['OFF']}
          - {control: rightFuel, positions: ['OFF']}
      - action: Electric master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-failure-after-lift-off
    title: Engine failure after lift-off
    kind: engineFailure
    source: {key: A, locator: pages 3-24 to 3-25}
    run:
      scene: flight
      band: [77, 87]
      initialPositions: {throttle: MAX, gear: DOWN}
      setup: The left engine is the affected one.
      scenarios:
        - title: Takeoff continued
          stepNumbers: [2, 3, 4, 5, 6, 7]
        - title: Gear down and enough runway
          stepNumbers: [1]
    steps:
      - condition: Gear down and enough runway
        action: Land
        response: STRAIGHT AHEAD
      - condition: Takeoff continued
        action: Power lever
        response: MAX
        inputs:
          - {control: throttle, positions: [MAX]}
      - action: Rudder
        response: KEEP DIRECTION
      - action: Airspeed
        response: 82 KIAS
        detail: (Vyse)
        hold: [77, 87]
      - action: Gear
        response: UP
        inputs:
          - {control: gear, positions: [UP]}
      - action: Flaps
        response: CHECK UP
        inputs:
          - {control: flaps, positions: [UP]}
      - action: Inoperative engine
        response: SECURE

  - id: engine-failure-in-the-initial-climb-below-vmca
    title: Engine failure in the initial climb, below Vmca
    kind: engineFailure
    source: {key: A, locator: pages 3-26 to 3-27}
    run:
      scene: flight
      band: [77, 87]
      initialPositions: {throttle: MAX}
      setup: The left engine is the affected one.
    steps:
      - action: Rudder
        response: APPLY
      - action: Power levers
        response: RETARD
        detail: to keep direction
        inputs:
          - {control: throttle, positions: [REDUCE]}
      - action: Airspeed
        response: 82 KIAS
        detail: above 68
        hold: [77, 87]
      - action: Operative engine
        response: INCREASE POWER
        detail: once in control
      - action: Sideslip
        response: ZERO
        detail: (3°-5° bank, half a ball toward the good engine)
      - action: Inoperative engine
        response: SECURE
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: engine-failure-in-the-initial-climb-above-vmca
    title: Engine failure in the initial climb, above Vmca
    kind: engineFailure
    source: {key: A, locator: page 3-28}
    run:
      scene: flight
      band: [77, 87]
      initialPositions: {throttle: MAX}
      setup: The left engine is the affected one.
    steps:
      - action: Rudder
        response: KEEP DIRECTION
      - action: Airspeed
        response: 82 KIAS
        detail: above 68
        hold: [77, 87]
      - action: Operative engine
        response: INCREASE POWER
        detail: once in control
      - action: Sideslip
        response: ZERO
        detail: (3°-5° bank, half a ball toward the good engine)
      - action: Inoperative engine
        response: SECURE
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: engine-failure-in-flight
    title: Engine failure in flight
    kind: engineFailure
    source: {key: A, locator: page 3-29}
    run:
      scene: flight
      band: [77, 87]
      setup: The left engine is the affected one.
    steps:
      - action: Rudder
        response: KEEP DIRECTION
      - action: Airspeed
        response: ABOVE 68 KIAS
        hold: [77, 87]
      - action: Operative engine
        response: INCREASE POWER
        detail: once in control
      - action: Sideslip
        response: ZERO
        detail: (3°-5° bank, half a ball toward the good engine)
      - action: Inoperative engine
        response: SECURE
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: one-engine-landing
    title: One-engine landing
    kind: landing
    source: {key: A, locator: pages 3-30 to 3-31}
    run:
      scene: flight
      band: [80, 90]
      setup: The left engine is the affected one.
    steps:
      - action: Harnesses
        response: TIGHT
      - action: Landing light
        response: AS REQUIRED
        inputs:
          - {control: landingLight, positions: ['ON', 'OFF']}
      - action: Gear warning horn
        response: CHECK
      - action: Fuel selector (operative)
        response: ON OR CROSSFEED
        inputs:
          - {control: rightFuel, positions: ['ON', XFEED]}
      - action: Inoperative engine
        response: CHECK SECURED
      - condition: Field assured
        action: Airspeed
        response: REDUCE
        detail: for gear
      - action: Gear
        response: DOWN, THREE GREEN
        inputs:
          - {control: gear, positions: [DOWN]}
      - action: Trim
        response: AS REQUIRED
      - action: Airspeed
        response: REDUCE
      - action: Flaps
        response: AS REQUIRED
        inputs:
          - {control: flaps, positions: [UP, APP, LDG]}
      - action: Final approach
        response: 85 KIAS UP, 82 APP, 76 LDG
        detail: (1,700 kg)
        hold: [80, 90]
      - action: Power lever
        response: AS REQUIRED
        inputs:
          - {control: throttle, positions: [MAX, CRUISE, REDUCE, IDLE]}
      - action: Trim
        response: AS REQUIRED
        detail: rudder trim NEUTRAL

  - id: one-engine-go-around
    title: One-engine go-around (not advised below 800 ft AGL)
    kind: landing
    source: {key: A, locator: page 3-32}
    run:
      scene: flight
      band: [77, 87]
      initialPositions: {gear: DOWN}
      setup: The left engine is the affected one.
    steps:
      - action: Power lever
        response: MAX
        inputs:
          - {control: throttle, positions: [MAX]}
      - action: Rudder
        response: KEEP DIRECTION
      - action: Airspeed
        response: 82 KIAS
        detail: (Vyse)
        hold: [77, 87]
      - action: Gear
        response: UP
        inputs:
          - {control: gear, positions: [UP]}
      - action: Flaps
        response: UP
        inputs:
          - {control: flaps, positions: [UP]}

  - id: manual-gear-extension
    title: Manual gear extension (156 KIAS maximum)
    kind: system
    source: {key: A, locator: pages 3-37 to 3-38}
    run:
      scene: flight
      band: [77, 87]
    steps:
      - action: Gear lights
        response: TEST
      - action: Electric master
        response: CHECK ON
        inputs:
          - {control: master, positions: ['ON']}
      - action: Bus voltage
        response: CHECK NORMAL
      - action: Circuit breaker
        response: CHECK IN
        inputs:
          - {control: breaker, positions: [IN]}
      - action: Gear selector
        response: DOWN
        inputs:
          - {control: gear, positions: [DOWN]}
      - action: Manual extension handle
        response: PULL
        inputs:
          - {control: gearHandle, positions: [PULL]}
      - action: Gear lights
        response: THREE GREEN

  - id: gear-up-landing
    title: Gear-up landing
    kind: landing
    source: {key: A, locator: page 3-39}
    run:
      scene: flight
      band: [77, 87]
    steps:
      - action: Approach
        response: NORMAL, WITH POWER
      - action: Power levers
        response: IDLE
        detail: just before touchdown
        inputs:
          - {control: throttle, positions: [IDLE]}
      - condition: Time permitting
        action: Engine masters
        response: BOTH OFF
        inputs:
          - {control: leftMaster, positions: ['OFF']}
          - {control: rightMaster, positions: ['OFF']}
      - action: Fuel selectors
        response: BOTH OFF
        inputs:
          - {control: leftFuel, positions: ['OFF']}
          - {control: rightFuel, positions: ['OFF']}
      - action: Electric master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - condition: Touchdown
        action: Airspeed
        response: MINIMUM
        endsFlight: true
      - action: Rudder
        response: KEEP DIRECTION

  - id: complete-electrical-failure
    title: Complete electrical failure
    kind: electrical
    source: {key: A, locator: page 3-42}
    run:
      scene: flight
      band: [77, 87]
    steps:
      - action: Circuit breakers
        response: CHECK IN
        inputs:
          - {control: breaker, positions: [IN]}
      - condition: Still no power
        action: Emergency switch
        response: 'ON'
        inputs:
          - {control: emergencySwitch, positions: ['ON']}
      - action: Flood light
        response: 'ON'
        detail: if needed
        inputs:
          - {control: floodLight, positions: ['ON']}
      - action: Power
        response: SET BY LEVER POSITION AND SOUND
      - action: Landing
        response: PREPARE
        detail: with flaps as they are
      - action: Land
        response: NEAREST SUITABLE AIRFIELD

  - id: engine-fire-on-the-ground
    title: Engine fire on the ground
    kind: fire
    source: {key: A, locator: page 3-44}
    run:
      scene: ground
      initialPositions: {throttle: IDLE, gear: DOWN}
    steps:
      - action: Engine masters
        response: BOTH OFF
        inputs:
          - {control: leftMaster, positions: ['OFF']}
          - {control: rightMaster, positions: ['OFF']}
      - action: Fuel selectors
        response: BOTH OFF
        inputs:
          - {control: leftFuel, positions: ['OFF']}
          - {control: rightFuel, positions: ['OFF']}
      - action: Electric master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - condition: Stopped
        action: Canopy
        response: OPEN
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Airplane
        response: EVACUATE

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: page 3-45}
    run:
      scene: flight
      band: [77, 87]
      setup: The left engine is the affected one.
    steps:
      - action: Cabin heat and defrost
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Engine failure in flight procedure
        response: EXECUTE
      - action: Affected engine
        response: SECURE

  - id: electrical-fire-in-flight
    title: Electrical fire in flight
    kind: fire
    source: {key: A, locator: page 3-47}
    run:
      scene: flight
      band: [77, 87]
    steps:
      - action: Emergency switch
        response: 'ON'
        detail: if fitted
        inputs:
          - {control: emergencySwitch, positions: ['ON']}
      - action: Avionic master
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Electric master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Cabin heat and defrost
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Emergency windows
        response: OPEN
        detail: if needed
        inputs:
          - {control: window, positions: [OPEN]}
      - action: Land
        response: NEXT SUITABLE AIRFIELD

  - id: spin-recovery
    title: Spin recovery (not demonstrated in certification)
    kind: upset
    source: {key: A, locator: pages 3-54 to 3-55}
    steps:
      - condition: Steps 1 to 4 immediately and together
        action: Power lever
        response: IDLE
      - action: Rudder
        response: FULL OPPOSITE
      - action: Stick
        response: FULLY FORWARD
      - action: Ailerons
        response: NEUTRAL
      - action: Flaps
        response: UP
      - condition: Rotation stopped
        action: Rudder
        response: NEUTRAL
      - action: Stick
        response: PULL CAREFULLY
      - action: Attitude
        response: RECOVER
        detail: below Vne

  - id: emergency-descent
    title: Emergency descent
    kind: landing
    source: {key: A, locator: page 3-56}
    run:
      scene: flight
      band: [77, 87]
    steps:
      - action: Flaps
        response: UP
        inputs:
          - {control: flaps, positions: [UP]}
      - action: Gear
        response: DOWN
        inputs:
          - {control: gear, positions: [DOWN]}
      - action: Power levers
        response: IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Airspeed
        response: AS REQUIRED
