flightControl: collective
airspeed:
  unit: KIAS
  arcs:
    - {color: green, range: [0, 110]}
    - {color: yellow, range: [110, 120]}
  redline: 120
  target: 70
rotor: {unit: '%', governed: 102, powerOffRange: [90, 108]}

sources:
  A:
    grade: handbook
    title: Robinson R44 Cadet Pilot's Operating Handbook, RTR 463, revision of 26 January 2024
memoryItemNote: The source marks no memory items.
limitations: The height-velocity diagram and the supplements for optional equipment are not included.

knowledge:
  grade: handbook
  speeds:
    - {label: 'Never exceed (Vne), power on', value: 120, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 55, unit: KIAS}
    - {label: Autorotation after a power failure, value: 70, unit: KIAS}
    - {label: Maximum glide, value: 90, unit: KIAS}
    - {label: Minimum rate of descent, value: 55, unit: KIAS}
    - {label: Maximum range, value: 100, unit: KIAS}
    - {label: Never exceed in autorotation, value: 100, unit: KIAS}
    - {label: 'Takeoff, climb and approach', value: 60, unit: KIAS}
  limits:
    - {label: Maximum gross weight, value: 2200, unit: lb}
    - {label: Minimum gross weight, value: 1550, unit: lb}
    - {label: Continuous power, value: 185, unit: BHP}
    - {label: Five-minute takeoff power, value: 210, unit: BHP}
    - {label: 'Maximum per seat, with its baggage', value: 300, unit: lb}
    - {label: Minimum oil, value: 7, unit: qt}
    - {label: Low-RPM horn threshold, value: 97, unit: '%'}
    - {label: Maximum density altitude, value: 14000, unit: ft}
  fuel:
    - {label: 'Usable fuel, both bladder tanks', value: 46.5, unit: US gal}
    - {label: 'Usable fuel, main tank', value: 29.5, unit: US gal}
    - {label: 'Usable fuel, auxiliary tank', value: 17, unit: US gal}
  systems:
    - label: Drive
      text: Four double V-belts and a sprag clutch.
    - label: Belt tension
      text: Electric actuator; blades should turn within 5 seconds of engagement.
    - label: Governor
      text: Works above 80% engine RPM only; switch on the right collective; can be overridden by hand.
    - label: Hydraulics
      text: Three servos for cyclic and collective, 450-500 psi, pump on the main gearbox.
    - label: HYD switch
      text: Needs electrical power to turn the system off; a pulled breaker leaves it on.
    - label: Fuel feed
      text: Gravity, no pump.
    - label: Tanks
      text: The auxiliary empties first; one valve, between the seats, shuts off both.
    - label: Electrical
      text: 28 V DC; the tachometers and clock stay powered with the battery switch off.
    - label: Required for dispatch
      text: Alternator, governor, low-RPM warning, OAT gauge, hydraulics.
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
  - id: alternator
    name: Alternator
    label: ALT
    type: switch
    color: red
    positions: ['ON', 'OFF']
    initialPosition: 'ON'
    isPrimary: true
  - id: governor
    name: Governor
    label: GOV
    type: switch
    positions: ['ON', 'OFF']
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
    positions: [CLOSED, CRACKED, MANUAL, OPEN]
    initialPosition: OPEN
    isPrimary: true
  - id: mixture
    name: Mixture
    label: MIXT
    type: knob
    color: red
    positions: [RICH, 'OFF']
    initialPosition: RICH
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
      band: [97, 108]
    steps:
      - action: Collective
        response: LOWER
        detail: immediately
        collective: lower
      - action: Airspeed
        response: ABOUT 70 KIAS
      - action: Collective
        response: ADJUST FOR 97-108%
        detail: (FULL DOWN if too light to exceed 97%)
        hold: [97, 108]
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
      band: [97, 108]
    steps:
      - action: Collective
        response: LOWER
        detail: immediately
        collective: lower
      - action: Collective
        response: ADJUST FOR 97-108%
        detail: (FULL DOWN if too light to exceed 97%)
        hold: [97, 108]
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
    source: {key: A, locator: page 3-3}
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
      band: [90, 108]
    steps:
      - action: Airspeed
        response: ABOUT 90 KIAS
      - action: Rotor
        response: ABOUT 90%
        hold: [90, 95]
      - action: Rotor
        response: 97% MINIMUM
        detail: (or collective FULL DOWN) below 500 ft AGL
        hold: [97, 108]

  - id: minimum-rate-of-descent
    title: Minimum rate of descent
    kind: engineFailure
    source: {key: A, locator: page 3-3}
    run:
      scene: flight
      band: [90, 108]
    steps:
      - action: Airspeed
        response: ABOUT 55 KIAS
      - action: Rotor
        response: ABOUT 90%
        hold: [90, 95]
      - action: Rotor
        response: 97% MINIMUM
        detail: (or collective FULL DOWN) below 500 ft AGL
        hold: [97, 108]

  - id: air-restart
    title: Air restart
    kind: engineFailure
    source: {key: A, locator: page 3-3}
    notes:
      - Try it only in an established autorotation, with no engine malfunction suspected.
    run:
      scene: flight
      band: [90, 108]
    steps:
      - action: Mixture
        response: FULL RICH
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Throttle
        response: CLOSED, THEN CRACKED
        inputs:
          - {control: throttle, positions: [CLOSED]}
          - {control: throttle, positions: [CRACKED]}
      - action: Starter
        response: ENGAGE
        detail: left hand
        inputs:
          - {control: starter, positions: [PRESS]}

  - id: ditching-power-off
    title: Ditching, power off
    kind: landing
    source: {key: A, locator: page 3-4}
    run:
      scene: flight
      isOverWater: true
      band: [90, 108]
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
      - action: Battery and alternator
        response: 'OFF'
        inputs:
          - {control: battery, positions: ['OFF']}
          - {control: alternator, positions: ['OFF']}
      - action: Throttle
        response: 'OFF'
        detail: into overtravel spring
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
      band: [90, 108]
    steps:
      - action: Autorotation
        response: ENTER
        detail: immediately
        collective: lower
      - action: Airspeed
        response: 70 KIAS MINIMUM
        detail: if practical
      - action: Landing site
        response: SELECT
      - action: Throttle
        response: 'OFF'
        detail: into overtravel spring
        inputs:
          - {control: throttle, positions: [CLOSED]}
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
        response: 'OFF'
        detail: into overtravel spring immediately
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

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A, locator: page 3-6}
    run:
      scene: ground
    steps:
      - action: Starter
        response: KEEP CRANKING
        inputs:
          - {control: starter, positions: [PRESS]}
      - action: Engine
        response: 60-70%
        detail: briefly if it starts
      - action: Mixture
        response: 'OFF'
        inputs:
          - {control: mixture, positions: ['OFF']}
      - action: Fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Battery
        response: 'OFF'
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
      band: [90, 108]
      scenarios:
        - title: Engine stopped
          stepNumbers: [1, 2, 3, 7, 8, 9, 10, 11]
        - title: Engine running
          stepNumbers: [1, 2, 3, 4, 5, 6, 9, 10, 11]
    steps:
      - action: Autorotation
        response: ENTER
        collective: lower
      - action: Cabin heat
        response: 'OFF'
        detail: if time permits
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Cabin vent
        response: 'ON'
        detail: if time permits
        inputs:
          - {control: vents, positions: [OPEN]}
      - condition: Engine running
        action: Land
        response: NORMALLY
        endsFlight: true
      - action: Mixture
        response: 'OFF'
        inputs:
          - {control: mixture, positions: ['OFF']}
      - action: Fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - condition: Engine stopped
        action: Fuel valve
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Autorotation landing
        response: EXECUTE
        endsFlight: true
      - condition: Both cases
        action: Battery
        response: 'OFF'
        inputs:
          - {control: battery, positions: ['OFF']}
      - action: Rotor brake
        response: APPLY
        detail: if time permits
        inputs:
          - {control: rotorBrake, positions: [APPLY]}
      - action: Helicopter
        response: EXIT

  - id: electrical-fire-in-flight
    title: Electrical fire in flight
    kind: fire
    source: {key: A, locator: page 3-6}
    notes:
      - With both switches off you lose the low-RPM warning and the governor.
    run:
      scene: flight
    steps:
      - action: Battery and alternator
        response: 'OFF'
        inputs:
          - {control: battery, positions: ['OFF']}
          - {control: alternator, positions: ['OFF']}
      - action: Cabin vents
        response: OPEN
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Land
        response: IMMEDIATELY
        endsFlight: true
      - action: Mixture
        response: 'OFF'
        inputs:
          - {control: mixture, positions: ['OFF']}
      - action: Fuel valve
        response: 'OFF'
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

  - id: governor-failure
    title: Governor failure
    kind: system
    source: {key: A, locator: page 3-7}
    run:
      scene: flight
    steps:
      - action: Throttle
        response: GRIP FIRMLY, OVERRIDE
        inputs:
          - {control: throttle, positions: [MANUAL]}
      - action: Governor
        response: 'OFF'
        inputs:
          - {control: governor, positions: ['OFF']}
      - action: Throttle
        response: MANUAL CONTROL
        detail: for the rest of the flight
        inputs:
          - {control: throttle, positions: [MANUAL]}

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

  - id: oil-light
    title: OIL light
    kind: light
    source: {key: A, locator: page 3-8}
    cue: Engine power or oil pressure lost.
    steps:
      - action: Engine tachometer
        response: CHECK
        detail: for power loss
      - action: Oil pressure gauge
        response: CHECK
      - action: Land
        response: IMMEDIATELY
        detail: if the gauge confirms the loss

  - id: eng-fire-light
    title: ENG FIRE light
    kind: light
    source: {key: A, locator: page 3-8}
    cue: Possible engine compartment fire.
    steps:
      - action: Engine fire procedure
        response: EXECUTE
        detail: (page 3-6)

  - id: mr-temp-mr-chip-or-tr-chip-light
    title: MR TEMP, MR CHIP or TR CHIP light
    kind: light
    source: {key: A, locator: page 3-8}
    cue: Main gearbox too hot (MR TEMP); metal in the main (MR CHIP) or tail (TR CHIP) gearbox.
    steps:
      - condition: With noise, vibration, temperature rise or another symptom
        action: Land
        response: IMMEDIATELY
      - condition: No other symptom
        action: Land
        response: AS SOON AS PRACTICAL

  - id: low-fuel-light
    title: LOW FUEL light
    kind: light
    source: {key: A, locator: page 3-9}
    cue: About 3 US gal usable, 10 minutes at cruise power.
    notes:
      - Do not rely on this light as a fuel gauge.
    steps: []

  - id: clutch-light-flickering-or-on-for-more-than-10-seconds-in-flight
    title: CLUTCH light flickering or on for more than 10 seconds in flight
    kind: light
    source: {key: A, locator: page 3-9}
    cue: The belt actuator is running.
    notes:
      - A brief light is normal. Do not take off while it is lit.
    steps:
      - action: CLUTCH breaker
        response: PULL
      - condition: No other symptom
        action: Land
        response: AS SOON AS PRACTICAL
      - condition: Other drive failure symptoms
        action: Power
        response: REDUCE
      - action: Land
        response: IMMEDIATELY
        detail: ready to autorotate

  - id: alt-light
    title: ALT light
    kind: light
    source: {key: A, locator: page 3-9}
    cue: Low voltage, perhaps from a failed alternator.
    notes:
      - The tachometers may lose power.
    steps:
      - action: Nonessential electrical equipment
        response: 'OFF'
      - action: Alternator
        response: OFF, THEN ON
        detail: after 1 second
      - action: Land
        response: AS SOON AS PRACTICAL
        detail: if still lit

  - id: starter-on-light-after-the-ignition-switch-is-released
    title: STARTER ON light after the ignition switch is released
    kind: light
    source: {key: A, locator: page 3-10}
    steps:
      - action: Mixture
        response: 'OFF'
        detail: immediately
      - action: Battery
        response: 'OFF'

  - id: low-rpm-light-and-horn
    title: LOW RPM light and horn
    kind: light
    source: {key: A, locator: 'pages 3-10, 3-11'}
    cue: The rotor is below 97%.
    notes:
      - Full down collective silences the horn and the light.
    steps:
      - action: Collective
        response: LOWER
        detail: immediately
      - action: Throttle
        response: ROLL ON
      - action: Cyclic
        response: AFT
        detail: in forward flight

  - id: gov-off-light
    title: GOV OFF light
    kind: light
    source: {key: A, locator: page 3-10}
    cue: Governor switch off.
    steps: []

  - id: carbon-monoxide-light
    title: CARBON MONOXIDE light
    kind: light
    source: {key: A, locator: page 3-10}
    steps:
      - action: Heater
        response: 'OFF'
      - action: Nose and door vents
        response: OPEN
      - action: Helicopter
        response: LAND OR FLY FORWARD
        detail: if hovering
      - action: Land
        response: IMMEDIATELY
        detail: with headache, drowsiness or dizziness

  - id: brake-light
    title: BRAKE light
    kind: light
    source: {key: A, locator: page 3-10}
    steps:
      - action: Rotor brake
        response: RELEASE
        detail: immediately (in flight, or before start)

  - id: full-throttle-light
    title: FULL THROTTLE light (if fitted)
    kind: light
    source: {key: A, locator: page 3-10}
    cue: Throttle almost fully open, so the governor cannot add more.
    steps:
      - action: Collective
        response: LOWER
        detail: until the light is out

  - id: hyd-light
    title: HYD light (if fitted)
    kind: light
    source: {key: A, locator: page 3-10}
    cue: Hydraulics switch off.
    steps: []

  - id: high-rpm-warble
    title: High RPM warble (later aircraft)
    kind: light
    source: {key: A, locator: page 3-11}
    cue: Rotor nearing 108%.
    steps:
      - action: Collective
        response: RAISE
        detail: as needed
