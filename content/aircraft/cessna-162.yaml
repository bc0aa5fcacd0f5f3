flightControl: yoke
airspeed:
  unit: KIAS
  arcs:
    - {color: white, range: [37, 70]}
    - {color: green, range: [41, 124]}
    - {color: yellow, range: [124, 148]}
  redline: 148
  target: 70

sources:
  A:
    grade: handbook
    title: Cessna 162 Pilot's Operating Handbook, 162PHUS-04
memoryItemNote: Memory items are the handbook's bold-faced items.
limitations: Ditching, icing and abnormal landings are not included.

knowledge:
  grade: handbook
  speeds:
    - {label: Best glide, value: 70, unit: KIAS}
    - {label: 'Stall, landing flaps (Vs0)', value: 37, unit: KIAS}
    - {label: 'Stall, flaps up (Vs)', value: 41, unit: KIAS}
    - {label: Best angle of climb (Vx), value: 57, unit: KIAS}
    - {label: Best rate of climb (Vy), value: 62, unit: KIAS}
    - {label: Maximum with full flaps (Vfe), value: 70, unit: KIAS}
    - {label: Maneuvering (Va), value: 102, unit: KIAS}
    - {label: Maximum structural cruise (Vno), value: 124, unit: KIAS}
    - {label: Never exceed (Vne), value: 148, unit: KIAS}
  limits:
    - {label: Maximum takeoff weight, value: 1320, unit: lb}
    - {label: Maximum ramp weight, value: 1324, unit: lb}
    - {label: Maximum baggage, value: 50, unit: lb}
    - {label: Aft CG limit, value: 136.86, unit: in}
    - {label: Demonstrated crosswind, value: 12, unit: kt}
    - {label: Engine power, value: 100, unit: BHP}
    - {label: Maximum oil temperature, value: 240, unit: °F}
  fuel:
    - {label: Usable fuel, value: 24, unit: US gal}
  systems:
    - label: Engine
      text: Continental O-200-D, 100 BHP, 2,750 RPM maximum.
    - label: Propeller
      text: 67 in, composite or aluminum; static 2,375-2,475 RPM.
    - label: Oil
      text: 10-100 psi, normal 30-60; 240 °F maximum.
    - label: Carburetor temperature caution band
      text: 5-40 °F.
    - label: Bus voltage
      text: Normal 12.5-15 V.
    - label: Battery
      text: About 30 minutes at reduced load; the secondary battery runs the PFD for 5-10 minutes.
    - label: Master OFF
      text: Removes the flight instruments, radios and pitch trim.
    - label: Load factor
      text: +4.0 / -2.0 g flaps up; spins prohibited.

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
  - id: landingLight
    name: Landing light
    label: LAND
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
  - id: elt
    name: ELT
    label: ELT
    type: switch
    color: red
    positions: ['ON', ARM]
    initialPosition: ARM
  - id: mainReset
    name: MAIN CB RESET
    label: MAIN CB
    type: button
    positions: [PRESS, RELEASE]
    initialPosition: RELEASE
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
    positions: [UP, 10°, 25°, FULL]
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
  - id: secondaryLatch
    name: Secondary door latch
    label: LATCH 2
    type: lever
    positions: [LATCHED, OPEN]
    initialPosition: LATCHED

