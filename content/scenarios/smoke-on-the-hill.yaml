title: Smoke on the hill
summary: A wildfire starts near your job, and a news desk calls.
track: drone
order: 240
aircraft: drone
terrain: mountains
icon: fire
attitude: impulsivity
decisions:
  - id: step-1
    situation: {enduranceMin: 27, sky: clear, weather: 'Clear, wind 10 kt', daylightMin: 260}
    prompt: You are filming a vineyard when smoke rises over the hill. A news desk offers good money for pictures in ten minutes.
    lesson: drone-restriction
    choices:
      - text: Land and check for flight restrictions
        next: step-2a
      - text: Head for the smoke now, before any aircraft arrive
        attitude: impulsivity
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 24, sky: scattered, weather: 'Smoke, 6 SM', daylightMin: 245}
    prompt: A temporary flight restriction has just been issued for the fire. Its edge is a mile away.
    lesson: drone-restriction
    choices:
      - text: Tell the news desk no
        next: step-3a
      - text: Film from just inside the edge. It is drawn far too wide
        attitude: anti-authority
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 20, sky: scattered, weather: 'Smoke, 5 SM', daylightMin: 255}
    prompt: Your controller shows a new flight restriction ahead, and the drone is only a speck.
    lesson: drone-sight
    choices:
      - text: Bring it back
        next: step-3a
      - text: Go a little further. No aircraft are there yet
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 18, sky: overcast, weather: 'Smoke, 4 SM', daylightMin: 220}
    prompt: Back at the vineyard, outside the restriction, a helicopter starts dipping water from the pond next door.
    lesson: drone-yield
    choices:
      - text: Stay on the ground while it works
        next: step-4a
      - text: Film it from close by. You can keep out of its way
        attitude: macho
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 13, sky: overcast, weather: 'Smoke, 3 SM', daylightMin: 240}
    prompt: You see a spotter airplane circling low over the fire.
    lesson: drone-yield
    choices:
      - text: Descend, come back and land
        next: step-4a
      - text: Stay well below it and keep filming
        attitude: invulnerability
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 18, sky: fog, weather: 'Smoke, 2 SM', daylightMin: 170}
    prompt: The helicopter has gone, but smoke now hides a ridge 2 miles away. The owner wants his last shots.
    lesson: drone-weather
    choices:
      - text: Reschedule
        next: clear-skies-next-week
      - text: Fly the last shots. It is the owner's call
        attitude: resignation
        next: below-minimums
  - id: step-4b
    situation: {enduranceMin: 9, sky: fog, weather: 'Smoke, 2 SM', daylightMin: 210}
    prompt: A firefighting helicopter turns toward your drone, unaware of it.
    lesson: drone-yield
    choices:
      - text: Get down and out of its way
        next: aircraft-grounded
      - text: Climb at once to get above it
        attitude: impulsivity
        next: into-the-rotor
endings:
  - id: clear-skies-next-week
    outcome: safe
    title: Clear skies next week
    text: The fire is held, and you finish the vineyard later.
  - id: below-minimums
    outcome: violation
    title: Below minimums
    text: You fly with less than 3 miles of visibility, and the footage is only haze.
  - id: aircraft-grounded
    outcome: violation
    title: Aircraft grounded
    text: The crew sees the drone, and air drops stop for an hour while the fire grows.
  - id: into-the-rotor
    outcome: accident
    title: Into the rotor
    text: The helicopter is hit, and makes a forced landing.
lessons:
  - id: drone-restriction
    text: Temporary flight restrictions bind remote pilots too.
    source: {doc: 14 CFR 107, locator: '107.47', keyTerms: ['91.137']}
  - id: drone-sight
    text: The crew must be able to see the drone, unaided, for the whole flight.
    source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [throughout the entire flight]}
  - id: drone-yield
    text: A drone gives way to every aircraft.
    source: {doc: 14 CFR 107, locator: '107.37', keyTerms: [yield the right of way]}
  - id: drone-weather
    text: You need 3 miles of visibility, and must stay 500 feet below cloud and 2,000 feet from it.
    source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [3 statute miles]}
