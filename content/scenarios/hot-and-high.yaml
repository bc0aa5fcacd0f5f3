title: Hot and high
summary: Four people, a mountain strip and a summer afternoon.
track: airplane
order: 30
aircraft: single
terrain: desert
icon: thermometer
attitude: macho
decisions:
  - id: step-1
    situation: {enduranceMin: 240, sky: clear, weather: '35°C, 6,800 ft field', daylightMin: 360}
    prompt: Three friends and their bags are waiting at a high desert strip. You have always flown this airplane near sea level.
    lesson: preflight
    choices:
      - text: Work the takeoff and climb charts
        next: step-2a
      - text: Load up, and use your best short-field technique
        attitude: macho
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 240, sky: clear, weather: 'Density altitude 10,300 ft', daylightMin: 345}
    prompt: The charts say that at this weight you need nearly all of the runway and will barely climb.
    lesson: density-altitude
    choices:
      - text: Wait for the cool of the morning
        next: step-3a
      - text: Go. It fits on the runway, and the charts are conservative
        attitude: invulnerability
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 235, sky: clear, weather: '36°C, light tailwind', daylightMin: 335}
    prompt: At the run-up, you watch a lighter airplane use most of the runway and crawl away.
    lesson: density-altitude
    choices:
      - text: Taxi back and wait for morning
        next: step-3a
      - text: Line up now, before it gets any hotter
        attitude: impulsivity
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 235, sky: clear, weather: '14°C, calm', daylightMin: 780}
    prompt: At dawn the numbers work, provided that the heavy cooler and two bags stay behind. Your friends object.
    lesson: preflight
    choices:
      - text: Ship the bags
        next: step-4a
      - text: Load it all. It is their trip too, and they have decided
        attitude: resignation
        next: step-4c
  - id: step-3b
    situation: {enduranceMin: 232, sky: clear, weather: '36°C, light tailwind', daylightMin: 330}
    prompt: At the runway's midpoint you are far below liftoff speed, and gaining slowly.
    lesson: authority
    choices:
      - text: Abort, park, and leave light in the morning
        next: step-4a
      - text: Use the rest of the runway, and lift off at the end
        attitude: macho
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 225, sky: clear, weather: '15°C, calm', daylightMin: 760}
    prompt: Light and cool, you climb at 400 feet a minute. The direct course crosses a ridge that you would only just clear.
    lesson: density-altitude
    choices:
      - text: Climb over the valley first
        next: room-to-spare
      - text: Head for the ridge. You will be lighter by then
        attitude: invulnerability
        next: too-close-to-the-rocks
  - id: step-4b
    situation: {enduranceMin: 231, sky: clear, weather: '36°C, sinking air', daylightMin: 329}
    prompt: You are 30 feet up with the stall horn chirping and no climb. Flat scrub lies ahead, then rising ground.
    lesson: authority
    choices:
      - text: Keep flying speed and put it down ahead
        next: bent-but-everyone-walks
      - text: Raise the nose and turn back to the runway
        attitude: impulsivity
        next: stall-in-the-turn
  - id: step-4c
    situation: {enduranceMin: 232, sky: clear, weather: '15°C, calm', daylightMin: 770}
    prompt: Heavy, the airplane is still on its wheels well past the point that you calculated.
    lesson: preflight
    choices:
      - text: Abort while there is runway left
        next: hot-brakes
      - text: Add a notch of flap and coax it into the air
        attitude: macho
        next: through-the-fence
endings:
  - id: room-to-spare
    outcome: safe
    title: Room to spare
    text: You cross the ridge 2,000 feet above it, in smooth air.
  - id: too-close-to-the-rocks
    outcome: close-call
    title: Too close to the rocks
    text: A downdraft takes your climb. You turn away with 200 feet to spare.
  - id: bent-but-everyone-walks
    outcome: accident
    title: Bent, but everyone walks
    text: The gear is torn off in the scrub. Landing under control saved four lives.
  - id: stall-in-the-turn
    outcome: accident
    title: Stall in the turn
    text: The wing lets go at 40 feet, with no room to recover.
  - id: hot-brakes
    outcome: close-call
    title: Hot brakes
    text: You stop at the very end. This time the bags stay behind.
  - id: through-the-fence
    outcome: accident
    title: Through the fence
    text: The airplane lifts, will not climb out of ground effect, and settles past the end.
lessons:
  - id: preflight
    text: Before a flight you must know the weather, the fuel needed, the alternatives and your takeoff and landing performance.
    source: {doc: 14 CFR 91, locator: '91.103', keyTerms: [all available information]}
  - id: density-altitude
    text: High ground, heat and humidity thin the air, and the aircraft performs as if it were higher.
    source: {doc: FAA-H-8083-25C, locator: 4-4, keyTerms: [High density altitude]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
