title: Gusty arrival
summary: Your friends are watching from the airport restaurant.
track: airplane
order: 40
aircraft: single
terrain: coast
icon: wind-face
attitude: macho
decisions:
  - id: step-1
    situation: {enduranceMin: 130, sky: scattered, weather: 'Crosswind 17 kt, gusting', daylightMin: 240}
    prompt: The crosswind at the beach strip is above your limit and the airplane's demonstrated value. An airport 12 miles inland has a runway into the wind.
    lesson: crosswind
    choices:
      - text: Divert inland
        next: step-2a
      - text: Try it. The demonstrated value is not a limit, and you are sharp
        attitude: macho
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 118, sky: scattered, weather: Wind down the runway, daylightMin: 228}
    prompt: Inland, you are cleared to land close behind a regional jet.
    lesson: wake
    choices:
      - text: Stay above its path and land past its touchdown point
        next: step-3a
      - text: Fly your usual approach. The wind will clear the wake
        attitude: invulnerability
        next: step-3c
  - id: step-2b
    situation: {enduranceMin: 122, sky: scattered, weather: 'Crosswind 20 kt, gusting', daylightMin: 232}
    prompt: On final you have full rudder in and are still drifting.
    lesson: go-around
    choices:
      - text: Go around and divert inland
        next: step-3a
      - text: Add speed and work it back to the centerline
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 108, sky: scattered, weather: Gusts to 25 kt, daylightMin: 218}
    prompt: On short final at the inland airport, a gust balloons you 15 feet and the speed decays.
    lesson: go-around
    choices:
      - text: Go around for another approach
        next: step-4a
      - text: Lower the nose at once to get back to the runway
        attitude: impulsivity
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 121, sky: scattered, weather: 'Crosswind 22 kt, gusting', daylightMin: 231}
    prompt: You touch down sideways and the upwind wing starts to lift.
    lesson: go-around
    choices:
      - text: Aileron into the wind, full power, go around and divert
        next: step-4a
      - text: You are down now. Hold on and let it settle
        attitude: resignation
        next: step-4b
  - id: step-3c
    situation: {enduranceMin: 112, sky: scattered, weather: Wind down the runway, daylightMin: 222}
    prompt: At 300 feet the wake rolls you sharply. You get the wings level, low and off the centerline.
    lesson: go-around
    choices:
      - text: Go around for another approach
        next: step-4a
      - text: You have it back under control, so land
        attitude: macho
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 98, sky: scattered, weather: Gusts to 25 kt, daylightMin: 200}
    prompt: You land well at the inland airport. A friend calls to say that the wind at the beach "seems better".
    lesson: preflight
    choices:
      - text: Check the report, find no change, and take a taxi
        next: lunch-by-taxi
      - text: Leave now, while the lull lasts
        attitude: impulsivity
        next: same-wind-less-fuel
  - id: step-4b
    situation: {enduranceMin: 106, sky: scattered, weather: Strong gusts, daylightMin: 216}
    prompt: The airplane bounces, hits nosewheel first, and bounces higher.
    lesson: go-around
    choices:
      - text: Full power, and fly away
        next: a-third-chance
      - text: Ease forward quickly to stop the bouncing
        attitude: impulsivity
        next: propeller-strike
endings:
  - id: lunch-by-taxi
    outcome: safe
    title: Lunch, by taxi
    text: You arrive late and watch the windsock stand straight out across the runway.
  - id: same-wind-less-fuel
    outcome: close-call
    title: Same wind, less fuel
    text: Two frightening approaches later, you are back inland.
  - id: a-third-chance
    outcome: close-call
    title: A third chance
    text: You climb away and land into the wind. A mechanic checks the nose gear.
  - id: propeller-strike
    outcome: accident
    title: Propeller strike
    text: The next bounce folds the nose gear in front of everyone.
lessons:
  - id: crosswind
    text: Work out the crosswind component, and avoid wind beyond what the airplane can handle.
    source: {doc: FAA-H-8083-3C, locator: 9-18, keyTerms: [exceed the capability]}
  - id: wake
    text: Behind a larger aircraft, stay on or above its path and land past its touchdown point.
    source: {doc: AIM, locator: 7-4-6, keyTerms: [land beyond it]}
  - id: go-around
    text: A go-around is a normal maneuver. Pride and expecting to land are what delay it.
    source: {doc: FAA-H-8083-3C, locator: 9-10, keyTerms: [Landing expectancy]}
  - id: preflight
    text: Before a flight you must know the weather, the fuel needed, the alternatives and your takeoff and landing performance.
    source: {doc: 14 CFR 91, locator: '91.103', keyTerms: [all available information]}
