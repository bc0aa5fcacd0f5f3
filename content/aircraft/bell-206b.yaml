flightControl: collective
airspeed:
  unit: KIAS
  arcs: []
  redline: 130
  target: 52
rotor: {unit: '%', governed: 100, powerOffRange: [90, 107]}

sources:
  A:
    grade: transcription
    title: A third party's machine extraction of the Bell 206B3 flight manual, revision not confirmed
  B:
    grade: transcription
    title: Study notes on the US Navy TH-57, a military 206B
memoryItemNote: The source marks no memory items.
limitations: The manual itself was not available and the extraction has known digit errors, so check every figure. Procedures marked TH-57 are the Navy's.

knowledge:
  grade: transcription
  speeds:
    - {label: 'Never exceed (Vne) at 3,000 lb or less', value: 130, unit: KIAS}
    - {label: 'Never exceed (Vne) above 3,000 lb', value: 122, unit: KIAS}
    - {label: Never exceed at 85-100% torque, value: 80, unit: KIAS}
    - {label: Maximum in autorotation, value: 100, unit: KIAS}
    - {label: Maximum glide, value: 69, unit: KIAS}
    - {label: Minimum rate of descent, value: 52, unit: KIAS}
  limits:
    - {label: 'Maximum gross weight, internal load', value: 3200, unit: lb}
    - {label: Maximum gross weight with a hook load, value: 3350, unit: lb}
    - {label: Continuous turbine outlet temperature, value: 738, unit: °C}
    - {label: Continuous gas producer speed (N1), value: 105, unit: '%'}
    - {label: 'Minimum rotor speed, power off', value: 90, unit: '%'}
    - {label: 'Maximum rotor speed, power off', value: 107, unit: '%'}
  fuel:
    - {label: Unusable fuel with a boost pump failed, value: 10, unit: US gal}
  systems:
    - label: Engine control
      text: N2 governor, trimmed by the GOV RPM switch; no manual fuel control; RPM by throttle in emergencies only.
    - label: Fuel feed
      text: Two boost pumps, both on in normal operation; one is sufficient; the engine needs neither below 6,000 ft pressure altitude.
    - label: Hydraulics
      text: Boost for cyclic and collective, pedals optional; a failure leaves heavier controls with feedback.
    - label: Electrical
      text: One starter-generator, battery as the only backup; 28 V DC.
    - label: Drive
      text: The engine still turns the tail rotor after a main driveshaft failure.
    - label: Engine anti-ice
      text: Required in visible moisture below 4.4 °C (40 °F), prohibited above that temperature; raises TOT.
    - label: Starter cycle
      text: Battery 40 seconds on, 60 off; external power 25 on, 30 off; 30 minutes off after the third attempt.
    - label: Start
      text: Abort if the rotor is still stationary at 25% N1.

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
  - id: antiIce
    name: Engine anti-ice
    label: DE-ICE
    type: switch
    positions: ['ON', 'OFF']
    initialPosition: 'OFF'
  - id: starter
    name: Starter
    label: START
    type: button
    positions: [PRESS, RELEASE]
    initialPosition: RELEASE
    isPrimary: true
  - id: ignitionBreaker
    name: IGN ENG breaker
    label: IGN CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
  - id: hydraulicBreaker
    name: HYD BOOST breaker
    label: HYD CB
    type: button
    color: white
    positions: [IN, PULL]
    initialPosition: IN
  - id: throttle
    name: Throttle
    label: THROT
    type: rotary
    positions: [CLOSED, IDLE, MANUAL, OPEN]
    initialPosition: OPEN
    isPrimary: true
  - id: fuelValve
    name: Fuel valve
    label: FUEL
    type: switch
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
  - id: vents
    name: Vents
    label: VENTS
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED
  - id: window
    name: Windows
    label: WINDOW
    type: rotary
    positions: [CLOSED, OPEN]
    initialPosition: CLOSED

