flightControl: collective
airspeed:
  unit: KIAS
  arcs:
    - {color: green, range: [0, 110]}
    - {color: yellow, range: [110, 140]}
  redline: 140
  target: 70
rotor: {unit: '%', governed: 100, powerOffRange: [88, 106]}

sources:
  A:
    grade: handbook
    title: Robinson R66 Pilot's Operating Handbook, RTR 661, revision of 14 May 2025
memoryItemNote: The source marks no memory items.
limitations: The height-velocity diagram and the supplements for optional equipment are not included.

knowledge:
  grade: handbook
  speeds:
    - {label: 'Never exceed (Vne) below 2,200 lb', value: 140, unit: KIAS}
    - {label: 'Never exceed (Vne) at 2,200 lb or more', value: 130, unit: KIAS}
    - {label: Never exceed in autorotation, value: 100, unit: KIAS}
    - {label: Maximum above 83% torque, value: 65, unit: KIAS}
    - {label: Autorotation after a power failure, value: 70, unit: KIAS}
    - {label: Maximum glide, value: 90, unit: KIAS}
    - {label: Minimum rate of descent, value: 60, unit: KIAS}
    - {label: Maximum range, value: 100, unit: KIAS}
  limits:
    - {label: Maximum gross weight, value: 2700, unit: lb}
    - {label: Minimum gross weight, value: 1400, unit: lb}
    - {label: Continuous power, value: 224, unit: SHP}
    - {label: Five-minute takeoff power, value: 270, unit: SHP}
    - {label: Continuous torque, value: 83, unit: '%'}
    - {label: Continuous gas temperature (MGT), value: 706, unit: °C}
    - {label: Low-RPM horn threshold, value: 95, unit: '%'}
    - {label: Minimum oil, value: 4, unit: qt}
  fuel:
    - {label: Usable fuel, value: 73.6, unit: US gal}
  systems:
    - label: Drive
      text: Sprag clutch on the engine output shaft; pressure-lubricated main gearbox.
    - label: Throttle
      text: Normally either idle or full open; a hydromechanical governor holds 100% N2, trimmed by a beep switch.
    - label: Hydraulics
      text: Three servos for cyclic and collective, 450-500 psi, pump on the main gearbox.
    - label: HYD switch
      text: Needs electrical power to turn the system off; a pulled breaker leaves it on.
    - label: Starter-generator
      text: Stays latched until 58% N1.
    - label: Engine anti-ice
      text: Compressor air, fails to ON; required in visible moisture at 4 °C or colder.
    - label: Fuel feed
      text: One bladder cell, gravity to the engine's pump; later aircraft add a 12 gal light.
    - label: Electrical
      text: 28 V DC; the tachometers and clock stay powered with the battery switch off.
    - label: Flameout risk
      text: No throttle closure in flight with cabin heat on, or above 10,000 ft density altitude.
    - label: Prohibited
      text: Low-G pushovers, aerobatics, known icing.