procedures:
  - id: engine-failure-on-the-takeoff-roll
    title: Engine failure on the takeoff roll
    kind: engineFailure
    source: {key: A, locator: page 3-6}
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
      - action: Master
        response: 'OFF'
        inputs:
          - {control: master, positions: ['OFF']}

  - id: engine-failure-after-takeoff
    title: Engine failure after takeoff
    kind: engineFailure
    source: {key: A, locator: page 3-6}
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
          - {control: flaps, positions: [UP, 10°, 25°, FULL]}
      - action: Master
        response: 'OFF'
        detail: once landing is assured
        inputs:
          - {control: master, positions: ['OFF']}
      - action: Land
        response: STRAIGHT AHEAD
      - action: Secondary door latch
        response: OPEN
        detail: if fitted
        inputs:
          - {control: secondaryLatch, positions: [OPEN]}
      - action: Primary door latch
        response: OPEN
        detail: just before touchdown
        inputs:
          - {control: door, positions: [OPEN]}

  - id: engine-failure-in-flight
    title: Engine failure in flight
    kind: engineFailure
    source: {key: A, locator: page 3-7}
    run:
      scene: flight
      band: [65, 75]
    steps:
      - action: Airspeed
        response: 70 KIAS
        isMemoryItem: true
        hold: [65, 75]
      - action: Throttle
        response: IDLE
        isMemoryItem: true
        inputs:
          - {control: throttle, positions: [IDLE]}
      - action: Carburetor heat
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - action: Fuel shutoff valve
        response: 'ON'
        detail: (pushed in)
        isMemoryItem: true
        inputs:
          - {control: fuelValve, positions: ['ON']}
      - action: Mixture
        response: RICH
        detail: if no restart yet
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [RICH]}
      - action: Primer
        response: IN, LOCKED
        detail: if fitted
        inputs:
          - {control: primer, positions: [LOCKED]}
      - action: Magnetos
        response: BOTH
        detail: (START if propeller stopped)
        inputs:
          - {control: magnetos, positions: [BOTH, START]}

  - id: oil-pressure-in-the-red-band
    title: Oil pressure in the red band
    kind: system
    source: {key: A, locator: page 3-7}
    run:
      scene: flight
      band: [65, 75]
      scenarios:
        - title: High or rising
          stepNumbers: [1, 2, 3, 4]
        - title: In the green band
          stepNumbers: [1, 5, 6, 7]
    steps:
      - action: Oil temperature
        response: CHECK
      - condition: High or rising
        action: Throttle
        response: REDUCE IMMEDIATELY
        inputs:
          - {control: throttle, positions: [REDUCE]}
      - action: Airspeed
        response: 70 KIAS
        hold: [65, 75]
      - action: Land
        response: AS SOON AS POSSIBLE
      - condition: In the green band
        action: Oil temperature
        response: MONITOR
      - action: Oil pressure
        response: MONITOR
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: carburetor-temperature-in-the-yellow-band
    title: Carburetor temperature in the yellow band
    kind: system
    source: {key: A, locator: page 3-8}
    run:
      scene: flight
      band: [65, 75]
      scenarios:
        - title: Roughness continues
          stepNumbers: [1, 2, 3, 4, 5, 6, 7, 8]
        - title: No roughness or RPM loss
          stepNumbers: [1, 9, 10, 11]
    steps:
      - action: Engine
        response: MONITOR
        detail: for roughness or RPM loss
        isMemoryItem: true
      - condition: Roughness or RPM loss
        action: Carburetor heat
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: carbHeat, positions: ['ON']}
      - action: Throttle
        response: FULL
        isMemoryItem: true
        inputs:
          - {control: throttle, positions: [FULL]}
      - action: Mixture
        response: LEAN
        detail: as required
        isMemoryItem: true
        inputs:
          - {control: mixture, positions: [LEAN]}
      - action: Carburetor temperature
        response: CHECK
      - condition: Roughness continues
        action: Carburetor temperature
        response: MONITOR
      - action: Altitude
        response: CONSIDER CHANGE
      - action: Land
        response: AS SOON AS PRACTICAL
      - condition: No roughness or RPM loss
        action: Carburetor temperature
        response: MONITOR
      - action: Carburetor heat
        response: AS REQUIRED
        inputs:
          - {control: carbHeat, positions: ['OFF', 'ON']}
      - action: Flight
        response: CONTINUE

  - id: forced-landing
    title: Forced landing
    kind: landing
    source: {key: A, locator: page 3-9}
    run:
      scene: flight
      band: [65, 75]
    steps:
      - action: Seats and belts
        response: SECURE
        isMemoryItem: true
      - action: Airspeed
        response: 70 KIAS
        detail: flaps up, 65 KIAS flaps 10°-FULL
        isMemoryItem: true
        hold: [65, 75]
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
      - action: Radio
        response: ATC OR MAYDAY 121.5, SQUAWK 7700
      - action: Magnetos
        response: 'OFF'
        inputs:
          - {control: magnetos, positions: ['OFF']}
      - action: Flaps
        response: AS REQUIRED
        detail: (FULL preferred)
        inputs:
          - {control: flaps, positions: [UP, 10°, 25°, FULL]}
      - action: Master
        response: 'OFF'
        detail: once landing is assured
        inputs:
          - {control: master, positions: ['OFF']}
      - action: ELT
        response: ACTIVATE
        inputs:
          - {control: elt, positions: ['ON']}
      - action: Secondary door latch
        response: OPEN
        detail: if fitted
        inputs:
          - {control: secondaryLatch, positions: [OPEN]}
      - action: Primary door latch
        response: OPEN
        detail: just before touchdown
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
    source: {key: A, locator: page 3-10}
    run:
      scene: flight
      band: [65, 75]
    steps:
      - action: Seats and belts
        response: SECURE
      - action: Airspeed
        response: 70 KIAS
        hold: [65, 75]
      - action: Flaps
        response: 10° OR 25°
        inputs:
          - {control: flaps, positions: [10°, 25°]}
      - action: Radio
        response: ATC OR MAYDAY 121.5, SQUAWK 7700
      - action: Field
        response: OVERFLY
      - action: Flaps
        response: FULL
        detail: on final
        inputs:
          - {control: flaps, positions: [FULL]}
      - action: Airspeed
        response: 60 KIAS
        hold: [55, 65]
      - action: Master
        response: 'OFF'
        detail: once landing is assured
        inputs:
          - {control: master, positions: ['OFF']}
      - action: ELT
        response: ACTIVATE
        inputs:
          - {control: elt, positions: ['ON']}
      - action: Secondary door latch
        response: OPEN
        detail: if fitted
        inputs:
          - {control: secondaryLatch, positions: [OPEN]}
      - action: Primary door latch
        response: OPEN
        detail: just before touchdown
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

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: fire
    source: {key: A, locator: page 3-12}
    run:
      scene: ground
      initialPositions: {throttle: IDLE}
      scenarios:
        - title: The engine does not start
          stepNumbers: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15]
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
      - action: Magnetos
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: magnetos, positions: ['OFF']}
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
    source: {key: A, locator: page 3-12}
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
        detail: (pulled out)
        isMemoryItem: true
        inputs:
          - {control: fuelValve, positions: ['OFF']}
      - action: Alternator master
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Vents
        response: OPEN
        detail: as needed
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Cabin heat
        response: 'OFF'
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Airspeed
        response: 85 KIAS
        detail: faster if fire persists
        hold: [80, 90]
      - action: Forced landing
        response: EXECUTE

  - id: electrical-or-cabin-fire-in-flight
    title: Electrical or cabin fire in flight
    kind: fire
    source: {key: A, locator: pages 3-13 to 3-14}
    run:
      scene: flight
      band: [65, 75]
      scenarios:
        - title: Fire not out
          stepNumbers: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]
        - title: Fire out and power needed
          stepNumbers: [1, 2, 3, 4, 5, 6, 12, 13, 14, 15, 16, 17]
    steps:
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
      - action: Cabin heat
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: cabinHeat, positions: ['OFF']}
      - action: Extinguisher
        response: USE
        isMemoryItem: true
      - action: Avionics master
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Other switches
        response: 'OFF'
        detail: (magnetos stay ON)
      - condition: Fire not out
        action: Master
        response: 'ON'
        isMemoryItem: true
        inputs:
          - {control: master, positions: ['ON']}
      - action: Rapid descent
        response: SIDESLIP
        isMemoryItem: true
      - action: Avionics master
        response: 'ON'
        inputs:
          - {control: avionics, positions: ['ON']}
      - action: Radio
        response: ATC OR MAYDAY 121.5, SQUAWK 7700
      - action: Precautionary landing
        response: EXECUTE
      - condition: Fire out and power needed
        action: Vents
        response: OPEN
        inputs:
          - {control: vents, positions: [OPEN]}
      - action: Cabin heat
        response: 'ON'
        inputs:
          - {control: cabinHeat, positions: ['ON']}
      - action: Circuit breakers
        response: CHECK, DO NOT RESET
      - action: Master
        response: 'ON'
        inputs:
          - {control: master, positions: ['ON']}
      - action: Avionics master
        response: 'ON'
        inputs:
          - {control: avionics, positions: ['ON']}
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: wing-fire
    title: Wing fire
    kind: fire
    source: {key: A, locator: page 3-14}
    run:
      scene: flight
      band: [65, 75]
    steps:
      - action: Landing light
        response: 'OFF'
        isMemoryItem: true
        inputs:
          - {control: landingLight, positions: ['OFF']}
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
      - action: Sideslip
        response: FLAMES AWAY FROM TANK AND CABIN
      - action: Land
        response: AS SOON AS POSSIBLE

  - id: door-open-in-flight
    title: Door open in flight
    kind: system
    source: {key: A, locator: page 3-18}
    run:
      scene: flight
      band: [70, 80]
    steps:
      - action: Door
        response: LEAVE OPEN
      - action: Throttle
        response: REDUCE
        inputs:
          - {control: throttle, positions: [REDUCE]}
      - action: Airspeed
        response: 80 KIAS OR LESS
        hold: [70, 80]
      - action: Belts
        response: CHECK
      - action: Loose items
        response: STOW
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: electrical-power-lost-except-the-pfd
    title: Electrical power lost except the PFD
    kind: electrical
    source: {key: A, locator: page 3-19}
    run:
      scene: flight
      band: [65, 75]
      scenarios:
        - title: Power returns
          stepNumbers: [1, 2]
        - title: Power does not return
          stepNumbers: [1, 3, 4]
    steps:
      - action: MAIN CB RESET
        response: PRESS MOMENTARILY
        inputs:
          - {control: mainReset, positions: [PRESS]}
      - condition: Power returns
        action: Land
        response: AS SOON AS PRACTICAL
      - condition: Power does not return
        action: Land
        response: AS SOON AS POSSIBLE
      - action: Loss of PFD
        response: PREPARE

  - id: low-voltage
    title: Low voltage
    kind: electrical
    source: {key: A, locator: pages 3-20 to 3-21}
    run:
      scene: flight
      band: [65, 75]
    steps:
      - action: Avionics master
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: START/ALT breaker
        response: CHECK IN
        detail: (one reset only)
        inputs:
          - {control: alternatorBreaker, positions: [IN]}
      - action: Alternator master
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Alternator master
        response: 'ON'
        inputs:
          - {control: alternator, positions: ['ON']}
      - action: MAIN CB RESET
        response: PRESS MOMENTARILY
        inputs:
          - {control: mainReset, positions: [PRESS]}
      - action: Volts
        response: 13.5 MINIMUM
      - action: Amps
        response: CHECK CHARGING
      - action: Avionics master
        response: 'ON'
        detail: only at 12.5 V and charging
        inputs:
          - {control: avionics, positions: ['ON']}
      - condition: Still below 12.5 V
        action: Alternator master
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Landing light
        response: 'OFF'
        detail: (as needed to land)
        inputs:
          - {control: landingLight, positions: ['OFF']}
      - action: Navigation lights
        response: 'OFF'
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Avionics master
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Land
        response: AS SOON AS PRACTICAL

  - id: voltage-above-15-v
    title: Voltage above 15 V
    kind: electrical
    source: {key: A, locator: page 3-22}
    run:
      scene: flight
      band: [65, 75]
    steps:
      - action: Alternator master
        response: 'OFF'
        inputs:
          - {control: alternator, positions: ['OFF']}
      - action: Landing light
        response: 'OFF'
        detail: (as needed to land)
        inputs:
          - {control: landingLight, positions: ['OFF']}
      - action: Navigation lights
        response: 'OFF'
        inputs:
          - {control: navLights, positions: ['OFF']}
      - action: Strobes
        response: 'OFF'
        inputs:
          - {control: strobes, positions: ['OFF']}
      - action: Avionics master
        response: 'OFF'
        inputs:
          - {control: avionics, positions: ['OFF']}
      - action: Land
        response: AS SOON AS PRACTICAL
