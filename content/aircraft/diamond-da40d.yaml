flightControl: stick
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [49, 91]}
    - {color: green, range: [52, 129]}
    - {color: yellow, range: [129, 178]}
  redline: 178
  target: 73

sources:
  A:
    grade: handbook
    title: Diamond DA 40 D Airplane Flight Manual, 6.01.05-E, Revision 7
memoryItemNote: The source marks no memory items.
limitations: Not valid for the Lycoming DA40 or the DA40 NG. Governor failures, icing, fire on takeoff and restart with a stopped propeller are not included.

knowledge:
  grade: handbook
  speeds:
    - {label: 'Best glide at 1,150 kg', value: 73, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 49, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 52, unit: KIAS}
    - {label: 'Rotation (Vr) at 1,150 kg', value: 59, unit: KIAS}
    - {label: 'Best rate of climb (Vy) at 1,150 kg', value: 66, unit: KIAS}
    - {label: Maximum with landing flaps (Vfe), value: 91, unit: KIAS}
    - {label: Maneuvering (Va) above 980 kg, value: 108, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 129, unit: KIAS}
    - {label: Never exceed (Vne), value: 178, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 2535, unit: lb}
    - {label: Maximum baggage, value: 66, unit: lb}
    - {label: Demonstrated crosswind, value: 20, unit: kt}
    - {label: Engine power, value: 135, unit: DIN-hp}
  fuel:
    - {label: 'Usable fuel, standard tanks', value: 28, unit: US gal}
    - {label: 'Usable fuel, long-range tanks', value: 39, unit: US gal}
  systems:
    - label: Engine
      text: Thielert TAE 125-01 or -02-99 turbodiesel, liquid cooled, 99 kW (135 DIN-hp) at 2,300 propeller RPM.
    - label: Propeller
      text: Three blades, constant speed, reduction gear 1:1.69.
    - label: Engine control
      text: ECU A and ECU B; needs electrical power to run.
    - label: Fuel
      text: Jet A-1, Jet A, listed equivalents or EN 590 diesel.
    - label: Feed
      text: MAIN tank (left wing); a pump transfers from the AUX tank (right wing).
    - label: Oil
      text: 4.5-6.0 liters.
    - label: Electrical
      text: 12 V; separate ECU backup battery; at least 30 minutes on batteries.
    - label: Glide ratio
      text: 8.8 windmilling, or 1.45 NM per 1,000 ft.

