flightControl: yoke
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [55, 103]}
    - {color: green, range: [60, 146]}
    - {color: yellow, range: [146, 183]}
  redline: 183
  target: 79

sources:
  A:
    grade: school checklist
    title: A school's Arrow III checklist, machine-converted and unreviewed
  B:
    grade: handbook
    title: An excerpt of the 1978 Piper Arrow III Pilot's Operating Handbook
  D:
    grade: handbook
    title: An excerpt of the Piper Arrow handbook for serials 2837001 and up
memoryItemNote: Memory items are a flight school's, not the handbook's.
limitations: 'Only short handbook excerpts were available, and most speeds are a school''s. Emergency gear extension is left out because its key step could not be confirmed: learn it from your handbook.'

knowledge:
  grade: school checklist
  speeds:
    - {label: Best glide, value: 79, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 55, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 60, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 78, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 90, unit: KIAS}
    - {label: Maximum flaps extended (Vfe), value: 103, unit: KIAS}
    - {label: Maximum gear operating (Vlo), value: 107, unit: KIAS}
    - {label: 'Maneuvering (Va) at 2,750 lb', value: 118, unit: KIAS}
    - {label: Maximum gear extended (Vle), value: 129, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 146, unit: KIAS}
    - {label: Never exceed (Vne), value: 183, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 2750, unit: lb}
    - {label: Maximum baggage, value: 200, unit: lb}
    - {label: Aft CG limit, value: 91.5, unit: in}
    - {label: Demonstrated crosswind, value: 17, unit: kt}
  fuel:
    - {label: Usable fuel, value: 72, unit: US gal}
  systems:
    - label: Gear warning
      text: Red light and horn at about 14 inHg or less with the gear not down.
    - label: Gear position
      text: Three green lights, one per leg.
    - label: Gear lights
      text: Dimmed while the navigation lights are ON.
    - label: Glide
      text: About 1.6 miles per 1,000 ft, propeller at full DECREASE.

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
  - id: fuelPump
    name: Fuel pump
    label: PUMP
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
    isPrimary: true
  - id: alternateAir
    name: Alternate air
    label: ALT AIR
    type: lever
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED
  - id: throttle
    name: Throttle
    label: THROT
    type: lever
    positions: [FULL, CRUISE, REDUCE, IDLE]
    initialPosition: CRUISE
    isPrimary: true
  - id: propeller
    name: Propeller
    label: PROP
    type: lever
    color: blue
    positions: [FORWARD, CRUISE, AFT]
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
  - id: gear
    name: Gear selector
    label: GEAR
    type: lever
    color: white
    positions: [UP, DOWN]
    initialPosition: UP
    isPrimary: true
  - id: cabinHeat
    name: Cabin heat
    label: HEAT
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'ON'
  - id: vents
    name: Vents
    label: VENTS
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED
  - id: door
    name: Doors
    label: DOORS
    type: lever
    positions: [LATCHED, OPEN]
    initialPosition: LATCHED

procedures:
  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: B, locator: paragraph 3.3}
    run:
      scene: ground
      initialPositions: {throttle: IDLE, gear: DOWN}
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
    source: {key: B, locator: paragraph 3.3}
    run:
      scene: flight
      band: [74, 84]
      initialPositions: {throttle: FULL, gear: DOWN}
      setup: You are on the left tank. The right tank has fuel.
      scenarios:
        - title: High enough to restart
          stepNumbers: [5, 6, 7, 8, 9, 10, 11]
        - title: Rough ground or obstacles ahead
          stepNumbers: [3, 4]
        - title: Enough runway left
          stepNumbers: [1, 2]
    steps:
      - condition: Enough runway left
        action: Gear
        response: LEAVE DOWN
        inputs:
          - {control: gear, positions: [DOWN]}
      - action: Land
        response: STRAIGHT AHEAD
      - condition: Rough ground or obstacles ahead
        action: Gear selector
        response: UP
        inputs:
          - {control: gear, positions: [UP]}
      - action: Emergency gear lever
        response: OVERRIDE ENGAGED
        detail: (with backup gear extender)
      - condition: High enough to restart
        action: Airspeed
        response: SAFE
        hold: [74, 84]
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
      - action: Alternate air
        response: OPEN
        inputs:
          - {control: alternateAir, positions: [OPEN]}
      - action: Emergency gear lever
        response: AS REQUIRED
      - condition: No restart
        action: Power-off landing
        response: EXECUTE

  - id: power-loss-in-flight
    title: Power loss in flight
    kind: engineFailure
    source: {key: B, locator: paragraph 3.3}
    notes:
      - The excerpt shows no steps for when power returns.
    run:
      scene: flight
      band: [74, 84]
      setup: You are on the left tank. The right tank has fuel.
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
      - action: Alternate air
        response: OPEN
        inputs:
          - {control: alternateAir, positions: [OPEN]}
      - action: Engine gauges
        response: CHECK
      - condition: No fuel pressure
        action: Fuel selector
        response: CHECK TANK HAS FUEL
        inputs:
          - {control: fuelSelector, positions: [RIGHT]}
      - condition: Power not restored
        action: Power-off landing
        response: PREPARE
      - action: Trim
        response: 79 KIAS
        hold: [74, 84]

  - id: power-off-approach
    title: Power-off approach
    kind: landing
    source: {key: D, locator: paragraph 3.15}
    run:
      scene: flight
      band: [74, 84]
    steps:
      - action: Trim
        response: 79 KIAS
        hold: [74, 84]
      - action: Field
        response: SELECT
      - action: Radio
        response: CALL
        detail: if possible
      - action: Pattern
        response: SPIRAL, 1,000 FT AGL ON DOWNWIND
      - action: Airspeed
        response: 72 KIAS, FLAPS DOWN
        detail: once field is assured
        hold: [67, 77]

  - id: securing-for-a-power-off-landing
    title: Securing for a power-off landing
    kind: landing
    source: {key: A}
    run:
      scene: flight
      band: [74, 84]
    steps:
      - action: Fuel pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Fuel selector
        response: 'OFF'
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Magnetos
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Door
        response: UNLATCH
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Belts
        response: TIGHT
      - action: Airspeed
        response: MINIMUM POSSIBLE

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [74, 84]
    steps:
      - action: Fuel selector
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: fuelSelector, positions: ['OFF']}
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Propeller
        response: FULL FORWARD
        inputs:
          - {control: propeller, positions: [FORWARD]}
      - action: Fuel pump
        response: 'OFF'
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Magnetos
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Alternator
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Cabin heat
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}

  - id: electrical-fire
    title: Electrical fire
    kind: fire
    source: {key: A}
    run:
      scene: flight
      band: [74, 84]
    steps:
      - action: Master
        response: 'OFF'
        isMemoryItem: true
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
        response: AS SOON AS PRACTICAL
