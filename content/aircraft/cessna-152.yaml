flightControl: yoke
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [35, 85]}
    - {color: green, range: [40, 111]}
    - {color: yellow, range: [111, 149]}
  redline: 149
  target: 60

sources:
  A:
    grade: transcription
    title: Study cards of the Cessna 152 handbook, section 3
  B:
    grade: transcription
    title: A question bank that cites the Cessna 152 handbook, edition not stated
  C:
    grade: handbook
    title: Cessna 152 Pilot's Operating Handbook, 1979
  G:
    grade: school checklist
    title: A flight school's Cessna 152 checklist, machine-converted and unreviewed
memoryItemNote: Memory items come from a transcription, which marks them in four procedures only.
limitations: The whole handbook was not available, and the copies differ on the seat-belt step and on the order of the electrical fire steps.

knowledge:
  grade: transcription
  speeds:
    - {label: Best glide, value: 60, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 35, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 40, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 55, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 67, unit: KIAS}
    - {label: Maximum flaps extended (Vfe), value: 85, unit: KIAS}
    - {label: 'Maneuvering (Va) at 1,670 lb', value: 104, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 111, unit: KIAS}
    - {label: Never exceed (Vne), value: 149, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 1670, unit: lb}
    - {label: Maximum ramp weight, value: 1675, unit: lb}
    - {label: Maximum baggage, value: 120, unit: lb}
    - {label: Aft CG limit, value: 36.5, unit: in}
    - {label: Demonstrated crosswind, value: 12, unit: kt}
    - {label: Engine power, value: 110, unit: BHP}
    - {label: Minimum oil, value: 4, unit: qt}
  fuel:
    - {label: 'Usable fuel, standard tanks', value: 24.5, unit: US gal}
    - {label: 'Usable fuel, long-range tanks', value: 37.5, unit: US gal}
  systems:
    - label: Engine
      text: Lycoming O-235-L2C, carbureted, 110 BHP at 2,550 RPM.
    - label: Propeller
      text: Fixed pitch, 69 in.
    - label: Oil
      text: 6 qt, 4 qt minimum; 25-100 psi; 245 °F maximum.
    - label: Fuel
      text: Two 13 US gal tanks, gravity feed.
    - label: Ignition
      text: Two magnetos, two plugs per cylinder.
    - label: Electrical
      text: 28 V, 60 A alternator, 24 V battery.
    - label: Vacuum
      text: Attitude and directional indicators; 4.5-5.4 inHg.
    - label: Stall warning
      text: Pneumatic, 5-10 kt above the stall.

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
  - id: fuelValve
    name: Fuel shutoff valve
    label: FUEL
    type: knob
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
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
    source: {key: A}
    run:
      scene: flight
      band: [55, 65]
      initialPositions: {throttle: FULL}
    steps:
      - action: Airspeed
        response: 60 KIAS
        hold: [55, 65]
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel shutoff valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Ignition
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Flaps
        response: AS REQUIRED
        inputs:
          - {control: flaps, positions: [UP, 10°, 20°, 30°]}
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
      band: [55, 65]
    steps:
      - action: Airspeed
        response: 60 KIAS
        isMemoryItem: true
        hold: [55, 65]
      - action: Carburetor heat
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - action: Primer
        response: IN, LOCKED
        inputs:
          - {control: primer, positions: [LOCKED]}
      - action: Fuel shutoff valve
        response: 'ON'
        inputs:
          - {control: fuelValve, positions: ['ON']}
      - action: Mixture
        response: RICH
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Ignition
        response: BOTH
        detail: (START if propeller stopped)
        inputs:
          - {control: magnetos, positions: [BOTH, START]}

  - id: forced-landing
    title: Forced landing
    kind: landing
    source: {key: B, locator: page 3-4}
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
      - action: Fuel shutoff valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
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
    source: {key: B, locator: pages 3-4 to 3-5}
    run:
      scene: flight
      band: [55, 65]
    steps:
      - action: Seats and belts
        response: SECURE
      - action: Airspeed
        response: 60 KIAS
        hold: [55, 65]
      - action: Flaps
        response: 20°
        inputs:
          - {control: flaps, positions: [20°]}
      - action: Field
        response: OVERFLY
        detail: then flaps up when safe
      - action: Radios and electrical
        response: 'OFF'
      - action: Flaps
        response: 30°
        detail: on final
        inputs:
          - {control: flaps, positions: [30°]}
      - action: Airspeed
        response: 55 KIAS
        hold: [50, 60]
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
    source: {key: B, locator: page 3-5}
    run:
      scene: flight
      isOverWater: true
      band: [50, 60]
    steps:
      - action: Radio
        response: MAYDAY 121.5, SQUAWK 7700
      - action: Heavy baggage
        response: SECURE
      - action: Seats and belts
        response: SECURE
      - action: Approach
        response: INTO STRONG WIND
        detail: or PARALLEL TO SWELLS in light wind
      - action: Flaps
        response: 30°
        inputs:
          - {control: flaps, positions: [30°]}
      - action: Power
        response: 300 FPM DESCENT AT 55 KIAS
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

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: B, locator: page 3-5}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
      scenarios:
        - title: The engine does not start
          stepNumbers: [1, 4, 5, 6, 7, 8]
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
      - action: Engine
        response: SECURE

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: B, locator: page 3-6}
    run:
      scene: flight
      band: [80, 90]
    steps:
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel shutoff valve
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Cabin heat and air
        response: 'OFF'
        detail: (wing root vents excepted)
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Airspeed
        response: 85 KIAS
        detail: faster if fire persists
        hold: [80, 90]
      - action: Forced landing
        response: EXECUTE

  - id: electrical-fire-in-flight
    title: Electrical fire in flight
    kind: fire
    source: {key: B, locator: page 3-6}
    notes:
      - Two other copies turn the other switches off second.
    run:
      scene: flight
      band: [55, 65]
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
        isMemoryItem: true
      - action: Other switches
        response: 'OFF'
        detail: (ignition stays ON)
      - condition: Fire out and power needed
        action: Master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Circuit breakers
        response: CHECK, DO NOT RESET
      - action: Electrical equipment
        response: ON ONE AT A TIME

  - id: wing-fire
    title: Wing fire
    kind: fire
    source: {key: B, locator: page 3-7}
    run:
      scene: flight
      band: [55, 65]
    steps:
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
        response: AS SOON AS POSSIBLE, FLAPS UP

  - id: spin-recovery
    title: Spin recovery
    kind: upset
    source: {key: C, locator: pages 3-12 to 3-13}
    steps:
      - action: Ailerons
        response: NEUTRAL
      - action: Throttle
        response: IDLE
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

  - id: overvoltage
    title: Overvoltage
    kind: electrical
    source: {key: G}
    run:
      scene: flight
      band: [55, 65]
    steps:
      - action: Alternator
        response: 'OFF'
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
    source: {key: G}
    run:
      scene: flight
      band: [55, 65]
    steps:
      - action: Avionics
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Alternator breaker
        response: IN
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
      - condition: If the light returns
        action: Alternator
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Nonessential electrical
        response: 'OFF'
      - action: Land
        response: AS SOON AS PRACTICAL