procedures:
  - id: engine-failure-and-autorotation
    title: Engine failure and autorotation
    kind: engineFailure
    source: {key: A}
    notes:
      - The Navy also locks the harness and, with time, calls mayday, sets the transponder and tries a restart.
    run:
      scene: flight
      band: [90, 107]
    steps:
      - action: Collective
        response: ADJUST FOR 90-107%
        hold: [90, 107]
      - action: Airspeed
        response: 52 KIAS
        detail: (60 MPH) for minimum descent, 69 KIAS (80 MPH) for maximum glide
      - action: Throttle
        response: CLOSED
        detail: at low altitude
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Cyclic
        response: FLARE
        inputs:
          - {control: cyclic, positions: [AFT]}
        endsFlight: true
      - action: Collective
        response: RAISE
        detail: to cushion, as the flare fades
        collective: raise
        endsFlight: true
      - action: Touchdown
        response: LEVEL
        detail: before the rotor falls through 70%
        endsFlight: true
      - action: Collective
        response: LOWER
        detail: smoothly after contact
        collective: lower
      - action: Cyclic
        response: HOLD CENTERED
        detail: meanwhile
        inputs:
          - {control: cyclic, positions: [CENTER]}

  - id: air-restart
    title: Air restart
    kind: engineFailure
    source: {key: A}
    notes:
      - Try it only at 12,000 ft or lower, and only when you suspect no mechanical failure.
      - The Navy has no generator step, closes the throttle only below 12% N1, and then lands as soon as possible.
    run:
      scene: flight
      band: [90, 107]
    steps:
      - action: Collective
        response: ADJUST FOR 90-107%
        hold: [90, 107]
      - action: Airspeed
        response: 52-69 KIAS
        detail: (60-80 MPH)
      - action: GEN switch
        response: 'OFF'
        inputs:
          - {control: generator, positions: ['OFF']}
      - action: Normal engine start
        response: PERFORM

  - id: fuel-control-or-governor-failure
    title: Fuel control or governor failure
    kind: system
    source: {key: A}
    cue: Power or RPM change.
    notes:
      - The Navy also lands as soon as possible and, for an underspeed, sets full throttle and full GOV RPM.
    run:
      scene: flight
      scenarios:
        - title: Overspeed
          stepNumbers: [1]
        - title: Underspeed
          stepNumbers: [2]
        - title: Very low power, or shutdown needed
          stepNumbers: [3, 4]
    steps:
      - condition: Overspeed
        action: Throttle
        response: MANUAL CONTROL
        detail: of power
        inputs:
          - {control: throttle, positions: [MANUAL]}
      - condition: Underspeed
        action: Collective
        response: ADJUST
        detail: to hold RPM
      - condition: Very low power, or shutdown needed
        action: Autorotation
        response: ENTER
        collective: lower
      - action: Power-off landing
        response: PREPARE

  - id: main-driveshaft-failure
    title: Main driveshaft failure
    kind: engineFailure
    source: {key: A}
    cue: Left yaw and a low-RPM warning, with the rotor slowing while N2 rises.
    notes:
      - It looks like an engine overspeed, but you must autorotate at once.
    run:
      scene: flight
      band: [90, 107]
    steps:
      - action: Collective
        response: ADJUST FOR 90-107%
        hold: [90, 107]
      - action: Cyclic
        response: HOLD ATTITUDE AND HEADING
      - action: Airspeed
        response: 52-69 KIAS
      - action: Throttle
        response: OPEN
        detail: to keep the tail rotor driven
        inputs:
          - {control: throttle, positions: [OPEN]}
      - action: Autorotation landing
        response: EXECUTE
        endsFlight: true
      - action: Shutdown
        response: COMPLETE

  - id: tail-rotor-thrust-loss-in-forward-flight
    title: Tail rotor thrust loss in forward flight
    kind: tailRotor
    source: {key: A}
    notes:
      - With nowhere to land, low power and enough airspeed may keep you flying. One step of the source is left out as probably misplaced.
      - The Navy autorotates first, and goes to idle at once only if the yaw cannot be controlled.
    run:
      scene: flight
      band: [90, 107]
    steps:
      - action: Throttle
        response: FLIGHT IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Autorotation
        response: ENTER
        detail: immediately
        collective: lower
      - action: Airspeed
        response: 50 KIAS
        detail: (58 MPH) MINIMUM
      - action: Throttle
        response: FULLY CLOSED
        detail: for touchdown
        inputs:
          - {control: throttle, positions: [CLOSED]}

  - id: tail-rotor-thrust-loss-in-a-hover
    title: Tail rotor thrust loss in a hover (TH-57)
    kind: tailRotor
    source: {key: B}
    run:
      scene: hover
    steps:
      - action: Throttle
        response: FLIGHT IDLE
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Cyclic
        response: STOP DRIFT
      - action: Collective
        response: RAISE
        detail: to cushion
        collective: raise
        endsFlight: true

  - id: tail-rotor-fixed-pitch
    title: Tail rotor fixed pitch
    kind: tailRotor
    source: {key: A}
    run:
      scene: flight
    steps:
      - action: Power
        response: ADJUST
        detail: for least yaw
      - action: Airspeed
        response: ADJUST
        detail: for least yaw

  - id: loss-of-tail-rotor-effectiveness
    title: Loss of tail rotor effectiveness (TH-57)
    kind: tailRotor
    source: {key: B}
    run:
      scene: flight
    steps:
      - action: Pedal
        response: FULL LEFT
        inputs:
          - {control: pedals, positions: [LEFT]}
      - action: Collective
        response: LOWER
        detail: if height allows
        collective: lower
      - action: Airspeed
        response: INCREASE
      - action: Autorotation
        response: ENTER
        detail: if the spin continues
        collective: lower

  - id: engine-fire-during-start-or-shutdown
    title: Engine fire during start or shutdown
    kind: fire
    source: {key: A}
    run:
      scene: ground
    steps:
      - action: Starter
        response: KEEP CRANKING
        inputs:
          - {control: starter, positions: [PRESS]}
      - action: Throttle
        response: FULLY CLOSED
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: FUEL VALVE switch
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: IGN ENG breaker
        response: PULL
        inputs:
          - {control: ignitionBreaker, positions: [PULL]}
      - action: Shutdown
        response: COMPLETE

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: fire
    source: {key: A}
    notes:
      - With the optional fire detector, the GEN switch goes off after the BAT switch. The Navy confirms the fire, lands immediately and then shuts down.
    run:
      scene: flight
      band: [90, 107]
    steps:
      - action: Throttle
        response: CLOSED
        inputs:
          - {control: throttle, positions: [CLOSED]}
      - action: Autorotation
        response: ENTER
        detail: immediately
        collective: lower
      - action: FUEL VALVE switch
        response: 'OFF'
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: BAT switch
        response: 'OFF'
        inputs:
          - {control: battery, positions: ['OFF']}
      - action: Autorotation landing
        response: EXECUTE
        endsFlight: true

  - id: electrical-fire-origin-unknown
    title: Electrical fire, origin unknown (TH-57)
    kind: fire
    source: {key: B}
    notes:
      - Steps for the TH-57C alone are left out.
    run:
      scene: flight
      scenarios:
        - title: Fire continues
          stepNumbers: [1, 2, 3, 4]
        - title: Fire out
          stepNumbers: [1, 2, 5]
    steps:
      - action: BAT switch
        response: 'OFF'
        inputs:
          - {control: battery, positions: ['OFF']}
      - action: Main generator
        response: 'OFF'
        inputs:
          - {control: generator, positions: ['OFF']}
      - condition: Fire continues
        action: Land
        response: IMMEDIATELY
        endsFlight: true
      - action: Emergency shutdown
        response: COMPLETE
      - condition: Fire out
        action: Land
        response: AS SOON AS POSSIBLE

  - id: smoke-or-fumes-in-the-cabin
    title: Smoke or fumes in the cabin
    kind: fire
    source: {key: A}
    notes:
      - The Navy first turns off the air conditioning and the defog blower.
    run:
      scene: flight
    steps:
      - action: Vent
        response: OPEN
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Windows
        response: OPEN
        inputs:
          - {control: window, positions: [OPEN]}

  - id: hydraulic-failure
    title: Hydraulic failure
    kind: system
    source: {key: A}
    cue: Heavy controls, feedback.
    run:
      scene: flight
    steps:
      - action: Airspeed
        response: 61-69 KIAS
        detail: (70-80 MPH)
      - action: HYD BOOST breaker
        response: PULL
        inputs:
          - {control: hydraulicBreaker, positions: [PULL]}
      - action: HYD BOOST breaker
        response: IN
        detail: if boost does not return
        inputs:
          - {control: hydraulicBreaker, positions: [IN]}
      - action: Hydraulic (CONTROL BOOST) switch
        response: 'ON'
        inputs:
          - {control: hydraulics, positions: ['ON']}
      - action: Hydraulic (CONTROL BOOST) switch
        response: 'OFF'
        detail: if boost does not return
        inputs:
          - {control: hydraulics, positions: ['OFF']}
      - action: Land
        response: AS SOON AS PRACTICAL
      - action: Touchdown
        response: RUN-ON AT 10-15 KNOTS
        detail: (12-17 MPH), above translational lift
        endsFlight: true

  - id: generator-failure-or-gen-fail-light
    title: Generator failure or GEN FAIL light
    kind: electrical
    source: {key: A}
    notes:
      - You may lose the boost pumps, so stay below 6,000 ft pressure altitude if you can.
    run:
      scene: flight
    steps:
      - action: GEN switch
        response: RESET, THEN ON
        inputs:
          - {control: generator, positions: [RESET]}
          - {control: generator, positions: ['ON']}
      - condition: Power not restored
        action: GEN switch
        response: 'OFF'
        inputs:
          - {control: generator, positions: ['OFF']}
      - action: Electrical equipment
        response: ALL OFF
      - action: Required equipment
        response: 'ON'
        detail: only when needed
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: engine-icing
    title: Engine icing
    kind: system
    source: {key: A}
    notes:
      - The Navy also turns on pitot heat and leaves the icing, or else lands as soon as possible.
    run:
      scene: flight
    steps:
      - action: Engine anti-ice
        response: 'ON'
        inputs:
          - {control: antiIce, positions: ['ON']}
      - action: TOT
        response: KEEP WITHIN LIMITS

  - id: engine-oil-pressure-abnormal
    title: Engine oil pressure abnormal
    kind: system
    source: {key: A}
    notes:
      - The Navy lands as soon as possible for erratic readings too.
    run:
      scene: flight
      scenarios:
        - title: Outside limits
          stepNumbers: [1]
        - title: Fluctuating within limits
          stepNumbers: [2, 3]
    steps:
      - condition: Outside limits
        action: Land
        response: AS SOON AS POSSIBLE
      - condition: Fluctuating within limits
        action: Oil pressure and temperature
        response: MONITOR
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: engine-oil-temperature-above-limit
    title: Engine oil temperature above limit
    kind: system
    source: {key: A}
    notes:
      - The Navy lands as soon as possible.
    run:
      scene: flight
    steps:
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: low-g-roll
    title: Low-G roll (TH-57)
    kind: upset
    source: {key: B}
    steps:
      - action: Cyclic
        response: AFT
        detail: immediately, then laterally centered
      - action: Controls
        response: BALANCED FLIGHT
        detail: once the rotor is reloaded
      - action: Land
        response: IMMEDIATELY
        detail: if the mast was bumped

  - id: eng-out-light-and-intermittent-audio
    title: ENG OUT light and intermittent audio
    kind: light
    source: {key: A}
    cue: N1 below 55%.
    steps:
      - action: Collective
        response: LOWER
        detail: immediately, autorotate
      - action: Cause
        response: INVESTIGATE
        detail: if height allows
      - action: Restart
        response: ATTEMPT
        detail: if height allows

  - id: rotor-low-rpm-light-and-steady-audio
    title: ROTOR LOW RPM light and steady audio
    kind: light
    source: {key: A}
    cue: Rotor below about 90%.
    steps:
      - action: Collective
        response: LOWER
      - action: Throttle
        response: FULL OPEN

  - id: trans-oil-press-light
    title: TRANS OIL PRESS light
    kind: light
    source: {key: A}
    steps:
      - action: Transmission oil pressure gauge
        response: CHECK
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: trans-oil-temp-light
    title: TRANS OIL TEMP light
    kind: light
    source: {key: A}
    steps:
      - action: Transmission oil temperature gauge
        response: CHECK
      - action: Power
        response: REDUCE
      - action: Transmission oil pressure gauge
        response: CHECK
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: engine-chip-trans-chip-or-t-r-chip-light
    title: ENGINE CHIP, TRANS CHIP or T/R CHIP light
    kind: light
    source: {key: A}
    cue: Metal in the engine, transmission or tail gearbox oil.
    notes:
      - The Navy may fly on after a first engine or transmission light that CLEAR CHIP puts out, when nothing else is wrong.
    steps:
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: battery-hot-light
    title: BATTERY HOT light
    kind: light
    source: {key: A}
    cue: The battery case is at 60 °C (140 °F) or more.
    steps:
      - action: BAT switch
        response: 'OFF'
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: battery-temp-light
    title: BATTERY TEMP light
    kind: light
    source: {key: A}
    cue: The battery case is at 54.5 °C (130 °F) or more.
    notes:
      - The Navy leaves the switch off.
    steps:
      - action: BAT switch
        response: 'OFF'
      - action: BAT switch
        response: 'ON'
        detail: once the light is out

  - id: fuel-pump-light
    title: FUEL PUMP light
    kind: light
    source: {key: A}
    cue: One or both boost pumps failed; 10 US gal unusable.
    notes:
      - The Navy lands as soon as possible when both pumps have failed.
    steps:
      - action: Altitude
        response: BELOW 6,000 FT
        detail: pressure altitude if possible
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: fuel-filter-or-af-fuel-filter-light
    title: FUEL FILTER or AF FUEL FILTER light
    kind: light
    source: {key: A}
    cue: Engine or airframe filter blocked.
    notes:
      - The Navy lands as soon as possible for the airframe filter.
    steps:
      - action: Land
        response: AS SOON AS PRACTICAL
      - action: Filter
        response: CLEAN
        detail: before flying again

  - id: fuel-low-light
    title: FUEL LOW light
    kind: light
    source: {key: A}
    cue: About 20 US gal left (serials up to 4110) or 17 US gal (from 4111).
    steps:
      - action: Landing
        response: PLAN

  - id: baggage-door-light
    title: BAGGAGE DOOR light
    kind: light
    source: {key: A}
    steps:
      - action: Land
        response: AS SOON AS PRACTICAL
