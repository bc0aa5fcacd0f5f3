flightControl: yoke
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [40, 85]}
    - {color: green, range: [48, 129]}
    - {color: yellow, range: [129, 163]}
  redline: 163
  target: 68

sources:
  A:
    grade: transcription
    title: A copy of the Cessna 172S NAV III handbook, 172SPHBUS-02
memoryItemNote: Memory items come from a transcription, which lacks the voltage and display procedures.
limitations: The handbook itself was not available, and the speeds come from a copy of another edition. Icing, flat tires and vacuum failure are not included.

knowledge:
  grade: transcription
  speeds:
    - {label: Best glide, value: 68, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 40, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 48, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 62, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 74, unit: KIAS}
    - {label: Maximum with flaps beyond 10° (Vfe), value: 85, unit: KIAS}
    - {label: 'Maneuvering (Va) at 2,550 lb', value: 105, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 129, unit: KIAS}
    - {label: Never exceed (Vne), value: 163, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 2550, unit: lb}
    - {label: Maximum ramp weight, value: 2558, unit: lb}
    - {label: Maximum baggage, value: 120, unit: lb}
    - {label: Aft CG limit, value: 47.3, unit: in}
    - {label: Demonstrated crosswind, value: 15, unit: kt}
    - {label: Engine power, value: 180, unit: BHP}
    - {label: Minimum oil, value: 5, unit: qt}
  fuel:
    - {label: Usable fuel, value: 53, unit: US gal}
    - {label: Capacity of each tank, value: 28, unit: US gal}
  systems:
    - label: Engine
      text: Lycoming IO-360-L2A, fuel injected, 180 BHP at 2,700 RPM.
    - label: Propeller
      text: Two blades, fixed pitch, 76 in.
    - label: Oil
      text: 8 qt sump, 5 qt minimum; 20-115 psi; 245 °F maximum.
    - label: Induction
      text: Spring-loaded alternate air door; about 10% power loss when open.
    - label: Fuel
      text: Two 28 US gal tanks; selector LEFT, BOTH, RIGHT; separate shutoff valve; electric auxiliary pump.
    - label: LOW FUEL annunciation
      text: Under about 5 US gal in a tank for 60 seconds.
    - label: Electrical
      text: 28 V, 60 A alternator, 24 V battery; the standby battery feeds the essential bus for at least 30 minutes.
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
  - id: beacon
    name: Beacon
    label: BCN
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
  - id: cabinPower
    name: Cabin 12 V power
    label: 12 V
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: elt
    name: ELT
    label: ELT
    type: switch
    color: red
    positions: ['ON', ARM]
    initialPosition: ARM
  - id: trimDisconnect
    name: A/P TRIM DISC
    label: A/P DISC
    type: button
    color: red
    positions: [PRESS, RELEASE]
    initialPosition: RELEASE
  - id: alternatorBreaker
    name: Alternator breaker
    label: ALT CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
  - id: breaker
    name: Circuit breakers
    label: CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
  - id: autopilotBreaker
    name: Autopilot breaker
    label: A/P CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
  - id: throttle
    name: Throttle
    label: THROT
    type: knob
    positions: [FULL, CRUISE, '1,800', REDUCE, IDLE]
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
    label: SHUTOFF
    type: knob
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: fuelSelector
    name: Fuel selector
    label: FUEL
    type: rotary
    color: white
    positions: [LEFT, BOTH, RIGHT]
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
    name: Cabin heat
    label: HEAT
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'ON'
  - id: cabinAir
    name: Cabin air
    label: AIR
    type: knob
    positions: ['OFF', 'ON']
    initialPosition: 'ON'
  - id: vents
    name: Vents
    label: VENTS
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: OPEN
  - id: window
    name: Windows
    label: WINDOW
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED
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
    source: {key: A, locator: section 3}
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
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [65, 75]
      initialPositions: {throttle: FULL}
    steps:
      - action: Airspeed
        response: 70 KIAS
        detail: flaps up, 65 KIAS flaps 10°-FULL
        isMemoryItem: true
        hold: [65, 75]
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel shutoff valve
        response: 'OFF'
        detail: (pulled out)
        inputs:
          - {control: fuelValve, positions: ['OFF']}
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
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Airspeed
        response: 68 KIAS
        isMemoryItem: true
        hold: [63, 73]
      - action: Fuel shutoff valve
        response: 'ON'
        detail: (pushed in)
        isMemoryItem: true
        inputs:
          - {control: fuelValve, positions: ['ON']}
      - action: Fuel selector
        response: BOTH
        isMemoryItem: true
        inputs:
          - {control: fuelSelector, positions: [BOTH]}
      - action: Fuel pump
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Mixture
        response: RICH
        detail: if no restart yet
        isMemoryItem: true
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
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [65, 75]
    steps:
      - action: Seat backs
        response: UPRIGHT
      - action: Seats and belts
        response: SECURE
      - action: Airspeed
        response: 70 KIAS
        detail: flaps up, 65 KIAS flaps 10°-FULL
        hold: [65, 75]
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel shutoff valve
        response: 'OFF'
        detail: (pulled out)
        inputs:
          - {control: fuelValve, positions: ['OFF']}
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
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [60, 70]
    steps:
      - action: Seat backs
        response: UPRIGHT
      - action: Seats and belts
        response: SECURE
      - action: Airspeed
        response: 65 KIAS
        hold: [60, 70]
      - action: Flaps
        response: 20°
        inputs:
          - {control: flaps, positions: [20°]}
      - action: Field
        response: OVERFLY
      - action: Flaps
        response: FULL
        detail: on final
        inputs:
          - {control: flaps, positions: [FULL]}
      - action: Airspeed
        response: 65 KIAS
        hold: [60, 70]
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
        detail: before touchdown
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Touchdown
        response: SLIGHTLY TAIL LOW
        endsFlight: true
      - action: Mixture
        response: IDLE CUTOFF
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Magnetos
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
    source: {key: A, locator: section 3}
    run:
      scene: flight
      isOverWater: true
      band: [50, 60]
    steps:
      - action: Radio
        response: MAYDAY 121.5, SQUAWK 7700
      - action: Heavy baggage
        response: SECURE OR JETTISON
      - action: Seat backs
        response: UPRIGHT
      - action: Seats and belts
        response: SECURE
      - action: Flaps
        response: 20°-FULL
        inputs:
          - {control: flaps, positions: [20°, FULL]}
      - action: Power
        response: 300 FPM DESCENT AT 55 KIAS
        detail: '(no power: 70 KIAS flaps up, 65 KIAS flaps 10°)'
        hold: [50, 60]
      - action: Approach
        response: INTO STRONG WIND
        detail: or PARALLEL TO SWELLS in light wind
      - action: Doors
        response: UNLATCH
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Touchdown
        response: LEVEL
        endsFlight: true
      - action: Face
        response: CUSHION
      - action: ELT
        response: ACTIVATE
        inputs:
          - {control: elt, positions: ['ON']}
      - action: Airplane
        response: EVACUATE
      - action: Life vests and raft
        response: INFLATE
        detail: when clear

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A, locator: section 3}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
      scenarios:
        - title: The engine does not start
          stepNumbers: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17]
        - title: The engine starts
          stepNumbers: [1, 2, 3]
    steps:
      - action: Magnetos
        response: START
        detail: keep cranking
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: [START]}
      - condition: If the engine starts
        action: Throttle
        response: 1,800 RPM
        detail: a few minutes
        inputs:
          - {control: throttle, positions: ['1,800']}
      - action: Engine
        response: SHUT DOWN
      - condition: If it does not start
        action: Throttle
        response: FULL
        isMemoryItem: true
        inputs:
          - {control: throttle, positions: [FULL]}
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Magnetos
        response: START
        detail: keep cranking
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: [START]}
      - action: Fuel shutoff valve
        response: 'OFF'
        detail: (pulled out)
        isMemoryItem: true
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Fuel pump
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Magnetos
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Standby battery
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        isMemoryItem: true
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
      - action: Damage
        response: INSPECT

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [95, 105]
    steps:
      - action: Mixture
        response: IDLE CUTOFF
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [CUTOFF]}
      - action: Fuel shutoff valve
        response: 'OFF'
        detail: (pulled out)
        isMemoryItem: true
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Fuel pump
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: fuelPump, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Vents
        response: OPEN
        detail: as needed
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Cabin heat and air
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
          - {control: cabinAir, positions: ['OFF']}
      - action: Airspeed
        response: 100 KIAS
        detail: faster if fire persists
        hold: [95, 105]
      - action: Forced landing
        response: EXECUTE

  - id: electrical-fire-in-flight
    title: Electrical fire in flight
    kind: fire
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Standby battery
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Vents
        response: CLOSED
        isMemoryItem: true
        inputs:
          - {control: vents, positions: [CLOSED]}
      - action: Cabin heat and air
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
          - {control: cabinAir, positions: ['OFF']}
      - action: Extinguisher
        response: USE
        isMemoryItem: true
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
      - action: Cabin heat and air
        response: 'ON'
        detail: once fire is out
        inputs:
          - {control: cabinHeat, positions: ['ON']}
          - {control: cabinAir, positions: ['ON']}
      - condition: Fire out and power needed
        action: Circuit breakers
        response: CHECK, DO NOT RESET
      - action: Master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Standby battery
        response: ARM
        inputs:
          - {control: standbyBattery, positions: [ARM]}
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
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Standby battery
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: standbyBattery, positions: ['OFF']}
      - action: Master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Vents
        response: CLOSED
        isMemoryItem: true
        inputs:
          - {control: vents, positions: [CLOSED]}
      - action: Cabin heat and air
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
          - {control: cabinAir, positions: ['OFF']}
      - action: Extinguisher
        response: USE
        isMemoryItem: true
      - action: Vents
        response: OPEN
        detail: once fire is out
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Cabin heat and air
        response: 'ON'
        detail: once fire is out
        inputs:
          - {control: cabinHeat, positions: ['ON']}
          - {control: cabinAir, positions: ['ON']}
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: wing-fire
    title: Wing fire
    kind: fire
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Landing and taxi lights
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: landingLight, positions: ['OFF']}
          - {control: taxiLight, positions: ['OFF']}
      - action: Navigation lights
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Pitot heat
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: pitotHeat, positions: ['OFF']}
      - action: Sideslip
        response: FLAMES AWAY FROM TANK AND CABIN
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: static-source-blocked
    title: Static source blocked
    kind: system
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Alternate static valve
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: staticValve, positions: ['ON']}
      - action: Vents
        response: CLOSED
        inputs:
          - {control: vents, positions: [CLOSED]}
      - action: Cabin heat and air
        response: 'ON'
        inputs:
          - {control: cabinHeat, positions: ['ON']}
          - {control: cabinAir, positions: ['ON']}
      - action: Airspeed
        response: USE CALIBRATION TABLE

  - id: fuel-vapor
    title: Fuel vapor
    kind: system
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
      setup: You are on the left tank. The right tank has fuel.
    steps:
      - action: Fuel pump
        response: 'ON'
        inputs:
          - {control: fuelPump, positions: ['ON']}
      - action: Mixture
        response: ADJUST
        inputs:
          - {control: mixture, positions: [LEAN, RICH]}
      - action: Fuel selector
        response: OTHER TANK
        detail: if symptoms continue
        inputs:
          - {control: fuelSelector, positions: [RIGHT]}
      - action: Fuel pump
        response: 'OFF'
        detail: once flow is steady
        inputs:
          - {control: fuelPump, positions: ['OFF']}

  - id: high-volts-or-battery-charge-above-40-a
    title: HIGH VOLTS or battery charge above 40 A
    kind: electrical
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Alternator master
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Avionics bus 1
        response: 'OFF'
        inputs:
          - {control: avionics1, positions: ['OFF']}
      - action: Pitot heat
        response: 'OFF'
        inputs:
          - {control: pitotHeat, positions: ['OFF']}
      - action: Beacon
        response: 'OFF'
        inputs:
          - {control: beacon, positions: ['OFF']}
      - action: Landing light
        response: 'OFF'
        detail: (as needed to land)
        inputs:
          - {control: landingLight, positions: ['OFF']}
      - action: Taxi light
        response: 'OFF'
        inputs:
          - {control: taxiLight, positions: ['OFF']}
      - action: Navigation lights
        response: 'OFF'
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Cabin 12 V power
        response: 'OFF'
        inputs:
          - {control: cabinPower, positions: ['OFF']}
      - action: COM1 and NAV1
        response: TUNE
      - action: COM1 MIC and NAV1
        response: SELECT
      - action: Avionics bus 2
        response: 'OFF'
        detail: (keep ON in cloud)
        inputs:
          - {control: avionics2, positions: ['OFF']}
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: low-volts-above-1000-rpm
    title: LOW VOLTS above 1,000 RPM
    kind: electrical
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Alternator master
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: ALT FIELD breaker
        response: CHECK IN
        inputs:
          - {control: alternatorBreaker, positions: [IN]}
      - action: Master
        response: 'ON'
        detail: (both sides)
        inputs:
          - {control: master, positions: ['ON']}
      - action: LOW VOLTS annunciator
        response: CHECK OFF
      - action: Main bus
        response: 27.5 V MINIMUM
      - action: Main battery
        response: CHECK CHARGING
      - condition: If LOW VOLTS stays on
        action: Alternator master
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Avionics bus 1
        response: 'OFF'
        inputs:
          - {control: avionics1, positions: ['OFF']}
      - action: Pitot heat
        response: 'OFF'
        inputs:
          - {control: pitotHeat, positions: ['OFF']}
      - action: Beacon
        response: 'OFF'
        inputs:
          - {control: beacon, positions: ['OFF']}
      - action: Landing light
        response: 'OFF'
        detail: (as needed to land)
        inputs:
          - {control: landingLight, positions: ['OFF']}
      - action: Taxi light
        response: 'OFF'
        inputs:
          - {control: taxiLight, positions: ['OFF']}
      - action: Navigation lights
        response: 'OFF'
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Cabin 12 V power
        response: 'OFF'
        inputs:
          - {control: cabinPower, positions: ['OFF']}
      - action: COM1 and NAV1
        response: TUNE
      - action: COM1 MIC and NAV1
        response: SELECT
      - action: Avionics bus 2
        response: 'OFF'
        detail: (keep ON in cloud)
        inputs:
          - {control: avionics2, positions: ['OFF']}
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: airspeed-display-failed
    title: Airspeed display failed
    kind: system
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: ADC/AHRS breakers
        response: CHECK IN
        detail: (one reset only)
        inputs:
          - {control: breaker, positions: [IN]}
      - action: Standby airspeed indicator
        response: USE

  - id: attitude-display-failed
    title: Attitude display failed
    kind: system
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: ADC/AHRS breakers
        response: CHECK IN
        detail: (one reset only)
        inputs:
          - {control: breaker, positions: [IN]}
      - action: Standby attitude indicator
        response: USE

  - id: autopilot-or-electric-trim-failure
    title: Autopilot or electric trim failure
    kind: system
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Control wheel
        response: GRASP FIRMLY
        isMemoryItem: true
      - action: A/P TRIM DISC
        response: PRESS AND HOLD
        isMemoryItem: true
        inputs:
          - {control: trimDisconnect, positions: [PRESS]}
      - action: Elevator trim
        response: ADJUST MANUALLY
        isMemoryItem: true
      - action: Autopilot breaker
        response: PULL
        isMemoryItem: true
        inputs:
          - {control: autopilotBreaker, positions: [PULL]}
      - action: A/P TRIM DISC
        response: RELEASE
        inputs:
          - {control: trimDisconnect, positions: [RELEASE]}

  - id: high-carbon-monoxide
    title: High carbon monoxide
    kind: fire
    source: {key: A, locator: section 3}
    run:
      scene: flight
      band: [63, 73]
    steps:
      - action: Cabin heat
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Cabin air
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: cabinAir, positions: ['ON']}
      - action: Vents
        response: OPEN
        isMemoryItem: true
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Windows
        response: OPEN
        detail: (163 KIAS maximum)
        inputs:
          - {control: window, positions: [OPEN]}
      - condition: If the annunciator stays on
        action: Land
        response: AS SOON AS PRACTICAL
