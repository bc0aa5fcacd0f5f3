title: Bumps over the ridge
summary: A light two-bladed helicopter meets a strong mountain wind.
track: helicopter
order: 130
aircraft: helicopter
terrain: desert
icon: tornado
attitude: impulsivity
decisions:
  - id: step-1
    situation: {enduranceMin: 140, sky: clear, weather: Wind 30 kt at ridge level, daylightMin: 320}
    prompt: Pilots report moderate turbulence behind the ridge on your route. The way around, over the flats, adds 20 minutes.
    lesson: preflight
    choices:
      - text: Go around over the flats
        next: step-2a
      - text: Go direct. Helicopters ride turbulence better than airplanes
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 110, sky: clear, weather: Light chop, daylightMin: 290}
    prompt: Even over the flats it gets choppy, and you are running late.
    lesson: turbulence
    choices:
      - text: Reduce power and slow down
        next: step-3a
      - text: Cut toward the ridge and get through the chop sooner
        attitude: impulsivity
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 115, sky: clear, weather: Moderate turbulence, daylightMin: 295}
    prompt: The first jolts hit as you near the ridge at full cruise speed.
    lesson: turbulence
    choices:
      - text: Slow down and turn toward the flats
        next: step-3a
      - text: Keep the speed up and fly it firmly. It will be over sooner
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 90, sky: scattered, weather: Light chop, daylightMin: 270}
    prompt: Over the flats, a hawk appears just ahead and slightly above you.
    lesson: low-g
    choices:
      - text: Turn away, keeping the rotor loaded
        next: step-4a
      - text: Push the nose down quickly to pass under it
        attitude: impulsivity
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 100, sky: scattered, weather: Strong updraft, daylightMin: 280}
    prompt: An updraft carries you 500 feet above your altitude in seconds.
    lesson: low-g
    choices:
      - text: Accept it, slow down and turn toward the flats
        next: step-4a
      - text: Lower the nose at once to get back to your altitude
        attitude: impulsivity
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 65, sky: scattered, weather: Gusts to 35 kt ahead, daylightMin: 240}
    prompt: Your destination now reports gusts above your limit. A sheltered airport is close by.
    lesson: authority
    choices:
      - text: Land at the sheltered airport
        next: waiting-out-the-wind
      - text: Continue. Your limit is low for the pilot that you are now
        attitude: macho
        next: out-of-pedal
  - id: step-4b
    situation: {enduranceMin: 88, sky: scattered, weather: Turbulent, daylightMin: 268}
    prompt: You float against the belt and the helicopter rolls quickly to the right.
    lesson: low-g
    choices:
      - text: Gentle aft cyclic first, then level it
        next: weight-back-in-the-seat
      - text: Left cyclic at once to stop the roll
        attitude: impulsivity
        next: mast-bumping
endings:
  - id: waiting-out-the-wind
    outcome: safe
    title: Waiting out the wind
    text: By evening the air is smooth and you finish the trip.
  - id: out-of-pedal
    outcome: close-call
    title: Out of pedal
    text: A gust swings you halfway round in the hover before you get it down.
  - id: weight-back-in-the-seat
    outcome: close-call
    title: Weight back in the seat
    text: The rotor reloads and the roll stops. You land to have the mast inspected.
  - id: mast-bumping
    outcome: accident
    title: Mast bumping
    text: The unloaded rotor tilts without the fuselage, and the hub strikes the mast.
lessons:
  - id: preflight
    text: Before a flight you must know the weather, the fuel needed, the alternatives and your takeoff and landing performance.
    source: {doc: 14 CFR 91, locator: '91.103', keyTerms: [all available information]}
  - id: turbulence
    text: In turbulence, reduce power and fly slower than normal cruise.
    source: {doc: FAA-H-8083-21B, locator: 11-14, keyTerms: [slower than normal cruise]}
  - id: low-g
    text: In low G, reload the rotor with gentle aft cyclic before you correct the roll.
    source: {doc: FAA-H-8083-21B, locator: 11-14, keyTerms: [gently applying aft cyclic]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