controls:
  - id: battery
    name: Battery
    label: BAT
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: generator
    name: Generator
    label: GEN
    type: switch
    positions: ['ON', 'OFF', RESET]
    initialPosition: 'ON'
    isPrimary: true
  - id: hydraulics
    name: Hydraulics switch
    label: HYD
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
  - id: starter
    name: Starter
    label: START
    type: button
    positions: [PRESS, RELEASE]
    initialPosition: RELEASE
    isPrimary: true
  - id: throttle
    name: Throttle
    label: THROT
    type: rotary
    positions: [CLOSED, MANUAL, OPEN]
    initialPosition: OPEN
    isPrimary: true
  - id: fuelCutoff
    name: Fuel cutoff
    label: CUTOFF
    type: knob
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: fuelValve
    name: Fuel valve
    label: FUEL
    type: knob
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: cyclic
    name: Cyclic
    label: CYCLIC
    type: lever
    positions: [FORWARD, CENTER, LATERAL, AFT]
    initialPosition: CENTER
    isPrimary: true
  - id: pedals
    name: Pedals
    label: PEDALS
    type: pedals
    positions: [LEFT, NEUTRAL, RIGHT]
    initialPosition: NEUTRAL
    isPrimary: true
  - id: rotorBrake
    name: Rotor brake
    label: BRAKE
    type: lever
    color: red
    positions: [RELEASE, APPLY]
    initialPosition: RELEASE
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
  - id: power-failure-above-500-ft-agl
    title: Power failure above 500 ft AGL
    kind: engineFailure
    source: {key: A, locator: page 3-2}
    run:
      scene: flight
      band: [95, 106]
    steps:
      - action: Collective
        response: LOWER
        detail: immediately
        collective: lower
      - action: Airspeed
        response: ABOUT 70 KIAS
      - action: Collective
        response: ADJUST FOR 95-106%
        detail: (FULL DOWN if too light to exceed 95%)
        hold: [95, 106]
      - action: Landing site
        response: SELECT
        detail: into wind if height allows
      - action: Restart
        response: OPTIONAL
        detail: if time permits
      - action: Unneeded switches and fuel valve
        response: 'OFF'
        detail: if no restart
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Cyclic
        response: FLARE
        detail: at about 40 ft AGL
        inputs:
          - {control: cyclic, positions: [AFT]}
        endsFlight: true
      - action: Cyclic
        response: FORWARD TO LEVEL
        detail: at about 8 ft AGL
        inputs:
          - {control: cyclic, positions: [FORWARD]}
      - action: Collective
        response: RAISE
        detail: to cushion, just before contact
        collective: raise
        endsFlight: true
      - action: Touchdown
        response: LEVEL, NOSE STRAIGHT
        endsFlight: true

  - id: power-failure-from-8-to-500-ft-agl
    title: Power failure from 8 to 500 ft AGL
    kind: engineFailure
    source: {key: A, locator: page 3-2}
    run:
      scene: flight
      band: [95, 106]
    steps:
      - action: Collective
        response: LOWER
        detail: immediately
        collective: lower
      - action: Collective
        response: ADJUST FOR 95-106%
        detail: (FULL DOWN if too light to exceed 95%)
        hold: [95, 106]
      - action: Airspeed
        response: HOLD
      - action: Cyclic
        response: FLARE
        detail: near the ground
        inputs:
          - {control: cyclic, positions: [AFT]}
        endsFlight: true
      - action: Cyclic
        response: FORWARD TO LEVEL
        detail: at about 8 ft AGL
        inputs:
          - {control: cyclic, positions: [FORWARD]}
      - action: Collective
        response: RAISE
        detail: to cushion, just before contact
        collective: raise
        endsFlight: true
      - action: Touchdown
        response: LEVEL, NOSE STRAIGHT
        endsFlight: true

  - id: power-failure-below-8-ft-agl
    title: Power failure below 8 ft AGL
    kind: engineFailure
    source: {key: A, locator: page 3-2}
    run:
      scene: hover
    steps:
      - action: Pedal
        response: RIGHT
        detail: stop yaw
        inputs:
          - {control: pedals, positions: [RIGHT]}
      - action: Helicopter
        response: LET SETTLE
      - action: Collective
        response: RAISE
        detail: to cushion, just before contact
        collective: raise
        endsFlight: true

  - id: maximum-glide
    title: Maximum glide
    kind: engineFailure
    source: {key: A, locator: page 3-3}
    run:
      scene: flight
      band: [88, 106]
    steps:
      - action: Airspeed
        response: ABOUT 90 KIAS
      - action: Rotor
        response: ABOUT 90%
        hold: [88, 95]
      - action: Rotor
        response: 95% MINIMUM
        detail: (or collective FULL DOWN) below 500 ft AGL
        hold: [95, 106]

  - id: minimum-rate-of-descent
    title: Minimum rate of descent
    kind: engineFailure
    source: {key: A, locator: page 3-3}
    run:
      scene: flight
      band: [88, 106]
    steps:
      - action: Airspeed
        response: ABOUT 60 KIAS
      - action: Rotor
        response: ABOUT 90%
        hold: [88, 95]
      - action: Rotor
        response: 95% MINIMUM
        detail: (or collective FULL DOWN) below 500 ft AGL
        hold: [95, 106]

  - id: air-restart
    title: Air restart
    kind: engineFailure
    source: {key: A, locator: page 3-3}
    notes:
      - Try it only in an established autorotation, with no engine malfunction suspected.
    run:
      scene: flight
      band: [88, 106]
      scenarios:
        - title: N1 at or below 20%
          stepNumbers: [2, 3, 4, 5, 6]
        - title: N1 above 20% (about the first 10 seconds)
          stepNumbers: [1]
    steps:
      - condition: N1 above 20% (about the first 10 seconds)
        action: Start button
        response: PRESS
        detail: (throttle and fuel cutoff may stay as set)
        inputs:
          - {control: starter, positions: [PRESS]}
      - condition: N1 at or below 20%
        action: Fuel cutoff
        response: PULL OFF
        inputs:
          - {control: fuelCutoff, positions: ['OFF']}
      - action: Throttle
        response: CLOSED
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Start button
        response: PRESS, RELEASE
        inputs:
          - {control: starter, positions: [PRESS]}
      - action: Fuel cutoff
        response: PUSH ON
        detail: at N1 15% or more
        inputs:
          - {control: fuelCutoff, positions: ['ON']}
      - action: Throttle
        response: FULL OPEN
        detail: after peak MGT
        inputs:
          - {control: throttle, positions: [OPEN]}

  - id: ditching-power-off
    title: Ditching, power off
    kind: landing
    source: {key: A, locator: page 3-4}
    run:
      scene: flight
      isOverWater: true
      band: [88, 106]
    steps:
      - action: Power failure procedure
        response: FLY
        detail: down to the water
      - action: Doors
        response: UNLATCH
        detail: before contact if time permits
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Cyclic
        response: LATERAL
        detail: at water contact, to stop the rotors
        inputs:
          - {control: cyclic, positions: [LATERAL]}
        endsFlight: true
      - action: Seat belt
        response: RELEASE
        detail: once the rotors stop
      - action: Helicopter
        response: EXIT
        detail: quickly

  - id: ditching-power-on
    title: Ditching, power on
    kind: landing
    source: {key: A, locator: page 3-4}
    run:
      scene: hover
      isOverWater: true
    steps:
      - action: Helicopter
        response: HOVER
        detail: over the water
      - action: Doors
        response: UNLATCH
        inputs:
          - {control: door, positions: [OPEN]}
      - action: Passengers
        response: EXIT
      - action: Helicopter
        response: MOVE CLEAR
        detail: of the passengers
      - action: Battery and generator
        response: 'OFF'
        inputs:
          - {control: battery, positions: ['OFF']}
          - {control: generator, positions: ['OFF']}
      - action: Throttle
        response: CLOSED
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Attitude
        response: LEVEL
      - action: Collective
        response: FULL UP
        detail: at water contact
        collective: raise
      - action: Cyclic
        response: LATERAL
        detail: to stop the rotors
        inputs:
          - {control: cyclic, positions: [LATERAL]}
        endsFlight: true
      - action: Seat belt
        response: RELEASE
        detail: once the rotors stop
      - action: Helicopter
        response: EXIT
        detail: quickly

  - id: tail-rotor-thrust-loss-in-forward-flight
    title: Tail rotor thrust loss in forward flight
    kind: tailRotor
    source: {key: A, locator: page 3-5}
    cue: Right yaw despite left pedal.
    notes:
      - With nowhere to land, low power above 70 KIAS may allow limited flight. Enter full autorotation before you slow down.
    run:
      scene: flight
      band: [88, 106]
    steps:
      - action: Throttle
        response: CLOSED
        detail: immediately
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Autorotation
        response: ENTER
        detail: immediately
        collective: lower
      - action: Airspeed
        response: 70 KIAS MINIMUM
        detail: if practical
      - action: Landing site
        response: SELECT
      - action: Autorotation landing
        response: EXECUTE
        endsFlight: true

  - id: tail-rotor-thrust-loss-in-a-hover
    title: Tail rotor thrust loss in a hover
    kind: tailRotor
    source: {key: A, locator: page 3-5}
    cue: Right yaw despite left pedal.
    run:
      scene: hover
    steps:
      - action: Throttle
        response: CLOSED
        detail: immediately
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Helicopter
        response: LET SETTLE
      - action: Collective
        response: RAISE
        detail: to cushion, just before contact
        collective: raise
        endsFlight: true

  - id: headset-audio-failure
    title: Headset audio failure
    kind: system
    source: {key: A, locator: page 3-5}
    notes:
      - If the low-RPM horn plays through the headset, you lose it as well.
    run:
      scene: flight
    steps:
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: engine-fire-during-start-or-shutdown
    title: Engine fire during start or shutdown
    kind: fire
    source: {key: A, locator: page 3-6}
    cue: Excessive MGT, ENGINE FIRE light.
    run:
      scene: ground
    steps:
      - action: Fuel cutoff
        response: PULL OFF
        inputs:
          - {control: fuelCutoff, positions: ['OFF']}
      - action: Start button
        response: PRESS, RELEASE
        inputs:
          - {control: starter, positions: [PRESS]}
      - action: Fuel valve
        response: PULL OFF
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Battery
        response: 'OFF'
        detail: once MGT is down to 150 °C, or if the fire grows
        inputs:
          - {control: battery, positions: ['OFF']}
      - action: Rotor brake
        response: APPLY
        detail: if time permits
        inputs:
          - {control: rotorBrake, positions: [APPLY]}
      - action: Helicopter
        response: EXIT

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A, locator: page 3-6}
    run:
      scene: flight
      band: [88, 106]
      scenarios:
        - title: Engine stopped
          stepNumbers: [1, 2, 6, 7, 8, 9, 10]
        - title: Engine running
          stepNumbers: [1, 2, 3, 4, 5, 9, 10]
    steps:
      - action: Autorotation
        response: ENTER
        detail: immediately
        collective: lower
      - action: Cabin heat
        response: 'OFF'
        detail: if time permits
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - condition: Engine running
        action: Land
        response: IMMEDIATELY
        endsFlight: true
      - action: Fuel cutoff
        response: PULL OFF
        inputs:
          - {control: fuelCutoff, positions: ['OFF']}
      - action: Fuel valve
        response: PULL OFF
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - condition: Engine stopped
        action: Fuel cutoff
        response: PULL OFF
        inputs:
          - {control: fuelCutoff, positions: ['OFF']}
      - action: Fuel valve
        response: PULL OFF
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Autorotation landing
        response: EXECUTE
        endsFlight: true
      - condition: Both cases
        action: Rotor brake
        response: APPLY
        detail: if time permits
        inputs:
          - {control: rotorBrake, positions: [APPLY]}
      - action: Helicopter
        response: EXIT

  - id: electrical-fire
    title: Electrical fire
    kind: fire
    source: {key: A, locator: page 3-6}
    notes:
      - With both switches off you lose the low-RPM warning.
    run:
      scene: flight
    steps:
      - action: Battery and generator
        response: 'OFF'
        inputs:
          - {control: battery, positions: ['OFF']}
          - {control: generator, positions: ['OFF']}
      - action: Cabin vents
        response: OPEN
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Land
        response: IMMEDIATELY
        endsFlight: true
      - action: Fuel cutoff
        response: PULL OFF
        inputs:
          - {control: fuelCutoff, positions: ['OFF']}
      - action: Fuel valve
        response: PULL OFF
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Rotor brake
        response: APPLY
        detail: if time permits
        inputs:
          - {control: rotorBrake, positions: [APPLY]}
      - action: Helicopter
        response: EXIT

  - id: tachometer-failure
    title: Tachometer failure
    kind: system
    source: {key: A, locator: page 3-7}
    run:
      scene: flight
      scenarios:
        - title: One tachometer failed, and identified
          stepNumbers: [1]
        - title: Both failed, or unclear which
          stepNumbers: [2, 3]
    steps:
      - condition: One tachometer failed, and identified
        action: Other tachometer
        response: MONITOR
      - condition: Both failed, or unclear which
        action: RPM
        response: LEAVE TO THE GOVERNOR
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: hydraulic-failure
    title: Hydraulic failure
    kind: system
    source: {key: A, locator: page 3-7}
    cue: Stiff or heavy cyclic and collective; possible feedback or vibration in the controls.
    run:
      scene: flight
    steps:
      - action: HYD switch
        response: VERIFY ON
        inputs:
          - {control: hydraulics, positions: ['ON']}
      - action: HYD switch
        response: 'OFF'
        detail: if not restored
        inputs:
          - {control: hydraulics, positions: ['OFF']}
      - action: Airspeed and flight condition
        response: ADJUST
        detail: for comfortable control
      - action: Land
        response: AS SOON AS PRACTICAL
        detail: run-on recommended if the surface suits

  - id: power-turbine-governor-failure
    title: Power turbine governor failure
    kind: system
    source: {key: A, locator: page 3-7}
    cue: N2 rises or falls.
    run:
      scene: flight
      scenarios:
        - title: N2 overspeed
          stepNumbers: [1, 4]
        - title: N2 underspeed
          stepNumbers: [2, 3, 4]
        - title: RPM not controllable by hand
          stepNumbers: [5, 6, 7]
    steps:
      - condition: N2 overspeed
        action: Throttle
        response: CONTROL RPM
        inputs:
          - {control: throttle, positions: [MANUAL]}
      - condition: N2 underspeed
        action: Throttle
        response: VERIFY FULL OPEN
        inputs:
          - {control: throttle, positions: [OPEN]}
      - action: Collective
        response: LOWER
        detail: to control RPM
        collective: lower
      - condition: Both cases
        action: Land
        response: AS SOON AS PRACTICAL
      - condition: RPM not controllable by hand
        action: Collective
        response: LOWER
        collective: lower
      - action: Throttle
        response: CLOSED
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Autorotation landing
        response: EXECUTE
        endsFlight: true

  - id: low-g-roll
    title: Low-G roll
    kind: upset
    source: {key: A, locator: page 2-5}
    steps:
      - action: Cyclic
        response: GENTLY AFT
        detail: immediately
      - action: Lateral cyclic
        response: ONLY AFTER
        detail: the rotor is reloaded

  - id: mr-temp-press-light
    title: MR TEMP/PRESS light (red)
    kind: light
    source: {key: A, locator: page 3-8}
    cue: Main gearbox too hot, or its oil pressure low.
    steps:
      - action: Land
        response: IMMEDIATELY

  - id: engine-fire-light
    title: ENGINE FIRE light (red)
    kind: light
    source: {key: A, locator: page 3-8}
    cue: Possible engine compartment fire.
    steps:
      - action: Engine fire procedure
        response: EXECUTE
        detail: (page 3-6)

  - id: engine-oil-light
    title: ENGINE OIL light (red)
    kind: light
    source: {key: A, locator: page 3-8}
    steps:
      - action: Oil pressure gauge
        response: CHECK
      - condition: Gauge confirms the loss
        action: Land
        response: IMMEDIATELY
      - condition: Gauge does not confirm it
        action: Land
        response: AS SOON AS PRACTICAL
      - condition: N1 below 50% (possible flameout)
        action: Air restart
        response: OPTIONAL

  - id: mr-chip-tr-chip-or-engine-chip-light
    title: MR CHIP, TR CHIP or ENGINE CHIP light (amber)
    kind: light
    source: {key: A, locator: page 3-8}
    cue: Metal in the main gearbox, tail gearbox or engine.
    steps:
      - condition: With noise, vibration, temperature rise or another symptom
        action: Land
        response: IMMEDIATELY
      - condition: No other symptom
        action: Land
        response: AS SOON AS PRACTICAL

  - id: gen-light
    title: GEN light (amber)
    kind: light
    source: {key: A, locator: page 3-9}
    steps:
      - action: Nonessential electrical equipment
        response: 'OFF'
      - action: Generator
        response: RESET, THEN ON
      - action: Land
        response: AS SOON AS PRACTICAL
        detail: if still lit

  - id: low-fuel-light
    title: LOW FUEL light (amber)
    kind: light
    source: {key: A, locator: page 3-9}
    cue: About 5 US gal usable, 10 minutes at cruise power.
    notes:
      - Do not rely on this light as a fuel gauge.
    steps: []

  - id: fuel-filter-light
    title: FUEL FILTER light (amber)
    kind: light
    source: {key: A, locator: page 3-9}
    cue: Fuel filter contaminated.
    steps:
      - condition: Engine erratic
        action: Land
        response: IMMEDIATELY
      - condition: No other symptom
        action: Land
        response: AS SOON AS PRACTICAL

  - id: low-rpm-light-and-horn
    title: LOW RPM light (amber) and horn
    kind: light
    source: {key: A, locator: 'pages 3-9, 3-10'}
    cue: The rotor is below 95%.
    notes:
      - Full down collective silences the horn.
    steps:
      - action: Collective
        response: LOWER
        detail: immediately
      - action: Throttle
        response: VERIFY FULL OPEN
      - action: Cyclic
        response: AFT
        detail: in forward flight

  - id: cowl-door-light
    title: COWL DOOR light (amber)
    kind: light
    source: {key: A, locator: page 3-9}
    cue: Baggage, fuel filler or engine cowl door open.
    steps:
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: air-filter-light
    title: AIR FILTER light (amber)
    kind: light
    source: {key: A, locator: page 3-9}
    cue: Filter dirty or blocked, bypass doors open.
    steps:
      - action: Land
        response: AS SOON AS PRACTICAL
      - action: Air filter
        response: INSPECT

  - id: rotor-brake-light
    title: ROTOR BRAKE light (amber)
    kind: light
    source: {key: A, locator: page 3-9}
    steps:
      - action: Rotor brake
        response: RELEASE
        detail: immediately (in flight, or before start)

  - id: hyd-light
    title: HYD light (amber, if fitted)
    kind: light
    source: {key: A, locator: page 3-9}
    cue: Hydraulics switch off.
    steps: []

  - id: high-rpm-warble
    title: High RPM warble (later aircraft)
    kind: light
    source: {key: A, locator: page 3-10}
    cue: Rotor nearing 106%.
    steps:
      - action: Collective
        response: RAISE
        detail: as needed

  - id: high-torque-or-mgt-beep
    title: High torque or MGT beep (later aircraft)
    kind: light
    source: {key: A, locator: page 3-10}
    cue: Torque over 100% or MGT over 782 °C.
    steps:
      - action: Collective
        response: LOWER

  - id: beep-during-start
    title: Beep during start (later aircraft)
    kind: light
    source: {key: A, locator: page 3-10}
    cue: MGT over 860 °C; the start limit is 927 °C.
    steps:
      - action: Fuel cutoff
        response: PULL OFF
        detail: immediately
      - action: Wait
        response: 10 SECONDS
      - action: Igniter switch
        response: 'OFF'