controls:
  - id: master
    name: Electric master
    label: MASTER
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: engineMaster
    name: Engine master
    label: ENGINE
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
  - id: fuelPump
    name: Fuel transfer pump
    label: PUMP
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
    isPrimary: true
  - id: floodLight
    name: Flood light
    label: FLOOD
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
  - id: essentialBus
    name: Essential bus
    label: ESS BUS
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
  - id: fuelValve
    name: Emergency fuel valve
    label: FUEL
    type: rotary
    color: red
    positions: ['OFF', NORMAL, EMERG]
    initialPosition: NORMAL
    isPrimary: true
  - id: flaps
    name: Flaps
    label: FLAPS
    type: lever
    color: white
    positions: [UP, T/O, LDG]
    initialPosition: UP
    isPrimary: true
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
  - id: engine-problem-on-takeoff-runway-left
    title: Engine problem on takeoff, runway left
    kind: engineFailure
    source: {key: A, locator: page 3-6}
    run:
      scene: ground
      initialPositions: {throttle: MAX}
    steps:
      - action: Power lever
        response: IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Brakes
        response: AS REQUIRED
        inputs:
          - {control: brakes, positions: [APPLY]}
      - condition: Time permitting
        action: Emergency fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Engine master
        response: 'OFF'
        inputs:
          - {control: engineMaster, positions: ['OFF']}
      - action: Electric master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-problem-on-takeoff-no-runway-left
    title: Engine problem on takeoff, no runway left
    kind: engineFailure
    source: {key: A, locator: page 3-7}
    notes:
      - The three speeds are for 1,150, 1,000 and 850 kg.
    run:
      scene: flight
      band: [67, 77]
      initialPositions: {throttle: MAX}
    steps:
      - action: Airspeed
        response: 72 / 66 / 59 KIAS
        hold: [67, 77]
      - condition: Time permitting
        action: Power lever
        response: CHECK MAX
        inputs:
          - {control: throttle, positions: [MAX]}
      - action: ECU swap
        response: ECU B
        inputs:
          - {control: ecuSwap, positions: [ECU B]}
      - condition: Not enough power
        action: Forced landing
        response: EXECUTE
        detail: straight ahead if low

  - id: engine-roughness
    title: Engine roughness
    kind: system
    source: {key: A, locator: pages 3-8 to 3-9}
    notes:
      - The three speeds are for 1,150, 1,000 and 850 kg.
    run:
      scene: flight
      band: [68, 78]
    steps:
      - action: Airspeed
        response: 73 / 68 / 60 KIAS
        hold: [68, 78]
      - action: Power lever
        response: MAX
        inputs:
          - {control: throttle, positions: [MAX]}
      - action: Engine caution light
        response: CHECK
      - action: Alternate air
        response: 'ON'
        detail: in icing
        inputs:
          - {control: alternateAir, positions: [OPEN]}
      - action: Main tank quantity
        response: CHECK
      - action: Fuel transfer pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Emergency fuel valve
        response: CHECK NORMAL
        inputs:
          - {control: fuelValve, positions: [NORMAL]}
      - action: ECU swap
        response: ECU B
        detail: (back to AUTOMATIC if no help)
        inputs:
          - {control: ecuSwap, positions: [ECU B]}

  - id: power-loss-in-flight
    title: Power loss in flight
    kind: engineFailure
    source: {key: A, locator: pages 3-9 to 3-10}
    notes:
      - The three speeds are for 1,150, 1,000 and 850 kg.
    run:
      scene: flight
      band: [68, 78]
    steps:
      - action: Airspeed
        response: 73 / 68 / 60 KIAS
        hold: [68, 78]
      - action: Power lever
        response: MAX
        inputs:
          - {control: throttle, positions: [MAX]}
      - action: Alternate air
        response: 'ON'
        detail: in icing
        inputs:
          - {control: alternateAir, positions: [OPEN]}
      - action: Main tank quantity
        response: CHECK
      - action: Fuel transfer pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Emergency fuel valve
        response: CHECK NORMAL
        inputs:
          - {control: fuelValve, positions: [NORMAL]}
      - action: ECU swap
        response: ECU B
        detail: (back to AUTOMATIC if no help)
        inputs:
          - {control: ecuSwap, positions: [ECU B]}
      - action: Engine master
        response: OFF, THEN ON
        inputs:
          - {control: engineMaster, positions: ['OFF']}
          - {control: engineMaster, positions: ['ON']}

  - id: restart-propeller-windmilling
    title: Restart, propeller windmilling
    kind: engineFailure
    source: {key: A, locator: pages 3-11 to 3-12}
    notes:
      - The three speeds are for 1,150, 1,000 and 850 kg.
    run:
      scene: flight
      band: [68, 78]
    steps:
      - condition: Below 6,500 ft (TAE 125-01), 6,000 ft (-01 R5) or 8,000 ft (-02-99)
        action: Airspeed
        response: 73 / 68 / 60 KIAS
        hold: [68, 78]
      - action: Power lever
        response: IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Emergency fuel valve
        response: CHECK NORMAL
        inputs:
          - {control: fuelValve, positions: [NORMAL]}
      - action: Alternate air
        response: OPEN
        inputs:
          - {control: alternateAir, positions: [OPEN]}
      - action: Fuel transfer pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Avionic master
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Electric master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Airspeed
        response: 73-110 KIAS
        hold: [73, 110]
      - action: Engine master
        response: OFF, THEN ON
        inputs:
          - {control: engineMaster, positions: ['OFF']}
          - {control: engineMaster, positions: ['ON']}
      - action: Avionic master
        response: 'ON'
        detail: if needed
        inputs:
          - {control: avionics, positions: ['ON']}

  - id: fuel-transfer-pump-failure
    title: Fuel transfer pump failure
    kind: system
    source: {key: A, locator: page 3-19}
    run:
      scene: flight
      band: [68, 78]
    steps:
      - action: Emergency fuel valve
        response: EMERG. TRANSFER
        inputs:
          - {control: fuelValve, positions: [EMERG]}
      - action: Aux tank
        response: MONITOR, 1 US GAL MINIMUM
      - action: Main tank
        response: MONITOR, 15 US GAL MAXIMUM
      - action: Emergency fuel valve
        response: NORMAL
        inputs:
          - {control: fuelValve, positions: [NORMAL]}

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A, locator: page 3-20}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
    steps:
      - action: Emergency fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Fuel transfer pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Engine master
        response: 'OFF'
        inputs:
          - {control: engineMaster, positions: ['OFF']}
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

  - id: electrical-fire-on-the-ground
    title: Electrical fire on the ground
    kind: fire
    source: {key: A, locator: page 3-20}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
    steps:
      - action: Electric master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - condition: Engine running
        action: Power lever
        response: IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Engine master
        response: 'OFF'
        inputs:
          - {control: engineMaster, positions: ['OFF']}
      - condition: Engine stopped
        action: Canopy
        response: OPEN
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Airplane
        response: EVACUATE

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: page 3-23}
    run:
      scene: flight
      band: [68, 78]
    steps:
      - action: Cabin heat
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Field
        response: SELECT
      - condition: Field assured
        action: Emergency fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Power lever
        response: MAX
        inputs:
          - {control: throttle, positions: [MAX]}
      - action: Emergency windows
        response: OPEN
        detail: if needed
        inputs:
          - {control: window, positions: [OPEN]}
      - action: Forced landing
        response: EXECUTE
      - condition: Stopped
        action: Canopy
        response: OPEN
        inputs:
          - {control: door, positions: [OPEN]}
        endsFlight: true
      - action: Airplane
        response: EVACUATE

  - id: electrical-fire-in-flight
    title: Electrical fire in flight
    kind: fire
    source: {key: A, locator: page 3-24}
    run:
      scene: flight
      band: [68, 78]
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
      - action: Cabin heat
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Emergency windows
        response: OPEN
        detail: if needed
        inputs:
          - {control: window, positions: [OPEN]}
      - action: Land
        response: IMMEDIATELY
        detail: at a suitable airfield
      - condition: Stopped
        action: Canopy
        response: OPEN
        inputs:
          - {control: door, positions: [OPEN]}
        endsFlight: true
      - action: Airplane
        response: EVACUATE

  - id: forced-landing
    title: Forced landing
    kind: landing
    source: {key: A, locator: page 3-26}
    notes:
      - The three speeds are for 1,150, 1,000 and 850 kg.
    run:
      scene: flight
      band: [68, 78]
    steps:
      - action: Field
        response: SELECT
      - action: Wind
        response: CONSIDER
      - action: Pattern
        response: SHORT RECTANGULAR
        detail: if possible
      - action: Airspeed
        response: 73 / 68 / 60 KIAS
        hold: [68, 78]
      - action: Radio
        response: ADVISE ATC
      - action: Emergency fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Engine master
        response: CHECK OFF
        inputs:
          - {control: engineMaster, positions: ['OFF']}
      - condition: Field assured
        action: Flaps
        response: LDG
        inputs:
          - {control: flaps, positions: [LDG]}
      - action: Harnesses
        response: TIGHT
      - action: Electric master
        response: 'OFF'
        detail: if time permits
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Touchdown
        response: SLOWEST SPEED
        endsFlight: true

  - id: spin-recovery
    title: Spin recovery
    kind: upset
    source: {key: A, locator: page 3-29}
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

  - id: complete-electrical-failure
    title: Complete electrical failure
    kind: electrical
    source: {key: A, locator: page 3-31}
    run:
      scene: flight
      band: [68, 78]
    steps:
      - action: Circuit breakers
        response: CHECK IN
        inputs:
          - {control: breaker, positions: [IN]}
      - action: Essential bus
        response: 'ON'
        inputs:
          - {control: essentialBus, positions: ['ON']}
      - condition: Still no power
        action: Emergency switch
        response: 'ON'
        detail: if fitted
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

  - id: alternator-failure
    title: Alternator failure
    kind: electrical
    source: {key: A, locator: page 4B-13}
    run:
      scene: flight
      band: [68, 78]
    steps:
      - action: Circuit breakers
        response: CHECK
      - action: Essential bus
        response: 'ON'
        inputs:
          - {control: essentialBus, positions: ['ON']}
      - action: Nonessential electrical
        response: 'OFF'
      - action: Land
        response: NEAREST SUITABLE AIRFIELD
